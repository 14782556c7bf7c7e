import { startSaltTest } from "@/store/calibration/thunks";
import { restoreData } from "@/store/data/thunks";
import { selectIsPermissionDenied, selectSyncFailureCount } from "@/store/notifications/selectors";
import { syncNotifications } from "@/store/notifications/thunks";
import { addReading } from "@/store/readings/thunks";
import { startSoak } from "@/store/soak/thunks";
import { addTask, enableAllTasks, updateTask } from "@/store/tasks/thunks";
import { buildAppData, buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { buildReadingInput, buildTaskInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

const humidors = [buildHumidor()];
const task = buildTask({ enabled: false });
let app;

const enableTask = () => app.dispatchThunk(updateTask(task, { enabled: true }));
const countPrompts = () =>
  app.notifications.calls.filter(({ method }) => method === "requestPermission").length;

beforeEach(async () => {
  app = await startStore({ humidors, reminderTasks: [task] }, { isPermissionGranted: false });
});

it("does not prompt at launch", () => {
  expect(countPrompts()).toBe(0);
});

it("reports no denial before the first prompt", () => {
  expect(selectIsPermissionDenied(app.getState())).toBe(false);
});

it.each([
  ["enabling a task", updateTask(task, { enabled: true })],
  ["enabling all tasks", enableAllTasks(HUMIDOR_ID)],
  ["adding a task", addTask(buildTaskInput())],
  ["starting a soak", startSoak(HUMIDOR_ID)],
  ["starting a salt test", startSaltTest(HUMIDOR_ID)],
  [
    "restoring an enabled task",
    restoreData(buildAppData({ humidors, reminderTasks: [buildTask()] })),
  ],
])("prompts, then schedules, after %s", async (_description, thunk) => {
  await app.dispatchThunk(thunk);

  expect(countPrompts()).toBe(1);
  expect(app.notifications.getScheduled()).not.toEqual([]);
});

it.each([
  ["editing a disabled task", updateTask(task, { intervalDays: 3 })],
  ["adding a reading", addReading(HUMIDOR_ID, buildReadingInput())],
  ["restoring only disabled tasks", restoreData(buildAppData({ humidors }))],
])("does not prompt after %s", async (_description, thunk) => {
  await app.dispatchThunk(thunk);

  expect(countPrompts()).toBe(0);
});

it("prompts after restoring notificationsAsked, which would otherwise mean a denial", async () => {
  await app.dispatchThunk(
    restoreData(buildAppData({ humidors, settings: { notificationsAsked: true } })),
  );

  expect(countPrompts()).toBe(1);
});

it("starts the soak while the prompt is still open", async () => {
  jest.spyOn(app.notifications, "requestPermission").mockReturnValue(new Promise(() => {}));

  await app.dispatchThunk(startSoak(HUMIDOR_ID));

  expect(app.getOverview().openSoak).not.toBeNull();
});

it("counts a prompt that throws as a failed sync", async () => {
  jest.spyOn(app.notifications, "requestPermission").mockRejectedValue(new Error("No activity"));

  await captureWarnings(enableTask);

  expect(selectSyncFailureCount(app.getState())).toBe(1);
});

it("reports a denial when the permission is revoked in the system settings", async () => {
  await enableTask();
  app.notifications.setPermission({ granted: false, canAskAgain: false });

  await app.dispatchThunk(syncNotifications());

  expect(selectIsPermissionDenied(app.getState())).toBe(true);
});

describe("a denied prompt", () => {
  beforeEach(() => {
    app.notifications.setPromptResult(false);
    return enableTask();
  });

  it("leaves the task enabled without a notification", () => {
    expect(app.getTask("reading")).toMatchObject({ enabled: true, notificationId: null });
    expect(app.notifications.getScheduled()).toEqual([]);
  });

  it("is still reported after a restart", async () => {
    await app.restartApp();

    expect(selectIsPermissionDenied(app.getState())).toBe(true);
  });

  it("is not repeated when canAskAgain is false", async () => {
    await app.dispatchThunk(startSoak(HUMIDOR_ID));

    expect(countPrompts()).toBe(1);
  });

  it("ends at the first sync after a grant in the system settings", async () => {
    app.notifications.setPermission({ granted: true, canAskAgain: true });

    await app.dispatchThunk(syncNotifications());

    expect(selectIsPermissionDenied(app.getState())).toBe(false);
    expect(app.getTask("reading").notificationId).not.toBeNull();
  });
});
