import { getFingerprint, type PlannedNotification } from "@/domain/reminders/notifications";
import type {
  Clock,
  NotificationPermission,
  NotificationResponse,
  NotificationService,
} from "@/services/types";

/** iOS discards the requests above this count without an error. */
const MAX_PENDING_COUNT = 64;

type NotificationCall =
  | { method: "requestPermission"; granted: boolean }
  | { method: "scheduleNotification"; notification: PlannedNotification }
  | { method: "cancelNotification"; id: string }
  | { method: "dismissDelivered"; ids: string[] };

interface FakeNotifications extends NotificationService {
  /** Every call that can change state, in order, including the rejected ones. */
  calls: NotificationCall[];
  /** Returns the pending notifications, sorted by `fireAt`. */
  getScheduled(): PlannedNotification[];
  /** Returns the notifications in the tray. One that fires without permission never gets there. */
  getDelivered(): PlannedNotification[];
  /** Simulates a change in the system settings. */
  setPermission(permission: NotificationPermission): void;
  /** Sets the user's answer to the permission prompt. The default is `true`. */
  setPromptResult(granted: boolean): void;
  rejectScheduling(shouldReject: boolean): void;
  emitResponse(response: NotificationResponse): void;
  /** Sets the response that the next subscriber receives, as after a cold start. */
  setLaunchResponse(response: NotificationResponse): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const calls: NotificationCall[] = [];
  const pending = new Map<string, PlannedNotification>();
  const delivered = new Map<string, PlannedNotification>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  let permission: NotificationPermission = { granted: false, canAskAgain: true };
  let promptResult = true;
  let shouldRejectScheduling = false;
  let launchResponse: NotificationResponse | null = null;

  function isDue(notification: PlannedNotification): boolean {
    return Date.parse(notification.fireAt) <= clock.getNow().getTime();
  }

  function deliverDueNotifications(): void {
    for (const notification of [...pending.values()].filter(isDue).sort(compareFireTimes)) {
      pending.delete(notification.id);
      if (permission.granted) delivered.set(notification.id, notification);
    }
  }

  function getScheduled(): PlannedNotification[] {
    deliverDueNotifications();
    return [...pending.values()].sort(compareFireTimes);
  }

  function getDelivered(): PlannedNotification[] {
    deliverDueNotifications();
    return [...delivered.values()];
  }

  function setPermission(nextPermission: NotificationPermission): void {
    deliverDueNotifications();
    permission = nextPermission;
  }

  return {
    async getPermission() {
      return permission;
    },

    async requestPermission() {
      if (!permission.granted && permission.canAskAgain) {
        setPermission({ granted: promptResult, canAskAgain: promptResult });
      }
      calls.push({ method: "requestPermission", granted: permission.granted });
      return permission;
    },

    async listPending() {
      return getScheduled().map((notification) => ({
        id: notification.id,
        fingerprint: getFingerprint(notification),
      }));
    },

    async scheduleNotification(notification) {
      const { id, fireAt } = notification;
      calls.push({ method: "scheduleNotification", notification });
      if (shouldRejectScheduling) throw new Error(`Scheduling rejected: id=${id}`);
      if (isDue(notification)) throw new Error(`Trigger in the past: id=${id}, fireAt=${fireAt}`);

      deliverDueNotifications();
      pending.set(id, notification);
      for (const excess of getScheduled().slice(MAX_PENDING_COUNT)) pending.delete(excess.id);
      return id;
    },

    async cancelNotification(id) {
      calls.push({ method: "cancelNotification", id });
      deliverDueNotifications();
      pending.delete(id);
    },

    async dismissDelivered(isObsolete) {
      const ids = getDelivered()
        .filter(({ target }) => isObsolete(target))
        .map(({ id }) => id);
      calls.push({ method: "dismissDelivered", ids });
      for (const id of ids) delivered.delete(id);
    },

    subscribeToResponses(listener) {
      listeners.add(listener);
      const response = launchResponse;
      launchResponse = null;
      if (response) listener(response);
      return () => {
        listeners.delete(listener);
      };
    },

    calls,
    getScheduled,
    getDelivered,
    setPermission,
    setPromptResult(granted) {
      promptResult = granted;
    },
    rejectScheduling(shouldReject) {
      shouldRejectScheduling = shouldReject;
    },
    emitResponse(response) {
      for (const listener of [...listeners]) listener(response);
    },
    setLaunchResponse(response) {
      launchResponse = response;
    },
  };
}

function compareFireTimes(first: PlannedNotification, second: PlannedNotification): number {
  return Date.parse(first.fireAt) - Date.parse(second.fireAt);
}
