import { isExists } from "date-fns/isExists";

import { normalizeCell } from "./cells";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** One way to read a date. The order "any" means that its spelling allows no other. */
export interface DateCandidate {
  order: DateOrder | "any";
  /** The start of the local day. */
  date: Date;
}

const TWO_DIGIT_YEAR_BASE = 2000;

/** English, German, French, Spanish, Italian, Portuguese and Dutch. "." stands for an accent. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^f.[bv]/,
  /^(m.r|maa|mr[tz])/,
  /^a[pbv]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|ao.t)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d.[cz]/,
];

function createCandidates(
  order: DateCandidate["order"],
  [yearText, month, day]: [string, string | number, string],
): DateCandidate[] {
  if (yearText.length !== 2 && yearText.length !== 4) return [];
  const year = Number(yearText) + (yearText.length === 2 ? TWO_DIGIT_YEAR_BASE : 0);
  const fields = [year, Number(month) - 1, Number(day)] as const;
  return isExists(...fields) ? [{ order, date: new Date(...fields) }] : [];
}

/** Returns 1 to 12. The last match counts, because a weekday such as "mardi" precedes the month. */
function findNamedMonth(text: string): number | undefined {
  return text
    .split(/[\d ,./-]+/)
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .findLast((month) => month > 0);
}

function parseNumericDate(first: string, second: string, third: string): DateCandidate[] {
  if (first.length === 4) return createCandidates("any", [first, second, third]);
  return [
    ...createCandidates("dayFirst", [third, second, first]),
    ...createCandidates("monthFirst", [third, first, second]),
    ...createCandidates("yearFirst", [first, second, third]),
  ];
}

/** Returns each valid interpretation of a date without a time, and none for other text. */
export function parseDateCandidates(cell: string): DateCandidate[] {
  const text = normalizeCell(cell).toLowerCase();
  // A weekday may precede the date, and a weekday, "T" or "at" may follow it.
  const numericMatch =
    /^(?:[^\d :]+ )?(\d{1,4})[-/. 年] ?(\d\d?)[-/. 月] ?(\d{1,4})\D{0,12}$/.exec(text) ??
    /^(20\d\d)(\d\d)(\d\d)t?$/.exec(text);
  if (numericMatch) {
    const [, first = "", second = "", third = ""] = numericMatch;
    return parseNumericDate(first, second, third);
  }

  const [, first, second] = /^[^\d:]*(\d+)\D+(\d+)\D{0,4}$/.exec(text) ?? [];
  const month = findNamedMonth(text);
  if (!first || !second || !month) return [];
  return createCandidates(
    "any",
    first.length === 4 ? [first, month, second] : [second, month, first],
  );
}
