import { Path, type StrokeProps } from "react-native-svg";

import { type SeriesPoint, splitAtGaps } from "@/domain/readings/chartSeries";
import { isInRange } from "@/domain/readings/history";
import type { ValueSummary } from "@/domain/readings/statistics";
import type { TargetRange } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import type { Scale } from "@/utils/linearScale";

import { buildBandPath, buildCurvePath, buildDotsPath, buildLinePath } from "./chartPaths";

const DOT_RADIUS = 3;
/** A longer series has a thin line and no dots, which would overlap. */
const MAX_SPARSE_POINT_COUNT = 45;

interface Scales {
  scaleX: Scale;
  scaleY: Scale;
}

interface LineProps {
  series: SeriesPoint[];
  scales: Scales;
  color: string;
}

function projectSeries(series: SeriesPoint[], scales: Scales, field: keyof ValueSummary = "mean") {
  return series.map((point) => ({
    x: scales.scaleX(point.timeMs),
    y: scales.scaleY(point[field]),
  }));
}

function getStrokeProps(series: SeriesPoint[], color: string): StrokeProps {
  const strokeWidth = series.length > MAX_SPARSE_POINT_COUNT ? 1.6 : 2.2;
  return { stroke: color, strokeWidth, strokeLinecap: "round", strokeLinejoin: "round" };
}

/** A polyline through single readings. */
export function ReadingLine({ series, scales, color }: LineProps) {
  return (
    <Path
      d={buildLinePath(projectSeries(series, scales))}
      fill="none"
      {...getStrokeProps(series, color)}
    />
  );
}

interface ReadingDotsProps {
  series: SeriesPoint[];
  scales: Scales;
  range: TargetRange;
}

/** A filled dot for each reading within `range`, and a ring for each other one. */
export function ReadingDots({ series, scales, range }: ReadingDotsProps) {
  const colors = useColors();
  if (series.length > MAX_SPARSE_POINT_COUNT) return null;
  const inRange = series.filter((point) => isInRange(point.firstReading, range));
  const outOfRange = series.filter((point) => !isInRange(point.firstReading, range));
  return (
    <>
      <Path d={buildDotsPath(projectSeries(inRange, scales), DOT_RADIUS)} fill={colors.primary} />
      <Path
        d={buildDotsPath(projectSeries(outOfRange, scales), DOT_RADIUS)}
        fill={colors.surface}
        stroke={colors.warning}
        strokeWidth={1.8}
      />
    </>
  );
}

/** A curve through the weekly means, over a band from each week's minimum to its maximum. */
export function WeeklyLine({ series, scales, color }: LineProps) {
  const segments = splitAtGaps(series);
  const bands = segments.map((segment) =>
    buildBandPath(projectSeries(segment, scales, "max"), projectSeries(segment, scales, "min")),
  );
  const curves = segments.map((segment) => buildCurvePath(projectSeries(segment, scales)));
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  const stroke = getStrokeProps(series, color);
  return (
    <>
      {/* The band of an isolated week has no area, so only its stroke is visible. */}
      <Path d={bands.join("")} fill={color} opacity={0.2} {...stroke} />
      <Path d={curves.join("")} fill="none" {...stroke} />
      <Path d={buildDotsPath(projectSeries(isolatedPoints, scales), DOT_RADIUS)} fill={color} />
    </>
  );
}
