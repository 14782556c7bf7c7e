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
const SETTINGS_COLUMNS = settingsSchema.keyof().options;

function getKeyColumn(table: TableName): string {
  return table === "seasonings" ? "humidorId" : "id";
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

    async countRecords(table) {
      const row = await selectFirst<{ count: number }>(`SELECT count(*) AS count FROM ${table}`);
      return row?.count ?? 0;
    },

    listRecords: (table) => selectAll(`SELECT * FROM ${table} ORDER BY rowid`),

    async listHistory(table, { humidorId, since = "", limit = NO_LIMIT }) {
      const timeColumn = HISTORY_TIME_FIELDS[table];
      const newestFirst = await selectAll<TableRecords[typeof table]>(
        `SELECT * FROM ${table} WHERE humidorId = ? AND ${timeColumn} >= ?
         ORDER BY ${timeColumn} DESC, rowid DESC LIMIT ?`,
        [humidorId, since, limit],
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
      for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
        const batch = records.slice(start, start + ROWS_PER_STATEMENT);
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

    async deleteAllRecords() {
      for (const table of [...CHILD_TABLE_NAMES, "humidors", "settings"]) {
        await connection.execAsync(`DELETE FROM ${table}`);
      }
    },
  };
}
