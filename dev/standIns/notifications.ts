import { getFingerprint, type PlannedNotification } from "@/domain/reminders/notifications";
import type {
  NotificationPermission,
  NotificationResponse,
  NotificationService,
} from "@/services/types";

import { createBannerStack } from "./notificationBanners";

declare global {
  interface Window {
    /** Returns the pending notifications, sorted by `fireAt`. */
    getScheduledNotifications(): PlannedNotification[];
  }
}

const PERMISSION_STORAGE_KEY = "preview.notificationPermissionRequested";
/** Polling follows jumps of the clock, and `setTimeout` overflows at 24.8 days. */
const POLL_INTERVAL_MS = 1000;

interface PreviewNotificationOptions {
  /** The answer to the permission prompt, which the preview does not display. */
  isPermissionDenied: boolean;
}

export function createPreviewNotifications({
  isPermissionDenied,
}: PreviewNotificationOptions): NotificationService {
  const pending = new Map<string, PlannedNotification>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  const banners = createBannerStack((response) => {
    for (const listener of listeners) listener(response);
  });

  function readPermission(): NotificationPermission {
    const wasRequested = localStorage.getItem(PERMISSION_STORAGE_KEY) !== null;
    if (!wasRequested) return { granted: false, canAskAgain: true };
    return { granted: !isPermissionDenied, canAskAgain: !isPermissionDenied };
  }

  function getSortedPending(): PlannedNotification[] {
    return [...pending.values()].sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
  }

  function deliverDueNotifications(): void {
    for (const notification of getSortedPending()) {
      if (Date.parse(notification.fireAt) > Date.now()) return;
      pending.delete(notification.id);
      if (readPermission().granted) banners.showBanner(notification);
    }
  }

  function getScheduledNotifications(): PlannedNotification[] {
    deliverDueNotifications();
    return getSortedPending();
  }

  window.getScheduledNotifications = getScheduledNotifications;
  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

  return {
    async getPermission() {
      return readPermission();
    },

    async requestPermission() {
      localStorage.setItem(PERMISSION_STORAGE_KEY, "true");
      return readPermission();
    },

    async listPending() {
      return getScheduledNotifications().map((notification) => ({
        id: notification.id,
        fingerprint: getFingerprint(notification),
      }));
    },

    async scheduleNotification(notification) {
      deliverDueNotifications();
      pending.set(notification.id, notification);
      return notification.id;
    },

    async cancelNotification(id) {
      deliverDueNotifications();
      pending.delete(id);
    },

    async dismissDelivered(isObsolete) {
      banners.removeBanners(({ target }) => isObsolete(target));
    },

    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
