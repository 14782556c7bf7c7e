import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

import { createSystemSettingsService } from "@/services/device/systemSettings";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

function stubApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

afterEach(() => jest.restoreAllMocks());

it("opens the app's page in the system settings", async () => {
  await createSystemSettingsService().openAppSettings();

  expect(openSettings).toHaveBeenCalled();
});

it("offers no exact alarm settings at API level 33", () => {
  stubApiLevel(33);

  expect(createSystemSettingsService().openExactAlarmSettings).toBeNull();
});

it("opens the exact alarm settings at API level 34 on Android only", async () => {
  stubApiLevel(34);

  await createSystemSettingsService().openExactAlarmSettings?.();

  expect(jest.mocked(sendIntent).mock.calls).toEqual(
    Platform.select({ ios: [], android: [["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"]] }),
  );
});
