import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

import { normalizeCell } from "./cells";

export interface TimeOfDay {
  /** The clock time, in milliseconds after 0:00. */
  clockMs: number;
  /** Null for local time. */
  utcOffsetMs: number | null;
}

/** Captures hours, minutes, seconds, the "a" or "p" of a 12-hour time, and the remainder. */
const TIME_PATTERN =
  /^(\d\d?)(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m?\.?(?![a-z]))? ?(.*)$/;
const UTC_OFFSET_PATTERN = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(\d\d?):?(\d\d)?)$/i;
/** Abbreviations such as "CST" name several zones, so their times count as local. */
const ZONE_ABBREVIATION_PATTERN = /^[a-z]{2,3}t$/;

/** Parses "Z", "UTC", "+01:00" or "GMT-5" to milliseconds. */
export function parseUtcOffset(text: string): number | null {
  const match = UTC_OFFSET_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, hours = 0, minutes = 0] = match;
  const offsetMs = Number(hours) * millisecondsInHour + Number(minutes) * millisecondsInMinute;
  return sign === "-" ? -offsetMs : offsetMs;
}

/** Parses "8:15", "08.15", "8:15:30 PM", "8pm" or "08:15:30.000Z". Drops fractions of a second. */
export function parseTimeCell(cell: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(normalizeCell(cell).toLowerCase());
  if (!match) return null;
  const [, hourText, minutes, seconds, period, zone = ""] = match;
  const utcOffsetMs = parseUtcOffset(zone);
  const isZoneValid = zone === "" || utcOffsetMs !== null || ZONE_ABBREVIATION_PATTERN.test(zone);
  if (!isZoneValid || !(minutes || period) || Number(hourText) > (period ? 12 : 23)) return null;

  const hours = period ? (Number(hourText) % 12) + (period === "p" ? 12 : 0) : Number(hourText);
  const clockMs =
    hours * millisecondsInHour +
    Number(minutes ?? 0) * millisecondsInMinute +
    Number(seconds ?? 0) * millisecondsInSecond;
  return { clockMs, utcOffsetMs };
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
