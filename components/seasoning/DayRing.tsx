import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/hooks/useColors";
import { spacing } from "@/styles/metrics";
import { buildArcPath } from "@/utils/arc";

const WIDTH = 240;
const HEIGHT = 204;
const RING = { centerX: WIDTH / 2, centerY: 116, radius: 106 };
const SWEEP_DEGREES = 280;
const GAP_DEGREES = 10;

function buildSegments(count: number, dayCount: number): string {
  const segmentDegrees = SWEEP_DEGREES / dayCount;
  return Array.from({ length: count }, (_, index) => {
    const startDegrees = index * segmentDegrees + (GAP_DEGREES - SWEEP_DEGREES) / 2;
    return buildArcPath(RING, startDegrees, startDegrees + segmentDegrees - GAP_DEGREES);
  }).join(" ");
}

/** A ring with one segment a day. */
export function DayRing({ dayNumber, dayCount }: { dayNumber: number; dayCount: number }) {
  const colors = useColors();
  const stroke = { fill: "none", strokeWidth: 13, strokeLinecap: "round" } as const;
  return (
    <View accessible role="img" aria-label={`Day ${dayNumber} of ${dayCount}`} style={styles.ring}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path {...stroke} d={buildSegments(dayCount, dayCount)} stroke={colors.divider} />
        <Path {...stroke} d={buildSegments(dayNumber, dayCount)} stroke={colors.primary} />
      </Svg>
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        Day
      </AppText>
      <AppText variant="numberDisplay">
        {dayNumber}
        <AppText variant="number"> of {dayCount}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    paddingTop: spacing.xl,
  },
  caption: { textTransform: "uppercase" },
});
