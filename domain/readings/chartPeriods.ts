import type { Reading } from "@/domain/records";

import { groupReadings, isWeeklySpan } from "./chartSeries";
import { getWindowStart } from "./history";

export const PERIOD_DAYS = { week: 7, month: 30, quarter: 90, year: 365 };
/** Fewer points show no trend. */
export const MIN_CHART_POINT_COUNT = 2;

const INITIAL_PERIOD_CANDIDATES = [PERIOD_DAYS.month, PERIOD_DAYS.quarter, PERIOD_DAYS.year];

export function filterReadingsSince(readings: Reading[], start: string): Reading[] {
  return readings.filter((reading) => reading.takenAt >= start);
}

/**
 * Returns the day count of the shortest period, from a month up, whose chart shows a trend. The
 * fallbacks are the shortest period that has a chart at all, then a month.
 */
export function chooseInitialPeriod(readings: Reading[], now: Date): number {
  function hasTrend(dayCount: number): boolean {
    const start = getWindowStart(now, dayCount);
    const isWeekly = isWeeklySpan(start, now.toISOString());
    const groups = groupReadings(filterReadingsSince(readings, start), isWeekly);
    return groups.length >= MIN_CHART_POINT_COUNT;
  }
  function hasChart(dayCount: number): boolean {
    const start = getWindowStart(now, dayCount);
    return filterReadingsSince(readings, start).length >= MIN_CHART_POINT_COUNT;
  }
  return (
    INITIAL_PERIOD_CANDIDATES.find(hasTrend) ??
    INITIAL_PERIOD_CANDIDATES.find(hasChart) ??
    PERIOD_DAYS.month
  );
}
