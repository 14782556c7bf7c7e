import { useLocalSearchParams } from "expo-router";

import { DeleteReadingSheet } from "@/components/readings/DeleteReadingSheet";
import { HumidityEntry } from "@/components/readings/HumidityEntry";
import { ReadingConditions } from "@/components/readings/ReadingConditions";
import { useReadingForm } from "@/components/readings/useReadingForm";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { RecordGate } from "@/components/ui/RecordGate";
import { Screen } from "@/components/ui/Screen";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import type { ReadingInput } from "@/domain/forms/readingForm";
import type { Humidor, Reading } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectOverview } from "@/store/humidors/selectors";
import { loadReading, updateReading } from "@/store/readings/thunks";
import { goBack } from "@/utils/navigation";

function EditReadingScreen({ reading, humidor }: { reading: Reading; humidor: Humidor }) {
  const dispatch = useAppDispatch();
  const { runAction, confirmSuccess, isPending } = useAction();
  const { control, handleSubmit, getFieldState, isSaved, markSaved } = useReadingForm(reading);

  async function saveReading({ rawRh, tempC, takenAt }: ReadingInput) {
    await dispatch(
      updateReading(reading, {
        rawRh,
        // The field shows a rounded value, which must not replace the stored one.
        tempC: getFieldState("tempC").isDirty ? tempC : reading.tempC,
        takenAt: takenAt?.toISOString() ?? reading.takenAt,
      }),
    );
    confirmSuccess("Reading updated");
    markSaved();
    goBack();
  }
  const submitForm = handleSubmit((input) => runAction(() => saveReading(input)));

  return (
    <Screen
      header={<BackHeader title="Edit reading" subtitle={humidor.name} />}
      footer={<Button label="Save" disabled={isPending} onPress={submitForm} />}
    >
      <HumidityEntry control={control} offset={reading.offsetApplied} range={humidor} />
      <ReadingConditions control={control} />
      <DeleteButton
        label="Delete reading"
        renderConfirmation={(onClose) => <DeleteReadingSheet reading={reading} onClose={onClose} />}
      />
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
    </Screen>
  );
}

export default function EditReadingRoute() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const query = useQuery({ readingId }, () => loadReading(readingId));
  const reading = query.data;
  const humidor = useAppSelector((state) => selectOverview(state, reading?.humidorId)?.humidor);

  if (reading === undefined) {
    return (
      <Screen header={<BackHeader title="Edit reading" />}>
        <QueryStatus query={query} subject="this reading" />
      </Screen>
    );
  }
  return (
    <RecordGate
      record={reading && humidor ? { reading, humidor } : undefined}
      subject="Reading"
      onDeleted={goBack}
    >
      {(props) => <EditReadingScreen key={props.reading.id} {...props} />}
    </RecordGate>
  );
}
