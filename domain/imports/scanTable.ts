import { isBlank, memoizeParser, trimCell } from "./cells";
import { detectUtcOffset } from "./columnNames";
import { parseChunks } from "./csvChunks";
import { type Interpretation, selectInterpretations } from "./dateOrder";
import { createRowAccumulator } from "./rowAccumulator";
import { createValueParser, getCell, type ValueColumns } from "./rowParser";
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

function createSourceFilter({ source, sourceName }: ScanOptions) {
  const parseName = memoizeParser(trimCell);
  const names = new Set<string>();
  let selectedName = sourceName;

  function acceptRow(row: string[]): boolean {
    if (!source) return true;
    const name = parseName(getCell(row, source));
    if (names.size < MAX_SOURCE_COUNT) names.add(name);
    selectedName ??= name;
    return name === selectedName;
  }

  return { acceptRow, listSeenNames: () => [...names] };
}

/** Reduces the rows of `table` to days. Yields the completed fraction between chunks. */
export function* scanTable(
  table: Table,
  options: ScanOptions,
  now: Date,
): Generator<number, ScanResult> {
  const utcOffsetMs = detectUtcOffset(`${options.date.name} ${options.time?.name ?? ""}`);
  const parseTimestamp = createTimestampParser(utcOffsetMs, now);
  const parseValues = createValueParser(table, options);
  const sourceFilter = createSourceFilter(options);
  const accumulator = createRowAccumulator(options.unit, now);
  let rowNumber = 0;

  function scanRow(row: string[]): void {
    rowNumber += 1;
    if (rowNumber <= table.headerRowCount) return;
    const dateCell = getCell(row, options.date);
    const timeCell = getCell(row, options.time);
    const candidates = parseTimestamp(dateCell, timeCell);
    const isIncluded = candidates.length > 0 ? sourceFilter.acceptRow(row) : !row.every(isBlank);
    if (!isIncluded) return;
    accumulator.addRow({ rowNumber, dateCell, timeCell, candidates, values: parseValues(row) });
  }

  for (const { rows, fraction } of parseChunks(table.text, table.delimiter)) {
    rows.forEach(scanRow);
    if (fraction < 1) yield fraction;
  }
  return {
    sourceNames: sourceFilter.listSeenNames(),
    rowCount: accumulator.getRowCount(),
    interpretations: selectInterpretations({
      dayFirst: accumulator.createInterpretation("dayFirst"),
      monthFirst: accumulator.createInterpretation("monthFirst"),
      yearFirst: accumulator.createInterpretation("yearFirst"),
    }),
  };
}
