import { getElapsedHours } from "@/domain/dates";

import type { DateOrder } from "./dateCells";
import type { ImportedDay } from "./dayBuckets";
import type { RowError } from "./rowParser";

export interface SkippedRow extends RowError {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
}

/** The result of reading a whole file in one date order. */
export interface Interpretation {
  dateOrder: DateOrder;
  days: ImportedDay[];
  /** False when a date is valid only with its day and month swapped. */
  fitsAllDates: boolean;
  skippedRowCount: number;
  firstSkippedRow?: SkippedRow;
}

/** A mean gap must be this many times shorter to count as evidence for an order. */
const MIN_GAP_RATIO = 2;

/** Returns Infinity for fewer than two days. */
function getMeanGapHours({ days }: Interpretation): number {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last || first === last) return Infinity;
  return getElapsedHours(first.takenAt, last.takenAt) / (days.length - 1);
}

/**
 * Most dates with a two-digit year are valid year first too: 13/11/26 as 26 November 2013. The
 * wrong order puts consecutive days a year apart. For a single day, the later one is more plausible.
 */
function isMorePlausible(yearFirst: Interpretation, other: Interpretation): boolean {
  if (yearFirst.days.length > 1 || other.days.length > 1) {
    return MIN_GAP_RATIO * getMeanGapHours(yearFirst) < getMeanGapHours(other);
  }
  return (yearFirst.days[0]?.takenAt ?? "") > (other.days[0]?.takenAt ?? "");
}

function selectDayMonthOrders(dayFirst: Interpretation, monthFirst: Interpretation) {
  if (dayFirst.fitsAllDates !== monthFirst.fitsAllDates) {
    return [dayFirst.fitsAllDates ? dayFirst : monthFirst];
  }
  const hasSameDays = JSON.stringify(dayFirst.days) === JSON.stringify(monthFirst.days);
  if (hasSameDays) return [dayFirst];
  return [dayFirst, monthFirst].filter(({ days }) => days.length > 0);
}

/** Returns the interpretations among which the user has to choose, or the only one that fits. */
export function selectInterpretations({
  dayFirst,
  monthFirst,
  yearFirst,
}: Record<DateOrder, Interpretation>): Interpretation[] {
  const selected = selectDayMonthOrders(dayFirst, monthFirst);
  const offersYearFirst = selected.every((other) => isMorePlausible(yearFirst, other));
  return offersYearFirst ? [...selected, yearFirst] : selected;
}
