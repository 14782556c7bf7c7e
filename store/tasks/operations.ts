import { toLocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { type BuiltInTaskKind, getBuiltInTask, staggerDueDates } from "@/domain/reminders/tasks";
import type { Transaction } from "@/services/database/repository";

import type { WriteContext } from "../writeHumidor";

/** Staggers the tasks of all humidors, and saves those whose due date changed. */
export async function restaggerTasks(
  transaction: Transaction,
  now: Date,
  rescheduledIds: string[] = [],
): Promise<void> {
  const tasks = await transaction.listRecords("reminderTasks");
  const humidorIds = (await transaction.listRecords("humidors")).map((humidor) => humidor.id);
  const staggered = staggerDueDates(tasks, { humidorIds, today: toLocalDate(now), rescheduledIds });
  await transaction.saveRecords(
    "reminderTasks",
    staggered.filter((task, index) => task.nextDueDate !== tasks[index]?.nextDueDate),
  );
}

/** Saves `tasks` and gives each the first free date from its base date on. */
export async function rescheduleTasks(
  { transaction, now }: WriteContext,
  tasks: ReminderTask[],
): Promise<void> {
  const taskIds = tasks.map((task) => task.id);
  await transaction.saveRecords("reminderTasks", tasks);
  await restaggerTasks(transaction, now, taskIds);
}

export async function loadBuiltInTask(
  { transaction, humidorId }: WriteContext,
  kind: BuiltInTaskKind,
): Promise<ReminderTask> {
  return getBuiltInTask(await transaction.listRecords("reminderTasks"), humidorId, kind);
}

/** Resolves to the id of the care history entry, or to null for a reading task, which has none. */
export async function recordCompletion(
  context: WriteContext,
  task: ReminderTask,
  completedAt: string,
): Promise<string | null> {
  await rescheduleTasks(context, [{ ...task, lastDoneAt: completedAt }]);
  const { humidorId, kind, title } = task;
  if (kind === "reading") return null;

  const id = context.createId();
  await context.transaction.saveRecords("taskCompletions", [
    { id, humidorId, kind, title, completedAt },
  ]);
  return id;
}
