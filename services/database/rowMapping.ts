import type { SqlValue } from "./connection";

/** Column names equal the record's field names. SQLite has no type for the fields listed here. */
const BOOLEAN_COLUMNS = [
  "calibrationSkipped",
  "duringSeasoning",
  "enabled",
  "exactAlarmsOffered",
  "isGrouped",
  "isRepeat",
  "notificationsAsked",
  "setupDismissed",
];
const JSON_COLUMNS = ["completedSteps", "earlierStepStarts"];

export function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === "string" || typeof value === "number") return value;
  if (typeof value === "boolean") return Number(value);
  if (Array.isArray(value)) return JSON.stringify(value);
  throw new Error(`Unsupported column value: value=${String(value)}`);
}

/** Converts `row` in place. The table's constraints guarantee the shape of the result. */
export function decodeRow<Result>(row: Record<string, unknown>): Result {
  for (const column of BOOLEAN_COLUMNS) {
    if (column in row) row[column] = row[column] === 1;
  }
  for (const column of JSON_COLUMNS) {
    if (column in row) row[column] = JSON.parse(String(row[column]));
  }
  return row as Result;
}
