import { z } from "zod/v3";

import { CELSIUS_LIMITS, EARLIEST_READING_YEAR } from "@/domain/limits";
import type { TemperatureUnit } from "@/domain/records";

import { createTemperatureField, humidityField } from "./fields";

/** A sign without digits counts as an empty field. */
const BLANK_NUMBER_PATTERN = /^\s*[-−]?\s*$/;

/** A `takenAt` of null stands for the time of saving. */
export function createReadingFormSchema(unit: TemperatureUnit, getNow: () => Date) {
  return z.object({
    rawRh: humidityField,
    tempC: z
      .string()
      .transform((text) => (BLANK_NUMBER_PATTERN.test(text) ? null : text))
      .pipe(createTemperatureField(unit, CELSIUS_LIMITS).nullable()),
    takenAt: z
      .date()
      .refine((date) => date <= getNow(), "Choose a time that is not in the future.")
      .refine(
        (date) => date.getFullYear() >= EARLIEST_READING_YEAR,
        `Choose a date in ${EARLIEST_READING_YEAR} or later.`,
      )
      .nullable(),
  });
}

export type ReadingFields = z.input<ReturnType<typeof createReadingFormSchema>>;
export type ReadingInput = z.output<ReturnType<typeof createReadingFormSchema>>;
