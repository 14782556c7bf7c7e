import { addHours } from "date-fns/addHours";
import { parseISO } from "date-fns/parseISO";

import { clampToLimits, HUMIDITY_LIMITS, isWithinLimits, OFFSET_LIMITS } from "./limits";
import type { Humidor, TargetRange } from "./records";

export const SALT_TEST_REFERENCE_RH = 75;
export const SALT_TEST_HOURS = 24;
export const MAX_TYPICAL_OFFSET = 5;

export type HygrometerType = Humidor["hygrometerType"];
export type OffsetClass = "typical" | "large" | "rejected";

export function calculateOffset(referenceRh: number, displayedRh: number): number {
  return referenceRh - displayedRh;
}

export function classifyOffset(offset: number): OffsetClass {
  if (!isWithinLimits(offset, OFFSET_LIMITS)) return "rejected";
  return Math.abs(offset) > MAX_TYPICAL_OFFSET ? "large" : "typical";
}

export function correctHumidity(rawRh: number, offset: number): number {
  return clampToLimits(rawRh + offset, HUMIDITY_LIMITS);
}

/** Returns the range that the uncorrected hygrometer shows while the humidor is in range. */
export function getDisplayedRange({ targetMin, targetMax, offset }: Humidor): TargetRange {
  return { targetMin: targetMin - offset, targetMax: targetMax - offset };
}

export function needsCalibration(humidor: Humidor): boolean {
  return humidor.offsetCalibratedAt === null && !humidor.calibrationSkipped;
}

export function getSaltTestEnd(saltTestStartedAt: string): Date {
  return addHours(parseISO(saltTestStartedAt), SALT_TEST_HOURS);
}

export function isSaltTestReady(saltTestStartedAt: string | null, now: Date): boolean {
  return saltTestStartedAt !== null && getSaltTestEnd(saltTestStartedAt) <= now;
}
