import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/styles/metrics";

/** The main action, which takes the remaining width, beside an optional secondary one. */
export function ActionBar({ secondary, children }: { secondary?: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.bar}>
      {secondary && <View style={styles.secondary}>{secondary}</View>}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: "100%" },
  main: { flexGrow: 100, maxWidth: "100%" },
});
