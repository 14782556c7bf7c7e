import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Card as PaperCard } from "react-native-paper";

import { useColors } from "@/hooks/useColors";
import { CARD_SHADOW, radius, spacing } from "@/styles/metrics";

interface CardProps {
  /** Without padding, for rows that reach the card's edges. */
  isFlush?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Absorbs the props that Paper injects into each direct child. */
function CardContent({ children }: { children: ReactNode }) {
  return children;
}

export function Card({ isFlush, contentStyle, children }: CardProps) {
  return (
    <PaperCard
      mode="contained"
      style={[styles.card, { backgroundColor: useColors().surface }]}
      contentStyle={[isFlush ? styles.flush : styles.padded, contentStyle]}
    >
      <CardContent>{children}</CardContent>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: CARD_SHADOW },
  flush: { borderRadius: radius.card, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
});
