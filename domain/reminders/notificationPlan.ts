import { addSeconds } from "date-fns/addSeconds";
import { parseISO } from "date-fns/parseISO";

import { getSaltTestEnd } from "@/domain/calibration";
import { addLocalDays, combineDateAndTime, toLocalDate } from "@/domain/dates";
import type { Humidor, HumidorOverview, ReminderTask } from "@/domain/records";
import { SOAK_ALARM_SECONDS, SOAK_WARNING_SECONDS } from "@/domain/soak";

import type { PlannedNotification } from "./notifications";
import { findFreeDate, getCycleStart, listScheduledTasks } from "./tasks";

/** The number of pending requests that iOS keeps. */
const MAX_PENDING_NOTIFICATIONS = 64;
const OVERDUE_SUMMARY_DELAY_DAYS = [3, 10, 24];

const SOAK_ALERTS = [
  {
    name: "warning",
    seconds: SOAK_WARNING_SECONDS,
    title: "You can remove it",
    text: "the humidifier has soaked for 10 minutes.",
  },
  {
    name: "alarm",
    seconds: SOAK_ALARM_SECONDS,
    title: "Remove now",
    text: "15 minutes are up. Soaking longer risks bursting the humidifier.",
  },
];

export interface NotificationPlan {
  /** What must be pending: timers first, then the soonest reminders. */
  upcoming: PlannedNotification[];
  /** Still valid, but with `fireAt` in the past. Android may deliver these up to an hour late. */
  elapsed: PlannedNotification[];
}

export function getTaskNotificationId(task: ReminderTask): string {
  return `task-${task.id}`;
}

function planSoakAlerts({ humidor, openSoak }: HumidorOverview): PlannedNotification[] {
  if (!openSoak) return [];
  return SOAK_ALERTS.map(({ name, seconds, title, text }) => ({
    id: `soak-${openSoak.id}-${name}`,
    channel: "timers",
    fireAt: addSeconds(parseISO(openSoak.startedAt), seconds).toISOString(),
    title,
    body: `${humidor.name}: ${text}`,
    target: { type: "soak", humidorId: humidor.id },
  }));
}

function planSaltTestAlerts({ humidor }: HumidorOverview): PlannedNotification[] {
  if (!humidor.saltTestStartedAt) return [];
  return [
    {
      id: `salt-test-${humidor.id}`,
      channel: "timers",
      fireAt: getSaltTestEnd(humidor.saltTestStartedAt).toISOString(),
      title: "Your salt test is ready",
      body: `${humidor.name}: read the hygrometer through the bag and enter what it shows.`,
      target: { type: "saltTest", humidorId: humidor.id },
    },
  ];
}

function planTaskReminder(task: ReminderTask, humidor: Humidor): PlannedNotification {
  return {
    id: getTaskNotificationId(task),
    channel: "reminders",
    fireAt: combineDateAndTime(task.nextDueDate, task.timeOfDay).toISOString(),
    title: task.title,
    body: `Due today for ${humidor.name}.`,
    target: { type: "task", taskId: task.id, cycleStartedAt: getCycleStart(task) },
  };
}

/** Plans the follow-ups that keep an ignored reminder from being the last. */
function planOverdueSummaries(scheduledTasks: ReminderTask[], now: Date): PlannedNotification[] {
  const earliestTask = scheduledTasks[0];
  if (!earliestTask) return [];

  const today = toLocalDate(now);
  const startDate = earliestTask.nextDueDate > today ? earliestTask.nextDueDate : today;
  const takenDates = new Set(scheduledTasks.map((task) => task.nextDueDate));
  return OVERDUE_SUMMARY_DELAY_DAYS.map((delayDays) => {
    const date = findFreeDate(addLocalDays(startDate, delayDays), takenDates);
    takenDates.add(date);
    const overdueCount = scheduledTasks.filter((task) => task.nextDueDate < date).length;
    return {
      id: `overdue-summary-${delayDays}`,
      channel: "reminders",
      fireAt: combineDateAndTime(date, earliestTask.timeOfDay).toISOString(),
      title:
        overdueCount === 1 ? "1 care task is overdue" : `${overdueCount} care tasks are overdue`,
      body: "Open Humidor Care to see what is waiting.",
      target: { type: "overdueSummary" },
    };
  });
}

/** Derives every notification from the stored records. */
export function planNotifications(
  overviews: HumidorOverview[],
  tasks: ReminderTask[],
  now: Date,
): NotificationPlan {
  const scheduledTasks = listScheduledTasks(tasks);
  const timers = [...overviews.flatMap(planSoakAlerts), ...overviews.flatMap(planSaltTestAlerts)];
  const taskReminders = overviews.flatMap(({ humidor }) =>
    scheduledTasks
      .filter((task) => task.humidorId === humidor.id)
      .map((task) => planTaskReminder(task, humidor)),
  );
  const reminders = [...taskReminders, ...planOverdueSummaries(scheduledTasks, now)].sort(
    (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
  );

  const notifications = [...timers, ...reminders];
  const timestamp = now.toISOString();
  return {
    upcoming: notifications
      .filter(({ fireAt }) => fireAt > timestamp)
      .slice(0, MAX_PENDING_NOTIFICATIONS),
    elapsed: notifications.filter(({ fireAt }) => fireAt <= timestamp),
  };
}
