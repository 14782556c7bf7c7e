import { useWindowDimensions } from "react-native";

/** Returns the window's width divided by the text scale: the room that text has. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on the smallest phones, and on others with enlarged text. */
export function useIsNarrow(): boolean {
  return useTextWidth() < 360;
}

/** True when enlarged text leaves no room for columns. */
export function useHasLargeText(): boolean {
  return useTextWidth() < 290;
}
