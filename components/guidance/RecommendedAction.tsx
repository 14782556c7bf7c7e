import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { router, useIsFocused } from "expo-router";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatters } from "@/context/FormattersContext";
import { getRecommendedAction } from "@/domain/guidance/recommendedAction";
import type { HumidorOverview } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectBuiltInTask, selectRefilledAt } from "@/store/tasks/selectors";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { TONES } from "@/styles/palettes";

import { getActionRoute } from "./actionRoute";
import { describeAction } from "./describeAction";

function useRecommendedAction(overview: HumidorOverview) {
  const { humidor, openSoak } = overview;
  const formatters = useFormatters();
  const readingTask = useAppSelector((state) => selectBuiltInTask(state, humidor.id, "reading"));
  const refilledAt = useAppSelector((state) => selectRefilledAt(state, humidor.id));
  const showsTimer = useIsFocused() && openSoak !== null;
  const now = useCurrentTime(showsTimer ? millisecondsInSecond : millisecondsInMinute);
  const action = getRecommendedAction(overview, { readingTask, refilledAt }, now);
  return {
    ...describeAction(action, formatters, now),
    onPress: () => router.navigate(getActionRoute(action, humidor.id)),
  };
}

export function RecommendedActionNotice({ overview }: { overview: HumidorOverview }) {
  return <Notice {...useRecommendedAction(overview)} />;
}

export function RecommendedActionFooter({ overview }: { overview: HumidorOverview }) {
  const { tone, icon, headline, summary, onPress } = useRecommendedAction(overview);
  const { color } = TONES[tone];
  return (
    <Touchable
      label={`${headline}. ${summary}`}
      accessibilityHint={overview.humidor.name}
      onPress={onPress}
      style={[layout.row, styles.footer]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="small" style={layout.fill}>
        <AppText variant="smallStrong" color={color}>
          {headline}.
        </AppText>{" "}
        {summary}
      </AppText>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
