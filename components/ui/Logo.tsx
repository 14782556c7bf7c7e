import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { useColors } from "@/hooks/useColors";
import type { ColorName } from "@/styles/palettes";

/** Has the same paths as assets/logo.svg: interior, cigars, bands, box and drop. */
export function Logo({ size, color = "text" }: { size: number; color?: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G
          fill="none"
          stroke={colors[color]}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M18 39h60l11 28H7z" fill={colors.onLight} />
          <Path
            d="m27 49-3 18M41 49l-1 18M55 49l1 18M69 49l3 18"
            stroke={colors.wood}
            strokeWidth={11}
          />
          <Path
            d="m26.3 53-.6 4M40.8 53l-.2 4M55.2 53l.2 4M69.7 53l.6 4"
            stroke={colors.onDark}
            strokeWidth={11}
            strokeLinecap="butt"
          />
          <Path
            d="M18 39 15 12.5Q14.5 7 20 7h56q5.5 0 5 5.5L78 39zM7 67h82v17a5 5 0 0 1-5 5H12a5 5 0 0 1-5-5zM43 77h10"
            fill={colors.wood}
          />
          <Path
            d="M48 13c4.6 5.6 7.3 8.8 7.3 12.7a7.3 7.3 0 0 1-14.6 0c0-3.9 2.7-7.1 7.3-12.7z"
            fill={colors.water}
            strokeWidth={2.5}
          />
        </G>
      </Svg>
    </View>
  );
}
