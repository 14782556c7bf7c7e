import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import type { Scale } from "@/utils/linearScale";

import type { PlotArea } from "./chartScales";

const MARKER_SIZE = 14;
const ROW_COUNT = 2;

export interface ChartMarker {
  id: string;
  timestamp: string;
  icon: IconName;
}

interface ChartMarkersProps {
  /** Oldest first. */
  markers: ChartMarker[];
  scaleX: Scale;
  area: PlotArea;
}

/** Puts each marker in the lowest row where it overlaps no other, and omits it if there is none. */
function positionMarkers({ markers, scaleX, area }: ChartMarkersProps) {
  const rowEnds = Array<number>(ROW_COUNT).fill(-Infinity);
  return markers.flatMap((marker) => {
    const left = scaleX(Date.parse(marker.timestamp)) - MARKER_SIZE / 2;
    const rowIndex = rowEnds.findIndex((rowEnd) => rowEnd <= left);
    if (rowIndex === -1) return [];
    // A glyph is narrower than its box.
    rowEnds[rowIndex] = left + 0.7 * MARKER_SIZE;
    return [{ ...marker, left, top: area.bottom - (rowIndex + 1) * (MARKER_SIZE + 2) }];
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
