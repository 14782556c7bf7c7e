import "@expo/metro-runtime";
import "./phoneFrame.css";
import { randomUUID } from "expo-crypto";

import { registerApp } from "@/App";
import { systemClock } from "@/services/clock";
import { getLocalePreferences } from "@/services/device/locale";
import type { Services } from "@/services/types";

import { injectFault } from "./previewFaults";
import { getPreviewOption } from "./previewOptions";
import { createPreviewDatabase } from "./previewRepository";
import { PreviewDateTimeInput } from "./standIns/DateTimeInput";
import { createPreviewDisplay } from "./standIns/display";
import { createPreviewFiles } from "./standIns/files";
import { simulateFontScale } from "./standIns/fontScale";
import { createPreviewNotifications } from "./standIns/notifications";
import { cancelPressesAfterDrag } from "./standIns/pressCancellation";

cancelPressesAfterDrag();

const fontScale = Number(getPreviewOption("fontScale"));
if (fontScale > 0) simulateFontScale(fontScale);

const scenario = getPreviewOption("scenario");
const notifications = createPreviewNotifications({
  isPermissionDenied: getPreviewOption("permission") === "denied",
});
// A scenario has enabled tasks, so the permission counts as already requested.
if (scenario || window.previewSeed?.settings.notificationsAsked) {
  void notifications.requestPermission();
}

const { repository, quarantine } = createPreviewDatabase(scenario ?? "empty");

const services: Services = {
  repository: injectFault(repository, getPreviewOption("fault")),
  quarantine,
  notifications,
  haptics: { playFeedback: (feedback) => console.info(`Haptic feedback: ${feedback}`) },
  files: createPreviewFiles({ isAndroid: getPreviewOption("files") === "android" }),
  systemSettings: {
    openAppSettings: async () => window.alert("On a phone, this opens the app’s system settings."),
    openExactAlarmSettings: null,
  },
  display: createPreviewDisplay(),
  clock: systemClock,
  getLocalePreferences,
  createId: randomUUID,
  DateTimeInput: PreviewDateTimeInput,
};

registerApp(services);
