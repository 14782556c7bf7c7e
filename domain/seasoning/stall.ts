import { getElapsedDays } from "@/domain/dates";
import { type AlignedReading, alignReadings, detectFallingTrend } from "@/domain/readings/trends";
import type { Reading } from "@/domain/records";

export const STALL_WINDOW_DAYS = 3;
const MAX_STALL_SPREAD = 1;
export const MIN_RISE_POINTS = 2;

/** The window starts at the newest of `earlierReadings` that is 72 h or more before `reading`. */
function isWindowFlat(earlierReadings: AlignedReading[], reading: AlignedReading): boolean {
  const startIndex = earlierReadings.findLastIndex(
    (earlier) => getElapsedDays(earlier.takenAt, reading.takenAt) >= STALL_WINDOW_DAYS,
  );
  if (startIndex === -1) return false;

  const values = [...earlierReadings.slice(startIndex), reading].map(({ alignedRh }) => alignedRh);
  return Math.max(...values) - Math.min(...values) <= MAX_STALL_SPREAD;
}

/**
 * A stall begins at a reading below `targetRh` whose window is flat. It ends at a reading that
 * reaches the target or is 2 or more points above the lowest since, or at a falling trend.
 */
export function isSeriesStalled(readings: Reading[], targetRh: number): boolean {
  const series = alignReadings(readings);
  let isStalled = false;
  let lowestRh = 0;
  for (const [index, reading] of series.entries()) {
    if (reading.alignedRh >= targetRh) {
      isStalled = false;
    } else if (isStalled) {
      lowestRh = Math.min(lowestRh, reading.alignedRh);
      isStalled = reading.alignedRh < lowestRh + MIN_RISE_POINTS;
    } else {
      lowestRh = reading.alignedRh;
      isStalled = isWindowFlat(series.slice(0, index), reading);
    }
  }
  return isStalled && !detectFallingTrend(readings);
}
