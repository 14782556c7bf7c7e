import { toLocalDate } from "@/domain/dates";
import { isTaskDue } from "@/domain/reminders/tasks";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectScheduledTasks } from "@/store/tasks/selectors";

/** Splits the enabled tasks at today. Follows midnight and a return to the foreground. */
export function useTaskAgenda() {
  const now = useCurrentTime();
  const today = toLocalDate(now);
  const tasks = useAppSelector(selectScheduledTasks);
  return {
    now,
    dueTasks: tasks.filter((task) => isTaskDue(task, today)),
    upcomingTasks: tasks.filter((task) => !isTaskDue(task, today)),
  };
}
