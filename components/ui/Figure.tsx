import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";

export interface FigureProps {
  value: string | number;
  unit?: string;
  caption?: string;
}

/** A condensed number with a small unit, over an optional caption. */
export function Figure({ value, unit, caption }: FigureProps) {
  return (
    <View accessible={!!caption} style={styles.figure}>
      <AppText variant="number">
        {value}
        {unit && <AppText variant="captionStrong">{unit === "%" ? unit : ` ${unit}`}</AppText>}
      </AppText>
      {!!caption && (
        <AppText variant="caption" color="textMuted" isCentered>
          {caption}
        </AppText>
      )}
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { alignItems: "center", flexShrink: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-around",
    gap: spacing.sm,
  },
});
