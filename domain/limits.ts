/** An inclusive numeric range. */
export interface Limits {
  min: number;
  max: number;
}

export const HUMIDITY_LIMITS: Limits = { min: 0, max: 100 };
export const TARGET_LIMITS: Limits = { min: 50, max: 80 };
export const OFFSET_LIMITS: Limits = { min: -10, max: 10 };
export const CELSIUS_LIMITS: Limits = { min: -10, max: 50 };
export const MAX_TEMP_LIMITS: Limits = { min: 15, max: 35 };
export const INTERVAL_LIMITS: Limits = { min: 1, max: 365 };

export const EARLIEST_READING_YEAR = 2000;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;

export function isWithinLimits(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max;
}

export function clampToLimits(value: number, { min, max }: Limits): number {
  return Math.min(max, Math.max(min, value));
}

/** Counts Unicode code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Removes NUL and unpaired surrogates, which SQLite does not return as they were stored. */
export function removeUnstorableCharacters(text: string): string {
  const isUnstorable = (character: string) => /^[\0\uD800-\uDFFF]$/.test(character);
  return Array.from(text)
    .filter((character) => !isUnstorable(character))
    .join("");
}
