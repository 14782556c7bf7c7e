import { updateHumidor } from "@/store/humidors/thunks";
import { selectSyncFailureCount } from "@/store/notifications/selectors";
import { syncNotifications } from "@/store/notifications/thunks";
import { startSoak } from "@/store/soak/thunks";
import { completeTask, updateTask } from "@/store/tasks/thunks";
import { buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { buildHumidorInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

import { listPending } from "./reminderHelpers";

const task = buildTask({ intervalDays: 7, timeOfDay: "18:00", enabled: false });
const FIRE_TIME = new Date(2027, 2, 17, 18);
let app;

const enableTask = () => app.dispatchThunk(updateTask(task, { enabled: true }));
const setLeadTime = (leadTimeMs) => app.clock.setNow(new Date(FIRE_TIME.getTime() - leadTimeMs));
const listScheduled = (type) => listPending(app, type);

beforeEach(async () => {
  app = await startStore({ humidors: [buildHumidor()], reminderTasks: [task] });
});

describe("an enabled task", () => {
  beforeEach(enableTask);

  it("has one notification at its due time, whose id it stores", () => {
    expect(listScheduled("task")).toMatchObject([
      { id: app.getTask("reading").notificationId, fireAt: FIRE_TIME.toISOString() },
    ]);
  });

  it("is followed by six overdue summaries", () => {
    expect(listScheduled("overdueSummary")).toHaveLength(6);
  });

  it("moves its notification when it is done", async () => {
    app.clock.advanceTime({ days: 2 });

    await app.dispatchThunk(completeTask(task));

    expect(listScheduled("task")).toMatchObject([
      { fireAt: new Date(2027, 2, 19, 18).toISOString() },
    ]);
  });

  it("moves its notification to a new time of day", async () => {
    await app.dispatchThunk(updateTask(task, { timeOfDay: "08:00" }));

    expect(listScheduled("task")).toMatchObject([
      { fireAt: new Date(2027, 2, 17, 8).toISOString() },
    ]);
  });

  it("has the new name of its humidor in the notification", async () => {
    await app.dispatchThunk(updateHumidor(HUMIDOR_ID, buildHumidorInput({ name: "Cabinet" })));

    expect(listScheduled("task")).toMatchObject([{ body: expect.stringContaining("Cabinet") }]);
  });

  it("has no notifications once it is disabled", async () => {
    await app.dispatchThunk(updateTask(task, { enabled: false }));

    expect(app.notifications.getScheduled()).toEqual([]);
    expect(app.getTask("reading").notificationId).toBeNull();
  });

  it.each([
    ["a plain sync", 0, () => app.dispatchThunk(syncNotifications())],
    ["rescheduleAll", 7, () => app.dispatchThunk(syncNotifications({ rescheduleAll: true }))],
    ["a launch", 7, () => app.restartApp()],
  ])("at %s has %i of its 7 requests scheduled again", async (_name, expectedCount, runSync) => {
    const schedule = jest.spyOn(app.notifications, "scheduleNotification");

    await runSync();

    expect(schedule).toHaveBeenCalledTimes(expectedCount);
  });

  it("keeps a notification that is about to fire", async () => {
    setLeadTime(500);

    await app.dispatchThunk(syncNotifications({ rescheduleAll: true }));

    expect(listScheduled("task")).toMatchObject([{ id: app.getTask("reading").notificationId }]);
  });

  it("keeps a notification that Android delivers late", async () => {
    const pending = await app.notifications.listPending();
    jest.spyOn(app.notifications, "listPending").mockResolvedValue(pending);
    const cancel = jest.spyOn(app.notifications, "cancelNotification");
    setLeadTime(-60_000);

    await app.dispatchThunk(syncNotifications({ rescheduleAll: true }));

    expect(cancel).not.toHaveBeenCalled();
  });
});

it.each([
  [2000, 1],
  [1999, 0],
])("with a lead time of %i ms schedules %i task notifications", async (leadTimeMs, expected) => {
  setLeadTime(leadTimeMs);

  await enableTask();

  expect(listScheduled("task")).toHaveLength(expected);
  expect(selectSyncFailureCount(app.getState())).toBe(0);
});

describe("70 enabled tasks on consecutive days", () => {
  const reminderTasks = Array.from({ length: 70 }, (_, index) =>
    buildTask({ kind: "custom", intervalDays: index + 1 }),
  );
  const taskIds = reminderTasks.map(({ id }) => id);
  const listScheduledTaskIds = () => listScheduled("task").map(({ target }) => target.taskId);

  beforeEach(async () => {
    app = await startStore({ humidors: [buildHumidor()], reminderTasks });
  });

  it("store a notificationId for the soonest 58, beside six summaries", () => {
    const notifiedTasks = app.getState().tasks.filter(({ notificationId }) => notificationId);

    expect(notifiedTasks.map(({ id }) => id)).toEqual(taskIds.slice(0, 58));
  });

  it("have their latest two notifications canceled for a soak timer", async () => {
    await app.dispatchThunk(startSoak(HUMIDOR_ID));

    expect(listScheduled("soak")).toHaveLength(2);
    expect(listScheduledTaskIds()).toEqual(taskIds.slice(0, 56));
  });

  it("get the remaining notifications as earlier ones fire", async () => {
    app.clock.advanceTime({ days: 3 });

    await app.dispatchThunk(syncNotifications());

    expect(listScheduledTaskIds()).toEqual(taskIds.slice(2, 60));
  });
});

describe("failures", () => {
  it.each([
    "getPermission",
    "listPending",
    "cancelNotification",
    "scheduleNotification",
    "dismissDelivered",
  ])("of %s count as one failed sync and keep the write", async (method) => {
    await enableTask();
    jest.spyOn(app.notifications, method).mockRejectedValue(new Error("Native call failed"));

    await captureWarnings(() => app.dispatchThunk(updateTask(task, { timeOfDay: "08:00" })));

    expect(selectSyncFailureCount(app.getState())).toBe(1);
    expect(app.getTask("reading")).toMatchObject({ enabled: true, timeOfDay: "08:00" });
  });

  describe("of the task's request alone", () => {
    beforeEach(async () => {
      const { scheduleNotification } = app.notifications;
      const spy = jest
        .spyOn(app.notifications, "scheduleNotification")
        .mockImplementation(async (request) => {
          if (request.target.type === "task") throw new Error("Native call failed");
          return scheduleNotification(request);
        });
      await captureWarnings(enableTask);
      spy.mockRestore();
    });

    it("leave notificationId null", () => {
      expect(app.getTask("reading").notificationId).toBeNull();
    });

    it("do not stop the other requests", () => {
      expect(listScheduled("overdueSummary")).toHaveLength(6);
    });

    it("are retried by the next sync", async () => {
      await app.dispatchThunk(syncNotifications());

      expect(listScheduled("task")).toHaveLength(1);
    });
  });
});
