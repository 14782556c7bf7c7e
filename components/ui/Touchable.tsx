import type { ReactNode } from "react";
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { useColors } from "@/hooks/useColors";
import { useGuardedPress } from "@/hooks/useGuardedPress";
import { TOUCH_TARGET } from "@/styles/metrics";

export interface TouchableProps extends AccessibilityProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Starts no double-tap interval. For a control that causes no layout change. */
  isRepeatable?: boolean;
  cancelable?: boolean;
  tabIndex?: 0 | -1;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a labelled touch target with the platform's pressed state. */
export function Touchable({
  label,
  onPress,
  isRepeatable,
  style,
  children,
  ...props
}: TouchableProps) {
  const guardPress = useGuardedPress({ isRepeatable });
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      rippleColor={useColors().pressed}
      onPress={guardPress(onPress)}
      style={[styles.target, style]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
});
