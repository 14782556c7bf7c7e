import { ticks } from "d3-array";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { SvgLabel } from "@/components/ui/SvgLabel";
import type { TargetRange } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import { TRANSITION_MS } from "@/styles/metrics";
import { buildArcPath, getPointOnCircle } from "@/utils/arc";
import { createLinearScale } from "@/utils/linearScale";

const WIDTH = 252;
const HEIGHT = 136;
const ARC = { centerX: WIDTH / 2, centerY: 126, radius: 100 };
const NEEDLE_LENGTH = 78;
const MIN_RH = 50;
const MAX_RH = 90;

const toDegrees = createLinearScale([MIN_RH, MAX_RH], [-80, 80]);
const TICK_VALUES = ticks(MIN_RH, MAX_RH, MAX_RH - MIN_RH);

function getDialPoint(humidity: number, radius: number) {
  return getPointOnCircle({ ...ARC, radius }, toDegrees(humidity));
}

const TICK_PATH = TICK_VALUES.map((value) => {
  const inner = getDialPoint(value, value % 5 === 0 ? 82 : 87);
  const outer = getDialPoint(value, 92);
  return `M${inner.x} ${inner.y} L${outer.x} ${outer.y}`;
}).join(" ");

function Needle({
  humidity,
  color,
  isDashed,
}: {
  humidity: number;
  color: string;
  isDashed?: boolean;
}) {
  const rotation = `${toDegrees(humidity)}deg`;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(rotation, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Animated.View style={[styles.needle, rotationStyle]}>
      <Svg width={2 * NEEDLE_LENGTH} height={2 * NEEDLE_LENGTH}>
        <Line
          x1={NEEDLE_LENGTH}
          x2={NEEDLE_LENGTH}
          y1={NEEDLE_LENGTH}
          y2={2}
          stroke={color}
          strokeWidth={isDashed ? 2.5 : 4}
          strokeLinecap={isDashed ? "butt" : "round"}
          strokeDasharray={isDashed ? "4 4" : undefined}
        />
        <Circle cx={NEEDLE_LENGTH} cy={NEEDLE_LENGTH} r={7} fill={useColors().text} />
      </Svg>
    </Animated.View>
  );
}

interface OffsetDialProps {
  referenceRh: number | null;
  displayedRh: number | null;
  range: TargetRange;
}

/** Decorative: a solid needle at the true humidity, and a dashed one at the displayed value. */
export function OffsetDial({ referenceRh, displayedRh, range }: OffsetDialProps) {
  const colors = useColors();
  const arcProps = { fill: "none", strokeWidth: 7, strokeLinecap: "round" } as const;
  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          {...arcProps}
          d={buildArcPath(ARC, toDegrees(MIN_RH), toDegrees(MAX_RH))}
          stroke={colors.divider}
        />
        <Path
          {...arcProps}
          d={buildArcPath(ARC, toDegrees(range.targetMin), toDegrees(range.targetMax))}
          stroke={colors.success}
        />
        <Path d={TICK_PATH} stroke={colors.outline} />
        {TICK_VALUES.filter((value) => value % 10 === 0).map((value) => (
          <SvgLabel key={value} {...getDialPoint(value, 117)}>
            {String(value)}
          </SvgLabel>
        ))}
      </Svg>
      {displayedRh !== null && <Needle humidity={displayedRh} color={colors.outline} isDashed />}
      {referenceRh !== null && <Needle humidity={referenceRh} color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: WIDTH, height: HEIGHT, alignSelf: "center", overflow: "hidden" },
  needle: {
    position: "absolute",
    left: ARC.centerX - NEEDLE_LENGTH,
    top: ARC.centerY - NEEDLE_LENGTH,
  },
});
