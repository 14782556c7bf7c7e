import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

export const OUTLINE_STROKE_WIDTH = 3;
export const DETAIL_STROKE_WIDTH = 2;

interface DrawingCanvasProps {
  size: number;
  children: ReactNode;
}

/** A decorative 96 × 96 canvas, scaled to `size` points. Children inherit the outline style. */
export function DrawingCanvas({ size, children }: DrawingCanvasProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={OUTLINE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
