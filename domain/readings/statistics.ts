import { clampToLimits } from "@/domain/limits";
import { calculateMean } from "@/domain/numbers";
import type { Reading, TargetRange } from "@/domain/records";

import { isInRange } from "./history";

export interface ValueSummary {
  mean: number;
  min: number;
  max: number;
}

export interface ReadingStatistics {
  readingCount: number;
  inRangePercent: number;
  averageRh: number;
  lowestRh: number;
  highestRh: number;
}

/** `values` must not be empty. */
export function summarizeValues(values: number[]): ValueSummary {
  return {
    mean: calculateMean(values),
    min: values.reduce((min, value) => Math.min(min, value)),
    max: values.reduce((max, value) => Math.max(max, value)),
  };
}

/** Returns an integer that is 0 only for a `count` of 0, and 100 only for `totalCount`. */
function calculatePercent(count: number, totalCount: number): number {
  const limits = { min: count > 0 ? 1 : 0, max: count < totalCount ? 99 : 100 };
  return clampToLimits(Math.round((100 * count) / totalCount), limits);
}

/** Returns null when `readings` is empty. */
export function calculateStatistics(
  readings: Reading[],
  range: TargetRange,
): ReadingStatistics | null {
  if (readings.length === 0) return null;
  const { mean, min, max } = summarizeValues(readings.map((reading) => reading.correctedRh));
  const inRangeCount = readings.filter((reading) => isInRange(reading, range)).length;
  return {
    readingCount: readings.length,
    inRangePercent: calculatePercent(inRangeCount, readings.length),
    averageRh: Math.round(mean),
    lowestRh: min,
    highestRh: max,
  };
}
