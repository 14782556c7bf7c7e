import { router } from "expo-router";
import { useState } from "react";

import { EarlierCalibrations } from "@/components/calibration/EarlierCalibrations";
import { LARGE_OFFSET_WARNING, OffsetResult } from "@/components/calibration/OffsetResult";
import { SaltTestCard } from "@/components/calibration/SaltTestCard";
import { SaltTestGuide } from "@/components/calibration/SaltTestGuide";
import { ActionBar } from "@/components/ui/ActionBar";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { FieldRow } from "@/components/ui/FieldRow";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { Screen } from "@/components/ui/Screen";
import { NumberField } from "@/components/ui/TextField";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { classifyOffset, isSaltTestReady, SALT_TEST_REFERENCE_RH } from "@/domain/calibration";
import { calibrationFormSchema, type CalibrationInput } from "@/domain/forms/calibrationForm";
import type { HumidorOverview } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppDispatch } from "@/hooks/useStore";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { resetCalibration, saveCalibration } from "@/store/calibration/thunks";
import { formatOffset } from "@/utils/plainText";
import { getHumidorRoute } from "@/utils/routes";
import { showToast } from "@/utils/toast";

function CalibrationScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const { runAction, confirmSuccess, isPending } = useAction();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const { control, handleSubmit, isSaved, markSaved } = useValidatedForm(calibrationFormSchema, {
    referenceRh: String(SALT_TEST_REFERENCE_RH),
    displayedRh: "",
  });
  // Before there is a result to enter, a keyboard would only cover the instructions.
  const hasResult = isSaltTestReady(humidor.saltTestStartedAt, now);
  const hasTest =
    humidor.offset !== 0 || !!humidor.offsetCalibratedAt || !!humidor.saltTestStartedAt;

  function returnToDetail() {
    markSaved();
    router.dismissTo(getHumidorRoute(humidor.id));
  }

  async function saveResult(input: CalibrationInput) {
    const offset = await dispatch(saveCalibration(humidor.id, input));
    const message = `Offset ${formatOffset(offset)} saved.`;
    if (classifyOffset(offset) === "large") {
      confirmSuccess();
      showToast("warning", `${message} ${LARGE_OFFSET_WARNING}`);
    } else {
      confirmSuccess(`${message} It applies to every new reading.`);
    }
    returnToDetail();
  }
  const submitForm = handleSubmit((input) => runAction(() => saveResult(input)));

  async function resetOffset() {
    await dispatch(resetCalibration(humidor.id));
    showToast("success", "New readings are saved as they are displayed.");
    returnToDetail();
  }

  const resetButton = (
    <Button
      label="No test / reset"
      variant="text"
      disabled={isPending}
      onPress={() => (hasTest ? setIsConfirmingReset(true) : runAction(resetOffset))}
    />
  );

  return (
    <Screen
      header={
        <BackHeader
          title="Calibration"
          subtitle={`${humidor.name} · ${humidor.hygrometerType} hygrometer`}
        />
      }
      footer={
        <ActionBar secondary={resetButton}>
          <Button label="Save" disabled={isPending} onPress={submitForm} />
        </ActionBar>
      }
    >
      <SaltTestCard humidor={humidor} />
      <Card>
        <FieldRow>
          <NumberField
            control={control}
            name="referenceRh"
            dependentField="displayedRh"
            label="Reference"
            unit="%"
          />
          <NumberField
            control={control}
            name="displayedRh"
            label="Hygrometer shows"
            unit="%"
            autoFocus={hasResult}
          />
        </FieldRow>
        <OffsetResult control={control} humidor={humidor} />
      </Card>
      <SaltTestGuide />
      <EarlierCalibrations humidorId={humidor.id} />
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
      {isConfirmingReset && (
        <ConfirmSheet
          icon="refresh"
          title="Reset the offset to 0?"
          body="The hygrometer then counts as untested, and any 24-hour timer is cleared. Saved readings stay as they are."
          confirmLabel="Reset"
          onConfirm={resetOffset}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}

export default function CalibrationRoute() {
  return <HumidorGate screen={CalibrationScreen} />;
}
