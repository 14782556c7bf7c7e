import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod/v3";

import {
  ACTION_LABELS,
  CATEGORY_ACTIONS,
  getFingerprint,
  notificationTargetSchema,
  type PlannedNotification,
} from "@/domain/reminders/notifications";

import type { NotificationResponse, NotificationService } from "../types";

const TIMER_VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];

/** The `data` of a request. It is validated because an earlier app version may have written it. */
const payloadSchema = z.object({ target: notificationTargetSchema, fingerprint: z.string() });

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // On Android, `false` would also suppress the vibration.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let isRegistered = false;

  async function ensureRegistration(): Promise<void> {
    if (isRegistered) return;
    if (Platform.OS === "android") await registerChannels();
    await registerCategories();
    isRegistered = true;
  }

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return { granted, canAskAgain };
    },

    async requestPermission() {
      await ensureRegistration();
      const { granted, canAskAgain } = await Notifications.requestPermissionsAsync();
      return { granted, canAskAgain };
    },

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => ({
        id: request.identifier,
        fingerprint: parsePayload(request)?.fingerprint ?? "",
      }));
    },

    async scheduleNotification(notification) {
      await ensureRegistration();
      return Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: buildContent(notification),
        trigger: buildTrigger(notification),
      });
    },

    cancelNotification(id) {
      return Notifications.cancelScheduledNotificationAsync(id);
    },

    async dismissDelivered(isObsolete) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        const payload = parsePayload(request);
        if (payload && isObsolete(payload.target)) {
          await Notifications.dismissNotificationAsync(request.identifier);
        }
      }
    },

    subscribeToResponses,
  };
}

/** Android fixes a channel's importance and vibration at creation; a change needs a new id. */
async function registerChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync("reminders", {
    name: "Reminders",
    description: "Care tasks that are due",
    importance: Notifications.AndroidImportance.DEFAULT,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync("timers", {
    name: "Timers",
    description: "The soak timer and the salt test",
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: TIMER_VIBRATION_PATTERN_MS,
  });
}

async function registerCategories(): Promise<void> {
  for (const [category, actions] of Object.entries(CATEGORY_ACTIONS)) {
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: ACTION_LABELS[action],
        // Without this, a terminated app never receives the response.
        options: { opensAppToForeground: true },
      })),
    );
  }
}

function buildContent(notification: PlannedNotification): Notifications.NotificationContentInput {
  const { title, body, target, channel, category } = notification;
  return {
    title,
    body,
    sound: true,
    data: { target, fingerprint: getFingerprint(notification) },
    interruptionLevel: channel === "timers" ? "timeSensitive" : "active",
    ...(category && { categoryIdentifier: category }),
  };
}

function buildTrigger({
  channel,
  fireAt,
}: PlannedNotification): Notifications.SchedulableNotificationTriggerInput {
  const date = new Date(fireAt);
  // A calendar trigger without `timezone` follows local wall time. Android rejects this type.
  if (Platform.OS === "ios" && channel === "reminders") {
    return {
      type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes(),
      second: date.getSeconds(),
    };
  }
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: channel };
}

function parsePayload(request: Notifications.NotificationRequest) {
  return payloadSchema.safeParse(request.content.data).data;
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    // The library stores every response as the last one, which the next subscriber would replay.
    Notifications.clearLastNotificationResponse();
    const payload = parsePayload(notification.request);
    if (!payload) return;

    const action = CATEGORY_ACTIONS.task.find((id) => id === actionIdentifier) ?? "open";
    if (action !== "open") {
      // Android keeps a notification in the tray after a press on its action button.
      Notifications.dismissNotificationAsync(notification.request.identifier).catch(console.warn);
    }
    listener({ action, target: payload.target });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
