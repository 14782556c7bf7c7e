import { greatest, groups } from "d3-array";

import { isBlank, parseQuantity, trimCell } from "./cells";
import { type ColumnSubject, detectSubject } from "./columnNames";
import { type Delimiter, DELIMITERS, parseChunks } from "./csvChunks";
import { parseDateCandidates } from "./dateCells";
import { findTimeIndex, parseTimeCell } from "./timeCells";
import { isSerialDate } from "./timestamps";

/** The layout is detected from the first chunk of the file, within these bounds. */
const SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 100;

const UNIT_PATTERN = /^[([]?(-|%.{0,5}|(.|deg ?)?[CF]|[℃℉])[)\]]?$/;

type CellType = "blank" | "date" | "serialDate" | "number" | "time" | "text";

export interface Column {
  index: number;
  /** Empty without a header. */
  name: string;
  subject?: ColumnSubject;
  /** The most frequent type among `samples`. Text counts only when there is no other type. */
  type: CellType;
  /** The first cells that are not blank. */
  samples: string[];
}

export interface Table {
  text: string;
  delimiter: Delimiter;
  /** The number of rows before the data: any title, the header and its row of units. */
  headerRowCount: number;
  columns: Column[];
}

interface SampleRow {
  cells: string[];
  types: CellType[];
}

/** Among equally frequent values, returns the one that first occurs last. */
function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const valueGroups = groups(values, (value) => value).reverse();
  return greatest(valueGroups, ([, occurrences]) => occurrences.length)?.[0];
}

function detectCellType(cell: string): CellType {
  if (isBlank(cell)) return "blank";
  if (parseDateCandidates(cell.slice(0, findTimeIndex(cell))).length > 0) return "date";
  if (isSerialDate(cell)) return "serialDate";
  if (parseQuantity(cell)) return "number";
  return parseTimeCell(cell) ? "time" : "text";
}

function parseSample(text: string, delimiter: Delimiter): SampleRow[] {
  const [chunk] = parseChunks(text, delimiter);
  return (chunk?.rows ?? []).slice(0, SAMPLE_ROW_COUNT).map((row) => {
    const cells = row.slice(0, MAX_COLUMN_COUNT).map(trimCell);
    return { cells, types: cells.map(detectCellType) };
  });
}

function isValueType(type: CellType | undefined): type is CellType {
  return type !== undefined && type !== "blank" && type !== "text";
}

function isDataRow({ types }: SampleRow): boolean {
  return types.length > 1 && (types.includes("date") || types.includes("serialDate"));
}

function isLabelRow({ types }: SampleRow): boolean {
  return types.includes("text") && !types.some(isValueType);
}

/** Distinguishes the data from a line such as "Started,2026-01-05" above the header. */
function getRowShape({ types }: SampleRow): string {
  return `${types.indexOf("date")},${types.indexOf("number")}`;
}

/** The right delimiter yields the most values and column names. */
function countRecognizedCells(rows: SampleRow[]): number {
  const values = rows.filter(isDataRow).flatMap(({ types }) => types.filter(isValueType));
  const names = rows.filter(isLabelRow).flatMap(({ cells }) => cells.filter(detectSubject));
  return values.length === 0 ? 0 : values.length + names.length;
}

function scoreHeader({ cells }: SampleRow, columnCount: number): number {
  const names = cells.slice(0, columnCount).filter((cell) => !isBlank(cell));
  return names.length + names.filter(detectSubject).length;
}

/** The header is the label row above the data with the most names, and the nearest among equals. */
function findHeader(rows: SampleRow[], firstDataRow: SampleRow) {
  const labelRows = rows.slice(0, rows.indexOf(firstDataRow)).filter(isLabelRow).reverse();
  const header = greatest(labelRows, (row) => scoreHeader(row, firstDataRow.cells.length));
  if (!header) return { names: firstDataRow.cells.map(() => ""), headerRowCount: 0 };

  const headerRowCount = rows.indexOf(header) + 1;
  const nextRow = rows[headerRowCount];
  if (!nextRow || !isLabelRow(nextRow) || !nextRow.cells.some((cell) => UNIT_PATTERN.test(cell))) {
    return { names: header.cells, headerRowCount };
  }
  const names = header.cells.map((name, index) => `${name} ${nextRow.cells[index] ?? ""}`.trim());
  return { names, headerRowCount: headerRowCount + 1 };
}

function createColumn(name: string, index: number, dataRows: SampleRow[]): Column {
  const samples = dataRows.map(({ cells }) => cells[index] ?? "").filter((cell) => !isBlank(cell));
  const valueTypes = dataRows.map(({ types }) => types[index]).filter(isValueType);
  const type = findMostFrequent(valueTypes) ?? (samples.length > 0 ? "text" : "blank");
  return { index, name, subject: detectSubject(name), type, samples };
}

/** Finds the delimiter, the header and the columns. Returns null when no row has a date. */
export function detectTable(text: string): Table | null {
  const sample = greatest(
    DELIMITERS.map((delimiter) => ({ delimiter, rows: parseSample(text, delimiter) })),
    ({ rows }) => countRecognizedCells(rows),
  );
  if (!sample) return null;
  const { delimiter, rows } = sample;
  const dataShape = findMostFrequent(rows.filter(isDataRow).map(getRowShape));
  const firstDataRow = rows.find((row) => isDataRow(row) && getRowShape(row) === dataShape);
  if (!firstDataRow) return null;

  const { names, headerRowCount } = findHeader(rows, firstDataRow);
  const dataRows = rows.slice(headerRowCount).filter(isDataRow);
  const columns = names.map((name, index) => createColumn(name, index, dataRows));
  return { text, delimiter, headerRowCount, columns };
}
