import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Sparkline } from "@/components/charts/Sparkline";
import { FindingRow } from "@/components/guidance/FindingRow";
import { FindingList } from "@/components/guidance/NextStepCard";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { DividedRows } from "@/components/ui/RowGroup";
import { StatusBadge } from "@/components/ui/StatusBadge";
import { Touchable } from "@/components/ui/Touchable";
import { WoodPanel } from "@/components/ui/WoodPanel";
import { type Assessment, hasFinding } from "@/domain/guidance/assessment";
import { listPastReadings } from "@/domain/readings/history";
import { isSeasoningInProgress, SEASONING_STEPS } from "@/domain/seasoning/transitions";
import { useDetailSeparator, useHasLargeText, useIsNarrow } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { formatRange, joinDetails } from "@/utils/plainText";
import { getHumidorRoute } from "@/utils/routes";

import { LatestReading } from "./LatestReading";
import { useLatestSummary } from "./useLatestSummary";

function getFlagLabel(assessment: Assessment): string | null {
  const { seasoning } = assessment.context;
  // A falling trend is flagged even when another finding has a higher priority.
  if (hasFinding(assessment, "falling") && assessment.findings[0].type !== "falling")
    return "Falling";
  const hasSteps = isSeasoningInProgress(seasoning) && seasoning.method === "dish";
  return hasSteps ? `Step ${seasoning.currentStep} of ${SEASONING_STEPS.length}` : null;
}

function HumidorPanel({ assessment }: { assessment: Assessment }) {
  const { humidor, recentReadings, now } = assessment.context;
  const latest = useLatestSummary(assessment.context);
  const sparklineWidth = useIsNarrow() ? 80 : 128;
  const hasLargeText = useHasLargeText();
  const separator = useDetailSeparator();
  const target = `Target ${formatRange(humidor)}%`;
  const flagLabel = getFlagLabel(assessment);
  const label = joinDetails(
    humidor.name,
    latest ? `${latest.correctedRh}%` : "No reading yet",
    latest?.temperature,
    latest?.status.label,
    latest?.age,
    target,
    flagLabel,
  );

  return (
    <Touchable label={label} onPress={() => router.navigate(getHumidorRoute(humidor.id))}>
      <WoodPanel color={humidor.cardColor} style={styles.panel}>
        {/* An explicit column: Yoga never wraps a row whose only flexible child can shrink. */}
        <View style={hasLargeText ? styles.titleColumn : layout.row}>
          <AppText
            variant="title"
            color="onDark"
            style={[styles.name, !hasLargeText && layout.fill]}
          >
            {humidor.name}
          </AppText>
          {latest && <StatusBadge {...latest.status} isOnWood />}
        </View>
        <View style={layout.spaceBetweenRow}>
          <LatestReading summary={latest} />
          <Sparkline
            readings={listPastReadings(recentReadings, now)}
            range={humidor}
            width={sparklineWidth}
          />
        </View>
        <View style={layout.spaceBetweenRow}>
          <AppText variant="caption" color="onDark">
            {latest && `${latest.age}${separator}`}
            {target}
          </AppText>
          {flagLabel && (
            <AppText variant="captionStrong" color="onDark">
              {flagLabel}
            </AppText>
          )}
        </View>
      </WoodPanel>
    </Touchable>
  );
}

interface HumidorCardProps {
  assessment: Assessment;
  /** Shows every finding and the first one's steps, instead of one line. */
  isExpanded?: boolean;
}

export function HumidorCard({ assessment, isExpanded }: HumidorCardProps) {
  const { findings, context } = assessment;
  const shownFindings = findings.filter(
    ({ type }, index) => index === 0 || type === "saltTestReady",
  );
  return (
    <Card isFlush>
      <HumidorPanel assessment={assessment} />
      {isExpanded && findings[0].remedy !== "none" ? (
        <FindingList assessment={assessment} />
      ) : (
        <DividedRows>
          {shownFindings.map((finding) => (
            <FindingRow key={finding.type} finding={finding} context={context} />
          ))}
        </DividedRows>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  titleColumn: { alignItems: "flex-start" },
  name: { paddingVertical: spacing.xs },
});
