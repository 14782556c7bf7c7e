import { z } from "zod/v3";

import { INTERVAL_LIMITS, MAX_NAME_LENGTH } from "@/domain/limits";
import { reminderTaskSchema } from "@/domain/records";

import { createIntegerField, createTextField } from "./fields";

export const taskFormSchema = z.object({
  humidorId: z.string(),
  title: createTextField(MAX_NAME_LENGTH).refine(Boolean, "Enter a title."),
  intervalDays: createIntegerField(INTERVAL_LIMITS),
  timeOfDay: reminderTaskSchema.shape.timeOfDay,
  enabled: z.boolean(),
});

export type TaskInput = z.output<typeof taskFormSchema>;
