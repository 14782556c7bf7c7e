import { useWindowDimensions } from "react-native";

/** Returns the window's width divided by the text scale. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on the smallest phones, and on others with enlarged text. */
export function useIsNarrow(): boolean {
  return useTextWidth() < 360;
}

/** True when enlarged text does not fit in columns. */
export function useHasLargeText(): boolean {
  return useTextWidth() < 290;
}

/** With large text, each detail has its own line, so that none wraps in the middle. */
export function useDetailSeparator(): string {
  return useHasLargeText() ? "\n" : " · ";
}
