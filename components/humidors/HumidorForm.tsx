import { Controller } from "react-hook-form";

import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { FieldRow } from "@/components/ui/FieldRow";
import { KeyboardScreen } from "@/components/ui/Screen";
import { NumberField, TextField } from "@/components/ui/TextField";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { BOX_LABELS, HUMIDIFIER_TEXTS } from "@/content/equipment";
import { BOX_TYPES, HUMIDIFIER_TYPES, type Humidor, type HumidorOverview } from "@/domain/records";
import { useConfirm } from "@/hooks/useConfirm";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHumidor } from "@/store/humidors/thunks";

import { EquipmentTiles } from "./EquipmentTiles";
import { HygrometerField } from "./HygrometerField";
import { MoreOptions } from "./MoreOptions";
import { useHumidorForm } from "./useHumidorForm";

const BOX_OPTIONS = BOX_TYPES.map((value) => ({ value, label: BOX_LABELS[value] }));
const HUMIDIFIER_OPTIONS = HUMIDIFIER_TYPES.map((value) => ({
  value,
  label: HUMIDIFIER_TEXTS[value].label,
}));

function DeleteHumidorButton({ humidor }: { humidor: Humidor }) {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  function confirmDeletion() {
    requestConfirmation({
      title: `Delete “${humidor.name}”?`,
      body: "Its readings, calibrations, seasoning, soaks, reminders and care history go with it. This cannot be undone.",
      actionName: "delete the humidor",
      successMessage: "Humidor deleted",
      onConfirm: () => dispatch(deleteHumidor(humidor.id)),
    });
  }

  return <DeleteButton label="Delete humidor" onPress={confirmDeletion} />;
}

/** Edits the humidor of `overview`, or adds one without it. */
export function HumidorForm({ overview }: { overview?: HumidorOverview }) {
  const humidor = overview?.humidor;
  const { control, submitForm, isSaved } = useHumidorForm(humidor);

  return (
    <KeyboardScreen
      header={
        <BackHeader title={humidor ? "Edit humidor" : "Add humidor"} subtitle={humidor?.name} />
      }
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Study, cabinet…"
          autoFocus={!humidor}
        />
        <Controller
          control={control}
          name="boxType"
          render={({ field }) => (
            <EquipmentTiles
              label="What kind of box?"
              options={BOX_OPTIONS}
              columnCount={3}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="humidifierType"
          render={({ field }) => (
            <EquipmentTiles
              label="What keeps it humid?"
              options={HUMIDIFIER_OPTIONS}
              columnCount={2}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card>
        <FieldRow>
          <NumberField
            control={control}
            name="targetMin"
            dependentField="targetMax"
            label="Minimum humidity"
            unit="%"
          />
          <NumberField control={control} name="targetMax" label="Maximum humidity" unit="%" />
        </FieldRow>

        <HygrometerField control={control} humidor={humidor} />
      </Card>
      <MoreOptions control={control} />
      {humidor && <DeleteHumidorButton humidor={humidor} />}
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
    </KeyboardScreen>
  );
}
