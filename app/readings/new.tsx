import { router } from "expo-router";
import { useRef, useState } from "react";

import { HintSheet } from "@/components/readings/HintSheet";
import { HumidityEntry } from "@/components/readings/HumidityEntry";
import { ReadingConditions } from "@/components/readings/ReadingConditions";
import { useReadingForm } from "@/components/readings/useReadingForm";
import { ActionBar } from "@/components/ui/ActionBar";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { HumidorChips } from "@/components/ui/HumidorChips";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { KeyboardScreen } from "@/components/ui/Screen";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import type { ReadingHints } from "@/domain/guidance/recommendedAction";
import { findLeastRecentlyRead, findNextUnread } from "@/domain/humidorOrder";
import type { HumidorOverview } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { deleteHistoryRecord } from "@/store/history/thunks";
import { selectOverviews } from "@/store/humidors/selectors";
import { addReading } from "@/store/readings/thunks";
import { dismissToHome } from "@/utils/navigation";
import { getSoakRoute } from "@/utils/routes";
import { showToast } from "@/utils/toast";

function NewReadingScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const [hints, setHints] = useState<ReadingHints | null>(null);
  const { control, submitForm, isSaved } = useReadingForm({
    defaultValues: { rawRh: "", tempC: "", takenAt: null },
    saveInput: (input) => dispatch(addReading(humidor.id, input)),
    onSaved({ reading, hints }) {
      showToast("success", `Saved ${reading.correctedRh}% for ${humidor.name}`, () =>
        dispatch(deleteHistoryRecord("readings", reading)),
      );
      if (hints) setHints(hints);
      else continueAfterSave();
    },
  });
  const nextHumidorIdRef = useRef<string>(undefined);
  const nextUnread = findNextUnread(useAppSelector(selectOverviews), humidor.id, useCurrentTime());

  function continueAfterSave() {
    if (nextHumidorIdRef.current) router.setParams({ humidorId: nextHumidorIdRef.current });
    else dismissToHome();
  }

  function saveReading(nextHumidorId?: string) {
    nextHumidorIdRef.current = nextHumidorId;
    return submitForm();
  }

  const saveAndNextButton = nextUnread && (
    <Button
      label="Save and next"
      variant="surface"

      onPress={() => saveReading(nextUnread.humidor.id)}
    />
  );

  return (
    <KeyboardScreen
      header={<BackHeader title="New reading" subtitle={humidor.name} />}
      footer={
        <ActionBar secondary={saveAndNextButton}>
          <Button label="Save" onPress={() => saveReading()} />
        </ActionBar>
      }
    >
      <HumidorChips humidorId={humidor.id} />
      <HumidityEntry control={control} offset={humidor.offset} range={humidor} isNew />
      <ReadingConditions control={control} />
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
      {hints && (
        <HintSheet
          hints={hints}
          onDismiss={continueAfterSave}
          onSoak={() => router.replace(getSoakRoute(humidor.id))}
        />
      )}
    </KeyboardScreen>
  );
}

export default function NewReadingRoute() {
  const overview = findLeastRecentlyRead(useAppSelector(selectOverviews));
  return <HumidorGate screen={NewReadingScreen} defaultHumidorId={overview?.humidor.id} />;
}
