import { createElement } from "react";
import { View } from "react-native";

import type { ThemeMode } from "@/domain/records";
import type {
  DateTimeInputProps,
  HapticFeedback,
  LocalePreferences,
  Services,
} from "@/services/types";

import { createFakeClock } from "./fakeClock";
import { createFakeFiles } from "./fakeFiles";
import { createFakeNotifications } from "./fakeNotifications";
import { createInMemoryRepository } from "./inMemoryRepository";

export const TEST_LOCALE: LocalePreferences = {
  temperatureUnit: "C",
  uses24HourClock: true,
  isDayBeforeMonth: false,
  decimalSeparator: ".",
  digitGroupingSeparator: ",",
};

/** A test picks a date with `fireEvent(screen.getByLabelText(label), "change", date)`. */
function FakeDateTimeInput({ label, valueText, ...props }: DateTimeInputProps) {
  return createElement(View, {
    ...props,
    accessible: true,
    accessibilityLabel: label,
    accessibilityValue: { text: valueText },
  });
}

function createFakeHaptics() {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback(feedback: HapticFeedback) {
      playedFeedback.push(feedback);
    },
  };
}

function createFakeDisplay() {
  const appliedThemes: { mode: ThemeMode; backgroundColor: string }[] = [];
  const display = {
    appliedThemes,
    isSplashScreenHidden: false,
    /** The number of `keepAwake` calls that have not been released. */
    keepAwakeCount: 0,
    hideSplashScreen() {
      display.isSplashScreenHidden = true;
    },
    applyTheme(mode: ThemeMode, backgroundColor: string) {
      appliedThemes.push({ mode, backgroundColor });
    },
    keepAwake() {
      display.keepAwakeCount += 1;
      return () => {
        display.keepAwakeCount -= 1;
      };
    },
  };
  return display;
}

function createFakeSystemSettings() {
  const openedPages: ("app" | "exactAlarms")[] = [];
  return {
    openedPages,
    async openAppSettings() {
      openedPages.push("app");
    },
    async openExactAlarmSettings() {
      openedPages.push("exactAlarms");
    },
  };
}

/** Shared by all services, so that ids stay unique across a restart on the same database. */
let idCount = 0;

function createId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function createTestServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  const clock = createFakeClock();
  return {
    repository: createInMemoryRepository(),
    quarantine: { async quarantineDatabase() {}, async deleteQuarantinedDatabases() {} },
    notifications: createFakeNotifications(overrides?.clock ?? clock),
    haptics: createFakeHaptics(),
    files: createFakeFiles(),
    systemSettings: createFakeSystemSettings(),
    display: createFakeDisplay(),
    clock,
    getLocalePreferences: () => TEST_LOCALE,
    createId,
    DateTimeInput: FakeDateTimeInput,
    ...overrides,
  };
}
