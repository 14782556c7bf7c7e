/** Includes inner apostrophes and decimal points. The capture group makes `split` keep words. */
export const WORD = /([a-z]+(?:['‘’][a-z]+)?|\d+(?:\.\d+)?)/gi;

/** English function words, except directions such as "up", "down", "above" and "off". */
const STOP_WORDS = new Set(
  `about after again all also am an and any anyone are as at be because been before being but by
  can cant could did do does doesnt doing dont for from get gets getting got had has have having
  help how if im in into is isnt it its ive just me much my need no not now of ok on one or our
  please really shall should so some than that the their them then there these they this those to
  too very was we were what whats when where which while who why will with wont would you your`.split(
    /\s+/,
  ),
);

/** Query phrases whose separate words would match the wrong entry. They apply in this order. */
const QUERY_SYNONYMS: [phrase: RegExp, replacement: string][] = [
  [/\b(not|never|(wo|is|does)n['’]?t) (rising|rise|climb\w*|go\w* up)/gi, "low"],
  [/\b(not|never|(wo|is|does)n['’]?t) (fall\w*|drop\w*|go\w* down)/gi, "high"],
  [/\b(go\w*|went|creep\w*) up\b/gi, "rising"],
  [/\b(go\w*|went|creep\w*) down\b/gi, "falling"],
  [/\b(humid|high|moist) enough|enough (humidity|moisture)/gi, "low"],
  [/\btoo humid\b/gi, "high humid"],
  [/\bmold/gi, "mould"],
];

/** Returns the words of `text` in lower case, without apostrophes, stop words and single letters. */
export function listTerms(text: string): string[] {
  return (text.match(WORD) ?? [])
    .map((word) => word.toLowerCase().replace(/['‘’]/g, ""))
    .filter((term) => term.length > 1 && !STOP_WORDS.has(term));
}

export function listQueryTerms(query: string): string[] {
  return listTerms(
    QUERY_SYNONYMS.reduce(
      (text, [phrase, replacement]) => text.replace(phrase, replacement),
      query,
    ),
  );
}
