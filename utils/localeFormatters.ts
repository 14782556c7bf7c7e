import { daysInWeek } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import { combineDateAndTime, countDaysBetween, type LocalDate } from "@/domain/dates";
import { formatNumber, roundToDecimals } from "@/domain/numbers";
import type { TemperatureUnit } from "@/domain/records";
import { convertCelsiusDifference, convertFromCelsius } from "@/domain/temperature";
import type { LocalePreferences } from "@/services/types";

import { formatCount, formatDaysAgo } from "./plainText";

/** A `Date` or an ISO timestamp. */
type Instant = Date | string;

const NO_BREAK_SPACE = "\u00A0";
/** No time zone changes its offset on this date, so every time of day exists on it. */
const TIME_OF_DAY_REFERENCE_DATE = "2024-01-15";

export function parseTimeOfDay(timeOfDay: string): Date {
  return combineDateAndTime(TIME_OF_DAY_REFERENCE_DATE, timeOfDay);
}

/** Returns the formatting functions that depend on the phone's locale or the temperature unit. */
export function createFormatters(locale: LocalePreferences, unit: TemperatureUnit) {
  const timePattern = locale.uses24HourClock ? "H:mm" : `h:mm${NO_BREAK_SPACE}a`;
  const dayPattern = locale.isDayBeforeMonth ? "d MMM" : "MMM d";
  const fullDatePattern = locale.isDayBeforeMonth ? "d MMM yyyy" : "MMM d, yyyy";

  function formatTime(instant: Instant): string {
    return format(instant, timePattern);
  }

  /** "Jan 8". */
  function formatDay(instant: Instant): string {
    return format(instant, dayPattern);
  }

  /** "Jan 8", with the year when that is not the year of `now`. */
  function formatDate(instant: Instant, now: Date): string {
    return format(instant, isSameYear(instant, now) ? dayPattern : fullDatePattern);
  }

  /** "Today, 8:12", "Yesterday, 8:12", "Jan 2, 8:12". */
  function formatDateTime(instant: Instant, now: Date): string {
    const daysAgo = differenceInCalendarDays(now, instant);
    const day = daysAgo === 0 || daysAgo === 1 ? formatDaysAgo(daysAgo) : formatDate(instant, now);
    return `${day}, ${formatTime(instant)}`;
  }

  /** "Today, 8:12", "Yesterday", "3 days ago". */
  function formatAge(instant: Instant, now: Date): string {
    const daysAgo = differenceInCalendarDays(now, instant);
    return daysAgo <= 0 ? formatDateTime(instant, now) : formatDaysAgo(daysAgo);
  }

  /** "today at 18:05", "tomorrow at 8:12". */
  function formatUpcomingTime(date: Date, now: Date): string {
    const day = ["today", "tomorrow"][differenceInCalendarDays(date, now)];
    return `${day ?? `on ${formatDate(date, now)}`} at ${formatTime(date)}`;
  }

  /** "since earlier today", "since Tuesday", "since Jan 2". */
  function formatSince(instant: Instant, now: Date): string {
    const daysAgo = differenceInCalendarDays(now, instant);
    const day = daysAgo < daysInWeek ? format(instant, "EEEE") : formatDate(instant, now);
    return `since ${["earlier today", "yesterday"][daysAgo] ?? day}`;
  }

  /** "Fri, Jan 15". */
  function formatWeekdayDate(instant: Instant, now: Date): string {
    return `${format(instant, "EEE")}, ${formatDate(instant, now)}`;
  }

  /** "2 days overdue", "Today", "Tomorrow", "Fri, Jan 15". */
  function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
    const dayCount = countDaysBetween(today, dueDate);
    if (dayCount < 0) return `${formatCount(-dayCount, "day")} overdue`;
    if (dayCount === 0) return "Today";
    if (dayCount === 1) return "Tomorrow";
    return formatWeekdayDate(parseISO(dueDate), parseISO(today));
  }

  /** "1,200", with the region's separator. */
  function formatInteger(value: number): string {
    return String(value).replace(/\B(?=(\d{3})+$)/g, locale.digitGroupingSeparator);
  }

  /** "1,200 readings". */
  function formatLargeCount(count: number, noun: string): string {
    return formatCount(count, noun).replace(String(count), formatInteger(count));
  }

  /** "68.4", with the region's separator. */
  function formatDecimal(value: number, decimalCount?: number): string {
    return formatNumber(value, decimalCount).replace(".", locale.decimalSeparator);
  }

  /** "20.5", in the chosen unit. */
  function formatTemperatureValue(tempC: number): string {
    return formatDecimal(convertFromCelsius(tempC, unit), 1);
  }

  /** "20.5 °C", or null without a temperature. */
  function formatTemperature(tempC: number | null): string | null {
    return tempC === null ? null : `${formatTemperatureValue(tempC)} °${unit}`;
  }

  /** "4 °C", "3.6 °F". */
  function formatTemperatureRise(riseC: number): string {
    return `${formatDecimal(roundToDecimals(convertCelsiusDifference(riseC, unit), 1))} °${unit}`;
  }

  return {
    temperatureUnit: unit,
    formatTime,
    formatDay,
    formatDate,
    formatDateTime,
    formatAge,
    formatUpcomingTime,
    formatSince,
    formatWeekdayDate,
    formatDueDate,
    formatInteger,
    formatLargeCount,
    formatDecimal,
    formatTemperatureValue,
    formatTemperature,
    formatTemperatureRise,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
