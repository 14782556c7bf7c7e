import {
  CHILD_TABLE_NAMES,
  RECORD_SCHEMAS,
  settingsSchema,
  type TableName,
  type TableRecords,
} from "@/domain/records";

import type { SqlConnection, SqlValue } from "./connection";
import { HISTORY_TIME_FIELDS, type Reader, type Transaction } from "./repository";
import { decodeRow, encodeValue } from "./rowMapping";

/** Keeps a multi-row statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;
const NO_LIMIT = -1;
/** Sorts after every timestamp. */
const NO_UPPER_BOUND = "9999";
const SETTINGS_COLUMNS = settingsSchema.keyof().options;

/** Each subquery is one index lookup, so the cost is independent of the history's length. */
const SELECT_LATEST_RECORD_TIMES = `
  SELECT id, CASE kind
    WHEN 'reading' THEN (SELECT max(takenAt) FROM readings
      WHERE humidorId = task.humidorId AND takenAt <= ?)
    ELSE (SELECT max(completedAt) FROM taskCompletions
      WHERE humidorId = task.humidorId AND kind = task.kind
      AND taskId IS iif(task.kind = 'custom', task.id, NULL) AND completedAt <= ?)
  END AS time
  FROM reminderTasks AS task WHERE time IS NOT NULL`;

function getKeyColumn(table: TableName): string {
  return table === "seasonings" ? "humidorId" : "id";
}

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** An upsert, because `INSERT OR REPLACE` deletes the row and cascades to its children. */
function buildUpsert(table: TableName, columns: string[], rowCount: number): string {
  const columnList = columns.map((column) => `"${column}"`).join(", ");
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const assignments = columns
    .filter((column) => column !== getKeyColumn(table))
    .map((column) => `"${column}" = excluded."${column}"`);
  return `INSERT INTO ${table} (${columnList})
    VALUES ${Array(rowCount).fill(placeholders).join(", ")}
    ON CONFLICT (${getKeyColumn(table)}) DO UPDATE SET ${assignments.join(", ")}`;
}

export function createReader(connection: SqlConnection): Reader {
  async function selectAll<Result>(sql: string, parameters: SqlValue[] = []): Promise<Result[]> {
    const rows = await connection.getAllAsync<Record<string, unknown>>(sql, parameters);
    return rows.map((row) => decodeRow<Result>(row));
  }

  async function selectFirst<Result>(sql: string, parameters?: SqlValue[]): Promise<Result | null> {
    const [first] = await selectAll<Result>(sql, parameters);
    return first ?? null;
  }

  return {
    findSettings: () => selectFirst(`SELECT ${SETTINGS_COLUMNS.join(", ")} FROM settings`),

    findRecord: (table, key) =>
      selectFirst(`SELECT * FROM ${table} WHERE ${getKeyColumn(table)} = ?`, [key]),

    findOpenSoak: (humidorId) =>
      selectFirst("SELECT * FROM soakSessions WHERE humidorId = ? AND stoppedAt IS NULL", [
        humidorId,
      ]),

    async findLatestRecordTimes(until) {
      const rows = await selectAll<{ id: string; time: string }>(SELECT_LATEST_RECORD_TIMES, [
        until,
        until,
      ]);
      return new Map(rows.map(({ id, time }) => [id, time]));
    },

    async countRecords(table) {
      const row = await selectFirst<{ count: number }>(`SELECT count(*) AS count FROM ${table}`);
      return row?.count ?? 0;
    },

    listRecords: (table) => selectAll(`SELECT * FROM ${table} ORDER BY rowid`),

    async listHistory(table, { humidorId, since = "", until = NO_UPPER_BOUND, limit = NO_LIMIT }) {
      const timeColumn = HISTORY_TIME_FIELDS[table];
      const newestFirst = await selectAll<TableRecords[typeof table]>(
        `SELECT * FROM ${table} WHERE humidorId = ? AND ${timeColumn} BETWEEN ? AND ?
         ORDER BY ${timeColumn} DESC, rowid DESC LIMIT ?`,
        [humidorId, since, until, limit],
      );
      return newestFirst.reverse();
    },

    listSeasoningReadings: (humidorId, savedSince) =>
      selectAll(
        `SELECT * FROM readings WHERE humidorId = ? AND duringSeasoning = 1 AND createdAt >= ?
         ORDER BY takenAt, rowid`,
        [humidorId, savedSince],
      ),
  };
}

export function createTransaction(connection: SqlConnection): Transaction {
  return {
    ...createReader(connection),

    async saveSettings(settings) {
      await connection.runAsync(
        `INSERT OR REPLACE INTO settings (id, ${SETTINGS_COLUMNS.join(", ")})
          VALUES (1, ${SETTINGS_COLUMNS.map(() => "?").join(", ")})`,
        SETTINGS_COLUMNS.map((column) => encodeValue(settings[column])),
      );
    },

    async saveRecords(table, records: Record<string, unknown>[], onBatchSaved) {
      const columns = Object.keys(RECORD_SCHEMAS[table].shape);
      for (const batch of splitIntoBatches(records)) {
        await connection.runAsync(
          buildUpsert(table, columns, batch.length),
          batch.flatMap((record) => columns.map((column) => encodeValue(record[column]))),
        );
        onBatchSaved?.(batch.length);
      }
    },

    async deleteRecord(table, key) {
      await connection.runAsync(`DELETE FROM ${table} WHERE ${getKeyColumn(table)} = ?`, [key]);
    },

    async deleteRecords(table, keys) {
      for (const batch of splitIntoBatches(keys)) {
        const placeholders = batch.map(() => "?").join(", ");
        await connection.runAsync(
          `DELETE FROM ${table} WHERE ${getKeyColumn(table)} IN (${placeholders})`,
          batch,
        );
      }
    },

    async deleteAllRecords() {
      for (const table of [...CHILD_TABLE_NAMES, "humidors", "settings"]) {
        await connection.execAsync(`DELETE FROM ${table}`);
      }
    },
  };
}
