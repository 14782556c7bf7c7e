import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { useColors } from "@/hooks/useColors";
import type { ColorName } from "@/styles/palettes";

export function Logo({ size, color = "text" }: { size: number; color?: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G stroke={colors[color]} strokeWidth={3.4} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M14 11h36l9 12H5z" fill={colors.wood} />
          <Path d="M5 23v26a4 4 0 0 0 4 4h46a4 4 0 0 0 4-4V23M5 31h17M42 31h17" fill="none" />
        </G>
        <Path
          d="M32 28c4.4 5.4 7.4 9 7.4 12.8a7.4 7.4 0 0 1-14.8 0c0-3.8 3-7.4 7.4-12.8z"
          fill={colors.water}
        />
      </Svg>
    </View>
  );
}
