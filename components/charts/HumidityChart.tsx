import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inset } from "@/components/ui/Inset";
import { SvgLabel } from "@/components/ui/SvgLabel";
import { useFormatters } from "@/context/FormattersContext";
import { getElapsedHours } from "@/domain/dates";
import { isInRange } from "@/domain/readings/history";
import type { Reading, TargetRange } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import { spacing } from "@/styles/metrics";
import { formatCount, formatRange } from "@/utils/plainText";

import { ChartCursor } from "./ChartCursor";
import { type ChartMarker, ChartMarkers } from "./ChartMarkers";
import {
  buildLinePath,
  type ChartPoint,
  createTimeScale,
  createValueAxis,
  getHumidityDomain,
  type PlotArea,
  toChartPoints,
} from "./chartScales";
import { TemperatureLine } from "./TemperatureLine";

const AXIS_WIDTH = 28;
const AXIS_HEIGHT = 24;
const EDGE_INSET = 8;
const MARGIN_POINTS = 4;
const MAX_DOT_COUNT = 45;
/** Below this span the time axis shows times of day. */
const MIN_DATE_AXIS_HOURS = 24;

interface HumidityChartProps {
  readings: Reading[];
  range: TargetRange;
  height: number;
  /** ISO timestamps. By default the time axis runs from the first reading to the last. */
  start?: string;
  end?: string;
  markers?: ChartMarker[];
  showsTemperature?: boolean;
  /** Shown when there is no reading at all. */
  emptyMessage: string;
}

function TimeAxis({ start, end, area }: { start: string; end: string; area: PlotArea }) {
  const { formatDay, formatDate, formatTime } = useFormatters();
  const spanHours = getElapsedHours(start, end);
  const formatTick = spanHours < MIN_DATE_AXIS_HOURS ? formatTime : formatDay;
  const middleLabel = formatTick(new Date((Date.parse(start) + Date.parse(end)) / 2));
  const endLabel = formatTick(end);
  // A year-long axis starts and ends on the same day of the year.
  const needsYear = formatTick === formatDay && formatDay(start) === endLabel;
  const startLabel = needsYear ? formatDate(start, new Date(end)) : formatTick(start);
  const y = area.bottom + 16;
  return (
    <>
      <SvgLabel x={area.left} y={y} textAnchor="start">
        {startLabel}
      </SvgLabel>
      {!needsYear && middleLabel !== startLabel && middleLabel !== endLabel && (
        <SvgLabel x={(area.left + area.right) / 2} y={y}>
          {middleLabel}
        </SvgLabel>
      )}
      <SvgLabel x={area.right} y={y} textAnchor="end">
        {endLabel}
      </SvgLabel>
    </>
  );
}

function HumidityLine({ points, range }: { points: ChartPoint[]; range: TargetRange }) {
  const colors = useColors();
  const showsDots = points.length <= MAX_DOT_COUNT;
  const inRangeDot = { r: 3, fill: colors.primary };
  const outOfRangeDot = { r: 3.2, fill: colors.surface, stroke: colors.warning, strokeWidth: 1.8 };
  return (
    <>
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={showsDots ? 2.4 : 1.5}
        strokeLinejoin="round"
      />
      {showsDots &&
        points.map(({ x, y, reading }) => (
          <Circle
            key={reading.id}
            cx={x}
            cy={y}
            {...(isInRange(reading, range) ? inRangeDot : outOfRangeDot)}
          />
        ))}
    </>
  );
}

export function HumidityChart(props: HumidityChartProps) {
  const { readings, range, height, markers = [], showsTemperature } = props;
  const colors = useColors();
  const { formatDay } = useFormatters();
  // Until it is measured, the width is that of a card's content.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * spacing.lg);

  const first = readings[0];
  const latest = readings.at(-1);
  if (!first || !latest || first === latest) {
    return (
      <Inset style={styles.empty}>
        <Icon name="analytics-outline" size={28} color="textMuted" />
        <AppText variant="small" color="textMuted" isCentered>
          {first ? "Add another reading to see a trend" : props.emptyMessage}
        </AppText>
      </Inset>
    );
  }

  const { start = first.takenAt, end = latest.takenAt } = props;
  const right = width - EDGE_INSET - (showsTemperature ? AXIS_WIDTH : 0);
  const area = { left: AXIS_WIDTH, right, top: EDGE_INSET, bottom: height - AXIS_HEIGHT };
  const scaleX = createTimeScale(start, end, area);
  const { scaleY, tickValues } = createValueAxis(
    getHumidityDomain(readings, range, MARGIN_POINTS),
    area,
  );
  const points = toChartPoints(readings, scaleX, scaleY);
  const summary =
    `Chart of ${formatCount(readings.length, "reading")}, ` +
    `from ${first.correctedRh}% on ${formatDay(first.takenAt)} ` +
    `to ${latest.correctedRh}% on ${formatDay(latest.takenAt)}. Target ${formatRange(range)}%.`;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A screen that is covered by another reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width="100%" height={height}>
        <Rect
          x={area.left}
          y={scaleY(range.targetMax)}
          width={area.right - area.left}
          height={scaleY(range.targetMin) - scaleY(range.targetMax)}
          fill={colors.success}
          opacity={0.16}
        />
        {tickValues.map((tick) => (
          <G key={tick}>
            <Line
              x1={area.left}
              x2={area.right}
              y1={scaleY(tick)}
              y2={scaleY(tick)}
              stroke={colors.divider}
            />
            <SvgLabel x={0} y={scaleY(tick)} textAnchor="start">
              {String(tick)}
            </SvgLabel>
          </G>
        ))}
        <TimeAxis start={start} end={end} area={area} />
        {showsTemperature && <TemperatureLine points={points} area={area} />}
        <HumidityLine points={points} range={range} />
      </Svg>
      <ChartMarkers markers={markers} scaleX={scaleX} area={area} />
      <ChartCursor points={points} area={area} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", paddingVertical: spacing.xl },
});
