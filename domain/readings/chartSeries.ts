import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { Limits } from "@/domain/limits";
import type { Reading } from "@/domain/records";

import { summarizeValues, type ValueSummary } from "./statistics";

/** A chart with a longer span has one point a week instead of one a reading. */
const MAX_UNGROUPED_SPAN_DAYS = 60;
/** Weekly and fortnightly readings skip calendar weeks, and still form a continuous line. */
const MAX_CONNECTED_INTERVAL_DAYS = 14;

/** One reading, or the readings of one week. */
export interface SeriesPoint extends ValueSummary {
  readings: Reading[];
  firstReading: Reading;
  lastReading: Reading;
  /** The midpoint between `firstReading` and `lastReading`. */
  timeMs: number;
}

export function isWeeklySpan(start: string, end: string): boolean {
  return differenceInCalendarDays(end, start) > MAX_UNGROUPED_SPAN_DAYS;
}

/** Returns the start of the local Monday on or before `timestamp`, as an ISO timestamp. */
export function getWeekStart(timestamp: string): string {
  return startOfISOWeek(timestamp).toISOString();
}

/** Returns the readings of each point of a chart. `readings` is sorted oldest first. */
export function groupReadings(readings: Reading[], isWeekly: boolean): Reading[][] {
  if (!isWeekly) return readings.map((reading) => [reading]);
  const weeks = new Map<string, Reading[]>();
  for (const reading of readings) {
    const weekStart = getWeekStart(reading.takenAt);
    const week = weeks.get(weekStart);
    if (week) week.push(reading);
    else weeks.set(weekStart, [reading]);
  }
  return [...weeks.values()];
}

/** Returns one point for each of `groups` that has a value in `field`. */
export function buildSeries(groups: Reading[][], field: "correctedRh" | "tempC"): SeriesPoint[] {
  return groups.flatMap((readings) => {
    const values = readings.flatMap((reading) => reading[field] ?? []);
    const firstReading = readings[0];
    const lastReading = readings.at(-1);
    if (!firstReading || !lastReading || values.length === 0) return [];
    const timeMs = (Date.parse(firstReading.takenAt) + Date.parse(lastReading.takenAt)) / 2;
    return { ...summarizeValues(values), readings, firstReading, lastReading, timeMs };
  });
}

/** Returns the lowest and the highest value of `series`, which must not be empty. */
export function getSeriesExtent(series: SeriesPoint[]): Limits {
  return summarizeValues(series.flatMap((point) => [point.min, point.max]));
}

function isConnected({ lastReading }: SeriesPoint, { firstReading }: SeriesPoint): boolean {
  const intervalDays = differenceInCalendarDays(firstReading.takenAt, lastReading.takenAt);
  return intervalDays <= MAX_CONNECTED_INTERVAL_DAYS;
}

/** Splits `series` into the segments that a line connects. */
export function splitAtGaps(series: SeriesPoint[]): SeriesPoint[][] {
  const segments: SeriesPoint[][] = [];
  series.forEach((point, index) => {
    const previous = series[index - 1];
    if (previous && isConnected(previous, point)) segments.at(-1)?.push(point);
    else segments.push([point]);
  });
  return segments;
}
