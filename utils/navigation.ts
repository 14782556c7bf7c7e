import { type Href, router } from "expo-router";

import type { ReminderTask } from "@/domain/records";

/** Falls back to Home when the screen was opened from outside the app. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes every pushed screen and shows Home. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissTo("/");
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
