import { z } from "zod/v3";

import { countCharacters, type Limits, removeUnstorableCharacters } from "./limits";

export function createIntegerSchema({ min, max }: Limits) {
  return z.number().int().min(min).max(max);
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) =>
        text.trim() !== "" &&
        removeUnstorableCharacters(text) === text &&
        countCharacters(text) <= maxLength,
    );
}

/** Timestamps end in 2899 and dates in 2999, so a computed due date is always valid. */
const TIMESTAMP_YEAR_PATTERN = /^(19|2[0-8])/;
const DATE_YEAR_PATTERN = /^(19|2\d)/;
const TIMESTAMP_LENGTH = "2000-01-01T00:00:00.000Z".length;

/** The format of `Date.toISOString()`, in which string order equals chronological order. */
export const timestampSchema = z
  .string()
  .datetime({ precision: 3 })
  // `datetime()` alone accepts a repeated seconds group, which `Date` cannot parse.
  .length(TIMESTAMP_LENGTH)
  .regex(TIMESTAMP_YEAR_PATTERN);
export const dateSchema = z.string().date().regex(DATE_YEAR_PATTERN);
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
