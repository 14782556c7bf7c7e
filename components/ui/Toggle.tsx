import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useColors } from "@/hooks/useColors";
import { radius, spacing, TRANSITION_MS } from "@/styles/metrics";

import { Touchable, type TouchableProps } from "./Touchable";

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps extends Omit<TouchableProps, "children" | "style"> {
  isOn: boolean;
}

/** A switch with a 48-point target. It moves only when `isOn` changes, so never before a save. */
export function Toggle({ isOn, ...props }: ToggleProps) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Touchable {...props} role="switch" aria-checked={isOn} style={styles.target}>
      <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onFilled }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
