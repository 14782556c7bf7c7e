import { parseISO } from "date-fns/parseISO";

import { getElapsedHours } from "@/domain/dates";
import { roundToDecimals } from "@/domain/numbers";
import type { Reading, TargetRange } from "@/domain/records";

import { getWindowStart } from "./history";

const MIN_TREND_READING_COUNT = 3;
const MIN_TREND_POINTS = 3;
const MIN_HINT_DROP = 2;
const MIN_HINT_RISE_CELSIUS = 2;
const SLOW_DECLINE_WINDOW_DAYS = 30;
const SLOW_DECLINE_MARGIN = 1;
const MIN_SUDDEN_DROP = 4;
const SUDDEN_DROP_WINDOW_HOURS = 72;

export interface Trend {
  /** The size of the change, always positive. */
  points: number;
  readingCount: number;
  startedAt: string;
  endedAt: string;
}

export interface TemperatureHint {
  previous: Reading;
  latest: Reading;
  dropPoints: number;
  riseC: number;
}

/** A reading with a humidity that is comparable across offset changes. */
export interface AlignedReading {
  takenAt: string;
  alignedRh: number;
}

/** Returns the longest suffix of `items` whose elements all satisfy `predicate`. */
export function takeLastWhile<Item>(
  items: Item[],
  predicate: (item: Item, next: Item | undefined) => boolean,
): Item[] {
  const breakIndex = items.findLastIndex((item, index) => !predicate(item, items[index + 1]));
  return items.slice(breakIndex + 1);
}

export type HumidityValues = Pick<Reading, "rawRh" | "correctedRh">;

/**
 * Returns the signed change from `previous` to `next`. It is the smaller of the displayed and the
 * corrected change, or 0 when their directions differ, so that a new offset is no drop or rise.
 */
export function calculateHumidityChange(previous: HumidityValues, next: HumidityValues): number {
  const rawChange = next.rawRh - previous.rawRh;
  const correctedChange = next.correctedRh - previous.correctedRh;
  if (rawChange * correctedChange <= 0) return 0;
  return Math.abs(rawChange) < Math.abs(correctedChange) ? rawChange : correctedChange;
}

/** Keeps the latest corrected humidity, and derives each earlier one from the change after it. */
export function alignReadings(readings: Reading[]): AlignedReading[] {
  const aligned: AlignedReading[] = [];
  let next: Reading | undefined;
  let alignedRh = 0;
  for (const reading of [...readings].reverse()) {
    alignedRh = next ? alignedRh - calculateHumidityChange(reading, next) : reading.correctedRh;
    aligned.push({ takenAt: reading.takenAt, alignedRh });
    next = reading;
  }
  return aligned.reverse();
}

/** Measures the strictly monotonic run in `direction` that ends `series`. */
function measureRun(series: AlignedReading[], direction: -1 | 1): Trend | null {
  const run = takeLastWhile(
    series,
    ({ alignedRh }, next) => !next || Math.sign(next.alignedRh - alignedRh) === direction,
  );
  const first = run[0];
  const last = run.at(-1);
  if (!first || !last || run.length < MIN_TREND_READING_COUNT) return null;

  const points = Math.abs(last.alignedRh - first.alignedRh);
  if (points < MIN_TREND_POINTS) return null;
  return { points, readingCount: run.length, startedAt: first.takenAt, endedAt: last.takenAt };
}

export function detectFallingTrend(readings: Reading[]): Trend | null {
  return measureRun(alignReadings(readings), -1);
}

export function detectRisingTrend(readings: Reading[]): Trend | null {
  return measureRun(alignReadings(readings), 1);
}

export function getSlowDeclineWindowStart(latest: Reading): string {
  return getWindowStart(parseISO(latest.takenAt), SLOW_DECLINE_WINDOW_DAYS);
}

/** Detects a decline towards `targetMin` that repeated values hide from `detectFallingTrend`. */
export function detectSlowDecline(readings: Reading[], range: TargetRange): Trend | null {
  const latest = readings.at(-1);
  if (!latest || latest.correctedRh > range.targetMin + SLOW_DECLINE_MARGIN) return null;
  if (detectFallingTrend(readings)) return null;

  const windowStart = getSlowDeclineWindowStart(latest);
  const distinctValues = alignReadings(readings)
    .filter(({ takenAt }) => takenAt >= windowStart)
    .filter(({ alignedRh }, index, series) => alignedRh !== series[index - 1]?.alignedRh);
  return measureRun(distinctValues, -1);
}

/** Detects a large loss since the highest reading of the last three days. */
export function detectSuddenDrop(readings: Reading[]): Pick<Trend, "points" | "startedAt"> | null {
  const series = alignReadings(readings);
  const latest = series.at(-1);
  if (!latest) return null;

  const highest = series
    .filter(({ takenAt }) => getElapsedHours(takenAt, latest.takenAt) < SUDDEN_DROP_WINDOW_HOURS)
    .reduce((first, second) => (second.alignedRh >= first.alignedRh ? second : first));
  const points = highest.alignedRh - latest.alignedRh;
  return points >= MIN_SUDDEN_DROP ? { points, startedAt: highest.takenAt } : null;
}

export function detectTemperatureHint(readings: Reading[]): TemperatureHint | null {
  const [previous, latest] = readings.slice(-2);
  if (!previous || !latest || previous.tempC === null || latest.tempC === null) return null;

  const dropPoints = -calculateHumidityChange(previous, latest);
  // Rounding removes floating-point error: 17.4 - 15.4 is slightly less than 2.
  const riseC = roundToDecimals(latest.tempC - previous.tempC, 2);
  return dropPoints >= MIN_HINT_DROP && riseC >= MIN_HINT_RISE_CELSIUS
    ? { previous, latest, dropPoints, riseC }
    : null;
}
