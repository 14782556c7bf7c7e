import { getElapsedDays } from "@/domain/dates";
import { INTERVAL_LIMITS, type Limits } from "@/domain/limits";
import type { Reading, TargetRange } from "@/domain/records";

import { REFILL_EFFECT_DAYS } from "./context";

const PERIOD_COUNT = 3;
/** After a longer gap between readings, the first day below `targetMin` is unknown. */
const MAX_GAP_DAYS = 14;
const MIN_LOWER_BOUND_DAYS = 7;
const MAX_BOUND_RATIO = 2;

export interface RefillDuration {
  precision: "about" | "under" | "atLeast";
  days: number;
}

/** Returns the bounds, in days, of how long one refill lasted. `readings` end at the next refill. */
function measurePeriod(refilledAt: string, readings: Reading[], range: TargetRange): Limits {
  let daysAboveMinimum = 0;
  for (const { takenAt, correctedRh } of readings) {
    const days = getElapsedDays(refilledAt, takenAt);
    if (correctedRh >= range.targetMin) {
      daysAboveMinimum = days;
    } else if (daysAboveMinimum > 0 || days >= REFILL_EFFECT_DAYS) {
      if (days - daysAboveMinimum > MAX_GAP_DAYS) break;
      return { min: daysAboveMinimum > 0 ? days : 0, max: days };
    }
  }
  return { min: daysAboveMinimum, max: Infinity };
}

/** Returns a duration that is consistent with two of the last `PERIOD_COUNT` refills, or null. */
export function estimateRefillDuration(
  refillTimes: string[],
  readings: Reading[],
  range: TargetRange,
): RefillDuration | null {
  const periods = refillTimes.slice(-PERIOD_COUNT).map((refilledAt, index, times) => {
    const nextRefilledAt = times[index + 1];
    const periodReadings = readings.filter(
      ({ takenAt }) => takenAt >= refilledAt && (!nextRefilledAt || takenAt < nextRefilledAt),
    );
    return measurePeriod(refilledAt, periodReadings, range);
  });
  const [, min = 0] = periods.map((period) => period.min).sort((first, second) => second - first);
  const [, max = Infinity] = periods
    .map((period) => period.max)
    .filter(Number.isFinite)
    .sort((first, second) => first - second);

  if (max === Infinity)
    return min >= MIN_LOWER_BOUND_DAYS ? { precision: "atLeast", days: Math.round(min) } : null;
  if (min === 0) return { precision: "under", days: Math.round(max) };
  if (max > MAX_BOUND_RATIO * min) return null;
  return { precision: "about", days: Math.max(1, Math.round((min + max) / 2)) };
}

/** Returns a day less than a measured duration, or null when `intervalDays` is short enough. */
export function suggestRefillInterval(
  { precision, days }: RefillDuration,
  intervalDays: number,
): number | null {
  return precision === "about" && days < intervalDays
    ? Math.max(INTERVAL_LIMITS.min, days - 1)
    : null;
}
