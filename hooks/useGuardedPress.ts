import { useId } from "react";
import type { GestureResponderEvent } from "react-native";

import { useTapGuard } from "@/context/TapGuardContext";
import type { TapPosition } from "@/utils/tapGuard";

function getTapPosition(event?: GestureResponderEvent): TapPosition | null {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { x: pageX, y: pageY } : null;
}

/**
 * Returns a function that applies the double-tap rule to a press handler. With `isRepeatable`, a
 * press can be ignored, but does not cause the next one to be.
 */
export function useGuardedPress({ isRepeatable = false } = {}) {
  const tapGuard = useTapGuard();
  const controlId = useId();

  return (onPress: () => void) => (event?: GestureResponderEvent) => {
    const tap = { controlId, position: getTapPosition(event) };
    if (tapGuard.isTapIgnored(tap)) return;
    tapGuard.recordTap(isRepeatable ? null : tap);
    onPress();
  };
}
