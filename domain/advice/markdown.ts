const HEADING_PREFIX = /^## /m;
const LIST_AND_BOLD_SYNTAX = /^(?:-|\d+\.) |\*\*/gm;
const LINK = /\[(.+?)\]\(.+?\)/g;
const SENTENCE_BOUNDARY = /(?<=[.?!]) |\n+/;

interface Section {
  /** Null for the text before the first heading. */
  heading: string | null;
  body: string;
}

/** Splits `markdown` at its `##` headings. */
export function splitSections(markdown: string): Section[] {
  const [introduction = "", ...chunks] = markdown.split(HEADING_PREFIX);
  const sections = chunks.map((chunk) => {
    const [heading = "", ...lines] = chunk.split("\n");
    return { heading, body: lines.join("\n").trim() };
  });
  return [{ heading: null, body: introduction.trim() }, ...sections].filter(({ body }) => body);
}

/** Returns the sentences of `markdown` as plain text, without headings and link targets. */
export function listSentences(markdown: string): string[] {
  return splitSections(markdown).flatMap(({ body }) =>
    body.replace(LIST_AND_BOLD_SYNTAX, "").replace(LINK, "$1").split(SENTENCE_BOUNDARY),
  );
}
