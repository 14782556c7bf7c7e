import { addLocalDays, countDaysBetween, type LocalDate, toLocalDate } from "@/domain/dates";
import { BUILT_IN_TASK_KINDS, type Humidor, type ReminderTask, TASK_KINDS } from "@/domain/records";

export const DEFAULT_TIME_OF_DAY = "18:00";

const BUILT_IN_TASK_DEFAULTS = {
  reading: { title: "Take a reading", intervalDays: 7 },
  humidifier: { title: "Refill the humidifier", intervalDays: 14 },
  cleaning: { title: "Clean the humidor", intervalDays: 90 },
  hygrometerCheck: { title: "Check the hygrometer", intervalDays: 180 },
};

export type BuiltInTaskKind = (typeof BUILT_IN_TASK_KINDS)[number];

type TaskCycle = Pick<ReminderTask, "lastDoneAt" | "createdAt" | "intervalDays">;

/** Returns the timestamp from which the task's current interval is counted. */
export function getCycleStart(task: TaskCycle): string {
  return task.lastDoneAt ?? task.createdAt;
}

/** Returns the due date before staggering. */
export function getBaseDate(task: TaskCycle): LocalDate {
  return addLocalDays(toLocalDate(new Date(getCycleStart(task))), task.intervalDays);
}

export function createTask(
  fields: Omit<ReminderTask, "lastDoneAt" | "nextDueDate" | "notificationId">,
): ReminderTask {
  const task = { ...fields, lastDoneAt: null, notificationId: null };
  return { ...task, nextDueDate: getBaseDate(task) };
}

export function createBuiltInTasks(humidor: Humidor, createId: () => string): ReminderTask[] {
  return BUILT_IN_TASK_KINDS.map((kind) =>
    createTask({
      ...BUILT_IN_TASK_DEFAULTS[kind],
      id: createId(),
      humidorId: humidor.id,
      kind,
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

interface StaggerOptions {
  /** Oldest humidor first. */
  humidorIds: string[];
  today: LocalDate;
  /** The tasks that were just created, enabled, completed or given another interval. */
  rescheduledIds: string[];
}

/**
 * Returns `tasks`, in the same order, with a unique `nextDueDate` for each enabled task.
 *
 * A task whose base date has arrived keeps its stored date; otherwise a daily task would postpone
 * every other task indefinitely. The rest take the first free date from their base date on, in
 * order of kind, humidor age and task age.
 */
export function staggerDueDates(
  tasks: ReminderTask[],
  { humidorIds, today, rescheduledIds }: StaggerOptions,
): ReminderTask[] {
  const entries = tasks
    .filter((task) => task.enabled)
    .sort(
      (first, second) =>
        TASK_KINDS.indexOf(first.kind) - TASK_KINDS.indexOf(second.kind) ||
        humidorIds.indexOf(first.humidorId) - humidorIds.indexOf(second.humidorId) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
    .map((task) => ({ id: task.id, storedDate: task.nextDueDate, baseDate: getBaseDate(task) }));

  const dueDatesById = new Map<string, LocalDate>();
  const takenDates = new Set<LocalDate>();
  function assignDate(id: string, date: LocalDate) {
    dueDatesById.set(id, date);
    takenDates.add(date);
  }

  for (const { id, storedDate, baseDate } of entries) {
    // A time-zone change, an undo or a restore can leave a stored date too early or taken.
    const isStoredDateValid = storedDate >= baseDate && !takenDates.has(storedDate);
    if (baseDate <= today && isStoredDateValid && !rescheduledIds.includes(id)) {
      assignDate(id, storedDate);
    }
  }
  for (const { id, baseDate } of entries) {
    if (!dueDatesById.has(id)) assignDate(id, findFreeDate(baseDate, takenDates));
  }

  return tasks.map((task) => ({
    ...task,
    nextDueDate: dueDatesById.get(task.id) ?? getBaseDate(task),
  }));
}

export function findFreeDate(earliestDate: LocalDate, takenDates: Set<LocalDate>): LocalDate {
  let date = earliestDate;
  while (takenDates.has(date)) date = addLocalDays(date, 1);
  return date;
}

/** Returns the number of days by which staggering postponed `task`. */
export function getShiftDays(task: ReminderTask): number {
  return countDaysBetween(getBaseDate(task), task.nextDueDate);
}

/** True for a task that is due today or overdue. */
export function isTaskDue(task: ReminderTask, today: LocalDate): boolean {
  return task.enabled && task.nextDueDate <= today;
}

export function isTaskOverdue(task: ReminderTask, today: LocalDate): boolean {
  return task.enabled && task.nextDueDate < today;
}

/** Returns the enabled tasks, earliest due date first. */
export function listScheduledTasks(tasks: ReminderTask[]): ReminderTask[] {
  return tasks
    .filter((task) => task.enabled)
    .sort((first, second) => (first.nextDueDate < second.nextDueDate ? -1 : 1));
}

/** True when the enabled tasks need more than the one date a day that staggering allows. */
export function isScheduleOverloaded(tasks: ReminderTask[]): boolean {
  const tasksPerDay = tasks.reduce(
    (sum, task) => (task.enabled ? sum + 1 / task.intervalDays : sum),
    0,
  );
  // The tolerance covers floating-point error: nine times 1/9 sums to slightly more than 1.
  return tasksPerDay > 1 + 1e-9;
}
