import { getElapsedHours } from "@/domain/dates";
import { INTERVAL_LIMITS } from "@/domain/limits";
import { calculateMedian } from "@/domain/numbers";
import { isInRange } from "@/domain/readings/history";
import type { Reading, TargetRange, TaskCompletion } from "@/domain/records";

const MIN_PERIOD_COUNT = 2;
const MAX_PERIOD_COUNT = 3;
const HOURS_PER_DAY = 24;

/** Returns the first reading below the range that follows an in-range one. */
function findFirstDryReading(readings: Reading[], range: TargetRange): Reading | undefined {
  const inRangeIndex = readings.findIndex((reading) => isInRange(reading, range));
  if (inRangeIndex === -1) return undefined;
  return readings.slice(inRangeIndex).find((reading) => reading.correctedRh < range.targetMin);
}

/**
 * Returns the median, in whole days, of the last three periods from a refill to the humidor
 * running dry. Returns null with fewer than two such periods.
 */
export function estimateRefillDays(
  completions: TaskCompletion[],
  readings: Reading[],
  range: TargetRange,
): number | null {
  const refillTimes = completions
    .filter((completion) => completion.kind === "humidifier")
    .map((completion) => completion.completedAt);

  const periodDays = refillTimes.flatMap((refilledAt, index) => {
    const nextRefilledAt = refillTimes[index + 1];
    const periodReadings = readings.filter(
      ({ takenAt }) => takenAt >= refilledAt && (!nextRefilledAt || takenAt < nextRefilledAt),
    );
    const dryReading = findFirstDryReading(periodReadings, range);
    return dryReading ? [getElapsedHours(refilledAt, dryReading.takenAt) / HOURS_PER_DAY] : [];
  });

  if (periodDays.length < MIN_PERIOD_COUNT) return null;
  return Math.max(1, Math.round(calculateMedian(periodDays.slice(-MAX_PERIOD_COUNT))));
}

/** Returns a day less than `refillDays`, or null when `intervalDays` is short enough. */
export function suggestRefillInterval(refillDays: number, intervalDays: number): number | null {
  return refillDays < intervalDays ? Math.max(INTERVAL_LIMITS.min, refillDays - 1) : null;
}
