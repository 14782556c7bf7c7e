import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Inset } from "./Inset";

export function PendingIndicator({ label }: { label: string }) {
  return (
    <Inset style={styles.row}>
      <ActivityIndicator accessible accessibilityLabel={label} color={useColors().primary} />
      <AppText variant="bodyStrong" style={layout.shrink}>
        {label}
      </AppText>
    </Inset>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: spacing.md, padding: spacing.xl },
});
