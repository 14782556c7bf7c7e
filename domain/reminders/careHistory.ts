import { addDays } from "date-fns/addDays";
import { isSameDay } from "date-fns/isSameDay";

import { countDaysBetween, type LocalDate, toLocalDate } from "@/domain/dates";
import type { Calibration, SoakSession, TaskCompletion } from "@/domain/records";

/** Returns the timestamp of care that was done on `date`: the current time of day, on that date. */
export function getTimeOnDate(date: LocalDate, now: Date): string {
  const dayOffset = countDaysBetween(toLocalDate(now), date);
  if (dayOffset > 0) throw new Error(`Care cannot be recorded after today: date=${date}`);
  return addDays(now, dayOffset).toISOString();
}

/** True when two entries of one humidor record the same task on the same local date. */
export function isSameCare(first: TaskCompletion, second: TaskCompletion): boolean {
  // An entry of version 1 has no `taskId` when its custom task was renamed or deleted.
  const getTaskKey = ({ kind, taskId, title }: TaskCompletion) =>
    kind === "custom" ? (taskId ?? title) : kind;
  return (
    getTaskKey(first) === getTaskKey(second) && isSameDay(first.completedAt, second.completedAt)
  );
}

/** A care history entry, with its source soak or calibration. */
export interface CareEntry {
  completion: TaskCompletion;
  soak: SoakSession | undefined;
  calibration: Calibration | undefined;
}

export interface CareMonth {
  /** `yyyy-MM`, in local time. */
  month: string;
  entries: CareEntry[];
}

/** Keeps the order of `entries`, which must be sorted by time. */
export function groupByMonth(entries: CareEntry[]): CareMonth[] {
  const months: CareMonth[] = [];
  for (const entry of entries) {
    const month = toLocalDate(new Date(entry.completion.completedAt)).slice(0, "yyyy-MM".length);
    const current = months.at(-1);
    if (current?.month === month) current.entries.push(entry);
    else months.push({ month, entries: [entry] });
  }
  return months;
}
