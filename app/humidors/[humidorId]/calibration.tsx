import { router } from "expo-router";

import { EarlierCalibrations } from "@/components/calibration/EarlierCalibrations";
import { HygrometerChangeRow } from "@/components/calibration/HygrometerChangeRow";
import { LARGE_OFFSET_WARNING, OffsetResult } from "@/components/calibration/OffsetResult";
import { SaltTestCard } from "@/components/calibration/SaltTestCard";
import { SaltTestGuide } from "@/components/calibration/SaltTestGuide";
import { ActionBar } from "@/components/ui/ActionBar";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FieldRow } from "@/components/ui/FieldRow";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { KeyboardScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { NumberField } from "@/components/ui/TextField";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import {
  classifyOffset,
  type HygrometerType,
  isSaltTestReady,
  SALT_TEST_REFERENCE_RH,
} from "@/domain/calibration";
import { calibrationFormSchema } from "@/domain/forms/calibrationForm";
import type { HygrometerChange } from "@/domain/hygrometerChange";
import type { HumidorOverview } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useConfirm } from "@/hooks/useConfirm";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useSaveForm } from "@/hooks/useSaveForm";
import { useAppDispatch } from "@/hooks/useStore";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { changeHygrometer, resetCalibration, saveCalibration } from "@/store/calibration/thunks";
import { formatOffset } from "@/utils/plainText";
import { getHumidorRoute } from "@/utils/routes";
import { showToast } from "@/utils/toast";

const CHANGE_MESSAGES: Record<HygrometerChange["type"], string> = {
  new: "The old offset is gone. Test the new hygrometer when you can.",
  moved: "The hygrometer has brought its offset along.",
  adjusted: "Tested today. New readings are saved as they are displayed.",
};

function CalibrationScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const now = useCurrentTime();
  const { runAction } = useAction();
  const requestConfirmation = useConfirm();
  const { control, markSaved, submitForm, isSaved } = useSaveForm({
    schema: calibrationFormSchema,
    defaultValues: { referenceRh: String(SALT_TEST_REFERENCE_RH), displayedRh: "" },
    actionName: "save the offset",
    saveInput: (input) => dispatch(saveCalibration(humidor.id, input)),
    onSaved: showResult,
  });
  // Controls `autoFocus`: until the salt test ends, the keyboard would cover the instructions.
  const hasResult = isSaltTestReady(humidor.saltTestStartedAt, now);
  const hasTest =
    humidor.offset !== 0 || !!humidor.offsetCalibratedAt || !!humidor.saltTestStartedAt;

  function returnToDetail() {
    router.dismissTo(getHumidorRoute(humidor.id));
  }

  function showResult(offset: number) {
    const message = `Offset ${formatOffset(offset)} saved.`;
    if (classifyOffset(offset) === "large") {
      showToast("warning", `${message} ${LARGE_OFFSET_WARNING}`);
    } else {
      showToast("success", `${message} It applies to every new reading.`);
    }
    returnToDetail();
  }

  async function resetOffset() {
    await dispatch(resetCalibration(humidor.id));
    markSaved();
    showToast("success", "New readings are saved as they are displayed.");
    returnToDetail();
  }

  function saveChange(change: HygrometerChange, hygrometerType?: HygrometerType) {
    return runAction("change the hygrometer", async () => {
      await dispatch(
        changeHygrometer(humidor.id, change, hygrometerType ?? humidor.hygrometerType),
      );
      markSaved();
      showToast("success", CHANGE_MESSAGES[change.type]);
      returnToDetail();
    });
  }

  function confirmReset() {
    requestConfirmation({
      icon: "refresh",
      title: "Reset the offset to 0?",
      body: "The hygrometer then counts as untested, and any salt test timer is cleared. Saved readings stay as they are.",
      confirmLabel: "Reset",
      actionName: "reset the offset",
      onConfirm: resetOffset,
    });
  }

  const resetButton = (
    <Button
      label="No test / reset"
      variant="text"

      onPress={() => (hasTest ? confirmReset() : runAction("reset the offset", resetOffset))}
    />
  );

  return (
    <KeyboardScreen
      header={<BackHeader title="Calibration" subtitle={humidor.name} />}
      footer={
        <ActionBar secondary={!hasLargeText && resetButton}>
          <Button label="Save" onPress={submitForm} />
        </ActionBar>
      }
    >
      <SaltTestCard humidor={humidor} />
      {!hasTest && <SaltTestGuide />}
      <SectionHeading title="The result" />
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
        <OffsetResult control={control} humidor={humidor} onChange={saveChange} />
      </Card>
      {hasLargeText && resetButton}
      <HygrometerChangeRow humidor={humidor} onChange={saveChange} />
      {hasTest && <SaltTestGuide />}
      <EarlierCalibrations humidor={humidor} />
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
    </KeyboardScreen>
  );
}

export default function CalibrationRoute() {
  return <HumidorGate screen={CalibrationScreen} />;
}
