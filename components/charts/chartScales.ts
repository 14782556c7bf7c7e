import { nice, ticks } from "d3-array";

import { clampToLimits, HUMIDITY_LIMITS } from "@/domain/limits";
import type { Reading, TargetRange } from "@/domain/records";
import { createLinearScale, type Interval, type Scale } from "@/utils/linearScale";

/** A hint: the axis takes the round step that comes nearest to this count. */
const TICK_COUNT = 4;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface ChartPoint extends Point {
  reading: Reading;
}

/** Maps milliseconds between two ISO timestamps to x. */
export function createTimeScale(start: string, end: string, area: PlotArea): Scale {
  return createLinearScale([Date.parse(start), Date.parse(end)], [area.left, area.right]);
}

export function createValueScale(domain: Interval, area: PlotArea): Scale {
  return createLinearScale(domain, [area.bottom, area.top]);
}

/** Widens `domain` to round values, and returns its scale and ticks. */
export function createValueAxis(domain: Interval, area: PlotArea) {
  const roundedDomain = nice(...domain, TICK_COUNT);
  return {
    scaleY: createValueScale(roundedDomain, area),
    tickValues: ticks(...roundedDomain, TICK_COUNT),
  };
}

/** Returns the interval that holds `readings` and `range`, plus `margin` points on each side. */
export function getHumidityDomain(
  readings: Reading[],
  range: TargetRange,
  margin: number,
): Interval {
  const values = readings.map((reading) => reading.correctedRh);
  return [
    clampToLimits(Math.min(range.targetMin, ...values) - margin, HUMIDITY_LIMITS),
    clampToLimits(Math.max(range.targetMax, ...values) + margin, HUMIDITY_LIMITS),
  ];
}

export function toChartPoints(readings: Reading[], scaleX: Scale, scaleY: Scale): ChartPoint[] {
  return readings.map((reading) => ({
    reading,
    x: scaleX(Date.parse(reading.takenAt)),
    y: scaleY(reading.correctedRh),
  }));
}

export function buildLinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(" L")}`;
}
