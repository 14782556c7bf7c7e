import { z } from "zod/v3";

import { calculateOffset, classifyOffset } from "./calibration";
import {
  CELSIUS_LIMITS,
  countCharacters,
  HUMIDITY_LIMITS,
  INTERVAL_LIMITS,
  isWithinLimits,
  type Limits,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  OFFSET_LIMITS,
  removeUnstorableCharacters,
  TARGET_LIMITS,
} from "./limits";
import { formatNumber, parseDecimal, roundToDecimals } from "./numbers";
import { humidorSchema, reminderTaskSchema, type TemperatureUnit } from "./records";
import { convertFromCelsius, convertToCelsius } from "./temperature";

const EARLIEST_READING_YEAR = 2000;

function parseWithinLimits(text: string, limits: Limits): number | null {
  const value = parseDecimal(text);
  return value !== null && isWithinLimits(value, limits) ? value : null;
}

/** Parses a typed humidity, rounded to an integer. Returns null when `text` is invalid. */
export function parseHumidity(text: string): number | null {
  const value = parseWithinLimits(text, HUMIDITY_LIMITS);
  return value === null ? null : Math.round(value);
}

function parseTemperature(text: string, limits: Limits): number | null {
  const value = parseWithinLimits(text, limits);
  return value !== null && roundToDecimals(value, 1) === value ? value : null;
}

function formatLimits({ min, max }: Limits): string {
  return `${formatNumber(min)} to ${formatNumber(max)}`;
}

function rejectField(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: "custom", message, fatal: true });
  return z.NEVER;
}

function createIntegerField(limits: Limits) {
  return z.string().transform((text, context) => {
    const value = parseWithinLimits(text, limits);
    return value !== null && Number.isInteger(value)
      ? value
      : rejectField(context, `Enter a whole number from ${formatLimits(limits)}.`);
  });
}

function createTextField(maxLength: number) {
  return z
    .string()
    .transform((text) => removeUnstorableCharacters(text).trim())
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** The output is in °C, or null for an empty field. */
function createTemperatureField(unit: TemperatureUnit) {
  const limits = {
    min: convertFromCelsius(CELSIUS_LIMITS.min, unit),
    max: convertFromCelsius(CELSIUS_LIMITS.max, unit),
  };
  return z.string().transform((text, context) => {
    if (text.trim() === "") return null;
    const temperature = parseTemperature(text, limits);
    return temperature === null
      ? rejectField(context, `Enter ${formatLimits(limits)} °${unit}, with one decimal at most.`)
      : convertToCelsius(temperature, unit);
  });
}

const humidityField = z
  .string()
  .transform(
    (text, context) =>
      parseHumidity(text) ??
      rejectField(context, `Enter a humidity from ${formatLimits(HUMIDITY_LIMITS)}.`),
  );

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

export const calibrationFormSchema = z
  .object({ referenceRh: humidityField, displayedRh: humidityField })
  .refine(
    ({ referenceRh, displayedRh }) =>
      classifyOffset(calculateOffset(referenceRh, displayedRh)) !== "rejected",
    {
      path: ["displayedRh"],
      message: `Stay within ${OFFSET_LIMITS.max} points of the reference.`,
    },
  );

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

export const taskFormSchema = z.object({
  humidorId: z.string(),
  title: createTextField(MAX_NAME_LENGTH).refine(Boolean, "Enter a title."),
  intervalDays: createIntegerField(INTERVAL_LIMITS),
  timeOfDay: reminderTaskSchema.shape.timeOfDay,
});

export type HumidorInput = z.output<typeof humidorFormSchema>;
export type CalibrationInput = z.output<typeof calibrationFormSchema>;
export type ReadingFields = z.input<ReturnType<typeof createReadingFormSchema>>;
export type ReadingInput = z.output<ReturnType<typeof createReadingFormSchema>>;
export type TaskInput = z.output<typeof taskFormSchema>;
