import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import { memo } from "react";

import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { StripedCard } from "@/components/ui/StripedCard";
import { Toggle } from "@/components/ui/Toggle";
import { TASK_ICONS } from "@/content/taskIcons";
import { useFormatters } from "@/context/FormattersContext";
import type { LocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { getShiftDays } from "@/domain/reminders/staggering";
import { isTaskOverdue } from "@/domain/reminders/tasks";
import { useAction } from "@/hooks/useAction";
import { useCompleteTask } from "@/hooks/useCompleteTask";
import { useAppDispatch } from "@/hooks/useStore";
import { updateTask } from "@/store/tasks/thunks";
import { type Formatters, parseTimeOfDay } from "@/utils/localeFormatters";
import { formatCount, formatInterval, joinDetails } from "@/utils/plainText";
import { getEditTaskRoute } from "@/utils/routes";

import { DoneButton } from "./DoneButton";
import { useDeleteTask } from "./useDeleteTask";

function describeShift(task: ReminderTask, { formatDay }: Formatters): string | null {
  const shiftDays = getShiftDays(task, null);
  if (!task.enabled || shiftDays <= 0) return null;
  const baseDay = formatDay(parseISO(task.baseDate));
  return `moved ${formatCount(shiftDays, "day")} later, as ${baseDay} was taken by another task`;
}

export const TaskCard = memo(function TaskCard({
  task,
  today,
}: {
  task: ReminderTask;
  today: LocalDate;
}) {
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const { runAction } = useAction();
  const completion = useCompleteTask();
  const confirmDeletion = useDeleteTask();

  const isOverdue = isTaskOverdue(task, today);
  const tone = isOverdue ? "danger" : "primary";
  const time = formatters.formatTime(parseTimeOfDay(task.timeOfDay));
  const schedule = `Every ${formatInterval(task.intervalDays)} at ${time}`;
  const dueText = task.enabled ? formatters.formatDueDate(task.nextDueDate, today) : "Off";
  const shift = describeShift(task, formatters);
  const editTask = () => router.navigate(getEditTaskRoute(task.id));
  const toggleTask = () => dispatch(updateTask(task, { enabled: !task.enabled }));

  return (
    <StripedCard
      stripeColor={task.enabled ? tone : "outline"}
      onEdit={editTask}
      onDelete={task.kind === "custom" ? () => confirmDeletion(task) : undefined}
    >
      <ListRow
        icon={TASK_ICONS[task.kind]}
        tone={tone}
        title={task.title}
        subtitle={schedule}
        label={joinDetails(task.title, schedule, dueText, shift)}
        onPress={editTask}
        accessory={
          <>
            <Toggle
              label={task.title}
              isOn={task.enabled}
              onChange={() => runAction("change the reminder", toggleTask)}
            />
            {task.enabled && <DoneButton task={task} completion={completion} size="small" />}
          </>
        }
      >
        <AppText variant="caption" color="textMuted">
          <AppText variant="captionStrong" color={isOverdue ? "danger" : "textMuted"}>
            {dueText}
          </AppText>
          {shift && ` · ${shift}`}
        </AppText>
      </ListRow>
    </StripedCard>
  );
});
