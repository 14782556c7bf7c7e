export interface AdviceEntry {
  id: string;
  kind: "qa" | "article";
  title: string;
  /** Markdown, limited to `##` headings, single-line paragraphs, bold and flat lists. */
  body: string;
}

export interface PassageSegment {
  text: string;
  isMatch: boolean;
}

export interface AdviceMatch {
  entry: AdviceEntry;
  /** A plain-text excerpt of the body, split for highlighting. */
  passage: PassageSegment[];
}

const MAX_PASSAGE_LENGTH = 160;
const MARKDOWN_SYNTAX = /^(?:##|-|\d+\.) |\*\*/gm;
const SENTENCE_BOUNDARY = /(?<=[.?!]) |\n+/;
/** Includes inner apostrophes and decimal points. The capture group makes `split` keep words. */
const WORD = /([a-z\d]+(?:['‘’][a-z]+|\.\d+)?)/gi;

/**
 * Returns the entries in which every word of `query` is a prefix of a word in the title or body.
 * Entries with more of the words in their title rank first; ties keep the order of `entries`.
 */
export function searchAdvice(entries: readonly AdviceEntry[], query: string): AdviceMatch[] {
  const terms = tokenizeText(query);
  if (terms.length === 0) return [];

  return entries
    .map((entry) => ({ entry, text: entry.body.replace(MARKDOWN_SYNTAX, "") }))
    .filter(
      ({ entry, text }) => countMatchedTerms(`${entry.title} ${text}`, terms) === terms.length,
    )
    .sort(
      (a, b) => countMatchedTerms(b.entry.title, terms) - countMatchedTerms(a.entry.title, terms),
    )
    .map(({ entry, text }) => ({
      entry,
      passage: splitPassage(selectPassage(text, terms), terms),
    }));
}

function tokenizeText(text: string): string[] {
  return (text.match(WORD) ?? []).map((word) => word.toLowerCase().replace(/['‘’]/g, ""));
}

/** Maps a spelling used in the advice to its regional variant; other words are unchanged. */
function getSpellingVariant(word: string): string {
  return word.replace(/^mould/, "mold").replace(/^analog$/, "analogue");
}

function countMatchedTerms(text: string, terms: string[]): number {
  const words = tokenizeText(text);
  return terms.filter((term) =>
    words.some((word) => word.startsWith(term) || getSpellingVariant(word).startsWith(term)),
  ).length;
}

/** Returns the earliest sentence of `text` that matches the most `terms`. */
function selectPassage(text: string, terms: string[]): string {
  const sentence = text
    .split(SENTENCE_BOUNDARY)
    .reduce((best, candidate) =>
      countMatchedTerms(candidate, terms) > countMatchedTerms(best, terms) ? candidate : best,
    );
  return truncateSentence(sentence, terms);
}

/** Removes words until `sentence` fits: first those after the last match, then leading ones. */
function truncateSentence(sentence: string, terms: string[]): string {
  const words = sentence.split(" ");
  const lastMatchIndex = words.findLastIndex((word) => countMatchedTerms(word, terms) > 0);
  let startIndex = 0;
  let endIndex = words.length;
  while (words.slice(startIndex, endIndex).join(" ").length > MAX_PASSAGE_LENGTH) {
    if (endIndex > lastMatchIndex + 1) endIndex -= 1;
    else startIndex += 1;
  }
  const prefix = startIndex > 0 ? "…" : "";
  const suffix = endIndex < words.length ? "…" : "";
  return prefix + words.slice(startIndex, endIndex).join(" ") + suffix;
}

/** Returns one segment for each matching word and one for each run of text between them. */
function splitPassage(passage: string, terms: string[]): PassageSegment[] {
  const segments: PassageSegment[] = [];
  for (const text of passage.split(WORD).filter(Boolean)) {
    const isMatch = countMatchedTerms(text, terms) > 0;
    const previous = segments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += text;
    else segments.push({ text, isMatch });
  }
  return segments;
}
