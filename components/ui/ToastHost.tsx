import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { layout } from "@/styles/layout";
import { spacing, TRANSITION_MS } from "@/styles/metrics";
import { addToastListener, type ToastSlots } from "@/utils/toast";

import { ToastCard } from "./ToastCard";

/** Positions the toasts above a screen's footer. */
const BOTTOM_OFFSET = 76;

interface ToastHostProps {
  isSheetOpen: boolean;
  /** Receives the distance from the edge of the safe area to the far side of the toasts. */
  onHeightChange: (height: number) => void;
}

export function ToastHost({ isSheetOpen, onHeightChange }: ToastHostProps) {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : TRANSITION_MS;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [{ error, result }, setSlots] = useState<ToastSlots>({ error: null, result: null });
  const [stackHeight, setStackHeight] = useState(0);
  const isVisible = error !== null || result !== null;
  const position = isSheetOpen || isKeyboardVisible ? "top" : "bottom";
  const offset = position === "top" ? spacing.sm : BOTTOM_OFFSET;
  const height = isVisible ? offset + stackHeight : 0;

  useEffect(
    () => addToastListener((changes) => setSlots((slots) => ({ ...slots, ...changes }))),
    [],
  );
  useEffect(() => onHeightChange(height), [onHeightChange, height]);
  useEffect(() => {
    if (isVisible) Toast.show({ type: "stack", position });
    else Toast.hide();
  }, [isVisible, position]);

  function renderStack() {
    return (
      <View
        onLayout={({ nativeEvent }) => setStackHeight(nativeEvent.layout.height)}
        // The result stays nearest to the edge, so that an error does not move its Undo.
        style={[layout.column, styles.stack, position === "bottom" && styles.reversed]}
      >
        {result && <ToastCard slot="result" toast={result} />}
        {error && <ToastCard slot="error" toast={error} />}
      </View>
    );
  }

  return (
    <Toast
      config={{ stack: renderStack }}
      autoHide={false}
      swipeable={false}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: "timing", duration }}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  reversed: { flexDirection: "column-reverse" },
});
