import { useEffect, useRef } from "react";
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollView,
  TextInput,
} from "react-native";

import { spacing } from "@/styles/metrics";

/**
 * Returns the props of a `ScrollView` that keeps the focused input visible after the keyboard has
 * shrunk it, which iOS does not do by itself. Its parent must start at the top of the window.
 */
export function useFocusedInputScroll() {
  const ref = useRef<ScrollView>(null);
  const viewportRef = useRef({ bottom: 0, scrollY: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y, _width, height) => {
        const { bottom, scrollY } = viewportRef.current;
        const hiddenHeight = y + height + spacing.xl - bottom;
        if (hiddenHeight > 0) ref.current?.scrollTo({ y: scrollY + hiddenHeight });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: 100,
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      viewportRef.current.bottom = layout.y + layout.height;
    },
    onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
      viewportRef.current.scrollY = nativeEvent.contentOffset.y;
    },
  };
}
