import { greatest } from "d3-array";
import MiniSearch, { type Query } from "minisearch";
import { stemmer } from "stemmer";

import { listSentences } from "./markdown";
import { listQueryTerms, listTerms, WORD } from "./terms";

export interface SearchDocument {
  id: string;
  title: string;
  /** Synonyms of the subject. They are indexed, and never displayed. */
  keywords: string;
  /** Markdown, limited to `##` headings, single-line paragraphs, bold, links and flat lists. */
  body: string;
}

interface PassageSegment {
  text: string;
  isMatch: boolean;
}

export interface SearchMatch<Document> {
  document: Document;
  /** One plain-text sentence of the body, split for highlighting. */
  passage: PassageSegment[];
}

const FIELD_BOOSTS = { title: 3, keywords: 3, body: 1 };
const MAX_RESULT_COUNT = 8;

/** Passages are selected on every keystroke, and stemming would be most of that work. */
const formCache = new Map<string, string[]>();

/** The term itself serves prefix and fuzzy matching, which stemming would distort. */
function listTermForms(term: string): string[] {
  const forms = formCache.get(term) ?? [...new Set([term, stemmer(term)])];
  formCache.set(term, forms);
  return forms;
}

function getMaxEditDistance(term: string): number {
  if (term.length < 4) return 0;
  return term.length < 6 ? 1 : 2;
}

/** Returns how many of `forms` occur in `text`. */
function countForms(text: string, forms: string[]): number {
  const textForms = listTerms(text).flatMap(listTermForms);
  return forms.filter((form) => textForms.includes(form)).length;
}

/** Uses the earliest sentence with the most `matchedForms` that the title does not show already. */
function buildPassage({ title, body }: SearchDocument, matchedForms: string[]): PassageSegment[] {
  const remainingForms = matchedForms.filter((form) => countForms(title, [form]) === 0);
  const sentence = greatest(listSentences(body), (text) => countForms(text, remainingForms)) ?? "";

  const segments: PassageSegment[] = [];
  for (const text of sentence.split(WORD).filter(Boolean)) {
    const isMatch = countForms(text, matchedForms) > 0;
    const previous = segments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += text;
    else segments.push({ text, isMatch });
  }
  return segments;
}

/** Indexes `documents`. The returned function lists the best matches for any term of `query`. */
export function createSearch<Document extends SearchDocument>(documents: Document[]) {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    storeFields: ["document"],
    tokenize: listTerms,
    processTerm: listTermForms,
    // `buildTermQuery` passes single, processed terms.
    searchOptions: { boost: FIELD_BOOSTS, tokenize: (term) => [term], processTerm: (term) => term },
  });
  index.addAll(
    documents.map((document) => ({
      ...document,
      body: listSentences(document.body).join(" "),
      document,
    })),
  );

  /** Only a term that is not in the index counts as incomplete or mistyped: "cold" is not "mold". */
  function buildTermQuery(term: string): Query {
    const stem = stemmer(term);
    const isIndexed = index.search(stem).length > 0;
    return isIndexed ? stem : { queries: [term], prefix: true, fuzzy: getMaxEditDistance };
  }

  return function searchDocuments(query: string): SearchMatch<Document>[] {
    const results = index.search({ queries: listQueryTerms(query).map(buildTermQuery) });
    return results
      .slice(0, MAX_RESULT_COUNT)
      .map(({ document, terms }) => ({ document, passage: buildPassage(document, terms) }));
  };
}
