import { useState } from "react";
import { useController } from "react-hook-form";

import { HygrometerChangeSheet } from "@/components/calibration/HygrometerChangeSheet";
import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { HYGROMETER_LABELS } from "@/content/equipment";
import type { HygrometerType } from "@/domain/calibration";
import type { HygrometerChange } from "@/domain/hygrometerChange";
import type { Humidor } from "@/domain/records";

import type { HumidorControl } from "./useHumidorForm";

/** The first label names the control. */
const OPTIONS = [
  { value: "analog", label: `${HYGROMETER_LABELS.analog} hygrometer` },
  { value: "digital", label: HYGROMETER_LABELS.digital },
] as const;

/** The hygrometer's type. Changing it for a stored `humidor` opens `HygrometerChangeSheet`. */
export function HygrometerField({
  control,
  humidor,
}: {
  control: HumidorControl;
  humidor?: Humidor;
}) {
  const typeField = useController({ control, name: "hygrometerType" }).field;
  const changeField = useController({ control, name: "hygrometerChange" }).field;
  const [pendingType, setPendingType] = useState<HygrometerType | null>(null);

  function applyType(type: HygrometerType, change: HygrometerChange | null) {
    typeField.onChange(type);
    changeField.onChange(change);
    setPendingType(null);
  }

  function selectType(type: HygrometerType) {
    if (humidor && type !== humidor.hygrometerType) setPendingType(type);
    else applyType(type, null);
  }

  return (
    <>
      <SegmentedControl
        label="Hygrometer"
        options={OPTIONS}
        value={typeField.value}
        onChange={selectType}
      />
      {changeField.value && (
        <AppText variant="caption" color="textMuted">
          The old offset is replaced when you save.
        </AppText>
      )}
      {humidor && pendingType && (
        <HygrometerChangeSheet
          humidorId={humidor.id}
          onSelect={(change) => applyType(pendingType, change)}
          onClose={() => setPendingType(null)}
          onKeepOffset={() => applyType(pendingType, null)}
        />
      )}
    </>
  );
}
