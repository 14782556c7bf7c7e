import { useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { HumidorChips } from "@/components/ui/HumidorChips";
import { ListRow } from "@/components/ui/ListRow";
import { KeyboardScreen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { NumberField, TextField } from "@/components/ui/TextField";
import { TimeOfDayField } from "@/components/ui/TimeOfDayField";
import { Toggle } from "@/components/ui/Toggle";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { useFormatters } from "@/context/FormattersContext";
import { taskFormSchema } from "@/domain/forms/taskForm";
import type { HumidorOverview, ReminderTask } from "@/domain/records";
import { DEFAULT_TIME_OF_DAY } from "@/domain/reminders/tasks";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useSaveForm } from "@/hooks/useSaveForm";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import {
  selectIsSecondReadingReminder,
  selectTaskIcon,
  selectTaskTitle,
} from "@/store/tasks/selectors";
import { addTask, updateTask } from "@/store/tasks/thunks";
import { layout } from "@/styles/layout";
import { goBack } from "@/utils/navigation";
import { showToast } from "@/utils/toast";

import { ReadingGroupOffer } from "./ReadingGroupOffer";
import { useDeleteTask } from "./useDeleteTask";

const DEFAULT_INTERVAL_DAYS = 30;
const INTERVAL_PRESETS = [7, 14, 30, 90].map((days) => ({
  value: String(days),
  label: `${days} d`,
}));

/** Replaces the title field, since a built-in task cannot be renamed. */
function BuiltInTaskSummary({ task }: { task: ReminderTask }) {
  const { formatDateTime } = useFormatters();
  const now = useCurrentTime();
  const title = useAppSelector((state) => selectTaskTitle(state, task));
  const icon = useAppSelector((state) => selectTaskIcon(state, task));
  const subtitle = task.lastDoneAt
    ? `Last done: ${formatDateTime(task.lastDoneAt, now)}`
    : "Not done yet";
  return (
    <Card isFlush>
      <ListRow icon={icon} title={title} subtitle={task.isGrouped ? undefined : subtitle} />
    </Card>
  );
}

interface TaskFormProps {
  overview: HumidorOverview;
  task?: ReminderTask;
}

/** Edits `task`, or adds a custom task without it. */
export function TaskForm({ overview: { humidor }, task }: TaskFormProps) {
  const { dispatch, getState } = useAppStore();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const confirmDeletion = useDeleteTask();
  const { control, submitForm, setValue, isSaved } = useSaveForm({
    schema: taskFormSchema,
    defaultValues: {
      humidorId: humidor.id,
      title: task?.title ?? "",
      intervalDays: String(task?.intervalDays ?? DEFAULT_INTERVAL_DAYS),
      timeOfDay: task?.timeOfDay ?? DEFAULT_TIME_OF_DAY,
      enabled: task?.enabled ?? true,
    },
    actionName: "save the task",
    async saveInput({ humidorId, ...changes }) {
      const shouldOfferGroup =
        !!task && changes.enabled && selectIsSecondReadingReminder(getState(), task);
      await dispatch(task ? updateTask(task, changes) : addTask({ humidorId, ...changes }));
      return { shouldOfferGroup };
    },
    onSaved({ shouldOfferGroup }) {
      showToast("success", task ? "Task updated" : "Task added");
      if (shouldOfferGroup) setIsOfferOpen(true);
      else goBack();
    },
  });
  const intervalText = useWatch({ control, name: "intervalDays" });

  return (
    <KeyboardScreen
      header={
        <BackHeader
          title={task ? "Edit task" : "Add task"}
          subtitle={task && !task.isGrouped ? humidor.name : undefined}
        />
      }
      footer={<Button label="Save" onPress={submitForm} />}
    >
      {!task && (
        <Controller
          control={control}
          name="humidorId"
          render={({ field }) => <HumidorChips humidorId={field.value} onChange={field.onChange} />}
        />
      )}
      {task && task.kind !== "custom" ? (
        <BuiltInTaskSummary task={task} />
      ) : (
        <Card>
          <TextField
            control={control}
            name="title"
            label="Title"
            placeholder="Test the lid seal…"
            autoFocus={!task}
          />
        </Card>
      )}
      <Card>
        <Controller
          control={control}
          name="enabled"
          render={({ field }) => (
            <View style={layout.spaceBetweenRow}>
              <AppText variant="bodyStrong">Remind me</AppText>
              <Toggle label="Remind me" isOn={field.value} onChange={field.onChange} />
            </View>
          )}
        />
        <NumberField
          control={control}
          name="intervalDays"
          label="Interval"
          keyboardType="number-pad"
          unit={intervalText === "1" ? "day" : "days"}
        />
        <SegmentedControl
          label="Common choices"
          options={INTERVAL_PRESETS}
          value={intervalText}
          onChange={(days) =>
            setValue("intervalDays", days, { shouldDirty: true, shouldValidate: true })
          }
        />
        <Controller
          control={control}
          name="timeOfDay"
          render={({ field }) => <TimeOfDayField value={field.value} onChange={field.onChange} />}
        />
        <AppText variant="caption" color="textMuted">
          The interval counts from the day the task was last done. If the due day is taken, it moves
          to the next free one.
        </AppText>
      </Card>
      {task?.kind === "custom" && (
        <DeleteButton label="Delete task" onPress={() => confirmDeletion(task)} />
      )}
      {isOfferOpen && <ReadingGroupOffer onClose={goBack} />}
      <UnsavedChangesGuard control={control} isSaved={isSaved} />
    </KeyboardScreen>
  );
}
