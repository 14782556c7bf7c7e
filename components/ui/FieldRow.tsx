import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

/** Fields side by side, or stacked where their labels would not fit. */
export function FieldRow({ isStacked, children }: { isStacked?: boolean; children: ReactNode }) {
  const isRow = !useIsNarrow() && !isStacked;
  return (
    <View style={isRow ? styles.row : layout.stack}>
      {Children.map(children, (field) => (
        <View style={isRow && layout.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
});
