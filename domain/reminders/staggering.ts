import { addLocalDays, countDaysBetween, type LocalDate } from "@/domain/dates";
import { type ReminderTask, TASK_KINDS } from "@/domain/records";

import { getLater } from "./chronology";
import { mergeReadingGroup } from "./readingGroup";

/** Allocates each date at most once. */
export function createDateAllocator() {
  /** Maps an assigned date to a later one, such that no date between them is free. */
  const successors = new Map<LocalDate, LocalDate>();

  return {
    isFree: (date: LocalDate) => !successors.has(date),

    /** Assigns the first free date from `startDate` on. Path compression keeps this near O(1). */
    allocateDate(startDate: LocalDate): LocalDate {
      const visitedDates = [startDate];
      let date = startDate;
      for (let next = successors.get(date); next; next = successors.get(date)) {
        date = next;
        visitedDates.push(date);
      }
      const successor = addLocalDays(date, 1);
      for (const visitedDate of visitedDates) successors.set(visitedDate, successor);
      return date;
    },
  };
}

/** Returns the due date before staggering. */
function getTargetDate(task: ReminderTask, awayUntil: LocalDate | null): LocalDate {
  return getLater(getLater(task.baseDate, task.earliestDate), awayUntil);
}

/** Returns the number of days by which staggering postponed `task`. */
export function getShiftDays(task: ReminderTask, awayUntil: LocalDate | null): number {
  return countDaysBetween(getTargetDate(task, awayUntil), task.nextDueDate);
}

/** Returns the enabled tasks in order of kind, humidor age and task age. */
function listByPriority(tasks: ReminderTask[], humidorIds: string[]): ReminderTask[] {
  const humidorIndexes = new Map(humidorIds.map((id, index) => [id, index]));
  const getHumidorIndex = (task: ReminderTask) => humidorIndexes.get(task.humidorId) ?? 0;
  return mergeReadingGroup(tasks)
    .filter((task) => task.enabled)
    .sort(
      (first, second) =>
        TASK_KINDS.indexOf(first.kind) - TASK_KINDS.indexOf(second.kind) ||
        getHumidorIndex(first) - getHumidorIndex(second) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
}

interface StaggerOptions {
  /** Oldest humidor first. */
  humidorIds: string[];
  today: LocalDate;
  awayUntil: LocalDate | null;
  /** The tasks whose target date has just been set. */
  rescheduledIds: string[];
}

/**
 * Returns `tasks`, in the same order, with a unique `nextDueDate` for each enabled task. The
 * members of the reading group share one.
 *
 * The group is assigned first, unless it is daily. A task whose target date has arrived then keeps
 * its stored date; otherwise a daily task would postpone every other task indefinitely. The rest
 * take the first free date from their target date on.
 */
export function staggerDueDates(
  tasks: ReminderTask[],
  { humidorIds, today, awayUntil, rescheduledIds }: StaggerOptions,
): ReminderTask[] {
  const rescheduledIdSet = new Set(rescheduledIds);
  const entries = listByPriority(tasks, humidorIds).map((task) => {
    const targetDate = getTargetDate(task, awayUntil);
    const hasPrecedence = task.isGrouped && task.intervalDays > 1;
    const isKept = !hasPrecedence && targetDate <= today && !rescheduledIdSet.has(task.id);
    const startDate = isKept ? getLater(targetDate, task.nextDueDate) : targetDate;
    return { key: getScheduleKey(task), startDate, isFixed: hasPrecedence || isKept };
  });

  const { isFree, allocateDate } = createDateAllocator();
  const dueDates = new Map<string, LocalDate>();
  for (const { key, startDate, isFixed } of entries) {
    if (isFixed && isFree(startDate)) dueDates.set(key, allocateDate(startDate));
  }
  for (const { key, startDate } of entries) {
    if (!dueDates.has(key)) dueDates.set(key, allocateDate(startDate));
  }

  return tasks.map((task) => ({
    ...task,
    nextDueDate: dueDates.get(getScheduleKey(task)) ?? task.baseDate,
  }));
}

/** The group's key is not a valid id, so it cannot equal one. */
function getScheduleKey(task: ReminderTask): string {
  return task.isGrouped ? "reading group" : task.id;
}
