import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { getFingerprint, type PlannedNotification } from "@/domain/reminders/notifications";
import { createNotificationService } from "@/services/device/notifications";

jest.mock("expo-notifications", () => jest.requireActual("./expoNotificationsMock"));

const library = jest.mocked(Notifications);

const REMINDER: PlannedNotification = {
  id: "task-1",
  channel: "reminders",
  fireAt: new Date(2027, 0, 31, 18, 30).toISOString(),
  title: "Take a reading",
  body: "Study",
  target: { type: "task", taskId: "1", cycleStartedAt: "2027-01-24T08:00:00.000Z" },
  category: "task",
};
const TIMER: PlannedNotification = {
  id: "soak-1",
  channel: "timers",
  fireAt: "2027-01-31T10:15:07.000Z",
  title: "Remove now",
  body: "Study",
  target: { type: "soak", humidorId: "1" },
};

function buildPermission(canAskAgain: boolean): Notifications.NotificationPermissionsStatus {
  const status = Notifications.PermissionStatus.DENIED;
  return { status, granted: false, canAskAgain, expires: "never" };
}

/** Schedules `notification` and returns the request that the library received. */
async function captureRequest(notification: PlannedNotification) {
  await createNotificationService().scheduleNotification(notification);
  return library.scheduleNotificationAsync.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  library.requestPermissionsAsync.mockResolvedValue(buildPermission(false));
});

describe("permission", () => {
  it("can be requested when the status is denied before the first prompt", async () => {
    library.getPermissionsAsync.mockResolvedValue(buildPermission(true));

    const permission = await createNotificationService().getPermission();

    expect(permission).toEqual({ granted: false, canAskAgain: true });
  });

  it("is the answer to the prompt after a request", async () => {
    const permission = await createNotificationService().requestPermission();

    expect(permission).toEqual({ granted: false, canAskAgain: false });
  });
});

describe("registration", () => {
  it("creates the reminder and timer channels on Android only", async () => {
    const { DEFAULT, MAX } = Notifications.AndroidImportance;

    await createNotificationService().requestPermission();

    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [
          ["reminders", expect.objectContaining({ importance: DEFAULT })],
          ["timers", expect.objectContaining({ importance: MAX })],
        ],
      }),
    );
  });

  it("creates Done and Later actions that open the app", async () => {
    await createNotificationService().requestPermission();

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith("task", [
      { identifier: "done", buttonTitle: "Done", options: { opensAppToForeground: true } },
      { identifier: "later", buttonTitle: "Later", options: { opensAppToForeground: true } },
    ]);
  });

  it("must succeed before the prompt", async () => {
    library.setNotificationCategoryAsync.mockRejectedValue(new Error("Registration failed"));

    await expect(createNotificationService().requestPermission()).rejects.toThrow();

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it("must succeed before scheduling", async () => {
    library.setNotificationCategoryAsync.mockRejectedValue(new Error("Registration failed"));

    await expect(createNotificationService().scheduleNotification(TIMER)).rejects.toThrow();

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("is not repeated after a success", async () => {
    const service = createNotificationService();

    await service.scheduleNotification(TIMER);
    library.setNotificationCategoryAsync.mockClear();

    await service.scheduleNotification(REMINDER);

    expect(library.setNotificationCategoryAsync).not.toHaveBeenCalled();
  });

  it("is repeated after a failure", async () => {
    const service = createNotificationService();
    library.setNotificationCategoryAsync.mockRejectedValueOnce(new Error("Registration failed"));
    await expect(service.scheduleNotification(TIMER)).rejects.toThrow();
    library.setNotificationCategoryAsync.mockClear();

    await service.scheduleNotification(TIMER);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalled();
  });
});

describe("scheduleNotification", () => {
  it("uses the planned id as the request identifier", async () => {
    expect(await captureRequest(REMINDER)).toMatchObject({ identifier: "task-1" });
  });

  it("puts the text, target and fingerprint in the content", async () => {
    expect((await captureRequest(REMINDER))?.content).toMatchObject({
      title: "Take a reading",
      body: "Study",
      data: { target: REMINDER.target, fingerprint: getFingerprint(REMINDER) },
    });
  });

  it("triggers a reminder by wall time on iOS and by instant on Android", async () => {
    expect((await captureRequest(REMINDER))?.trigger).toEqual(
      Platform.select<object>({
        ios: { type: "calendar", year: 2027, month: 1, day: 31, hour: 18, minute: 30, second: 0 },
        android: { type: "date", date: new Date(2027, 0, 31, 18, 30), channelId: "reminders" },
      }),
    );
  });

  it("triggers a timer by instant", async () => {
    expect((await captureRequest(TIMER))?.trigger).toEqual({
      type: "date",
      date: new Date("2027-01-31T10:15:07.000Z"),
      channelId: "timers",
    });
  });

  it.each([
    { notification: TIMER, expected: "timeSensitive" },
    { notification: REMINDER, expected: "active" },
  ])("gives $notification.channel the level $expected", async ({ notification, expected }) => {
    expect((await captureRequest(notification))?.content.interruptionLevel).toBe(expected);
  });

  it("attaches a reminder's category", async () => {
    expect((await captureRequest(REMINDER))?.content.categoryIdentifier).toBe("task");
  });

  it("attaches no category to a timer", async () => {
    const request = await captureRequest(TIMER);

    expect(request?.content).not.toHaveProperty("categoryIdentifier");
  });
});

it("cancels a request by its id", async () => {
  await createNotificationService().cancelNotification("task-1");

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("task-1");
});
