import type { TaskInput } from "@/domain/forms/taskForm";
import type { ReminderTask } from "@/domain/records";
import { createTask, getCycleStart } from "@/domain/reminders/tasks";

import type { AppThunk } from "../createStore";
import { getRecord } from "../snapshot";
import { writeHumidor } from "../writeHumidor";

import { recordCompletion, rescheduleTasks, restaggerTasks } from "./operations";

/** What `undoCompletion` needs to reverse `completeTask`. */
export interface CompletionUndo {
  previousTask: ReminderTask;
  completedAt: string;
  completionId: string | null;
}

export function addTask(input: TaskInput): AppThunk {
  return writeHumidor(
    input.humidorId,
    (context) => {
      const id = context.createId();
      const createdAt = context.now.toISOString();
      const task = createTask({ ...input, id, kind: "custom", enabled: true, createdAt });
      return rescheduleTasks(context, [task]);
    },
    { needsNotificationPermission: true },
  );
}

export function updateTask(
  { id, humidorId }: ReminderTask,
  changes: Partial<Pick<ReminderTask, "title" | "intervalDays" | "timeOfDay" | "enabled">>,
): AppThunk {
  return writeHumidor(
    humidorId,
    async (context) => {
      const stored = await getRecord(context.transaction, "reminderTasks", id);
      const task = { ...stored, ...changes };
      if (task.intervalDays !== stored.intervalDays || task.enabled !== stored.enabled) {
        await rescheduleTasks(context, [task]);
      } else {
        await context.transaction.saveRecords("reminderTasks", [task]);
      }
    },
    { needsNotificationPermission: changes.enabled },
  );
}

export function enableAllTasks(humidorId: string): AppThunk {
  return writeHumidor(
    humidorId,
    async (context) => {
      const tasks = await context.transaction.listRecords("reminderTasks");
      const enabledTasks = tasks
        .filter((task) => task.humidorId === humidorId && !task.enabled)
        .map((task) => ({ ...task, enabled: true }));
      await rescheduleTasks(context, enabledTasks);
    },
    { needsNotificationPermission: true },
  );
}

export function deleteTask({ id, humidorId, kind }: ReminderTask): AppThunk {
  return writeHumidor(humidorId, async ({ transaction, now }) => {
    if (kind !== "custom") throw new Error(`A built-in task cannot be deleted: kind=${kind}`);
    await transaction.deleteRecord("reminderTasks", id);
    await restaggerTasks(transaction, now);
  });
}

/**
 * Completes the occurrence of `task` that began at `cycleStartedAt`. Resolves to null when that
 * occurrence is already complete, as after a double tap or a repeated notification response.
 */
export function completeTask(
  task: ReminderTask,
  cycleStartedAt = getCycleStart(task),
): AppThunk<CompletionUndo | null> {
  return writeHumidor(task.humidorId, async (context) => {
    const previousTask = await getRecord(context.transaction, "reminderTasks", task.id);
    const completedAt = context.now.toISOString();
    if (getCycleStart(previousTask) !== cycleStartedAt) return null;
    if (previousTask.lastDoneAt === completedAt) return null;

    const completionId = await recordCompletion(context, previousTask, completedAt);
    return { previousTask, completedAt, completionId };
  });
}

export function undoCompletion({
  previousTask,
  completedAt,
  completionId,
}: CompletionUndo): AppThunk {
  return writeHumidor(previousTask.humidorId, async ({ transaction, now }) => {
    if (completionId) await transaction.deleteRecord("taskCompletions", completionId);

    const task = await transaction.findRecord("reminderTasks", previousTask.id);
    if (task?.lastDoneAt !== completedAt) return;
    const { lastDoneAt, nextDueDate, intervalDays } = previousTask;
    await transaction.saveRecords("reminderTasks", [{ ...task, lastDoneAt, nextDueDate }]);
    await restaggerTasks(transaction, now, task.intervalDays === intervalDays ? [] : [task.id]);
  });
}
