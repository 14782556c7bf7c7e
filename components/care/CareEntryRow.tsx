import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { StatusBadge } from "@/components/ui/StatusBadge";
import { Touchable } from "@/components/ui/Touchable";
import { describeCompletion } from "@/content/careTexts";
import { formatSoakDuration } from "@/content/soakTexts";
import { getCareIcon } from "@/content/taskIcons";
import { useFormatters } from "@/context/FormattersContext";
import type { CareEntry } from "@/domain/reminders/careHistory";
import { hasCautionMark } from "@/domain/soak";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { formatOffset, joinDetails } from "@/utils/plainText";

import { CareEntrySheet } from "./CareEntrySheet";

export function CareEntryRow({ entry }: { entry: CareEntry }) {
  const { formatWeekdayDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { completion, soak, calibration } = entry;
  const title = describeCompletion(completion);
  // Omits the year, which the month's heading shows.
  const day = formatWeekdayDate(completion.completedAt, parseISO(completion.completedAt));
  const needsCaution = !!soak && hasCautionMark(soak);
  const details = joinDetails(
    day,
    soak && `soaked ${needsCaution ? "too long, " : ""}${formatSoakDuration(soak)}`,
    calibration && `offset ${formatOffset(calibration.offset)}`,
  );

  return (
    <>
      <Touchable
        label={`${title}, ${details}`}
        onPress={() => setIsSheetOpen(true)}
        style={[layout.row, styles.row]}
      >
        <IconCircle name={getCareIcon(completion)} />
        <View style={[layout.fill, layout.spaceBetweenRow]}>
          <View style={layout.shrink}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {needsCaution ? day : details}
            </AppText>
          </View>
          {needsCaution && (
            <StatusBadge tone="warning" icon="warning" label={formatSoakDuration(soak)} />
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {isSheetOpen && (
        <CareEntrySheet
          completion={completion}
          details={details}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
