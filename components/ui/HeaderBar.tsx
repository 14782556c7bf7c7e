import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, TOUCH_TARGET } from "@/styles/metrics";

interface HeaderBarProps {
  leading: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function HeaderBar({ leading, trailing, children }: HeaderBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.sm },
  side: { width: TOUCH_TARGET },
  center: { flex: 1 },
});
