import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, withTiming } from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { SvgLabel } from "@/components/ui/SvgLabel";
import {
  getSoakPhase,
  SOAK_ALARM_MINUTES,
  SOAK_ALARM_SECONDS,
  SOAK_WARNING_MINUTES,
  SOAK_WARNING_SECONDS,
} from "@/domain/soak";
import { useColors } from "@/hooks/useColors";
import { TRANSITION_MS } from "@/styles/metrics";
import { buildArcPath, getPointOnCircle } from "@/utils/arc";

const WIDTH = 326;
const HEIGHT = 262;
const RING = { centerX: WIDTH / 2, centerY: 140, radius: 122 };
const TRACK_OPACITY = 0.28;
const SWEEP_DEGREES = 270;
const LABELS = [
  { seconds: 0, text: "0" },
  { seconds: SOAK_WARNING_SECONDS, text: `${SOAK_WARNING_MINUTES} min` },
  { seconds: SOAK_ALARM_SECONDS, text: `${SOAK_ALARM_MINUTES} min` },
];

const AnimatedPath = Animated.createAnimatedComponent(Path);

function toDegrees(seconds: number): number {
  return (seconds / SOAK_ALARM_SECONDS - 0.5) * SWEEP_DEGREES;
}

interface ZoneProps {
  startSeconds: number;
  endSeconds: number;
  elapsedSeconds: number;
  color: string;
}

/** Draws the elapsed part of one zone of the ring. */
function ZoneProgress({ startSeconds, endSeconds, elapsedSeconds, color }: ZoneProps) {
  const sweepDegrees = toDegrees(endSeconds) - toDegrees(startSeconds);
  const length = (Math.PI * RING.radius * sweepDegrees) / 180;
  const remainingFraction = Math.max(0, endSeconds - elapsedSeconds) / (endSeconds - startSeconds);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(length * remainingFraction, { duration: TRANSITION_MS }),
  }));
  return (
    <AnimatedPath
      d={buildZonePath(startSeconds, endSeconds)}
      stroke={color}
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
}

function buildZonePath(startSeconds: number, endSeconds: number): string {
  return buildArcPath(RING, toDegrees(startSeconds), toDegrees(endSeconds));
}

export function SoakRing({
  elapsedSeconds,
  children,
}: {
  elapsedSeconds: number;
  children: ReactNode;
}) {
  const colors = useColors();
  const phase = getSoakPhase(elapsedSeconds);
  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <G fill="none" strokeWidth={16} strokeLinecap="round">
            <G opacity={TRACK_OPACITY}>
              <Path d={buildZonePath(0, SOAK_WARNING_SECONDS)} stroke={colors.primary} />
              <Path
                d={buildZonePath(SOAK_WARNING_SECONDS, SOAK_ALARM_SECONDS)}
                stroke={colors.wood}
              />
            </G>
            {elapsedSeconds > 0 && (
              <ZoneProgress
                startSeconds={0}
                endSeconds={SOAK_WARNING_SECONDS}
                elapsedSeconds={elapsedSeconds}
                color={phase === "alarm" ? colors.danger : colors.primary}
              />
            )}
            {phase !== "soaking" && (
              <ZoneProgress
                startSeconds={SOAK_WARNING_SECONDS}
                endSeconds={SOAK_ALARM_SECONDS}
                elapsedSeconds={elapsedSeconds}
                color={phase === "alarm" ? colors.danger : colors.warning}
              />
            )}
          </G>
          {LABELS.map(({ seconds, text }) => (
            <SvgLabel
              key={text}
              {...getPointOnCircle({ ...RING, radius: RING.radius + 32 }, toDegrees(seconds))}
            >
              {text}
            </SvgLabel>
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: "100%",
    aspectRatio: WIDTH / HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
});
