import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { useFormatters } from "@/context/FormattersContext";
import { useColors } from "@/hooks/useColors";
import { spacing } from "@/styles/metrics";
import { joinDetails } from "@/utils/plainText";

import type { ChartPoint, PlotArea } from "./chartScales";

const DRAG_THRESHOLD = 8;

function findNearestPoint(points: ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) <= Math.abs(nearest.x - x) ? point : nearest,
  );
}

function Selection({ point, area }: { point: ChartPoint; area: PlotArea }) {
  const colors = useColors();
  const { formatDay, formatTemperature, formatTime } = useFormatters();
  const { x, y, reading } = point;
  return (
    <>
      <Svg width="100%" height="100%">
        <Line
          x1={x}
          x2={x}
          y1={area.top}
          y2={area.bottom}
          stroke={colors.outline}
          strokeDasharray="3 3"
        />
        <Circle cx={x} cy={y} r={6} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
      </Svg>
      {/* The two spacers move the label with the cursor, and keep it inside the chart. */}
      <View style={styles.labelRow}>
        <View style={{ flex: x - area.left }} />
        <View style={[styles.label, { backgroundColor: colors.text }]}>
          <AppText variant="captionStrong" color="surface" maxFontSizeMultiplier={1.3}>
            {joinDetails(
              `${reading.correctedRh}%`,
              formatTemperature(reading.tempC),
              `${formatDay(reading.takenAt)}, ${formatTime(reading.takenAt)}`,
            )}
          </AppText>
        </View>
        <View style={{ flex: area.right - x }} />
      </View>
    </>
  );
}

/** Covers the chart and holds the selection, so that a drag renders nothing else. */
export function ChartCursor({ points, area }: { points: ChartPoint[]; area: PlotArea }) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPoint = points.find((point) => point.reading.id === selectedId);
  const findReadingId = (x: number) => findNearestPoint(points, x).reading.id;

  // A vertical movement fails the drag, which leaves it to the surrounding scroll view.
  const drag = Gesture.Pan()
    .withTestId("chart-drag")
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setSelectedId(findReadingId(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }) => setSelectedId(findReadingId(x) === selectedId ? null : findReadingId(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {selectedPoint && <Selection point={selectedPoint} area={area} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  labelRow: { position: "absolute", top: -spacing.xs, left: 0, right: 0, flexDirection: "row" },
  label: {
    flexShrink: 1,
    paddingVertical: 3,
    paddingHorizontal: spacing.md,
    borderRadius: spacing.sm,
  },
});
