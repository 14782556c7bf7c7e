import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/styles/icons";
import type { Scale } from "@/utils/linearScale";

import type { PlotArea } from "./chartScales";

const MARKER_SIZES = { regular: 14, dense: 8 };
const MAX_REGULAR_COUNT = 14;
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
  const size = MARKER_SIZES[markers.length > MAX_REGULAR_COUNT ? "dense" : "regular"];
  const rowEnds = Array<number>(ROW_COUNT).fill(-Infinity);
  return markers.flatMap((marker) => {
    const left = scaleX(Date.parse(marker.timestamp)) - size / 2;
    const rowIndex = rowEnds.findIndex((rowEnd) => rowEnd <= left);
    if (rowIndex === -1) return [];
    // A glyph is narrower than its box.
    rowEnds[rowIndex] = left + 0.7 * size;
    return [{ ...marker, size, left, top: area.bottom - (rowIndex + 1) * (size + 2) }];
  });
}

export function ChartMarkers(props: ChartMarkersProps) {
  return positionMarkers(props).map(({ id, icon, size, left, top }) => (
    <View key={id} testID="chart-marker" style={[styles.marker, { left, top }]}>
      <Icon name={icon} size={size} color="accent" />
    </View>
  ));
}

const styles = StyleSheet.create({
  marker: { position: "absolute" },
});
