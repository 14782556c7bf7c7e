import type { RootState } from "../createStore";

/** Android reports "denied" even before the first prompt, so a denial needs `notificationsAsked`. */
export function selectIsPermissionDenied(state: RootState): boolean {
  return state.settings.notificationsAsked && state.notifications.isPermissionGranted === false;
}

export function selectSyncFailureCount(state: RootState): number {
  return state.notifications.failureCount;
}
