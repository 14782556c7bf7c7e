import { type Href, router } from "expo-router";

import type { ReminderTask } from "@/domain/records";

/** Falls back to Home when the screen was opened from outside the app. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes every pushed screen and shows Home. It has no effect on a menu screen. */
export function dismissToHome(): void {
  router.dismissTo("/");
}

/** Shows Home, for callers that do not know whether a pushed screen is open. */
export function goHome(): void {
  if (router.canDismiss()) dismissToHome();
  else router.navigate("/");
}

/** Returns the screen on which the task is done, or else marked as done. */
export function getTaskWorkRoute({ kind, humidorId }: ReminderTask): Href {
  switch (kind) {
    case "reading":
      return `/readings/new?humidorId=${humidorId}`;
    case "humidifier":
      return `/soak?humidorId=${humidorId}`;
    case "hygrometerCheck":
      return `/humidors/${humidorId}/calibration`;
    case "cleaning":
    case "custom":
      return `/humidors/${humidorId}/reminders`;
  }
}
