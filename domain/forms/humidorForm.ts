import { z } from "zod/v3";

import { hygrometerChangeSchema } from "@/domain/hygrometerChange";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TEMP_LIMITS, TARGET_LIMITS } from "@/domain/limits";
import { humidorSchema, type TemperatureUnit } from "@/domain/records";

import { createIntegerField, createTemperatureField, createTextField } from "./fields";

function normalizeName(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, " ");
}

export function createHumidorFormSchema(unit: TemperatureUnit, usedNames: string[]) {
  const isUnused = (name: string) => !usedNames.map(normalizeName).includes(normalizeName(name));
  return (
    z
      .object({
        name: createTextField(MAX_NAME_LENGTH)
          .refine(Boolean, "Enter a name.")
          .refine(isUnused, "Another humidor has this name."),
        boxType: humidorSchema.shape.boxType,
        humidifierType: humidorSchema.shape.humidifierType,
        targetMin: createIntegerField(TARGET_LIMITS),
        targetMax: createIntegerField(TARGET_LIMITS),
        hygrometerType: humidorSchema.shape.hygrometerType,
        hygrometerChange: hygrometerChangeSchema.nullable(),
        cardColor: humidorSchema.shape.cardColor,
        note: createTextField(MAX_NOTE_LENGTH),
        maxTempC: createTemperatureField(unit, MAX_TEMP_LIMITS),
      })
      .refine(({ targetMin, targetMax }) => targetMin < targetMax, {
        path: ["targetMax"],
        message: "The maximum must be higher than the minimum.",
      })
      // As part of an invalid `note` field, this transform would abort the range check above.
      .transform((input) => ({ ...input, note: input.note || null }))
  );
}

export type HumidorFields = z.input<ReturnType<typeof createHumidorFormSchema>>;
export type HumidorFormOutput = z.output<ReturnType<typeof createHumidorFormSchema>>;
export type HumidorInput = Omit<HumidorFormOutput, "hygrometerChange">;
