import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { spacing } from "@/styles/metrics";
import { fontFamilies } from "@/styles/typography";

import type { LatestSummary } from "./useLatestSummary";

export function LatestReading({ summary }: { summary: LatestSummary | null }) {
  if (!summary) {
    return (
      <AppText variant="number" color="onDark" style={styles.empty}>
        No reading yet
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      <AppText variant="numberHero" color="onDark">
        {summary.correctedRh}
        <AppText variant="numberSmall" color="onDark" style={styles.unit}>
          %
        </AppText>
      </AppText>
      {summary.temperature && (
        <AppText variant="numberSmall" color="onDark">
          {summary.temperature}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  unit: { fontFamily: fontFamilies.regular },
  empty: { paddingVertical: spacing.sm },
});
