import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { getCareIcon } from "@/content/taskIcons";
import type { TaskCompletion } from "@/domain/records";
import type { Scale } from "@/utils/linearScale";

import type { PlotArea } from "./chartScales";

const MARKER_SIZE = 14;
/** A glyph is narrower than its bounding box. */
const GLYPH_WIDTH = 10;
const ROW_HEIGHT = 16;
const ROW_COUNT = 2;

interface ChartMarkersProps {
  /** Oldest first. */
  completions: TaskCompletion[];
  scaleX: Scale;
  area: PlotArea;
}

/** Assigns each marker the lowest row where it overlaps no other, and omits it if there is none. */
function positionMarkers({ completions, scaleX, area }: ChartMarkersProps) {
  const rowEnds = Array<number>(ROW_COUNT).fill(-Infinity);
  return completions.flatMap((completion) => {
    const left = scaleX(Date.parse(completion.completedAt)) - MARKER_SIZE / 2;
    const rowIndex = rowEnds.findIndex((rowEnd) => rowEnd <= left);
    if (rowIndex === -1) return [];
    rowEnds[rowIndex] = left + GLYPH_WIDTH;
    const top = area.bottom - (rowIndex + 1) * ROW_HEIGHT;
    return { id: completion.id, icon: getCareIcon(completion), left, top };
  });
}

export function ChartMarkers(props: ChartMarkersProps) {
  return positionMarkers(props).map(({ id, icon, left, top }) => (
    <View key={id} testID="chart-marker" style={[styles.marker, { left, top }]}>
      <Icon name={icon} size={MARKER_SIZE} color="accent" />
    </View>
  ));
}

const styles = StyleSheet.create({
  marker: { position: "absolute" },
});
