import { z } from "zod/v3";

import {
  countCharacters,
  HUMIDITY_LIMITS,
  isWithinLimits,
  type Limits,
  removeUnstorableCharacters,
} from "@/domain/limits";
import { formatNumber, parseDecimal, roundToDecimals } from "@/domain/numbers";
import type { TemperatureUnit } from "@/domain/records";
import { convertFromCelsius, convertToCelsius } from "@/domain/temperature";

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

export function createIntegerField(limits: Limits) {
  return z.string().transform((text, context) => {
    const value = parseWithinLimits(text, limits);
    return value !== null && Number.isInteger(value)
      ? value
      : rejectField(context, `Enter a whole number from ${formatLimits(limits)}.`);
  });
}

export function createTextField(maxLength: number) {
  return z
    .string()
    .transform((text) => removeUnstorableCharacters(text).trim())
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** The output is in °C. */
export function createTemperatureField(unit: TemperatureUnit, celsiusLimits: Limits) {
  const limits = {
    min: convertFromCelsius(celsiusLimits.min, unit),
    max: convertFromCelsius(celsiusLimits.max, unit),
  };
  return z.string().transform((text, context) => {
    const temperature = parseTemperature(text, limits);
    return temperature === null
      ? rejectField(context, `Enter ${formatLimits(limits)} °${unit}, with one decimal at most.`)
      : convertToCelsius(temperature, unit);
  });
}

export const humidityField = z
  .string()
  .transform(
    (text, context) =>
      parseHumidity(text) ??
      rejectField(context, `Enter a humidity from ${formatLimits(HUMIDITY_LIMITS)}.`),
  );
