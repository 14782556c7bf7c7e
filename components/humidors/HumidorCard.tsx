import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Sparkline } from "@/components/charts/Sparkline";
import { RecommendedActionFooter } from "@/components/guidance/RecommendedAction";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { StatusBadge } from "@/components/ui/StatusBadge";
import { Touchable } from "@/components/ui/Touchable";
import { WoodPanel } from "@/components/ui/WoodPanel";
import type { HumidorOverview } from "@/domain/records";
import { isSeasoningInProgress } from "@/domain/seasoning/transitions";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { formatRange, joinDetails } from "@/utils/plainText";
import { getHumidorRoute } from "@/utils/routes";

import { LatestReading } from "./LatestReading";
import { useLatestSummary } from "./useLatestSummary";

export const HumidorCard = memo(function HumidorCard({ overview }: { overview: HumidorOverview }) {
  const { humidor, seasoning, recentReadings } = overview;
  const latest = useLatestSummary(overview);
  const sparklineWidth = useIsNarrow() ? 80 : 128;
  const details = joinDetails(latest?.age, `Target ${formatRange(humidor)}%`);
  const step = isSeasoningInProgress(seasoning) && `Step ${seasoning.currentStep} of 5`;
  const label = joinDetails(
    humidor.name,
    latest ? `${latest.correctedRh}%` : "No reading yet",
    latest?.temperature,
    latest?.status.label,
    details,
    step,
  );

  return (
    <Card isFlush>
      <Touchable label={label} onPress={() => router.navigate(getHumidorRoute(humidor.id))}>
        <WoodPanel color={humidor.cardColor} style={styles.panel}>
          <View style={layout.spreadRow}>
            <AppText variant="title" color="onDark" style={styles.name}>
              {humidor.name}
            </AppText>
            {latest && <StatusBadge {...latest.status} isOnWood />}
          </View>
          <View style={layout.spreadRow}>
            <LatestReading summary={latest} />
            <Sparkline readings={recentReadings} range={humidor} width={sparklineWidth} />
          </View>
          <View style={layout.spreadRow}>
            <AppText variant="caption" color="onDark">
              {details}
            </AppText>
            {step && (
              <AppText variant="captionStrong" color="onDark">
                {step}
              </AppText>
            )}
          </View>
        </WoodPanel>
      </Touchable>
      <RecommendedActionFooter overview={overview} />
    </Card>
  );
});

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: "45%", paddingVertical: spacing.xs },
});
