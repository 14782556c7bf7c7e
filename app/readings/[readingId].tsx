import { useLocalSearchParams } from "expo-router";

import { HumidityEntry } from "@/components/readings/HumidityEntry";
import { ReadingConditions } from "@/components/readings/ReadingConditions";
import { useDeleteReading } from "@/components/readings/useDeleteReading";
import { useReadingForm } from "@/components/readings/useReadingForm";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { RecordGate } from "@/components/ui/RecordGate";
import { KeyboardScreen, Screen } from "@/components/ui/Screen";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { useFormatters } from "@/context/FormattersContext";
import { useServices } from "@/context/ServicesContext";
import type { Humidor, Reading } from "@/domain/records";
import { useQuery } from "@/hooks/useQuery";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectOverview } from "@/store/humidors/selectors";
import { loadReading, updateReading } from "@/store/readings/thunks";
import { goBack } from "@/utils/navigation";
import { showToast } from "@/utils/toast";

function EditReadingScreen({ reading, humidor }: { reading: Reading; humidor: Humidor }) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const confirmDeletion = useDeleteReading();
  const { formatTemperatureValue } = useFormatters();
  const { control, submitForm, getFieldState, isSaved } = useReadingForm({
    defaultValues: {
      rawRh: String(reading.rawRh),
      tempC: reading.tempC === null ? "" : formatTemperatureValue(reading.tempC),
      takenAt: new Date(reading.takenAt),
    },
    saveInput: ({ rawRh, tempC, takenAt }): Promise<void> =>
      dispatch(
        updateReading(reading, {
          rawRh,
          // The field shows a rounded value, which must not replace the stored one.
          tempC: getFieldState("tempC").isDirty ? tempC : reading.tempC,
          takenAt: (takenAt ?? clock.getNow()).toISOString(),
        }),
      ),
    onSaved() {
      showToast("success", "Reading updated");
      goBack();
    },
  });

  return (
    <KeyboardScreen
      header={<BackHeader title="Edit reading" subtitle={humidor.name} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <HumidityEntry control={control} offset={reading.offsetApplied} range={humidor} />
      <ReadingConditions control={control} />
      <DeleteButton label="Delete reading" onPress={() => confirmDeletion(reading)} />
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
    </KeyboardScreen>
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
