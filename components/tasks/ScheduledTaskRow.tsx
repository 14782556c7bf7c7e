import { router } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { TASK_ICONS } from "@/content/taskIcons";
import { useFormatters } from "@/context/FormattersContext";
import type { LocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { isTaskOverdue } from "@/domain/reminders/tasks";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverview } from "@/store/humidors/selectors";
import { parseTimeOfDay } from "@/utils/localeFormatters";
import { getTaskWorkRoute } from "@/utils/navigation";
import { joinDetails } from "@/utils/plainText";

interface ScheduledTaskRowProps {
  task: ReminderTask;
  today: LocalDate;
  accessory?: ReactNode;
  onNavigate?: () => void;
}

/** An enabled task with its humidor and due date. A tap leads to its work. */
export function ScheduledTaskRow({ task, today, accessory, onNavigate }: ScheduledTaskRowProps) {
  const { formatDueDate, formatTime } = useFormatters();
  const humidorName = useAppSelector(
    (state) => selectOverview(state, task.humidorId)?.humidor.name,
  );
  const isOverdue = isTaskOverdue(task, today);
  const dueDate = formatDueDate(task.nextDueDate, today);
  const dueText =
    task.nextDueDate === today
      ? `${dueDate}, ${formatTime(parseTimeOfDay(task.timeOfDay))}`
      : dueDate;

  function openWork() {
    onNavigate?.();
    router.navigate(getTaskWorkRoute(task));
  }

  return (
    <ListRow
      icon={TASK_ICONS[task.kind]}
      tone={isOverdue ? "danger" : "primary"}
      title={task.title}
      label={joinDetails(task.title, humidorName, dueText)}
      onPress={openWork}
      accessory={accessory}
    >
      <AppText variant="caption" color="textMuted">
        {humidorName} ·{" "}
        <AppText
          variant={isOverdue ? "captionStrong" : "caption"}
          color={isOverdue ? "danger" : "textMuted"}
        >
          {dueText}
        </AppText>
      </AppText>
    </ListRow>
  );
}
