import type { Calendar, Locale } from "expo-localization";

import { getLocalePreferences } from "@/services/device/locale";

let mockLocale: Partial<Locale>;
let mockCalendar: Partial<Calendar>;

jest.mock("expo-localization", () => ({
  getLocales: () => [mockLocale],
  getCalendars: () => [mockCalendar],
}));

/** Node fixes its default locale at startup, so the formatters are replaced. */
function stubDefaultLocale(languageTag: string): void {
  jest.spyOn(Date.prototype, "toLocaleDateString").mockImplementation(function (this: Date) {
    return new Intl.DateTimeFormat(languageTag).format(this);
  });
  jest.spyOn(Date.prototype, "toLocaleTimeString").mockImplementation(function (this: Date) {
    return new Intl.DateTimeFormat(languageTag, { timeStyle: "medium" }).format(this);
  });
}

beforeEach(() => {
  mockLocale = {};
  mockCalendar = {};
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ["fahrenheit", "F"],
  ["celsius", "C"],
  [null, "C"],
] as const)("maps the temperature unit %s to %s", (temperatureUnit, expected) => {
  mockLocale = { temperatureUnit };

  expect(getLocalePreferences().temperatureUnit).toBe(expected);
});

it.each([
  [",", ","],
  [".", "."],
  ["٫", "."],
  [null, "."],
])("maps the decimal separator %p to %p", (decimalSeparator, expected) => {
  mockLocale = { decimalSeparator };

  expect(getLocalePreferences().decimalSeparator).toBe(expected);
});

it.each([
  [true, "en-US"],
  [false, "de-DE"],
])("prefers the setting uses24hourClock=%s to the convention of %s", (setting, languageTag) => {
  mockCalendar = { uses24hourClock: setting };
  stubDefaultLocale(languageTag);

  expect(getLocalePreferences().uses24HourClock).toBe(setting);
});

it.each([
  ["en-US", false],
  ["de-DE", true],
])("uses the clock convention of %s when the setting is unknown", (languageTag, expected) => {
  mockCalendar = { uses24hourClock: null };
  stubDefaultLocale(languageTag);

  expect(getLocalePreferences().uses24HourClock).toBe(expected);
});

it.each([
  ["en-US", false],
  ["ja-JP", false],
  ["en-GB", true],
  ["de-DE", true],
])("detects the date order of %s: isDayBeforeMonth=%s", (languageTag, expected) => {
  stubDefaultLocale(languageTag);

  expect(getLocalePreferences().isDayBeforeMonth).toBe(expected);
});
