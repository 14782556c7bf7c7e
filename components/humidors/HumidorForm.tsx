import { router } from "expo-router";
import { Controller } from "react-hook-form";

import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { FieldRow } from "@/components/ui/FieldRow";
import { KeyboardScreen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { NumberField, TextField } from "@/components/ui/TextField";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { humidorFormSchema } from "@/domain/forms/humidorForm";
import { CARD_COLORS, type Humidor, type HumidorOverview } from "@/domain/records";
import { useConfirm } from "@/hooks/useConfirm";
import { useSaveForm } from "@/hooks/useSaveForm";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";
import { addHumidor, deleteHumidor, updateHumidor } from "@/store/humidors/thunks";
import { goBack } from "@/utils/navigation";
import { getHumidorRoute } from "@/utils/routes";

import { CardColorPicker } from "./CardColorPicker";

const DEFAULT_RANGE = { targetMin: 65, targetMax: 70 };
const HYGROMETER_OPTIONS = [
  { value: "analog", label: "Analog" },
  { value: "digital", label: "Digital" },
];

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
  const dispatch = useAppDispatch();
  const humidorCount = useAppSelector(selectHumidors).length;

  const { targetMin, targetMax } = humidor ?? DEFAULT_RANGE;
  const { control, submitForm, isSaved } = useSaveForm({
    schema: humidorFormSchema,
    defaultValues: {
      name: humidor?.name ?? "",
      targetMin: String(targetMin),
      targetMax: String(targetMax),
      hygrometerType: humidor?.hygrometerType ?? "analog",
      cardColor: humidor?.cardColor ?? CARD_COLORS[humidorCount % CARD_COLORS.length],
      note: humidor?.note ?? "",
    },
    actionName: "save the humidor",
    async saveInput(input) {
      if (!humidor) return dispatch(addHumidor(input));
      await dispatch(updateHumidor(humidor.id, input));
      return humidor.id;
    },
    onSaved: (humidorId) => (humidor ? goBack() : router.replace(getHumidorRoute(humidorId))),
  });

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
          placeholder="Study, cabinet, travel case…"
          autoFocus={!humidor}
        />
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
        <AppText variant="caption" color="textMuted">
          Most owners aim for 65–70%.
        </AppText>
      </Card>
      <Card>
        <AppText variant="bodyStrong">Hygrometer</AppText>
        <Controller
          control={control}
          name="hygrometerType"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              label="Hygrometer"
              options={HYGROMETER_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <AppText variant="bodyStrong">Card colour</AppText>
        <Controller
          control={control}
          name="cardColor"
          render={({ field }) => <CardColorPicker value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional"
          multiline
          scrollEnabled={false}
        />
      </Card>
      {humidor && <DeleteHumidorButton humidor={humidor} />}
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
    </KeyboardScreen>
  );
}
