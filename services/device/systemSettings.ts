import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

import type { SystemSettingsService } from "../types";

/** From this version on, SCHEDULE_EXACT_ALARM is denied until the user grants it. */
const ANDROID_14_API_LEVEL = 34;
const EXACT_ALARM_SETTINGS_ACTION = "android.settings.REQUEST_SCHEDULE_EXACT_ALARM";

export function createSystemSettingsService(): SystemSettingsService {
  const needsExactAlarmPermission =
    Platform.OS === "android" && Platform.Version >= ANDROID_14_API_LEVEL;

  return {
    openAppSettings: () => openSettings(),
    openExactAlarmSettings: needsExactAlarmPermission
      ? () => sendIntent(EXACT_ALARM_SETTINGS_ACTION)
      : null,
  };
}
