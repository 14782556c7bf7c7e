const DECIMAL_PATTERN = /^[-−]?(\d+[.,]?\d*|[.,]\d+)\s*%?$/;

/** Parses a typed number. Returns null for an empty or malformed `text`. */
export function parseDecimal(text: string): number | null {
  if (!DECIMAL_PATTERN.test(text.trim())) return null;
  return normalizeZero(Number.parseFloat(text.replace("−", "-").replace(",", ".")));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return normalizeZero(Math.round(value * factor) / factor);
}

/** Formats `value` with a typographic minus sign. Without `decimalCount` nothing is rounded. */
export function formatNumber(value: number, decimalCount?: number): string {
  const text =
    decimalCount === undefined
      ? String(value)
      : roundToDecimals(value, decimalCount).toFixed(decimalCount);
  return text.replace("-", "−");
}

/** Adds a leading minus sign to a typed number, or removes the one it has. */
export function toggleSign(text: string): string {
  const trimmed = text.trim();
  return /^[-−]/.test(trimmed) ? trimmed.slice(1) : `−${trimmed}`;
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function calculateMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return calculateMean(sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Replaces −0 with 0. */
function normalizeZero(value: number): number {
  return value === 0 ? 0 : value;
}
