import { useState } from "react";

import { NewReadingForm, type ReadingFormActions } from "@/components/readings/NewReadingForm";
import { SequenceProgress } from "@/components/readings/SequenceProgress";
import { ActionBar } from "@/components/ui/ActionBar";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { NotFoundScreen } from "@/components/ui/NotFoundScreen";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";
import { finishReadingSequence } from "@/store/tasks/scheduleThunks";
import { dismissToHome } from "@/utils/navigation";

/** Shows one form for each humidor, in order. Each form inherits the previous one's `takenAt`. */
export default function ReadingSequenceRoute() {
  const overviews = useAppSelector(selectOverviews);
  const [{ index, takenAt }, setPosition] = useState({ index: 0, takenAt: null as Date | null });
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const overview = overviews[index];
  if (!overview) return <NotFoundScreen subject="Humidor" />;
  const isLast = index === overviews.length - 1;

  const humidorId = overview.humidor.id;

  function showNextForm(chosenTime: Date | null, skippedHumidorIds = skippedIds) {
    setSkippedIds(skippedHumidorIds);
    if (isLast) finishSequence(skippedHumidorIds);
    else setPosition({ index: index + 1, takenAt: chosenTime });
  }

  function finishSequence(skippedHumidorIds: string[]) {
    if (skippedHumidorIds.length > 0)
      void runAction("complete the reading task", () =>
        dispatch(finishReadingSequence(skippedHumidorIds)),
      );
    dismissToHome();
  }

  function renderFooter({ saveReading, skipReading }: ReadingFormActions) {
    return (
      <ActionBar
        secondary={
          <Button
            label="Skip"
            variant="surface"
            onPress={() =>
              skipReading((chosenTime) => showNextForm(chosenTime, [...skippedIds, humidorId]))
            }
          />
        }
      >
        <Button
          label={isLast ? "Save" : "Save and next"}
          onPress={() => saveReading(showNextForm)}
        />
      </ActionBar>
    );
  }

  return (
    <NewReadingForm
      key={humidorId}
      overview={overview}
      initialTakenAt={takenAt}
      header={
        <BackHeader
          title={overview.humidor.name}
          subtitle={`${index + 1} of ${overviews.length}`}
        />
      }
      renderFooter={renderFooter}
    >
      <SequenceProgress index={index} count={overviews.length} />
    </NewReadingForm>
  );
}
