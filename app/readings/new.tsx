import { router } from "expo-router";
import { useState } from "react";

import { HintSheet } from "@/components/readings/HintSheet";
import { HumidityEntry } from "@/components/readings/HumidityEntry";
import { ReadingConditions } from "@/components/readings/ReadingConditions";
import { useReadingForm } from "@/components/readings/useReadingForm";
import { ActionBar } from "@/components/ui/ActionBar";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { HumidorChips } from "@/components/ui/HumidorChips";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { Screen } from "@/components/ui/Screen";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import type { ReadingInput } from "@/domain/forms/readingForm";
import type { ReadingHints } from "@/domain/guidance/recommendedAction";
import { findLeastRecentlyRead, findNextUnread } from "@/domain/humidorOrder";
import type { HumidorOverview } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";
import { addReading } from "@/store/readings/thunks";
import { dismissToHome } from "@/utils/navigation";
import { getSoakRoute } from "@/utils/routes";

function NewReadingScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const { runAction, confirmSuccess, isPending } = useAction();
  const { control, handleSubmit, reset, setFocus, isSaved, markSaved } = useReadingForm();
  const [sheet, setSheet] = useState<{ hints: ReadingHints; nextHumidorId?: string } | null>(null);
  const nextUnread = findNextUnread(useAppSelector(selectOverviews), humidor.id, useCurrentTime());

  function continueAfterSave(nextHumidorId?: string) {
    setSheet(null);
    if (nextHumidorId) {
      router.setParams({ humidorId: nextHumidorId });
      setFocus("rawRh");
      reset();
    } else {
      markSaved();
      dismissToHome();
    }
  }

  async function saveReading(input: ReadingInput, nextHumidorId?: string) {
    const { reading, hints } = await dispatch(addReading(humidor.id, input));
    if (hints) {
      confirmSuccess();
      setSheet({ hints, nextHumidorId });
    } else {
      confirmSuccess(`Saved ${reading.correctedRh}% for ${humidor.name}`);
      continueAfterSave(nextHumidorId);
    }
  }

  function submitForm(nextHumidorId?: string) {
    return handleSubmit((input) => runAction(() => saveReading(input, nextHumidorId)))();
  }

  const saveAndNextButton = nextUnread && (
    <Button
      label="Save and next"
      variant="surface"
      disabled={isPending}
      onPress={() => submitForm(nextUnread.humidor.id)}
    />
  );

  return (
    <Screen
      header={<BackHeader title="New reading" subtitle={humidor.name} />}
      footer={
        <ActionBar secondary={saveAndNextButton}>
          <Button label="Save" disabled={isPending} onPress={() => submitForm()} />
        </ActionBar>
      }
    >
      <HumidorChips humidorId={humidor.id} />
      <HumidityEntry control={control} offset={humidor.offset} range={humidor} />
      <ReadingConditions control={control} />
      <UnsavedChangesGuard control={control} isSaved={() => sheet !== null || isSaved()} />
      {sheet && (
        <HintSheet
          hints={sheet.hints}
          onDismiss={() => continueAfterSave(sheet.nextHumidorId)}
          onSoak={() => router.replace(getSoakRoute(humidor.id))}
        />
      )}
    </Screen>
  );
}

export default function NewReadingRoute() {
  const overview = findLeastRecentlyRead(useAppSelector(selectOverviews));
  return <HumidorGate screen={NewReadingScreen} defaultHumidorId={overview?.humidor.id} />;
}
