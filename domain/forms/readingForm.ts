import { z } from "zod/v3";

import { EARLIEST_READING_YEAR } from "@/domain/limits";
import type { TemperatureUnit } from "@/domain/records";

import { createTemperatureField, humidityField } from "./fields";

/** A `takenAt` of null stands for the time of saving. */
export function createReadingFormSchema(unit: TemperatureUnit, getNow: () => Date) {
  return z.object({
    rawRh: humidityField,
    tempC: createTemperatureField(unit),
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
