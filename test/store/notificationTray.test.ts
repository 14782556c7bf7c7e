import { syncNotifications } from "@/store/notifications/thunks";
import { startSoak, stopSoak } from "@/store/soak/thunks";
import { completeTask, postponeTask, updateTask } from "@/store/tasks/thunks";
import { buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { startStore } from "@/test/support/startStore";

const task = buildTask({ intervalDays: 7 });
let app;

const listDeliveredTypes = () => app.notifications.getDelivered().map(({ target }) => target.type);

beforeEach(async () => {
  app = await startStore({ humidors: [buildHumidor()], reminderTasks: [task] });
});

it("keeps the reminder of a task that is still due", async () => {
  app.clock.advanceTime({ days: 8 });

  await app.dispatchThunk(syncNotifications());

  expect(listDeliveredTypes()).toEqual(["task"]);
});

it.each([
  ["done", completeTask(task)],
  ["disabled", updateTask(task, { enabled: false })],
  ["given a longer interval", updateTask(task, { intervalDays: 30 })],
  ["postponed", postponeTask(task, "2027-03-22")],
])("dismisses the reminder and the summary of a task that is %s", async (_name, thunk) => {
  app.clock.advanceTime({ days: 11 });
  expect(listDeliveredTypes()).toEqual(["task", "overdueSummary"]);

  await app.dispatchThunk(thunk);

  expect(listDeliveredTypes()).toEqual([]);
});

it("dismisses the alert of a soak that is stopped", async () => {
  await app.dispatchThunk(startSoak(HUMIDOR_ID));
  app.clock.advanceTime({ minutes: 11 });
  expect(listDeliveredTypes()).toEqual(["soak"]);

  await app.dispatchThunk(stopSoak(HUMIDOR_ID));

  expect(listDeliveredTypes()).toEqual([]);
});

it("keeps an alert that fires during a sync", async () => {
  await app.dispatchThunk(startSoak(HUMIDOR_ID));
  const { listPending } = app.notifications;
  jest.spyOn(app.notifications, "listPending").mockImplementationOnce(() => {
    app.clock.advanceTime({ minutes: 10 });
    return listPending();
  });

  await app.dispatchThunk(syncNotifications());

  expect(listDeliveredTypes()).toEqual(["soak"]);
});
