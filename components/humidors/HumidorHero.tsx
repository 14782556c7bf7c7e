import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { StatusBadge } from "@/components/ui/StatusBadge";
import { WoodPanel } from "@/components/ui/WoodPanel";
import { getDisplayedRange } from "@/domain/calibration";
import type { CareContext } from "@/domain/guidance/context";
import type { Humidor } from "@/domain/records";
import { useDetailSeparator } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { formatRange } from "@/utils/plainText";

import { LatestReading } from "./LatestReading";
import { useLatestSummary } from "./useLatestSummary";

/** Returns what the uncorrected hygrometer should show, or null when that is the target range. */
function describeDisplayedRange(humidor: Humidor): string | null {
  if (humidor.offset === 0) return null;
  const instrument = humidor.hygrometerType === "analog" ? "dial" : "display";
  return `So your ${instrument} should show ${formatRange(getDisplayedRange(humidor))}`;
}

export function HumidorHero({ context }: { context: CareContext }) {
  const { humidor } = context;
  const latest = useLatestSummary(context);
  const separator = useDetailSeparator();
  const displayedRange = describeDisplayedRange(humidor);
  return (
    <WoodPanel color={humidor.cardColor} style={styles.panel}>
      <View style={layout.spaceBetweenRow}>
        <LatestReading summary={latest} />
        {latest && <StatusBadge {...latest.status} isOnWood />}
      </View>
      <AppText variant="caption" color="onDark">
        {latest && `${latest.age}${separator}`}Target {formatRange(humidor)}%
      </AppText>
      {displayedRange && (
        <AppText variant="caption" color="onDark">
          {displayedRange}
        </AppText>
      )}
    </WoodPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderRadius: radius.card,
  },
});
