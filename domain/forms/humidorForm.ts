import { z } from "zod/v3";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, TARGET_LIMITS } from "@/domain/limits";
import { humidorSchema } from "@/domain/records";

import { createIntegerField, createTextField } from "./fields";

export const humidorFormSchema = z
  .object({
    name: createTextField(MAX_NAME_LENGTH).refine(Boolean, "Enter a name."),
    targetMin: createIntegerField(TARGET_LIMITS),
    targetMax: createIntegerField(TARGET_LIMITS),
    hygrometerType: humidorSchema.shape.hygrometerType,
    cardColor: humidorSchema.shape.cardColor,
    note: createTextField(MAX_NOTE_LENGTH),
  })
  .refine(({ targetMin, targetMax }) => targetMin < targetMax, {
    path: ["targetMax"],
    message: "The maximum must be higher than the minimum.",
  })
  // As part of an invalid `note` field, this transform would abort the range check above.
  .transform((input) => ({ ...input, note: input.note || null }));

export type HumidorInput = z.output<typeof humidorFormSchema>;
