import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "@/hooks/useTextWidth";
import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";

interface FigureProps {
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
  const cellStyle = useHasLargeText() && styles.halfCell;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "center", flexShrink: 1 },
  halfCell: { minWidth: "45%" },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-around",
    gap: spacing.sm,
  },
});
