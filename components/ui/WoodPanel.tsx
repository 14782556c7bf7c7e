import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { CardColor } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import { CARD_GRADIENTS } from "@/styles/palettes";

const GRAIN_LINE_COUNT = 15;

/** Wavy lines across a 360 × 160 view box. The sines vary each line's position and amplitude. */
const GRAIN_PATH = Array.from({ length: GRAIN_LINE_COUNT }, (_, index) => {
  const y = Math.round(index * 11.5 + 3 * Math.sin(index * 2.1));
  const crestX = Math.round(150 + 40 * Math.sin(index * 0.55));
  const amplitude = Math.round(10 + 5 * Math.sin(index * 0.9));
  return `M0 ${y} C60 ${y + amplitude} ${crestX - 60} ${y - amplitude} ${crestX} ${y - 4} S290 ${y + amplitude} 360 ${y - 6}`;
}).join(" ");

interface WoodPanelProps {
  color: CardColor;
  hasGrain?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function WoodPanel({ color, hasGrain = true, style, children }: WoodPanelProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={CARD_GRADIENTS[color]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.panel, style]}
    >
      {hasGrain && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 360 160"
            preserveAspectRatio="xMidYMid slice"
          >
            <Path d={GRAIN_PATH} fill="none" stroke={colors.onDarkGrain} strokeWidth={1.5} />
          </Svg>
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: "hidden" },
});
