import { toLocalDate } from "@/domain/dates";
import { parseExport, serializeExport } from "@/domain/exports/exportFile";
import type { AppData } from "@/domain/records";
import { getTaskNotificationId, planNotifications } from "@/domain/reminders/notificationPlan";
import { isTaskOverdue } from "@/domain/reminders/tasks";
import { selectIsTaskUnneeded, selectScheduledTasks } from "@/store/tasks/selectors";
import { listPending } from "@/test/store/reminderHelpers";
import { findLatestRecordTime } from "@/test/support/latestRecordTime";
import type { TestStore } from "@/test/support/startStore";

function indexById(notifications) {
  return Object.fromEntries(notifications.map((notification) => [notification.id, notification]));
}

function expectStaggeredDueDates(app: TestStore) {
  const { awayUntil } = app.getState().settings;
  const tasks = selectScheduledTasks(app.getState());
  const dueDates = tasks.map((task) => task.nextDueDate);
  const isTooEarly = ({ nextDueDate, baseDate, earliestDate }) =>
    [baseDate, earliestDate, awayUntil].some((date) => date && nextDueDate < date);

  expect(dueDates).toEqual([...new Set(dueDates)]);
  expect(tasks.filter(isTooEarly)).toEqual([]);
}

function expectOneReminderPerDay(app: TestStore) {
  const reminders = [...listPending(app, "task"), ...listPending(app, "overdueSummary")];
  const dates = reminders.map(({ fireAt }) => toLocalDate(new Date(fireAt)));

  expect(dates).toEqual([...new Set(dates)]);
}

function expectLastDoneFromRecords(data: AppData, now: Date) {
  const until = now.toISOString();
  const expectedTimes = data.reminderTasks.map((task) => {
    const times = [findLatestRecordTime(data, task, until), task.markedDoneAt];
    return (
      times
        .filter((time) => time && time <= until)
        .sort()
        .at(-1) ?? null
    );
  });

  expect(data.reminderTasks.map((task) => task.lastDoneAt)).toEqual(expectedTimes);
}

function expectSummaryForOverdueTasks(app: TestStore) {
  const state = app.getState();
  const now = app.clock.getNow();
  const hasOverdueTask = state.tasks.some(
    (task) => isTaskOverdue(task, toLocalDate(now)) && !selectIsTaskUnneeded(state, task, now),
  );
  if (!hasOverdueTask || !state.notifications.isPermissionGranted) return;

  expect(listPending(app, "overdueSummary")).not.toEqual([]);
}

function expectPlannedNotifications(app: TestStore) {
  const { tasks, notifications } = app.getState();
  const { upcoming } = planNotifications(app.getSnapshot(), app.clock.getNow());
  const pendingById = indexById(app.notifications.getScheduled());

  expect(pendingById).toEqual(indexById(notifications.isPermissionGranted ? upcoming : []));
  expect(tasks.map((task) => task.notificationId)).toEqual(
    tasks.map((task) => pendingById[getTaskNotificationId(task)]?.id ?? null),
  );
}

/** Asserts what must hold after every action, once its notification sync has finished. */
export async function expectInvariants(app: TestStore) {
  const data = await app.loadData();
  const exportText = serializeExport(data, app.clock.getNow());

  expect(app.getSnapshot()).toEqual(await app.loadSnapshot());
  expect(app.database.executeSql("PRAGMA foreign_key_check")).toEqual([]);
  expect(() => parseExport(exportText)).not.toThrow();
  expectStaggeredDueDates(app);
  expectLastDoneFromRecords(data, app.clock.getNow());
  expectPlannedNotifications(app);
  expectOneReminderPerDay(app);
  expectSummaryForOverdueTasks(app);
}
