import type { LocalDate } from "@/domain/dates";
import type { TaskInput } from "@/domain/forms/taskForm";
import type { ReminderTask } from "@/domain/records";
import { getTimeOnDate } from "@/domain/reminders/careHistory";
import { applyNextDate, applySettings, restoreDates } from "@/domain/reminders/taskChanges";
import { createTask, getCycleStart, type TaskSettings } from "@/domain/reminders/tasks";

import type { AppThunk } from "../createStore";
import { getRecord } from "../snapshot";
import { writeHumidor } from "../writeHumidor";

import { recordCare, type SavedCompletion } from "./completions";
import { loadGroupMembers, saveTasks } from "./operations";

/** What `undoTaskAction` needs to reverse `completeTask` or `postponeTask`. */
interface TaskUndo {
  humidorId: string;
  previousTasks: ReminderTask[];
  completion: SavedCompletion | null;
}

export function addTask(input: TaskInput): AppThunk {
  return writeHumidor(
    input.humidorId,
    async (context) => {
      const { now, createId } = context;
      const task = createTask({
        ...input,
        id: createId(),
        kind: "custom",
        createdAt: now.toISOString(),
      });
      await saveTasks(context, [task]);
    },
    { needsNotificationPermission: input.enabled },
  );
}

/** Like the other actions on a task, this applies to the whole group of a grouped reading task. */
export function updateTask(
  { id, humidorId }: ReminderTask,
  changes: Partial<TaskSettings>,
): AppThunk {
  return writeHumidor(
    humidorId,
    async (context) => {
      const { transaction, now } = context;
      const tasks = await loadGroupMembers(transaction, id);
      await saveTasks(
        context,
        tasks.map((task) => applySettings(task, changes, now)),
      );
    },
    { needsNotificationPermission: changes.enabled },
  );
}

export function enableAllTasks(humidorId: string): AppThunk {
  return writeHumidor(
    humidorId,
    async (context) => {
      const { transaction, now } = context;
      const enabledTasks = (await transaction.listRecords("reminderTasks"))
        .filter((task) => task.humidorId === humidorId)
        .map((task) => applySettings(task, { enabled: true }, now));
      await saveTasks(context, enabledTasks);
    },
    { needsNotificationPermission: true },
  );
}

export function deleteTask({ id, humidorId, kind }: ReminderTask): AppThunk {
  return writeHumidor(humidorId, async ({ transaction }) => {
    if (kind !== "custom") throw new Error(`A built-in task cannot be deleted: kind=${kind}`);
    await transaction.deleteRecord("reminderTasks", id);
  });
}

export interface CompletionOptions {
  /** Identifies the occurrence to complete. The default is the one that `task` is in. */
  cycleStartedAt?: string;
  /** The default is today. */
  date?: LocalDate;
}

/**
 * Resolves to null when the occurrence is already complete, as after a double tap or a repeated
 * notification response.
 */
export function completeTask(
  task: ReminderTask,
  { cycleStartedAt = getCycleStart(task), date }: CompletionOptions = {},
): AppThunk<TaskUndo | null> {
  return writeHumidor(task.humidorId, async (context) => {
    const { transaction, humidorId, now } = context;
    const stored = await getRecord(transaction, "reminderTasks", task.id);
    if (getCycleStart(stored) !== cycleStartedAt) return null;

    const previousTasks = await loadGroupMembers(transaction, task.id);
    const completedAt = date ? getTimeOnDate(date, now) : now.toISOString();
    let completion = null;
    for (const member of previousTasks) {
      completion = await recordCare(context, member, { completedAt, sourceId: null });
    }
    return { humidorId, previousTasks, completion };
  });
}

/** Makes `task` due on the first free date from `date` on. No care is recorded. */
export function postponeTask({ id, humidorId }: ReminderTask, date: LocalDate): AppThunk<TaskUndo> {
  return writeHumidor(humidorId, async (context) => {
    const previousTasks = await loadGroupMembers(context.transaction, id);
    await saveTasks(
      context,
      previousTasks.map((task) => applyNextDate(task, date)),
    );
    return { humidorId, previousTasks, completion: null };
  });
}

export function undoTaskAction({ humidorId, previousTasks, completion }: TaskUndo): AppThunk {
  return writeHumidor(humidorId, async ({ transaction }) => {
    if (completion && (await transaction.findRecord("taskCompletions", completion.saved.id))) {
      await transaction.deleteRecord("taskCompletions", completion.saved.id);
      if (completion.replaced)
        await transaction.saveRecords("taskCompletions", [completion.replaced]);
    }
    for (const previous of previousTasks) {
      const task = await transaction.findRecord("reminderTasks", previous.id);
      if (task) await transaction.saveRecords("reminderTasks", [restoreDates(task, previous)]);
    }
  });
}
