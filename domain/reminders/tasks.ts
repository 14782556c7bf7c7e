import { max } from "date-fns/max";

import { addLocalDays, combineDateAndTime, type LocalDate, toLocalDate } from "@/domain/dates";
import { type Equipment, getDefaultRefillInterval } from "@/domain/equipment";
import { BUILT_IN_TASK_KINDS, type Humidor, type ReminderTask } from "@/domain/records";

import { mergeReadingGroup } from "./readingGroup";
import { getBuiltInTitle } from "./taskTitles";

export const DEFAULT_TIME_OF_DAY = "18:00";

const DEFAULT_INTERVAL_DAYS = { reading: 7, cleaning: 90, hygrometerCheck: 180 };
const UNNEEDED_REFILL_DELAY_DAYS = 3;

export type BuiltInTaskKind = (typeof BUILT_IN_TASK_KINDS)[number];
export type TaskSettings = Pick<ReminderTask, "title" | "intervalDays" | "timeOfDay" | "enabled">;

type TaskCycle = Pick<ReminderTask, "lastDoneAt" | "createdAt" | "intervalDays">;

/** Returns the timestamp from which the task's current interval is counted. */
export function getCycleStart(task: TaskCycle): string {
  return task.lastDoneAt ?? task.createdAt;
}

/** Returns the date on which the current interval ends, in the current time zone. */
export function calculateBaseDate(task: TaskCycle): LocalDate {
  return addLocalDays(toLocalDate(new Date(getCycleStart(task))), task.intervalDays);
}

export function createTask(
  fields: TaskSettings & Pick<ReminderTask, "id" | "humidorId" | "kind" | "createdAt">,
): ReminderTask {
  const baseDate = calculateBaseDate({ ...fields, lastDoneAt: null });
  return {
    ...fields,
    lastDoneAt: null,
    nextDueDate: baseDate,
    notificationId: null,
    baseDate,
    earliestDate: null,
    markedDoneAt: null,
    isGrouped: false,
    notificationAt: null,
  };
}

function getDefaultInterval(kind: BuiltInTaskKind, equipment: Equipment): number {
  return kind === "humidifier" ? getDefaultRefillInterval(equipment) : DEFAULT_INTERVAL_DAYS[kind];
}

export function createBuiltInTasks(humidor: Humidor, createId: () => string): ReminderTask[] {
  return BUILT_IN_TASK_KINDS.map((kind) =>
    createTask({
      id: createId(),
      humidorId: humidor.id,
      kind,
      title: getBuiltInTitle(kind, humidor.humidifierType),
      intervalDays: getDefaultInterval(kind, humidor),
      timeOfDay: DEFAULT_TIME_OF_DAY,
      enabled: false,
      createdAt: humidor.createdAt,
    }),
  );
}

/** Every humidor has each built-in task exactly once. */
export function getBuiltInTask(
  tasks: ReminderTask[],
  humidorId: string,
  kind: BuiltInTaskKind,
): ReminderTask {
  const builtInTask = tasks.find((task) => task.humidorId === humidorId && task.kind === kind);
  if (!builtInTask) throw new Error(`Task not found: humidorId=${humidorId}, kind=${kind}`);
  return builtInTask;
}

/** Returns the instant of `nextDueDate` and `timeOfDay` in the current time zone. */
export function getDueTime(task: ReminderTask): Date {
  return combineDateAndTime(task.nextDueDate, task.timeOfDay);
}

/** Returns the time at which `task` would be done: its due time, or `now` once that has passed. */
export function getNextActionTime(task: ReminderTask, now: Date): Date {
  return max([now, getDueTime(task)]);
}

/** Returns the date for a "Later" button that offers no choice. */
export function getDefaultLaterDate(isUnneededRefill: boolean, today: LocalDate): LocalDate {
  return addLocalDays(today, isUnneededRefill ? UNNEEDED_REFILL_DELAY_DAYS : 1);
}

/** True for a task that is due today or overdue. */
export function isTaskDue(task: ReminderTask, today: LocalDate): boolean {
  return task.enabled && task.nextDueDate <= today;
}

export function isTaskOverdue(task: ReminderTask, today: LocalDate): boolean {
  return task.enabled && task.nextDueDate < today;
}

/** Returns the enabled tasks, earliest due date first. The reading group appears once. */
export function listScheduledTasks(tasks: ReminderTask[]): ReminderTask[] {
  return mergeReadingGroup(tasks)
    .filter((task) => task.enabled)
    .sort((first, second) => (first.nextDueDate < second.nextDueDate ? -1 : 1));
}

/** True when the enabled tasks need more than the one date a day that staggering allows. */
export function isScheduleOverloaded(tasks: ReminderTask[]): boolean {
  const tasksPerDay = listScheduledTasks(tasks).reduce(
    (sum, task) => sum + 1 / task.intervalDays,
    0,
  );
  // The tolerance covers floating-point error: nine times 1/9 sums to slightly more than 1.
  return tasksPerDay > 1 + 1e-9;
}
