import { addDays } from "date-fns/addDays";
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInSecond,
  secondsInDay,
} from "date-fns/constants";
import { set } from "date-fns/set";

import { isWithinLimits, type Limits } from "@/domain/limits";

import { isPlaceholder, memoizeParser, parseQuantity } from "./cells";
import { type DateCandidate, parseDateCandidates } from "./dateCells";
import { findTimeIndex, parseTimeCell, type TimeOfDay } from "./timeCells";

/** Both ranges cover the years 2000 to 2059. */
const SERIAL_DAY_LIMITS: Limits = { min: 36_526, max: 58_440 };
const UNIX_SECONDS_LIMITS: Limits = { min: 946_684_800, max: 2_840_140_800 };
/** The number by which spreadsheets represent 1970-01-01. */
const UNIX_EPOCH_SERIAL_DAY = 25_569;

/** For a date without a time. Noon stays on the same date in most other time zones. */
const DEFAULT_TIME: TimeOfDay = { clockMs: 12 * millisecondsInHour, utcOffsetMs: null };

export interface TimestampCandidate {
  order: DateCandidate["order"];
  timeMs: number;
}

interface CalendarDay extends DateCandidate {
  utcStartMs: number;
  hasClockChange: boolean;
  /** The time that a serial number includes. */
  time?: TimeOfDay;
}

function createCalendarDay({ order, date }: DateCandidate, time?: TimeOfDay): CalendarDay {
  const lengthMs = addDays(date, 1).getTime() - date.getTime();
  return {
    order,
    date,
    utcStartMs: Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()),
    // Where the clock skips midnight, the day starts at 1:00.
    hasClockChange: lengthMs !== millisecondsInDay || date.getHours() !== 0,
    time,
  };
}

/** Parses a spreadsheet's day number, whose fraction is the time of day. */
function parseSerialDay(cell: string): CalendarDay | null {
  const value = parseQuantity(cell)?.value;
  if (value === undefined || !isWithinLimits(value, SERIAL_DAY_LIMITS)) return null;
  const date = new Date(1970, 0, 1 + Math.floor(value) - UNIX_EPOCH_SERIAL_DAY);
  const clockMs = Math.round((value % 1) * secondsInDay) * millisecondsInSecond;
  const time = clockMs > 0 ? { clockMs, utcOffsetMs: null } : undefined;
  return createCalendarDay({ order: "any", date }, time);
}

/** Parses Unix time in seconds or milliseconds, and returns milliseconds. */
function parseUnixTime(cell: string): number | null {
  const value = Number(cell);
  if (isWithinLimits(value, UNIX_SECONDS_LIMITS)) return Math.round(value * millisecondsInSecond);
  return isWithinLimits(value / millisecondsInSecond, UNIX_SECONDS_LIMITS) ? value : null;
}

/** True for a number that is a plausible spreadsheet day number or Unix time. */
export function isSerialDate(cell: string): boolean {
  return parseSerialDay(cell) !== null || parseUnixTime(cell) !== null;
}

function parseCalendarDays(text: string): CalendarDay[] {
  const serialDay = parseSerialDay(text);
  if (serialDay) return [serialDay];
  return parseDateCandidates(text).map((candidate) => createCalendarDay(candidate));
}

function getLocalTimeMs({ date, hasClockChange }: CalendarDay, clockMs: number): number {
  if (!hasClockChange) return date.getTime() + clockMs;
  return set(date, {
    hours: Math.floor(clockMs / millisecondsInHour),
    milliseconds: clockMs % millisecondsInHour,
  }).getTime();
}

/**
 * Returns a function that lists the instants for which a date cell and a time cell can stand.
 * `columnUtcOffsetMs` applies to times without an offset of their own.
 */
export function createTimestampParser(columnUtcOffsetMs: number | null, now: Date) {
  const parseDays = memoizeParser(parseCalendarDays);
  const parseTime = memoizeParser(
    (text) => parseTimeCell(text) ?? (isPlaceholder(text) ? DEFAULT_TIME : null),
  );

  function getTimeMs(day: CalendarDay, time: TimeOfDay): number {
    if (time === DEFAULT_TIME) {
      const noonMs = getLocalTimeMs(day, time.clockMs);
      // Today's date is not in the future, even before noon.
      return day.date <= now ? Math.min(noonMs, now.getTime()) : noonMs;
    }
    const utcOffsetMs = time.utcOffsetMs ?? columnUtcOffsetMs;
    if (utcOffsetMs === null) return getLocalTimeMs(day, time.clockMs);
    return day.utcStartMs + time.clockMs - utcOffsetMs;
  }

  return (dateCell: string, timeCell: string): TimestampCandidate[] => {
    const timeIndex = findTimeIndex(dateCell);
    const unixTimeMs = timeIndex === dateCell.length ? parseUnixTime(dateCell) : null;
    if (unixTimeMs !== null) return [{ order: "any", timeMs: unixTimeMs }];

    const time = parseTime(timeCell || dateCell.slice(timeIndex));
    if (!time) return [];
    return parseDays(dateCell.slice(0, timeIndex)).map((day) => ({
      order: day.order,
      timeMs: getTimeMs(day, day.time ?? time),
    }));
  };
}
