import { subDays } from "date-fns/subDays";

import type { Reading, TargetRange } from "@/domain/records";

export type RangeStatus = "below" | "inRange" | "above";

export function getRangeStatus(correctedRh: number, range: TargetRange): RangeStatus {
  if (correctedRh < range.targetMin) return "below";
  return correctedRh > range.targetMax ? "above" : "inRange";
}

/** Returns the points between `correctedRh` and the nearer end of `range`, or 0 inside it. */
export function getRangeDistance(correctedRh: number, range: TargetRange): number {
  return Math.max(range.targetMin - correctedRh, correctedRh - range.targetMax, 0);
}

export function isInRange(reading: Reading, range: TargetRange): boolean {
  return getRangeStatus(reading.correctedRh, range) === "inRange";
}

/** True above the middle of `range`. */
export function isInUpperHalf({ correctedRh }: Reading, range: TargetRange): boolean {
  return correctedRh > (range.targetMin + range.targetMax) / 2;
}

/** Omits the readings dated after `now`, which result from an incorrect system clock. */
export function listPastReadings(readings: Reading[], now: Date): Reading[] {
  const timestamp = now.toISOString();
  return readings.filter(({ takenAt }) => takenAt <= timestamp);
}

/** Returns the inclusive start, as an ISO timestamp, of the `dayCount` days that end at `end`. */
export function getWindowStart(end: Date, dayCount: number): string {
  return subDays(end, dayCount).toISOString();
}
