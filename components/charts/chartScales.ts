import { clampToLimits, HUMIDITY_LIMITS } from "@/domain/limits";
import { summarizeValues } from "@/domain/readings/statistics";
import type { Reading, TargetRange } from "@/domain/records";
import { createLinearScale, type Interval, type Scale } from "@/utils/linearScale";

const MAX_TICK_COUNT = 6;
const HUMIDITY_TICK_STEPS = [5, 10];
const FALLBACK_TICK_STEP = 20;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Maps milliseconds between two ISO timestamps to x. */
export function createTimeScale(start: string, end: string, area: PlotArea): Scale {
  return createLinearScale([Date.parse(start), Date.parse(end)], [area.left, area.right]);
}

export function createValueScale(domain: Interval, area: PlotArea): Scale {
  return createLinearScale(domain, [area.bottom, area.top]);
}

/** Returns the interval that contains `readings` and `range`, plus `margin` on each side. */
export function getHumidityDomain(
  readings: Reading[],
  range: TargetRange,
  margin: number,
): Interval {
  const { min, max } = summarizeValues(readings.map((reading) => reading.correctedRh));
  return [
    clampToLimits(Math.min(range.targetMin, min) - margin, HUMIDITY_LIMITS),
    clampToLimits(Math.max(range.targetMax, max) + margin, HUMIDITY_LIMITS),
  ];
}

/** Returns the shortest sequence of multiples of `step` that encloses the interval. */
function listEnclosingMultiples([min, max]: Interval, step: number): number[] {
  const firstIndex = Math.floor(min / step);
  const length = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Extends `domain` to round values, and returns its scale and ticks. */
export function createHumidityAxis(domain: Interval, area: PlotArea) {
  const tickValues =
    HUMIDITY_TICK_STEPS.map((step) => listEnclosingMultiples(domain, step)).find(
      (multiples) => multiples.length <= MAX_TICK_COUNT,
    ) ?? listEnclosingMultiples(domain, FALLBACK_TICK_STEP);
  const scaleY = createValueScale([Math.min(...tickValues), Math.max(...tickValues)], area);
  return { scaleY, tickValues };
}
