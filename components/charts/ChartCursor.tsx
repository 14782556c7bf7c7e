import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import type { SeriesPoint } from "@/domain/readings/chartSeries";
import { useColors } from "@/hooks/useColors";
import { spacing } from "@/styles/metrics";
import { MAX_CHART_FONT_SCALE } from "@/styles/typography";
import type { Scale } from "@/utils/linearScale";

import type { Point } from "./chartPaths";
import type { PlotArea } from "./chartScales";

const DRAG_THRESHOLD = 8;

function Selection({ x, y, label, area }: Point & { label: string; area: PlotArea }) {
  const colors = useColors();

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
      <View style={[styles.labelRow, { backgroundColor: colors.surface }]}>
        <View style={{ flex: x - area.left }} />
        <View style={[styles.label, { backgroundColor: colors.text }]}>
          <AppText
            variant="captionStrong"
            color="surface"
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
            numberOfLines={5}
          >
            {label}
          </AppText>
        </View>
        <View style={{ flex: area.right - x }} />
      </View>
    </>
  );
}

interface ChartCursorProps {
  series: SeriesPoint[];
  scaleX: Scale;
  scaleY: Scale;
  area: PlotArea;
  describePoint: (point: SeriesPoint) => string;
}

/** Overlays the chart and owns the selection state, so that a drag renders nothing else. */
export function ChartCursor({ series, scaleX, scaleY, area, describePoint }: ChartCursorProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPoint = series.find((point) => point.firstReading.id === selectedId);

  function findNearestId(x: number): string {
    const getDistance = (point: SeriesPoint) => Math.abs(scaleX(point.timeMs) - x);
    const nearestPoint = series.reduce((nearest, point) =>
      getDistance(point) <= getDistance(nearest) ? point : nearest,
    );
    return nearestPoint.firstReading.id;
  }

  // A vertical movement fails the pan gesture, so the parent scroll view receives it.
  const drag = Gesture.Pan()
    .withTestId("chart-drag")
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setSelectedId(findNearestId(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }) => setSelectedId(findNearestId(x) === selectedId ? null : findNearestId(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {selectedPoint && (
          <Selection
            x={scaleX(selectedPoint.timeMs)}
            y={scaleY(selectedPoint.mean)}
            label={describePoint(selectedPoint)}
            area={area}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  /** Anchored at its bottom edge, so that further lines extend upwards and cover no data. */
  labelRow: {
    position: "absolute",
    bottom: "100%",
    marginBottom: -spacing.xl,
    minHeight: 28,
    alignItems: "flex-end",
    left: 0,
    right: 0,
    flexDirection: "row",
    pointerEvents: "none",
  },
  label: {
    flexShrink: 1,
    paddingVertical: 3,
    paddingHorizontal: spacing.md,
    borderRadius: spacing.sm,
  },
});
