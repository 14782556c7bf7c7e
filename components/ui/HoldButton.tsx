import { Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "@/hooks/useColors";
import { useGuardedPress } from "@/hooks/useGuardedPress";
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
  const guardPress = useGuardedPress();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));
  const hint = `Press and hold for ${formatCount(HOLD_DURATION_MS / 1000, "second")}`;

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      accessibilityActions={[{ name: "confirm", label }]}
      onAccessibilityAction={onPress}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0, { duration: TRANSITION_MS }))}
      onLongPress={guardPress(onPress)}
      style={[styles.button, { backgroundColor: colors[TONES[tone].color] }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.onDarkShade }, fillStyle]} />
      <AppText variant="button" color="onFilled" isCentered selectable={false}>
        {label}
      </AppText>
      <AppText variant="caption" color="onFilled" isCentered selectable={false}>
        {hint}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.md, borderRadius: radius.row, overflow: "hidden" },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0 },
});
