import { getCalendars, getLocales } from "expo-localization";

import type { LocalePreferences } from "../types";

const MONTH_BEFORE_DAY_PATTERN = /12\D+31/;

export function getLocalePreferences(): LocalePreferences {
  const [{ temperatureUnit, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  // 31 December at 23:00: day, month and hour are distinguishable in any numeric format.
  const sampleDate = new Date(2000, 11, 31, 23);

  return {
    temperatureUnit: temperatureUnit === "fahrenheit" ? "F" : "C",
    uses24HourClock: uses24hourClock ?? sampleDate.toLocaleTimeString().includes("23"),
    // expo-localization does not report the date order.
    isDayBeforeMonth: !MONTH_BEFORE_DAY_PATTERN.test(sampleDate.toLocaleDateString()),
    decimalSeparator: decimalSeparator === "," ? "," : ".",
    digitGroupingSeparator: digitGroupingSeparator ?? "",
  };
}
