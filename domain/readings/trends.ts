import { parseISO } from "date-fns/parseISO";

import { roundToDecimals } from "@/domain/numbers";
import type { Reading, TargetRange } from "@/domain/records";

import { getWindowStart } from "./history";

const MIN_TREND_READING_COUNT = 3;
const MIN_TREND_DROP = 3;
const MIN_HINT_DROP = 2;
const MIN_HINT_RISE_CELSIUS = 2;
const SLOW_DECLINE_WINDOW_DAYS = 30;
const SLOW_DECLINE_MARGIN = 1;

export interface Decline {
  dropPoints: number;
  readingCount: number;
}

export interface TemperatureHint {
  previous: Reading;
  latest: Reading;
  dropPoints: number;
  riseC: number;
}

/** Returns the longest suffix of `readings` whose elements all satisfy `predicate`. */
export function takeLastWhile(
  readings: Reading[],
  predicate: (reading: Reading, next: Reading | undefined) => boolean,
): Reading[] {
  const breakIndex = readings.findLastIndex(
    (reading, index) => !predicate(reading, readings[index + 1]),
  );
  return readings.slice(breakIndex + 1);
}

/**
 * Returns the latest reading and the unbroken run before it with the same `offsetApplied`. Trend
 * rules compare only these, so that a recalibration appears as no drop or rise.
 */
export function getCurrentSeries(readings: Reading[]): Reading[] {
  const latestOffset = readings.at(-1)?.offsetApplied;
  return takeLastWhile(readings, (reading) => reading.offsetApplied === latestOffset);
}

function measureDescendingRun(readings: Reading[]): Decline | null {
  const run = takeLastWhile(
    readings,
    (reading, next) => !next || reading.correctedRh > next.correctedRh,
  );
  const first = run[0];
  const latest = run.at(-1);
  if (!first || !latest || run.length < MIN_TREND_READING_COUNT) return null;
  const dropPoints = first.correctedRh - latest.correctedRh;
  return dropPoints >= MIN_TREND_DROP ? { dropPoints, readingCount: run.length } : null;
}

export function detectFallingTrend(readings: Reading[]): Decline | null {
  return measureDescendingRun(getCurrentSeries(readings));
}

export function getSlowDeclineWindowStart(latest: Reading): string {
  return getWindowStart(parseISO(latest.takenAt), SLOW_DECLINE_WINDOW_DAYS);
}

/** Detects a decline towards `targetMin` that repeated values hide from `detectFallingTrend`. */
export function detectSlowDecline(readings: Reading[], range: TargetRange): Decline | null {
  const latest = readings.at(-1);
  if (!latest || latest.correctedRh > range.targetMin + SLOW_DECLINE_MARGIN) return null;
  if (detectFallingTrend(readings)) return null;

  const windowStart = getSlowDeclineWindowStart(latest);
  const distinctReadings = getCurrentSeries(readings)
    .filter((reading) => reading.takenAt >= windowStart)
    .filter((reading, index, series) => reading.correctedRh !== series[index - 1]?.correctedRh);
  return measureDescendingRun(distinctReadings);
}

export function detectTemperatureHint(readings: Reading[]): TemperatureHint | null {
  const [previous, latest] = getCurrentSeries(readings).slice(-2);
  if (!previous || !latest || previous.tempC === null || latest.tempC === null) return null;

  const dropPoints = previous.correctedRh - latest.correctedRh;
  // Rounding removes floating-point error: 17.4 - 15.4 is slightly less than 2.
  const riseC = roundToDecimals(latest.tempC - previous.tempC, 2);
  return dropPoints >= MIN_HINT_DROP && riseC >= MIN_HINT_RISE_CELSIUS
    ? { previous, latest, dropPoints, riseC }
    : null;
}
