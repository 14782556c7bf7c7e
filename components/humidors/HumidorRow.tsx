import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { WoodPanel } from "@/components/ui/WoodPanel";
import { describeFinding } from "@/content/guidance/findingTexts";
import { useFormatters } from "@/context/FormattersContext";
import type { Assessment } from "@/domain/guidance/assessment";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { joinDetails } from "@/utils/plainText";
import { getHumidorRoute } from "@/utils/routes";

import { useLatestSummary } from "./useLatestSummary";

/** The compact form of `HumidorCard`, for a humidor that needs no attention. */
export function HumidorRow({ assessment: { context, findings } }: { assessment: Assessment }) {
  const { id, name, cardColor } = context.humidor;
  const latest = useLatestSummary(context);
  const { headline } = describeFinding(findings[0], context, useFormatters());
  const isNarrow = useIsNarrow();
  const status = findings[0].remedy === "none" ? latest?.status.label : headline;
  const details = joinDetails(status, !isNarrow && latest?.temperature, latest?.age);

  return (
    <Touchable
      label={joinDetails(name, latest ? `${latest.correctedRh}%` : "No reading yet", details)}
      onPress={() => router.navigate(getHumidorRoute(id))}
      style={[layout.row, styles.row]}
    >
      <WoodPanel color={cardColor} hasGrain={false} style={styles.tile}>
        <AppText variant="numberSmall" color="onDark">
          {latest?.correctedRh ?? "–"}
          {latest && (
            <AppText variant="caption" color="onDark">
              %
            </AppText>
          )}
        </AppText>
      </WoodPanel>
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.lg },
  tile: { minWidth: 56, alignItems: "center", padding: 7, borderRadius: radius.row },
});
