import { HUMIDITY_LIMITS, isWithinLimits } from "@/domain/limits";
import type { TemperatureUnit } from "@/domain/records";

import { parseQuantity } from "./cells";
import { type ColumnSubject, detectNamedUnit } from "./columnNames";
import type { Column, Table } from "./table";
import { findTimeIndex, parseTimeCell } from "./timeCells";

/** "source" names the humidor or sensor of each row, in a file that has several. */
export const COLUMN_ROLES = ["date", "time", "humidity", "temperature", "source"] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Null means that the file has no such column, and undefined that the user has to choose. */
export type ColumnMapping = Record<ColumnRole, Column | null | undefined>;

export function isRoleRequired(role: ColumnRole): boolean {
  return role === "date" || role === "humidity";
}

function listSampleValues({ samples }: Column): number[] {
  return samples.flatMap((cell) => parseQuantity(cell)?.value ?? []);
}

/** Lists the columns whose content suits `role`, whatever their names are. */
export function listEligibleColumns({ columns }: Table, role: ColumnRole): Column[] {
  return columns.filter(({ type, subject, samples }) => {
    const isDate = type === "date" || type === "serialDate";
    if (role === "date") return isDate;
    if (isDate) return false;
    if (role === "time")
      return type === "time" || (subject === "date" && samples.some(parseTimeCell));
    return subject === role || type === (role === "source" ? "text" : "number");
  });
}

/** Prefers columns with numbers, which excludes "Humidity status" beside "Humidity". */
function listNamedColumns({ columns }: Table, subject: ColumnSubject): Column[] {
  const namedColumns = columns.filter((column) => column.subject === subject);
  const numericColumns = namedColumns.filter(({ type }) => type === "number");
  return numericColumns.length > 0 ? numericColumns : namedColumns;
}

/** Returns the column of each row's offset, which the app's own CSV has for its displayed values. */
export function findOffsetColumn(table: Table, humidity: Column): Column | undefined {
  return humidity.subject === "displayed" ? listNamedColumns(table, "offset")[0] : undefined;
}

function proposeDate({ columns }: Table): Column | undefined {
  const dateColumns = columns.filter(({ type }) => type === "date");
  return (
    dateColumns.find(({ subject }) => subject === "date") ??
    dateColumns[0] ??
    columns.find(({ type, subject }) => type === "serialDate" && subject === "date")
  );
}

function proposeTime(table: Table, date: Column | undefined): Column | null {
  // Spreadsheets append 0:00 to dates that have no time.
  const hasOwnTime = date?.samples.some(
    (cell) => (parseTimeCell(cell.slice(findTimeIndex(cell)))?.clockMs ?? 0) > 0,
  );
  const isTime = ({ subject, samples }: Column) =>
    subject === "date" || samples.every(parseTimeCell);
  return hasOwnTime ? null : (listEligibleColumns(table, "time").find(isTime) ?? null);
}

function proposeHumidity(table: Table): Column | null | undefined {
  const namedColumns = [
    ...listNamedColumns(table, "displayed"),
    ...listNamedColumns(table, "humidity"),
  ];
  if (namedColumns.length > 0) return namedColumns.length === 1 ? namedColumns[0] : undefined;
  const hasPlausibleColumn = table.columns.some(
    (column) =>
      (column.subject === undefined || column.subject === "source") &&
      listSampleValues(column).some((value) => isWithinLimits(value, HUMIDITY_LIMITS)),
  );
  return hasPlausibleColumn ? undefined : null;
}

function proposeTemperature(table: Table): Column | null | undefined {
  const namedColumns = listNamedColumns(table, "temperature");
  // Columns in different units repeat one measurement. Columns in the same unit are different ones.
  const isOneMeasurement = new Set(namedColumns.map(detectUnit)).size === namedColumns.length;
  return isOneMeasurement ? (namedColumns[0] ?? null) : undefined;
}

function proposeSource(table: Table, humidity: ColumnMapping["humidity"]): Column | null {
  // Without a named humidity, a numeric column called "Humidor" probably holds the readings.
  const isSource = ({ subject, type }: Column) =>
    subject === "source" && (type !== "number" || !!humidity);
  return table.columns.find(isSource) ?? null;
}

export function proposeMapping(table: Table): ColumnMapping {
  const date = proposeDate(table);
  const humidity = proposeHumidity(table);
  return {
    date,
    time: proposeTime(table, date),
    humidity,
    temperature: proposeTemperature(table),
    source: proposeSource(table, humidity),
  };
}

/** Returns the unit that the column's name or its cells state. */
export function detectUnit({ name, samples }: Column): TemperatureUnit | undefined {
  return detectNamedUnit(name) ?? samples.map((cell) => parseQuantity(cell)?.unit).find(Boolean);
}

/** True when 68% is written as 0.68, as a spreadsheet saves a percentage without its format. */
export function hasFractionValues(humidity: Column): boolean {
  const values = listSampleValues(humidity);
  return values.some((value) => value > 0 && value < 1) && values.every((value) => value <= 1);
}
