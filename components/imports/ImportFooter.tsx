import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ProgressSheet } from "@/components/ui/ProgressSheet";
import { useFormatters } from "@/context/FormattersContext";
import type { Question } from "@/domain/imports/choices";
import type { ImportedDay } from "@/domain/imports/dayBuckets";
import { useAction } from "@/hooks/useAction";
import { useProgress } from "@/hooks/useProgress";
import { useAppDispatch } from "@/hooks/useStore";
import { importDays, undoImport } from "@/store/imports/thunks";
import { spacing } from "@/styles/metrics";
import { getHumidorRoute } from "@/utils/routes";

import { ChooseFileButton } from "./ChooseFileButton";

const UNANSWERED_QUESTION_HINTS: Record<Question, string> = {
  column: "First choose a column.",
  sourceName: "First choose whose rows to import.",
  dateOrder: "First choose the dates.",
  unit: "First choose °C or °F.",
  addsOffset: "First say whether your offset applies.",
};

interface ImportFooterProps {
  humidorId: string;
  newDays: ImportedDay[];
  addsOffset: boolean;
  unansweredQuestion?: Question;
}

export function ImportFooter({
  humidorId,
  newDays,
  addsOffset,
  unansweredQuestion,
}: ImportFooterProps) {
  const dispatch = useAppDispatch();
  const { formatLargeCount } = useFormatters();
  const { runAction, showSuccessFeedback } = useAction();
  const { progress, trackProgress } = useProgress();

  async function importReadings() {
    const readingIds = await trackProgress("Importing your readings…", (onProgress) =>
      dispatch(importDays(humidorId, { days: newDays, addsOffset }, onProgress)),
    );
    showSuccessFeedback(`Imported ${formatLargeCount(readingIds.length, "reading")}`, () =>
      dispatch(undoImport(humidorId, readingIds)),
    );
    router.dismissTo(getHumidorRoute(humidorId));
  }

  if (!unansweredQuestion && newDays.length === 0) return <ChooseFileButton />;
  return (
    <View style={styles.footer}>
      {unansweredQuestion && (
        <AppText variant="captionStrong" color="textMuted" isCentered>
          {UNANSWERED_QUESTION_HINTS[unansweredQuestion]}
        </AppText>
      )}
      <Button
        label={
          newDays.length > 0 ? `Import ${formatLargeCount(newDays.length, "reading")}` : "Import"
        }
        disabled={!!unansweredQuestion}
        style={unansweredQuestion && styles.disabled}
        onPress={() => runAction("import the readings", importReadings)}
      />
      {progress && <ProgressSheet {...progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  disabled: { opacity: 0.4 },
});
