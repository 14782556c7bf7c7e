import { router } from "expo-router";

import { HOME_ROUTE } from "./routes";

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
