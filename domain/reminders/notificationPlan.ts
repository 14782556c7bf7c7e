import { addMinutes } from "date-fns/addMinutes";

import { toLocalDate } from "@/domain/dates";
import { isRefillUnneeded } from "@/domain/guidance/refillNeed";
import type { Humidor, HumidorOverview, ReminderTask, Settings } from "@/domain/records";
import { planSeasoningNotifications } from "@/domain/seasoning/notifications";

import { isAway } from "./absence";
import { getEarlier } from "./chronology";
import type { PlannedNotification } from "./notifications";
import { planOverdueSummaries, type UnneededPredicate } from "./overdueSummaries";
import { getCycleStart, getDueTime, listScheduledTasks } from "./tasks";
import { getReadingGroupTitle, getTaskTitle, UNNEEDED_REFILL_TITLE } from "./taskTitles";
import { planTimerAlerts } from "./timerAlerts";

/** The number of pending requests that iOS keeps. */
const MAX_PENDING_NOTIFICATIONS = 64;
const SKIPPED_REMINDER_DELAY_MINUTES = 1;

export interface NotificationPlan {
  /** What must be pending, most important first. */
  upcoming: PlannedNotification[];
  /** Still valid, but with `fireAt` in the past. Android may deliver these up to an hour late. */
  elapsed: PlannedNotification[];
}

interface PlanInput {
  overviews: HumidorOverview[];
  tasks: ReminderTask[];
  settings: Pick<Settings, "awayUntil">;
}

export function getTaskNotificationId(task: ReminderTask): string {
  return task.isGrouped ? "reading-group" : `task-${task.id}`;
}

/**
 * Returns the task's due time, unless a time-zone change has moved that across `now`. A delivered
 * reminder is then not repeated, and one that was skipped follows shortly.
 */
function getReminderTime(task: ReminderTask, now: Date): string {
  const dueAt = getDueTime(task).toISOString();
  const { notificationAt } = task;
  if (!notificationAt || getEarlier(dueAt, notificationAt) > now.toISOString()) return dueAt;
  return getEarlier(notificationAt, addMinutes(now, SKIPPED_REMINDER_DELAY_MINUTES).toISOString());
}

function planTaskNotifications({ overviews, tasks }: PlanInput, now: Date) {
  const humidorsById = new Map(
    overviews.map((overview) => [
      overview.humidor.id,
      { overview, tasks: new Array<ReminderTask>() },
    ]),
  );
  for (const task of tasks) humidorsById.get(task.humidorId)?.tasks.push(task);

  const isUnneeded: UnneededPredicate = (task, time) => {
    const humidorEntry = task.kind === "humidifier" && humidorsById.get(task.humidorId);
    return !!humidorEntry && isRefillUnneeded(humidorEntry.overview, humidorEntry.tasks, time);
  };

  function describeReminder(task: ReminderTask, humidor: Humidor, time: Date): ReminderContent {
    if (task.isGrouped) {
      return {
        title: getReadingGroupTitle(overviews.length),
        body: "Due today.",
        category: "task",
      };
    }
    if (isUnneeded(task, time)) {
      const body = `${humidor.name} needs no more water for now.`;
      return { title: UNNEEDED_REFILL_TITLE, body, category: "unneededRefill" };
    }
    const title = getTaskTitle(task, humidor.humidifierType);
    return { title, body: `Due today for ${humidor.name}.`, category: "task" };
  }

  const scheduledTasks = listScheduledTasks(tasks);
  const reminders = scheduledTasks.flatMap<PlannedNotification>((task) => {
    const humidor = humidorsById.get(task.humidorId)?.overview.humidor;
    if (!humidor) return [];
    const fireAt = getReminderTime(task, now);
    return {
      id: getTaskNotificationId(task),
      channel: "reminders",
      fireAt,
      ...describeReminder(task, humidor, new Date(fireAt)),
      target: { type: "task", taskId: task.id, cycleStartedAt: getCycleStart(task) },
    };
  });
  return { reminders, summaries: planOverdueSummaries(scheduledTasks, isUnneeded, now) };
}

type ReminderContent = Pick<PlannedNotification, "title" | "body" | "category">;

/** Derives every notification from the stored records. */
export function planNotifications(input: PlanInput, now: Date): NotificationPlan {
  const { reminders, summaries } = planTaskNotifications(input, now);
  // A reading task's own reminder replaces the seasoning's on its due date.
  const listReadingDates = (humidorId: string) =>
    input.tasks
      .filter((task) => task.enabled && task.kind === "reading" && task.humidorId === humidorId)
      .map((task) => task.nextDueDate);
  const notifications = [
    ...planTimerAlerts(input.overviews),
    ...summaries,
    ...input.overviews
      .filter(({ seasoning }) => seasoning.state === "active")
      .flatMap((overview) =>
        planSeasoningNotifications(overview, now, listReadingDates(overview.humidor.id)),
      ),
    ...reminders,
  ].filter(
    ({ channel, fireAt }) =>
      channel === "timers" || !isAway(input.settings.awayUntil, toLocalDate(new Date(fireAt))),
  );
  const timestamp = now.toISOString();
  return {
    upcoming: notifications
      .filter(({ fireAt }) => fireAt > timestamp)
      .slice(0, MAX_PENDING_NOTIFICATIONS),
    elapsed: notifications.filter(({ fireAt }) => fireAt <= timestamp),
  };
}
