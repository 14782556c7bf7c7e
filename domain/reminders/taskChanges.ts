import { addLocalDays, combineDateAndTime, type LocalDate, toLocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";

import { getEarlier, getLater } from "./chronology";
import { calculateBaseDate, type TaskSettings } from "./tasks";

/** Returns today, or tomorrow once the task's time of day has passed. */
function getFirstNotifiableDate({ timeOfDay }: ReminderTask, now: Date): LocalDate {
  const today = toLocalDate(now);
  return combineDateAndTime(today, timeOfDay) > now ? today : addLocalDays(today, 1);
}

/** A `createdAt` after `now` comes from a wrong clock, and counts as `now`. */
function resetBaseDate(task: ReminderTask, now: Date): ReminderTask {
  const createdAt = getEarlier(task.createdAt, now.toISOString());
  return { ...task, baseDate: calculateBaseDate({ ...task, createdAt }) };
}

/** Keeps a past `earliestDate`, so that the task is never overdue from before it. */
function endPostponement(task: ReminderTask, now: Date): ReminderTask {
  if (!task.earliestDate) return task;
  return {
    ...task,
    earliestDate: getEarlier(task.earliestDate, getFirstNotifiableDate(task, now)),
  };
}

function enableTask(task: ReminderTask, now: Date): ReminderTask {
  return {
    ...resetBaseDate(task, now),
    enabled: true,
    earliestDate: getFirstNotifiableDate(task, now),
  };
}

export function applySettings(
  task: ReminderTask,
  changes: Partial<TaskSettings>,
  now: Date,
): ReminderTask {
  const { enabled = task.enabled } = changes;
  const updated = { ...task, ...changes, isGrouped: task.isGrouped && enabled };
  if (enabled && !task.enabled) return enableTask(updated, now);
  if (updated.intervalDays === task.intervalDays) return updated;
  return endPostponement(resetBaseDate(updated, now), now);
}

/** Makes `task` due from `date` on, also when its interval would end later. */
export function applyNextDate(task: ReminderTask, date: LocalDate): ReminderTask {
  return { ...task, baseDate: getEarlier(task.baseDate, date), earliestDate: date };
}

/** Returns `readingTasks` as a group, with the interval and time of the first enabled one. */
export function createReadingGroup(readingTasks: ReminderTask[], now: Date): ReminderTask[] {
  const template = readingTasks.find((task) => task.enabled) ?? readingTasks[0];
  if (!template) return [];
  const { intervalDays, timeOfDay } = template;
  return readingTasks.map((task) =>
    enableTask({ ...task, intervalDays, timeOfDay, isGrouped: true }, now),
  );
}

export function dissolveReadingGroup(readingTasks: ReminderTask[]): ReminderTask[] {
  return readingTasks.map((task) => ({ ...task, isGrouped: false }));
}

/** Returns `task` with the dates of `previous`, unless `intervalDays` or `enabled` has changed. */
export function restoreDates(task: ReminderTask, previous: ReminderTask): ReminderTask {
  if (task.intervalDays !== previous.intervalDays || task.enabled !== previous.enabled) {
    return { ...task, markedDoneAt: previous.markedDoneAt };
  }
  const { markedDoneAt, lastDoneAt, baseDate, earliestDate, nextDueDate } = previous;
  return {
    ...task,
    markedDoneAt,
    lastDoneAt,
    baseDate,
    earliestDate,
    nextDueDate,
    notificationAt: null,
  };
}

/** Returns null for a `markedDoneAt` after `now`, which is ignored like a future record. */
function getValidMarkedDoneAt({ markedDoneAt }: ReminderTask, now: Date): string | null {
  return markedDoneAt && markedDoneAt <= now.toISOString() ? markedDoneAt : null;
}

/** Completes `task` without a record. */
export function markTaskDone(task: ReminderTask, completedAt: string, now: Date): ReminderTask {
  return { ...task, markedDoneAt: getLater(completedAt, getValidMarkedDoneAt(task, now)) };
}

/**
 * The one derivation of `lastDoneAt`: the later of `recordedAt`, the time of the task's latest
 * record up to `now`, and `markedDoneAt`. Returns `task` itself when it already agrees.
 */
export function applyLastDone(
  task: ReminderTask,
  recordedAt: string | null,
  now: Date,
): ReminderTask {
  const markedDoneAt = getValidMarkedDoneAt(task, now);
  const lastDoneAt = markedDoneAt ? getLater(markedDoneAt, recordedAt) : recordedAt;
  if (lastDoneAt === task.lastDoneAt) return task;

  const updated = resetBaseDate({ ...task, lastDoneAt }, now);
  const isNewCompletion = (lastDoneAt ?? "") > (task.lastDoneAt ?? "");
  return isNewCompletion ? endPostponement(updated, now) : updated;
}
