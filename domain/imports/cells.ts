import type { TemperatureUnit } from "@/domain/records";

/** Longer than any date, number or column name. Bounds the time of every pattern match. */
const MAX_CELL_LENGTH = 120;
const MAX_CACHE_SIZE = 10_000;
const ZERO_CHAR_CODE = "0".charCodeAt(0);

const NUMBER_PATTERN =
  /^([-+]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[-+]?\d+)?) ?(?:%? ?(?:r\.?[hf]\.?)?|(?:[°o\uFFFD]|deg)? ?([cf])?)$/i;

/** Removes surrounding spaces, byte order marks and quotes, and collapses inner white space. */
export function trimCell(cell: string): string {
  return cell
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/^'|^"(.*)"$/, "$1")
    .replace(/\s+/g, " ");
}

/** Also replaces full-width characters and typographic dashes with their ASCII forms. */
export function normalizeCell(cell: string): string {
  const text = trimCell(cell);
  const isAscii = /^[ -~]*$/.test(text);
  return isAscii ? text : text.normalize("NFKC").replace(/[−–]/g, "-");
}

export function isBlank(cell: string): boolean {
  return cell.trim() === "";
}

/** True for an empty cell, and for text that stands for no value, such as "n/a" or "#DIV/0!". */
export function isPlaceholder(cell: string): boolean {
  return cell === "" || /^(#.*|\D*)$/.test(normalizeCell(cell));
}

/** Parses digits with at most one decimal point or comma: the fast path of `parseQuantity`. */
function parsePlainNumber(cell: string): number | null {
  let digits: number | null = null;
  let divisor: number | null = null;
  for (let index = 0; index < cell.length; index += 1) {
    const digit = cell.charCodeAt(index) - ZERO_CHAR_CODE;
    if (digit >= 0 && digit <= 9) {
      digits = 10 * (digits ?? 0) + digit;
      if (divisor !== null) divisor *= 10;
    } else if (divisor === null && (cell[index] === "." || cell[index] === ",")) {
      divisor = 1;
    } else {
      return null;
    }
  }
  return digits === null ? null : digits / (divisor ?? 1);
}

/** Parses a number with a decimal point or comma and an optional unit, such as "68,5 %". */
export function parseQuantity(cell: string): { value: number; unit?: TemperatureUnit } | null {
  const plainValue = parsePlainNumber(cell.trim());
  if (plainValue !== null) return { value: plainValue };
  // In a Windows code page, the no-break space before "%" is decoded as U+FFFD.
  const text = normalizeCell(cell).replace(/\uFFFD(?=[%\uFFFD])/, " ");
  const [, digits, unitLetter] = NUMBER_PATTERN.exec(text) ?? [];
  if (!digits) return null;
  const value = Number(digits.replace(",", "."));
  if (!unitLetter) return { value };
  return { value, unit: unitLetter.toUpperCase() === "C" ? "C" : "F" };
}

/** Caches the results of `parseCell`. A log repeats its dates and its times of day. */
export function memoizeParser<Result>(parseCell: (cell: string) => Result) {
  const cache = new Map<string, Result>();
  let lastCell = "";
  let lastResult = parseCell(lastCell);

  function getResult(cell: string): Result {
    // A full cache means that the column does not repeat, so lookups would only cost time.
    if (cache.size >= MAX_CACHE_SIZE) return parseCell(cell);
    const cachedResult = cache.get(cell);
    if (cachedResult !== undefined) return cachedResult;
    const result = parseCell(cell);
    cache.set(cell, result);
    return result;
  }

  return (cell: string): Result => {
    // A comparison is faster than the hashing for a lookup.
    if (cell !== lastCell) lastResult = getResult(cell);
    lastCell = cell;
    return lastResult;
  };
}
