import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Surface } from "react-native-paper";

import { useColors } from "@/hooks/useColors";
import { CARD_SHADOW, radius, spacing } from "@/styles/metrics";

interface CardProps {
  /** Without padding, for rows that reach the card's edges. */
  isFlush?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isFlush, contentStyle, children }: CardProps) {
  return (
    <Surface elevation={0} style={[styles.card, { backgroundColor: useColors().surface }]}>
      <View style={[isFlush ? styles.flush : styles.padded, contentStyle]}>{children}</View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: CARD_SHADOW },
  flush: { borderRadius: radius.card, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
});
