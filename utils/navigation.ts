import { type Href, router } from "expo-router";

import type { ReminderTask } from "@/domain/records";

import {
  getCalibrationRoute,
  getHumidorRemindersRoute,
  getNewReadingRoute,
  getSoakRoute,
  HOME_ROUTE,
} from "./routes";

/** Falls back to Home when the screen was opened from outside the app. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(HOME_ROUTE);
}

/** Closes every pushed screen and shows Home. It has no effect on a menu screen. */
export function dismissToHome(): void {
  router.dismissTo(HOME_ROUTE);
}

/** Shows Home, for callers that do not know whether a pushed screen is open. */
export function goHome(): void {
  if (router.canDismiss()) dismissToHome();
  else router.navigate(HOME_ROUTE);
}

/** Returns the screen on which the task is done, or else marked as done. */
export function getTaskWorkRoute({ kind, humidorId }: ReminderTask): Href {
  switch (kind) {
    case "reading":
      return getNewReadingRoute(humidorId);
    case "humidifier":
      return getSoakRoute(humidorId);
    case "hygrometerCheck":
      return getCalibrationRoute(humidorId);
    case "cleaning":
    case "custom":
      return getHumidorRemindersRoute(humidorId);
  }
}
