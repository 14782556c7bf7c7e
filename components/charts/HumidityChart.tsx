import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inset } from "@/components/ui/Inset";
import { useFormatters } from "@/context/FormattersContext";
import { MIN_CHART_POINT_COUNT } from "@/domain/readings/chartPeriods";
import {
  buildSeries,
  groupReadings,
  isWeeklySpan,
  type SeriesPoint,
} from "@/domain/readings/chartSeries";
import type { Reading, TargetRange, TaskCompletion } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import { useToday } from "@/hooks/useCurrentTime";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { spacing } from "@/styles/metrics";
import { MAX_CHART_FONT_SCALE } from "@/styles/typography";
import { formatRange } from "@/utils/plainText";

import { ChartCursor } from "./ChartCursor";
import { ChartMarkers } from "./ChartMarkers";
import { createHumidityAxis, createTimeScale, getHumidityDomain } from "./chartScales";
import { describeReadingPoint, describeTemperatures, describeWeekPoint } from "./chartTexts";
import { HumidityGrid } from "./HumidityGrid";
import { ReadingDots, ReadingLine, WeeklyLine } from "./SeriesLines";
import { TemperaturePlot } from "./TemperaturePlot";
import { DayAxis, MonthAxis } from "./TimeAxes";

const VALUE_AXIS_WIDTH = 30;
const TIME_AXIS_HEIGHT = 24;
const EDGE_INSET = 8;
/** Extends the humidity axis. A chart of single readings needs more space, for its markers. */
const MARGIN_POINTS = { weekly: 1, ungrouped: 2 };
/** The distance between the two plots, which contains the caption of the lower one. */
const PLOT_GAP = 44;
const TEMPERATURE_PLOT_HEIGHT = 48;

interface HumidityChartProps {
  /** Oldest first. */
  readings: Reading[];
  range: TargetRange;
  /** The height of the humidity plot with its axes. */
  height: number;
  /** ISO timestamps. By default the time axis runs from the first reading to the last. */
  start?: string;
  end?: string;
  /** Drawn as markers, or listed by the cursor of a weekly chart. */
  completions?: TaskCompletion[];
  /** Adds a temperature plot with this limit, if `readings` has temperatures. */
  maxTempC?: number;
  /** Shown when there is no reading at all. */
  emptyMessage: string;
}

/** Plots each reading, or weekly means when the time axis is long. */
export function HumidityChart(props: HumidityChartProps) {
  const { readings, range, height, completions = [], maxTempC } = props;
  const colors = useColors();
  const formatters = useFormatters();
  const now = parseISO(useToday());
  const isNarrow = useIsNarrow();
  // Until it is measured, the width is that of a card's content.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * spacing.lg);

  const first = readings[0];
  const latest = readings.at(-1);
  if (!first || !latest || readings.length < MIN_CHART_POINT_COUNT) {
    return (
      <Inset style={styles.empty}>
        <Icon name="analytics-outline" size={28} color="textMuted" />
        <AppText variant="small" color="textMuted" isCentered>
          {first ? "Add another reading to see a trend" : props.emptyMessage}
        </AppText>
      </Inset>
    );
  }

  const start = props.start ?? first.takenAt;
  const end = props.end ?? latest.takenAt;
  const isWeekly = isWeeklySpan(start, end);
  const groups = groupReadings(readings, isWeekly);
  const series = buildSeries(groups, "correctedRh");
  const temperatures = buildSeries(groups, "tempC");
  const hasTemperaturePlot = maxTempC !== undefined && temperatures.length >= MIN_CHART_POINT_COUNT;

  const area = {
    left: VALUE_AXIS_WIDTH,
    right: width - EDGE_INSET,
    top: EDGE_INSET,
    bottom: height - TIME_AXIS_HEIGHT,
  };
  const extraHeight = hasTemperaturePlot ? PLOT_GAP + TEMPERATURE_PLOT_HEIGHT : 0;
  const totalArea = { ...area, bottom: area.bottom + extraHeight };
  const scaleX = createTimeScale(start, end, area);
  const domain = getHumidityDomain(
    readings,
    range,
    MARGIN_POINTS[isWeekly ? "weekly" : "ungrouped"],
  );
  const { scaleY, tickValues } = createHumidityAxis(domain, area);
  const scales = { scaleX, scaleY };
  const Line = isWeekly ? WeeklyLine : ReadingLine;
  const TimeAxis = isWeekly ? MonthAxis : DayAxis;

  const summary =
    `Chart of ${formatters.formatLargeCount(readings.length, "reading")}, ` +
    `from ${first.correctedRh}% on ${formatters.formatDate(first.takenAt, now)} ` +
    `to ${latest.correctedRh}% on ${formatters.formatDate(latest.takenAt, now)}. ` +
    `Target ${formatRange(range)}%.` +
    (hasTemperaturePlot ? ` ${describeTemperatures(temperatures, maxTempC, formatters)}` : "");
  const describePoint = (point: SeriesPoint) =>
    isWeekly
      ? describeWeekPoint(point, completions, formatters, now)
      : describeReadingPoint(point.firstReading, formatters, now);

  return (
    <View style={styles.container}>
      {isWeekly && (
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          Weekly average, {!isNarrow && "with each week’s "}low and high
        </AppText>
      )}
      <View
        accessible
        role="img"
        aria-label={summary}
        // A screen below the top of the stack reports a width of 0.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Svg width="100%" height={height + extraHeight}>
          <HumidityGrid range={range} tickValues={tickValues} scaleY={scaleY} area={area} />
          <Line series={series} scales={scales} color={colors.primary} />
          {!isWeekly && <ReadingDots series={series} scales={scales} range={range} />}
          {hasTemperaturePlot && (
            <TemperaturePlot
              series={temperatures}
              isWeekly={isWeekly}
              maxTempC={maxTempC}
              scaleX={scaleX}
              area={{ ...totalArea, top: area.bottom + PLOT_GAP }}
            />
          )}
          <TimeAxis start={start} end={end} area={totalArea} />
        </Svg>
        {!isWeekly && <ChartMarkers completions={completions} scaleX={scaleX} area={area} />}
        <ChartCursor series={series} {...scales} area={totalArea} describePoint={describePoint} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The cursor's label can overlap the content below the chart.
  container: { gap: spacing.sm, zIndex: 1 },
  empty: { alignItems: "center", paddingVertical: spacing.xl },
});
