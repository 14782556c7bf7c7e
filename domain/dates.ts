import { addDays } from "date-fns/addDays";
import { millisecondsInHour } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

const HOURS_PER_DAY = 24;

/** A calendar date in the local time zone, as `yyyy-MM-dd`. String order equals date order. */
export type LocalDate = string;

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: "date" });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Returns the instant at which the local clock shows `timeOfDay` (`HH:mm`) on `date`. */
export function combineDateAndTime(date: LocalDate, timeOfDay: string): Date {
  return parseISO(`${date}T${timeOfDay}`);
}

/** Returns the fractional days between two ISO timestamps. */
export function getElapsedDays(start: string, end: string): number {
  return getElapsedHours(start, end) / HOURS_PER_DAY;
}

/** Returns the fractional hours between two ISO timestamps. */
export function getElapsedHours(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInHour;
}
