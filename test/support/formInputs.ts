import { DEFAULT_EQUIPMENT } from "@/domain/equipment";
import type { HumidorInput } from "@/domain/forms/humidorForm";
import type { ReadingInput } from "@/domain/forms/readingForm";
import type { TaskInput } from "@/domain/forms/taskForm";

import { buildHumidor, HUMIDOR_ID } from "./builders";

export function buildHumidorInput(overrides: Partial<HumidorInput> = {}): HumidorInput {
  const { name, targetMin, targetMax, hygrometerType, cardColor, note, maxTempC } = buildHumidor();
  return {
    ...DEFAULT_EQUIPMENT,
    name,
    targetMin,
    targetMax,
    hygrometerType,
    cardColor,
    note,
    maxTempC,
    ...overrides,
  };
}

export function buildReadingInput(overrides: Partial<ReadingInput> = {}): ReadingInput {
  return { rawRh: 68, tempC: null, takenAt: null, ...overrides };
}

export function buildTaskInput(overrides: Partial<TaskInput> = {}): TaskInput {
  return {
    humidorId: HUMIDOR_ID,
    title: "Air the box",
    intervalDays: 30,
    timeOfDay: "09:00",
    enabled: true,
    ...overrides,
  };
}
