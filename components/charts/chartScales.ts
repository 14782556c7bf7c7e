import { type ScaleLinear, scaleLinear } from "d3-scale";
import { line } from "d3-shape";

import { clampToLimits, HUMIDITY_LIMITS } from "@/domain/limits";
import type { Reading, TargetRange } from "@/domain/records";

export const AXIS_TICK_COUNT = 4;

export type Scale = ScaleLinear<number, number>;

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
  return scaleLinear([Date.parse(start), Date.parse(end)], [area.left, area.right]);
}

/** Maps humidity to y. The domain holds `readings` and `range`, plus `margin` points on each side. */
export function createHumidityScale(
  readings: Reading[],
  range: TargetRange,
  area: PlotArea,
  margin: number,
): Scale {
  const values = readings.map((reading) => reading.correctedRh);
  const domain = [
    Math.min(range.targetMin, ...values) - margin,
    Math.max(range.targetMax, ...values) + margin,
  ];
  return scaleLinear(
    domain.map((value) => clampToLimits(value, HUMIDITY_LIMITS)),
    [area.bottom, area.top],
  );
}

export function toChartPoints(readings: Reading[], scaleX: Scale, scaleY: Scale): ChartPoint[] {
  return readings.map((reading) => ({
    reading,
    x: scaleX(Date.parse(reading.takenAt)),
    y: scaleY(reading.correctedRh),
  }));
}

export function buildLinePath(points: Point[]): string {
  const generatePath = line<Point>(
    (point) => point.x,
    (point) => point.y,
  );
  return generatePath(points) ?? "";
}
