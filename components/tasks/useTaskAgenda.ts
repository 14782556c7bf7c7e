import { isTaskDue } from "@/domain/reminders/tasks";
import { useToday } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectScheduledTasks } from "@/store/tasks/selectors";

/** Splits the enabled tasks at today. Follows midnight and a return to the foreground. */
export function useTaskAgenda() {
  const today = useToday();
  const tasks = useAppSelector(selectScheduledTasks);
  return {
    today,
    dueTasks: tasks.filter((task) => isTaskDue(task, today)),
    upcomingTasks: tasks.filter((task) => !isTaskDue(task, today)),
  };
}
