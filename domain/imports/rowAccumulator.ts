import { least, sum } from "d3-array";

import { EARLIEST_READING_YEAR } from "@/domain/limits";
import type { TemperatureUnit } from "@/domain/records";

import { DATE_ORDERS, type DateOrder } from "./dateCells";
import type { Interpretation, SkippedRow } from "./dateOrder";
import { createDayBuckets, summarizeDays } from "./dayBuckets";
import type { RowError, RowErrorCode, RowValues } from "./rowParser";
import type { TimestampCandidate } from "./timestamps";

interface ParsedRow {
  rowNumber: number;
  dateCell: string;
  timeCell: string;
  /** Sorted as `DATE_ORDERS` is. */
  candidates: TimestampCandidate[];
  values: RowValues | RowError;
}

/** The rows whose date is valid in one order. */
interface OrderTotals {
  buckets: ReturnType<typeof createDayBuckets>;
  datedRowCount: number;
  usedRowCount: number;
  firstSkippedRow: SkippedRow | null;
}

function createOrderTotals(): OrderTotals {
  return { buckets: createDayBuckets(), datedRowCount: 0, usedRowCount: 0, firstSkippedRow: null };
}

function createDateError(code: RowErrorCode, { dateCell, timeCell }: ParsedRow): RowError {
  return { code, cell: `${dateCell} ${timeCell}` };
}

/** Accumulates rows in every date order at once, since the last row can decide the order. */
export function createRowAccumulator(unit: TemperatureUnit, now: Date) {
  const earliestMs = new Date(EARLIEST_READING_YEAR, 0).getTime();
  const latestMs = now.getTime();
  const totalsByOrder = {
    any: createOrderTotals(),
    dayFirst: createOrderTotals(),
    monthFirst: createOrderTotals(),
    yearFirst: createOrderTotals(),
  };
  let rowCount = 0;
  /** The rows whose date is valid day first, month first, or both. */
  let yearLastRowCount = 0;

  function validateRow(row: ParsedRow, timeMs: number): RowValues | RowError {
    if (timeMs > latestMs) return createDateError("futureDate", row);
    return timeMs < earliestMs ? createDateError("earlyDate", row) : row.values;
  }

  function addCandidate(row: ParsedRow, { order, timeMs }: TimestampCandidate): void {
    const totals = totalsByOrder[order];
    const result = validateRow(row, timeMs);
    totals.datedRowCount += 1;
    if ("code" in result) {
      totals.firstSkippedRow ??= { ...result, rowNumber: row.rowNumber };
    } else {
      totals.usedRowCount += 1;
      totals.buckets.addRow(timeMs, result);
    }
  }

  function recordInvalidOrders(row: ParsedRow): void {
    for (const order of DATE_ORDERS) {
      const totals = totalsByOrder[order];
      if (totals.firstSkippedRow || row.candidates.some((entry) => entry.order === order)) continue;
      totals.firstSkippedRow = { ...createDateError("invalidDate", row), rowNumber: row.rowNumber };
    }
  }

  function addRow(row: ParsedRow): void {
    const firstOrder = row.candidates[0]?.order;
    rowCount += 1;
    if (firstOrder === "dayFirst" || firstOrder === "monthFirst") yearLastRowCount += 1;
    for (const candidate of row.candidates) addCandidate(row, candidate);
    if (firstOrder !== "any") recordInvalidOrders(row);
  }

  function createInterpretation(dateOrder: DateOrder): Interpretation {
    const parts = [totalsByOrder.any, totalsByOrder[dateOrder]];
    const buckets = parts.flatMap((part) => part.buckets.listBuckets());
    const skippedRows = parts.flatMap((part) => part.firstSkippedRow ?? []);
    return {
      dateOrder,
      days: summarizeDays(buckets, unit),
      fitsAllDates: totalsByOrder[dateOrder].datedRowCount >= yearLastRowCount,
      skippedRowCount: rowCount - sum(parts, (part) => part.usedRowCount),
      firstSkippedRow: least(skippedRows, (row) => row.rowNumber),
    };
  }

  return { addRow, createInterpretation, getRowCount: () => rowCount };
}
