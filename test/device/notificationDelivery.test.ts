import * as Notifications from "expo-notifications";

import type { NotificationTarget } from "@/domain/reminders/notifications";
import { createNotificationService } from "@/services/device/notifications";

jest.mock("expo-notifications", () => jest.requireActual("./expoNotificationsMock"));

const library = jest.mocked(Notifications);

const TASK_TARGET: NotificationTarget = {
  type: "task",
  taskId: "1",
  cycleStartedAt: "2027-01-24T08:00:00.000Z",
};
const SOAK_TARGET: NotificationTarget = { type: "soak", humidorId: "1" };
const INVALID_TARGET = { type: "unknown" };

function buildNotification(identifier: string, target: object): Notifications.Notification {
  const data = { target, fingerprint: `fingerprint-${identifier}` };
  const content = { title: "", subtitle: null, body: "", categoryIdentifier: null, sound: null };
  return { date: 0, request: { identifier, content: { ...content, data }, trigger: null } };
}

function buildResponse({
  actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER,
  target = TASK_TARGET,
}: { actionIdentifier?: string; target?: object } = {}): Notifications.NotificationResponse {
  return { actionIdentifier, notification: buildNotification("task-1", target) };
}

function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = createNotificationService().subscribeToResponses(listener);
  return { listener, unsubscribe };
}

function emitResponse(response: Notifications.NotificationResponse): void {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => jest.resetAllMocks());

it("presents a notification with banner and sound in the foreground", async () => {
  createNotificationService();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(buildNotification("soak-1", SOAK_TARGET));

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

describe("listPending", () => {
  it("returns the stored fingerprint of each request", async () => {
    const { request } = buildNotification("task-1", TASK_TARGET);
    library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

    expect(await createNotificationService().listPending()).toEqual([
      { id: "task-1", fingerprint: "fingerprint-task-1" },
    ]);
  });

  it("returns an empty fingerprint for an invalid payload", async () => {
    const { request } = buildNotification("task-1", INVALID_TARGET);
    library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

    expect(await createNotificationService().listPending()).toEqual([
      { id: "task-1", fingerprint: "" },
    ]);
  });
});

it("dismisses only the delivered notifications that are obsolete", async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification("task-1", TASK_TARGET),
    buildNotification("soak-1", SOAK_TARGET),
  ]);

  await createNotificationService().dismissDelivered((target) => target.type === "soak");

  expect(library.dismissNotificationAsync.mock.calls).toEqual([["soak-1"]]);
});

describe("subscribeToResponses", () => {
  it.each([
    [Notifications.DEFAULT_ACTION_IDENTIFIER, "open"],
    ["done", "done"],
    ["later", "later"],
  ])("reports the action identifier %s as %s", (actionIdentifier, action) => {
    library.dismissNotificationAsync.mockResolvedValue();
    const { listener } = subscribeListener();

    emitResponse(buildResponse({ actionIdentifier }));

    expect(listener).toHaveBeenCalledWith({ action, target: TASK_TARGET });
  });

  it.each(["done", "later"])(
    "dismisses the notification after its %s action",
    (actionIdentifier) => {
      library.dismissNotificationAsync.mockResolvedValue();
      subscribeListener();

      emitResponse(buildResponse({ actionIdentifier }));

      expect(library.dismissNotificationAsync).toHaveBeenCalledWith("task-1");
    },
  );

  it("reports a second response with the same request identifier", () => {
    const { listener } = subscribeListener();

    emitResponse(buildResponse());
    emitResponse(buildResponse());

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it("reports the response that launched the app", () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse({ target: SOAK_TARGET }));

    const { listener } = subscribeListener();

    expect(listener).toHaveBeenCalledWith({ action: "open", target: SOAK_TARGET });
  });

  it("clears the library's last response once it is handled", () => {
    subscribeListener();

    emitResponse(buildResponse());

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it("ignores a response with an invalid payload", () => {
    const { listener } = subscribeListener();

    emitResponse(buildResponse({ target: INVALID_TARGET }));

    expect(listener).not.toHaveBeenCalled();
  });

  it("removes the library subscription on unsubscribe", () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    subscribeListener().unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});
