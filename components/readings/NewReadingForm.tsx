import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";

import { KeyboardScreen } from "@/components/ui/Screen";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { correctHumidity } from "@/domain/calibration";
import { findContradictingReading } from "@/domain/guidance/detectors/readingValidity";
import type { ReadingHints } from "@/domain/guidance/readingHints";
import { listPastReadings } from "@/domain/readings/history";
import type { HumidorOverview } from "@/domain/records";
import { useAssessment } from "@/hooks/useAssessment";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHistoryRecord } from "@/store/history/thunks";
import { addReading } from "@/store/readings/thunks";
import { formatDaysAgo } from "@/utils/plainText";
import { getSoakRoute } from "@/utils/routes";
import { showToast } from "@/utils/toast";

import { HintSheet } from "./HintSheet";
import { HumidityEntry } from "./HumidityEntry";
import { ReadingConditions } from "./ReadingConditions";
import { useReadingForm } from "./useReadingForm";

/** Continues after a saved reading. `takenAt` is the chosen time, or null for "Now". */
type Continuation = (takenAt: Date | null) => void;

export interface ReadingFormActions {
  saveReading: (continueAfterSave: Continuation) => void;
  skipReading: (continueAfterSkip: Continuation) => void;
}

interface NewReadingFormProps {
  overview: HumidorOverview;
  initialTakenAt?: Date | null;
  header: ReactNode;
  renderFooter: (actions: ReadingFormActions) => ReactNode;
  children?: ReactNode;
}

/** One new reading, with its hint sheet and Undo. Give it a `key` for each humidor. */
export function NewReadingForm({
  overview,
  initialTakenAt = null,
  header,
  renderFooter,
  children,
}: NewReadingFormProps) {
  const { humidor } = overview;
  const dispatch = useAppDispatch();

  const { now, readings, recentReadings } = useAssessment(overview).context;
  const [sheet, setSheet] = useState<{ hints: ReadingHints; closeForm: () => void } | null>(null);

  const { control, submitForm, isSaved, markSaved } = useReadingForm({
    defaultValues: { rawRh: "", tempC: "", takenAt: initialTakenAt },
    saveInput: (input) => dispatch(addReading(humidor.id, input)),
    onSaved({ reading, hints }, continueAfterSave: Continuation) {
      function closeForm() {
        const undoSave = () => dispatch(deleteHistoryRecord("readings", reading));
        showToast("success", `Saved ${reading.correctedRh}% for ${humidor.name}`, undoSave);
        continueAfterSave(chosenTime);
      }
      if (hints) setSheet({ hints, closeForm });
      else closeForm();
    },
  });
  const chosenTime: Date | null = useWatch({ control, name: "takenAt" });
  const takenAt = chosenTime ?? now;
  const previous = listPastReadings(recentReadings, takenAt).at(-1);

  function findContradiction(rawRh: number) {
    const candidate = {
      rawRh,
      correctedRh: correctHumidity(rawRh, humidor.offset),
      takenAt: takenAt.toISOString(),
    };
    return findContradictingReading(candidate, listPastReadings(readings, takenAt), overview);
  }

  function skipReading(continueAfterSkip: Continuation) {
    markSaved();
    continueAfterSkip(chosenTime);
  }

  return (
    <KeyboardScreen header={header} footer={renderFooter({ saveReading: submitForm, skipReading })}>
      {children}
      <HumidityEntry
        control={control}
        prompt={
          previous &&
          `Last time it showed ${previous.rawRh}, ${formatDaysAgo(differenceInCalendarDays(now, previous.takenAt)).toLowerCase()}`
        }
        offset={humidor.offset}
        range={humidor}
        findContradiction={findContradiction}
        autoFocus
      />
      <ReadingConditions control={control} />
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
      {sheet && (
        <HintSheet
          hints={sheet.hints}
          onDismiss={sheet.closeForm}
          onSoak={() => {
            sheet.closeForm();
            router.navigate(getSoakRoute(humidor.id));
          }}
        />
      )}
    </KeyboardScreen>
  );
}
