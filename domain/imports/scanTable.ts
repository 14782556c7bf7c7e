import { least, sum } from "d3-array";

import { EARLIEST_READING_YEAR } from "@/domain/limits";

import { isBlank, memoizeParser, trimCell } from "./cells";
import { detectUtcOffset } from "./columnNames";
import { parseChunks } from "./csvChunks";
import { DATE_ORDERS, type DateOrder } from "./dateCells";
import { type Interpretation, selectInterpretations, type SkippedRow } from "./dateOrder";
import { createDayBuckets, summarizeDays } from "./dayBuckets";
import { createValueParser, getCell, type RowError, type ValueColumns } from "./rowParser";
import type { Column, Table } from "./table";
import { createTimestampParser } from "./timestamps";

/** Bounds the memory when the source column has a different text in every row. */
const MAX_SOURCE_COUNT = 200;

export interface ScanOptions extends ValueColumns {
  date: Column;
  time: Column | null;
  source: Column | null;
  /** Selects the rows by their source cell. The default is the first source in the file. */
  sourceName?: string;
}

export interface ScanResult {
  sourceNames: string[];
  /** The rows of the selected source that are not blank. */
  rowCount: number;
  /** One for each date order that fits the file, and at least one. */
  interpretations: Interpretation[];
}

/** The rows whose date is valid in one order. */
interface Accumulator {
  buckets: ReturnType<typeof createDayBuckets>;
  datedRowCount: number;
  usedRowCount: number;
  firstSkippedRow?: SkippedRow;
}

function createAccumulator(): Accumulator {
  return { buckets: createDayBuckets(), datedRowCount: 0, usedRowCount: 0 };
}

/** Accumulates the rows in every date order at once, since the last row can decide the order. */
function createScanner(table: Table, options: ScanOptions, now: Date) {
  const utcOffsetMs = detectUtcOffset(`${options.date.name} ${options.time?.name ?? ""}`);
  const parseTimestamp = createTimestampParser(utcOffsetMs, now);
  const parseValues = createValueParser(table, options);
  const parseSourceName = memoizeParser(trimCell);
  const earliestMs = new Date(EARLIEST_READING_YEAR, 0).getTime();
  const accumulators = {
    any: createAccumulator(),
    dayFirst: createAccumulator(),
    monthFirst: createAccumulator(),
    yearFirst: createAccumulator(),
  };
  const sourceNames = new Set<string>();
  let selectedSourceName = options.sourceName;
  let rowCount = 0;
  /** The rows whose date is valid day first, month first, or both. */
  let yearLastRowCount = 0;

  function registerSource(row: string[]): string {
    const sourceName = parseSourceName(getCell(row, options.source));
    if (sourceNames.size < MAX_SOURCE_COUNT) sourceNames.add(sourceName);
    selectedSourceName ??= sourceName;
    return sourceName;
  }

  function validateTime(timeMs: number, cell: string): RowError | null {
    if (timeMs > now.getTime()) return { code: "futureDate", cell };
    return timeMs < earliestMs ? { code: "earlyDate", cell } : null;
  }

  function addRow(row: string[], rowNumber: number): void {
    const dateCell = getCell(row, options.date);
    const timeCell = getCell(row, options.time);
    const candidates = parseTimestamp(dateCell, timeCell);
    const hasDate = candidates.length > 0;
    if (!hasDate && row.every(isBlank)) return;
    if (hasDate && options.source && registerSource(row) !== selectedSourceName) return;
    rowCount += 1;

    const values = parseValues(row);
    for (const { order, timeMs } of candidates) {
      const accumulator = accumulators[order];
      const result = validateTime(timeMs, dateCell) ?? values;
      accumulator.datedRowCount += 1;
      if ("code" in result) {
        accumulator.firstSkippedRow ??= { ...result, rowNumber };
      } else {
        accumulator.usedRowCount += 1;
        accumulator.buckets.addRow(timeMs, result);
      }
    }
    if (candidates[0]?.order === "any") return;
    const validOrders = candidates.map(({ order }) => order);
    if (validOrders.some((order) => order !== "yearFirst")) yearLastRowCount += 1;
    for (const order of DATE_ORDERS) {
      if (validOrders.includes(order)) continue;
      accumulators[order].firstSkippedRow ??= {
        code: "invalidDate",
        cell: `${dateCell} ${timeCell}`,
        rowNumber,
      };
    }
  }

  function createInterpretation(dateOrder: DateOrder): Interpretation {
    const parts = [accumulators.any, accumulators[dateOrder]];
    const buckets = parts.flatMap((part) => part.buckets.listBuckets());
    const skippedRows = parts.flatMap((part) => part.firstSkippedRow ?? []);
    return {
      dateOrder,
      days: summarizeDays(buckets, options.unit),
      fitsAllDates: accumulators[dateOrder].datedRowCount >= yearLastRowCount,
      skippedRowCount: rowCount - sum(parts, (part) => part.usedRowCount),
      firstSkippedRow: least(skippedRows, (row) => row.rowNumber),
    };
  }

  function getResult(): ScanResult {
    const interpretations = selectInterpretations({
      dayFirst: createInterpretation("dayFirst"),
      monthFirst: createInterpretation("monthFirst"),
      yearFirst: createInterpretation("yearFirst"),
    });
    return { sourceNames: [...sourceNames], rowCount, interpretations };
  }

  return { addRow, getResult };
}

/** Reduces the rows of `table` to days. Yields the completed fraction between chunks. */
export function* scanTable(
  table: Table,
  options: ScanOptions,
  now: Date,
): Generator<number, ScanResult> {
  const scanner = createScanner(table, options, now);
  let rowNumber = 0;
  for (const { rows, fraction } of parseChunks(table.text, table.delimiter)) {
    rows.forEach((row) => {
      rowNumber += 1;
      if (rowNumber > table.headerRowCount) scanner.addRow(row, rowNumber);
    });
    if (fraction < 1) yield fraction;
  }
  return scanner.getResult();
}
