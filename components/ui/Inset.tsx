import { StyleSheet, View, type ViewProps } from "react-native";

import { useColors } from "@/hooks/useColors";
import { radius, spacing } from "@/styles/metrics";

/** A muted area inside a card. */
export function Inset({ style, ...props }: ViewProps) {
  return (
    <View {...props} style={[styles.inset, { backgroundColor: useColors().surfaceMuted }, style]} />
  );
}

const styles = StyleSheet.create({
  inset: { padding: spacing.md, gap: spacing.sm, borderRadius: radius.row },
});
