import { addLocalDays, combineDateAndTime, toLocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";

import type { PlannedNotification } from "./notifications";
import { createDateAllocator } from "./staggering";
import { getNextActionTime, isTaskOverdue } from "./tasks";

const FIRST_SUMMARY_DELAY_DAYS = 3;
const SUMMARY_INTERVAL_DAYS = 7;
const UPCOMING_SUMMARY_COUNT = 6;

/** True when `task` is a refill that would be wrong at `time`. Such a task is never overdue. */
export type UnneededPredicate = (task: ReminderTask, time: Date) => boolean;

/** Returns the time of the latest elapsed summary, if there is one, and those of the next six. */
function listSummaryTimes(
  firstTask: ReminderTask,
  scheduledTasks: ReminderTask[],
  now: Date,
): Date[] {
  // Completion dates stay allocated, so that a shifted summary does not move back onto one.
  const completionDates = scheduledTasks.flatMap(({ lastDoneAt }) =>
    lastDoneAt ? [toLocalDate(new Date(lastDoneAt))] : [],
  );
  const { allocateDate } = createDateAllocator();
  const dueDates = scheduledTasks.map((task) => task.nextDueDate);
  for (const date of new Set([...dueDates, ...completionDates])) allocateDate(date);

  const elapsedTimes: Date[] = [];
  const upcomingTimes: Date[] = [];
  let date = addLocalDays(firstTask.nextDueDate, FIRST_SUMMARY_DELAY_DAYS);
  while (upcomingTimes.length < UPCOMING_SUMMARY_COUNT) {
    const time = combineDateAndTime(allocateDate(date), firstTask.timeOfDay);
    (time > now ? upcomingTimes : elapsedTimes).push(time);
    date = addLocalDays(date, SUMMARY_INTERVAL_DAYS);
  }
  return [...elapsedTimes.slice(-1), ...upcomingTimes];
}

/** Plans the recurring notifications that count the overdue tasks. */
export function planOverdueSummaries(
  scheduledTasks: ReminderTask[],
  isUnneeded: UnneededPredicate,
  now: Date,
): PlannedNotification[] {
  const firstTask =
    scheduledTasks.find((task) => !isUnneeded(task, getNextActionTime(task, now))) ??
    scheduledTasks[0];
  if (!firstTask) return [];

  return listSummaryTimes(firstTask, scheduledTasks, now).flatMap((time) => {
    const date = toLocalDate(time);
    const overdueCount = scheduledTasks.filter(
      (task) => isTaskOverdue(task, date) && !isUnneeded(task, time),
    ).length;
    if (overdueCount === 0) return [];
    return {
      id: `overdue-summary-${date}`,
      channel: "reminders",
      fireAt: time.toISOString(),
      title:
        overdueCount === 1 ? "1 care task is overdue" : `${overdueCount} care tasks are overdue`,
      body: "Open Humidor Care to see what is waiting.",
      target: { type: "overdueSummary" },
    };
  });
}
