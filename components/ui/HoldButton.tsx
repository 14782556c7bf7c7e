import { useEffect, useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "@/hooks/useColors";
import { radius, spacing, TRANSITION_MS } from "@/styles/metrics";
import { type Tone, TONES } from "@/styles/palettes";
import { formatCount } from "@/utils/plainText";

import { AppText } from "./AppText";

const HOLD_DURATION_MS = 2000;
// The fill is the only sign of progress, so it also runs with reduced motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  tone: Tone;
  /** Called after an uninterrupted press of `HOLD_DURATION_MS`. */
  onPress: () => void;
}

export function HoldButton({ label, tone, onPress }: HoldButtonProps) {
  const colors = useColors();
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const hint = `Press and hold for ${formatCount(HOLD_DURATION_MS / 1000, "second")}`;

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  // A timer, because `onLongPress` is silently canceled when the finger drifts by 10 points.
  function startHold() {
    // A quick second press can begin without an `onPressOut` for the first.
    clearTimeout(timeoutRef.current);
    progress.set(withTiming(1, FILL_TIMING));
    timeoutRef.current = setTimeout(onPress, HOLD_DURATION_MS);
  }

  function cancelHold() {
    progress.set(withTiming(0, { duration: TRANSITION_MS }));
    clearTimeout(timeoutRef.current);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      accessibilityActions={[{ name: "confirm", label }]}
      onAccessibilityAction={onPress}
      onPressIn={startHold}
      onPressOut={cancelHold}
      style={[styles.button, { backgroundColor: colors[TONES[tone].color] }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.onDarkShade }, fillStyle]} />
      <AppText variant="button" color="onFilled" isCentered>
        {label}
      </AppText>
      <AppText variant="caption" color="onFilled" isCentered>
        {hint}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.md, borderRadius: radius.row, overflow: "hidden" },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: "left" },
});
