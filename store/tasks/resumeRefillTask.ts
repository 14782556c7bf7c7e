import { toLocalDate } from "@/domain/dates";
import { isRefillUnneeded } from "@/domain/guidance/refillNeed";
import type { HumidorOverview, ReminderTask } from "@/domain/records";
import { applyNextDate } from "@/domain/reminders/taskChanges";
import { getBuiltInTask, isTaskOverdue } from "@/domain/reminders/tasks";

import type { WriteContext } from "../writeHumidor";

import { refreshTasks } from "./operations";

/**
 * Makes an overdue refill due today when a write has ended its unneeded state, so that the days on
 * which it was unneeded do not count as late. Resolves to all tasks.
 */
export async function resumeRefillTask(
  { transaction, humidorId, now }: WriteContext,
  overviews: { before: HumidorOverview; after: HumidorOverview },
  tasks: ReminderTask[],
): Promise<ReminderTask[]> {
  const task = getBuiltInTask(tasks, humidorId, "humidifier");
  const today = toLocalDate(now);
  const hasResumed =
    isTaskOverdue(task, today) &&
    isRefillUnneeded(overviews.before, tasks, now) &&
    !isRefillUnneeded(overviews.after, tasks, now);
  return hasResumed
    ? refreshTasks(transaction, now, { editedTasks: [applyNextDate(task, today)] })
    : tasks;
}
