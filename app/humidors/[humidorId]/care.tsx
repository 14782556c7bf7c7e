import { Controller } from "react-hook-form";

import { CareChoice } from "@/components/care/CareChoice";
import { DayField } from "@/components/tasks/DayPicker";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { Screen } from "@/components/ui/Screen";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { createCareFormSchema, getPastDateRange } from "@/domain/forms/dateForms";
import type { HumidorOverview } from "@/domain/records";
import { useToday } from "@/hooks/useCurrentTime";
import { useSaveForm } from "@/hooks/useSaveForm";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { addCare } from "@/store/history/thunks";
import { selectTasks } from "@/store/tasks/selectors";
import { goBack } from "@/utils/navigation";
import { showToast } from "@/utils/toast";

function AddCareScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const range = getPastDateRange(today);
  const options = useAppSelector(selectTasks).flatMap(({ id, humidorId, kind, title }) =>
    humidorId === humidor.id && kind !== "reading"
      ? { id, kind, title, humidifierType: humidor.humidifierType }
      : [],
  );
  const { control, submitForm, isSaved } = useSaveForm({
    schema: createCareFormSchema(range),
    defaultValues: { taskId: options[0]?.id, date: today },
    actionName: "add the care",
    saveInput: ({ taskId, date }) => dispatch(addCare(humidor.id, taskId, date)),
    onSaved() {
      showToast("success", "Care recorded");
      goBack();
    },
  });

  return (
    <Screen
      header={<BackHeader title="Add care" subtitle={humidor.name} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <Controller
        control={control}
        name="taskId"
        render={({ field }) => (
          <CareChoice options={options} value={field.value} onChange={field.onChange} />
        )}
      />
      <Card>
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DayField
              label="When"
              value={field.value}
              range={range}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <AppText variant="caption" color="textMuted">
          Its reminder counts from the latest entry.
        </AppText>
      </Card>
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
    </Screen>
  );
}

export default function AddCareRoute() {
  return <HumidorGate screen={AddCareScreen} />;
}
