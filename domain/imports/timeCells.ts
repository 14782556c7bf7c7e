import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

import { normalizeCell } from "./cells";

export interface TimeOfDay {
  /** The clock time, in milliseconds after 0:00. */
  clockMs: number;
  /** Null for local time. */
  utcOffsetMs: number | null;
}

/** Captures hours, minutes and seconds. */
const CLOCK_PATTERN = /(\d\d?)(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)?)?/;
const PERIOD_PATTERN = /(?:([ap])\.? ?m?\.?)?/;
/** Captures a UTC offset. An abbreviation such as "CST" names several zones, and counts as local. */
const ZONE_PATTERN = /(?:(z|utc|gmt|(?:utc|gmt)? ?[+-]\d\d?(?::?\d\d)?)|[a-z]{2,3}t)?/;
const TIME_PATTERN = new RegExp(
  `^${CLOCK_PATTERN.source} ?${PERIOD_PATTERN.source} ?${ZONE_PATTERN.source}$`,
  "i",
);

/** Converts "Z", "UTC", "+01:00" or "GMT-5" to milliseconds. */
export function parseUtcOffset(zone: string): number {
  const match = /([+-])(\d\d?):?(\d\d)?$/.exec(zone);
  if (!match) return 0;
  const [, sign, hours, minutes = 0] = match;
  const offsetMs = Number(hours) * millisecondsInHour + Number(minutes) * millisecondsInMinute;
  return sign === "-" ? -offsetMs : offsetMs;
}

/** Parses "8:15", "08.15", "8:15:30 PM", "8pm" or "08:15:30.000Z". Drops fractions of a second. */
export function parseTimeCell(cell: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(cell) ?? TIME_PATTERN.exec(normalizeCell(cell));
  if (!match) return null;
  const [, hourText, minutes, seconds, period, zone] = match;
  if (!(minutes || period) || Number(hourText) > (period ? 12 : 23)) return null;

  const hours = period ? (Number(hourText) % 12) + (/p/i.test(period) ? 12 : 0) : Number(hourText);
  const clockMs =
    hours * millisecondsInHour +
    Number(minutes ?? 0) * millisecondsInMinute +
    Number(seconds ?? 0) * millisecondsInSecond;
  return { clockMs, utcOffsetMs: zone ? parseUtcOffset(zone) : null };
}

/** Returns the index at which the time follows the date in `cell`, or its length without a time. */
export function findTimeIndex(cell: string): number {
  const colonIndex = cell.indexOf(":");
  if (colonIndex > 0) {
    const tensDigit = cell.charAt(colonIndex - 2);
    return colonIndex - (tensDigit >= "0" && tensDigit <= "9" ? 2 : 1);
  }
  const dateEndIndex = cell.search(/\d,? \d\d?([.h]\d\d(\.\d\d)?|(\.\d\d)? ?[ap]m) ?$/i);
  return dateEndIndex === -1 ? cell.length : dateEndIndex + 1;
}
