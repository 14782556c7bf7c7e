import { parseExport, serializeExport } from "@/domain/exports/exportFile";
import { getTaskNotificationId, planNotifications } from "@/domain/reminders/notificationPlan";
import type { TestStore } from "@/test/support/startStore";

function indexById(notifications) {
  return Object.fromEntries(notifications.map((notification) => [notification.id, notification]));
}

function expectStaggeredDueDates(app: TestStore) {
  const tasks = app.getState().tasks.filter((task) => task.enabled);
  const dueDates = tasks.map((task) => task.nextDueDate);

  expect(dueDates).toEqual([...new Set(dueDates)]);
  expect(tasks.filter((task) => task.nextDueDate < task.baseDate)).toEqual([]);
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
  const exportText = serializeExport(await app.loadData(), app.clock.getNow());

  expect(app.getSnapshot()).toEqual(await app.loadSnapshot());
  expect(app.database.executeSql("PRAGMA foreign_key_check")).toEqual([]);
  expect(() => parseExport(exportText)).not.toThrow();
  expectStaggeredDueDates(app);
  expectPlannedNotifications(app);
}
