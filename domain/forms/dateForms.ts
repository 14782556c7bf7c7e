import { z } from "zod/v3";

import { addLocalDays, type LocalDate } from "@/domain/dates";
import { EARLIEST_READING_YEAR, INTERVAL_LIMITS } from "@/domain/limits";

/** An inclusive range of dates, with the message for a date outside it. */
export interface DateRange {
  min: LocalDate;
  max: LocalDate;
  errorMessage: string;
}

export function getPastDateRange(today: LocalDate): DateRange {
  return {
    min: `${EARLIEST_READING_YEAR}-01-01`,
    max: today,
    errorMessage: `Choose today or an earlier day, from ${EARLIEST_READING_YEAR} on.`,
  };
}

export function getFutureDateRange(today: LocalDate): DateRange {
  return {
    min: addLocalDays(today, INTERVAL_LIMITS.min),
    max: addLocalDays(today, INTERVAL_LIMITS.max),
    errorMessage: `Choose a day after today, at most ${INTERVAL_LIMITS.max} days ahead.`,
  };
}

export function isDateInRange(date: LocalDate, { min, max }: DateRange): boolean {
  return date.length === max.length && date >= min && date <= max;
}

function createDateField(range: DateRange) {
  return z.string().refine((date) => isDateInRange(date, range), range.errorMessage);
}

export function createCareFormSchema(range: DateRange) {
  return z.object({ taskId: z.string(), date: createDateField(range) });
}

export function createAbsenceFormSchema(range: DateRange) {
  return z.object({ returnDate: createDateField(range) });
}
