import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { CARD_SHADOW, radius } from "@/styles/metrics";
import type { ColorName } from "@/styles/palettes";

import { SwipeActions, type SwipeHandlers } from "./SwipeActions";

interface StripedCardProps extends SwipeHandlers {
  stripeColor: ColorName;
  children: ReactNode;
}

export function StripedCard({ stripeColor, onEdit, onDelete, children }: StripedCardProps) {
  const colors = useColors();
  const content = (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={[styles.stripe, { backgroundColor: colors[stripeColor] }]} />
      <View style={layout.fill}>{children}</View>
    </View>
  );
  return (
    <View style={styles.card}>
      {onEdit || onDelete ? (
        <SwipeActions onEdit={onEdit} onDelete={onDelete}>
          {content}
        </SwipeActions>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.row, boxShadow: CARD_SHADOW, overflow: "hidden" },
  row: { flexDirection: "row" },
  stripe: { width: 5 },
});
