import { useFormatters } from "@/context/FormattersContext";
import { toLocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { getNextActionTime, isTaskDue, isTaskOverdue } from "@/domain/reminders/tasks";
import { UNNEEDED_REFILL_TITLE } from "@/domain/reminders/taskTitles";
import { useAppSelector } from "@/hooks/useStore";
import {
  selectIsTaskUnneeded,
  selectTaskHumidorName,
  selectTaskIcon,
  selectTaskTitle,
} from "@/store/tasks/selectors";
import type { IconName } from "@/styles/icons";

export interface TaskStatus {
  title: string;
  icon: IconName;
  tone: "primary" | "danger";
  /** Undefined for the reading group. */
  humidorName: string | undefined;
  /** "Off", "2 days overdue", "Today", "Fri, Jan 15". */
  dueText: string;
  /** True for a refill that would be wrong when it is due. It is never overdue. */
  isUnneeded: boolean;
}

/** Returns what every row and sheet shows of `task`. */
export function useTaskStatus(task: ReminderTask, now: Date): TaskStatus {
  const { formatDueDate } = useFormatters();
  const title = useAppSelector((state) => selectTaskTitle(state, task));
  const icon = useAppSelector((state) => selectTaskIcon(state, task));
  const humidorName = useAppSelector((state) => selectTaskHumidorName(state, task));
  const isUnneeded = useAppSelector(
    (state) => task.enabled && selectIsTaskUnneeded(state, task, getNextActionTime(task, now)),
  );
  const today = toLocalDate(now);

  function getDueText(): string {
    if (!task.enabled) return "Off";
    return isUnneeded && isTaskDue(task, today)
      ? "Can wait"
      : formatDueDate(task.nextDueDate, today);
  }

  return {
    title: isUnneeded ? UNNEEDED_REFILL_TITLE : title,
    icon,
    tone: isTaskOverdue(task, today) && !isUnneeded ? "danger" : "primary",
    humidorName,
    dueText: getDueText(),
    isUnneeded,
  };
}
