import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { StatusBadge } from "@/components/ui/StatusBadge";
import { WoodPanel } from "@/components/ui/WoodPanel";
import { getDisplayedRange } from "@/domain/calibration";
import type { Humidor, HumidorOverview } from "@/domain/records";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { formatRange } from "@/utils/plainText";

import { LatestReading } from "./LatestReading";
import { useLatestSummary } from "./useLatestSummary";

function describeHygrometer(humidor: Humidor): string {
  const instrument = humidor.hygrometerType === "analog" ? "dial" : "display";
  if (humidor.offset !== 0) {
    return `your ${instrument} should show ${formatRange(getDisplayedRange(humidor))}`;
  }
  return humidor.offsetCalibratedAt ? `your ${instrument} reads true` : "hygrometer not tested";
}

export function HumidorHero({ overview }: { overview: HumidorOverview }) {
  const { humidor } = overview;
  const latest = useLatestSummary(overview);
  const isNarrow = useIsNarrow();
  return (
    <WoodPanel color={humidor.cardColor} style={styles.panel}>
      <View style={!isNarrow && layout.spreadRow}>
        <LatestReading summary={latest} />
        {latest && (
          <View style={isNarrow ? [layout.spreadRow, styles.statusRow] : styles.statusColumn}>
            <StatusBadge {...latest.status} isOnWood />
            <AppText variant="caption" color="onDark">
              {latest.age}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" color="onDark">
        Target {formatRange(humidor)}%{isNarrow ? ",\n" : " · "}
        {describeHygrometer(humidor)}
      </AppText>
    </WoodPanel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, paddingTop: spacing.sm, borderRadius: radius.card },
  statusRow: { justifyContent: "flex-start", paddingBottom: spacing.sm },
  statusColumn: { alignItems: "flex-end", gap: spacing.xs },
});
