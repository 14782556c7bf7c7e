import { shallowEqual } from "react-redux";

import { toLocalDate } from "@/domain/dates";
import { type Equipment, getDefaultRefillInterval } from "@/domain/equipment";
import type { ReminderTask } from "@/domain/records";
import { updateGroupMembership } from "@/domain/reminders/readingGroup";
import { staggerDueDates } from "@/domain/reminders/staggering";
import { applyLastDone, applySettings } from "@/domain/reminders/taskChanges";
import { type BuiltInTaskKind, getBuiltInTask } from "@/domain/reminders/tasks";
import type { Reader, Transaction } from "@/services/database/repository";

import { getRecord } from "../snapshot";
import type { WriteContext } from "../writeHumidor";

/** Resolves to `tasks` with each `lastDoneAt` derived from the records. */
export async function deriveLastDone(
  reader: Reader,
  tasks: ReminderTask[],
  now: Date,
): Promise<ReminderTask[]> {
  const recordTimes = await reader.findLatestRecordTimes(now.toISOString());
  return tasks.map((task) => applyLastDone(task, recordTimes.get(task.id) ?? null, now));
}

function hasSameTarget(stored: ReminderTask | undefined, task: ReminderTask): boolean {
  return (
    stored?.enabled === task.enabled &&
    stored.isGrouped === task.isGrouped &&
    stored.baseDate === task.baseDate &&
    stored.earliestDate === task.earliestDate
  );
}

function hasSameDueTime(stored: ReminderTask | undefined, task: ReminderTask): boolean {
  return stored?.nextDueDate === task.nextDueDate && stored.timeOfDay === task.timeOfDay;
}

interface RefreshOptions {
  /** New or changed tasks, which are saved too. */
  editedTasks?: ReminderTask[];
  /** Also assigns a new date to the tasks that would keep their stored one. */
  rescheduleAll?: boolean;
}

/** Makes every task's `lastDoneAt` and due date follow the stored records. Resolves to all tasks. */
export async function refreshTasks(
  transaction: Transaction,
  now: Date,
  { editedTasks = [], rescheduleAll = false }: RefreshOptions = {},
): Promise<ReminderTask[]> {
  const [storedTasks, humidors, settings] = await Promise.all([
    transaction.listRecords("reminderTasks"),
    transaction.listRecords("humidors"),
    transaction.findSettings(),
  ]);
  const storedById = new Map(storedTasks.map((task) => [task.id, task]));
  const currentById = new Map([...storedTasks, ...editedTasks].map((task) => [task.id, task]));
  const derivedTasks = updateGroupMembership(
    await deriveLastDone(transaction, [...currentById.values()], now),
  );

  const tasks = staggerDueDates(derivedTasks, {
    humidorIds: humidors.map(({ id }) => id),
    today: toLocalDate(now),
    awayUntil: settings?.awayUntil ?? null,
    rescheduledIds: derivedTasks
      .filter((task) => rescheduleAll || !hasSameTarget(storedById.get(task.id), task))
      .map(({ id }) => id),
  }).map((task) =>
    hasSameDueTime(storedById.get(task.id), task) ? task : { ...task, notificationAt: null },
  );
  await transaction.saveRecords(
    "reminderTasks",
    tasks.filter((task) => !shallowEqual(storedById.get(task.id), task)),
  );
  return tasks;
}

export async function saveTasks(
  { transaction, now }: WriteContext,
  editedTasks: ReminderTask[],
): Promise<void> {
  await refreshTasks(transaction, now, { editedTasks });
}

export async function loadBuiltInTask(
  { transaction, humidorId }: WriteContext,
  kind: BuiltInTaskKind,
): Promise<ReminderTask> {
  return getBuiltInTask(await transaction.listRecords("reminderTasks"), humidorId, kind);
}

/** Resolves to the stored task `taskId`, or to every member of its group. */
export async function loadGroupMembers(reader: Reader, taskId: string): Promise<ReminderTask[]> {
  const task = await getRecord(reader, "reminderTasks", taskId);
  if (!task.isGrouped) return [task];
  return (await reader.listRecords("reminderTasks")).filter(({ isGrouped }) => isGrouped);
}

/** Preserves an `intervalDays` that differs from the default of `previous`. */
export async function updateDefaultRefillInterval(
  context: WriteContext,
  previous: Equipment,
  current: Equipment,
): Promise<void> {
  const previousDefault = getDefaultRefillInterval(previous);
  const intervalDays = getDefaultRefillInterval(current);
  if (intervalDays === previousDefault) return;

  const task = await loadBuiltInTask(context, "humidifier");
  if (task.intervalDays !== previousDefault) return;
  await saveTasks(context, [applySettings(task, { intervalDays }, context.now)]);
}
