import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { Screen } from "@/components/ui/Screen";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import type { ReadingInput } from "@/domain/forms";
import type { Humidor, Reading } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch } from "@/hooks/useStore";
import { updateReading } from "@/store/readings/thunks";
import { goBack } from "@/utils/navigation";

import { DeleteReadingSheet } from "./DeleteReadingSheet";
import { HumidityEntry } from "./HumidityEntry";
import { ReadingConditions } from "./ReadingConditions";
import { useReadingForm } from "./useReadingForm";

export function EditReadingScreen({ reading, humidor }: { reading: Reading; humidor: Humidor }) {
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
