import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Figure } from "@/components/ui/Figure";
import { Icon } from "@/components/ui/Icon";
import { RANGE_STATUSES } from "@/components/ui/rangeStatus";
import type { Status } from "@/components/ui/StatusBadge";
import { StripedCard } from "@/components/ui/StripedCard";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatters } from "@/context/FormattersContext";
import { getRangeStatus } from "@/domain/readings/history";
import type { Reading, TargetRange } from "@/domain/records";
import { useHasLargeText, useIsNarrow } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { TONES } from "@/styles/palettes";
import { joinDetails } from "@/utils/plainText";
import { getEditReadingRoute } from "@/utils/routes";

import { useDeleteReading } from "./useDeleteReading";

const SHORT_LABELS = { below: "Low", inRange: "In range", above: "High" };

const FUTURE_STATUS: Status = { tone: "danger", icon: "time", label: "Dated in the future" };

interface ReadingRowProps {
  reading: Reading;
  range: TargetRange;
  now: Date;
}

export function ReadingRow({ reading, range, now }: ReadingRowProps) {
  const { formatDateTime, formatTemperature } = useFormatters();
  const confirmDeletion = useDeleteReading();
  const isNarrow = useIsNarrow();
  const rangeStatus = getRangeStatus(reading.correctedRh, range);
  const isFuture = reading.takenAt > now.toISOString();
  const status = isFuture ? FUTURE_STATUS : RANGE_STATUSES[rangeStatus];
  const { color } = TONES[status.tone];
  const time = formatDateTime(reading.takenAt, now);
  const details = joinDetails(
    formatTemperature(reading.tempC),
    reading.offsetApplied !== 0 && `displayed ${reading.rawRh}`,
    reading.duringSeasoning && "seasoning",
    isFuture && "not counted: check its date",
  );
  const hasLargeText = useHasLargeText();
  const editReading = () => router.navigate(getEditReadingRoute(reading.id));

  const texts = (
    <>
      <AppText variant="bodyStrong">{time}</AppText>
      {details !== "" && (
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      )}
    </>
  );

  return (
    <StripedCard stripeColor={color} onEdit={editReading} onDelete={() => confirmDeletion(reading)}>
      <Touchable
        label={joinDetails("Edit reading", `${reading.correctedRh}%`, status.label, time)}
        accessibilityHint={details}
        onPress={editReading}
        style={styles.row}
      >
        <View style={layout.row}>
          <View style={styles.figure}>
            <Figure value={reading.correctedRh} unit="%" />
          </View>
          <View style={layout.fill}>{!hasLargeText && texts}</View>
          <View style={styles.status}>
            <Icon name={status.icon} size={18} color={color} />
            <AppText variant="captionStrong" color={color}>
              {isFuture ? "Future" : SHORT_LABELS[rangeStatus]}
            </AppText>
          </View>
          {!isNarrow && <Icon name="pencil" size={18} color="primary" />}
        </View>
        {hasLargeText && texts}
      </Touchable>
    </StripedCard>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  figure: { minWidth: 40 },
  status: { minWidth: 52, alignItems: "center" },
});
