import initSqlJs from "sql.js";

import type { SqlConnection, SqlValue } from "@/services/database/connection";

export const STATEMENT_FAILURE_MESSAGE = "Simulated statement failure";

/** One database file on real SQLite. */
interface SqlJsDatabase {
  /** Closes any earlier connection first, as the end of its process would. */
  openConnection(): Promise<SqlConnection>;
  /** Closes the connection and returns a copy of every page of the file, free pages included. */
  exportFile(): Uint8Array;
  /** Runs `sql` on the open connection, without recording or failing it. */
  executeSql(sql: string, parameters?: SqlValue[]): Record<string, SqlValue>[];
  /** The statements attempted since `resetStatistics`. One `execAsync` call counts as one. */
  statements: { sql: string; parameters: SqlValue[] }[];
  /** The number of rows returned since `resetStatistics`. */
  readRowCount: number;
  resetStatistics(): void;
  /** Fails the Nth statement from now, counting from 1, without running it. */
  failStatement(statementNumber: number): void;
}

/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
function isInTransaction(handle): boolean {
  try {
    handle.exec("BEGIN; ROLLBACK");
    return false;
  } catch {
    return true;
  }
}

export async function createSqlJsDatabase(initialBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  let fileBytes = new Uint8Array(initialBytes ?? []);
  let openHandle = null;
  let statementsUntilFailure = Infinity;

  function exportFile(): Uint8Array {
    if (openHandle) {
      if (isInTransaction(openHandle)) openHandle.exec("ROLLBACK");
      fileBytes = openHandle.export();
      openHandle.close();
      openHandle = null;
    }
    return fileBytes.slice();
  }

  function executeSql(sql: string, parameters: SqlValue[] = []) {
    const statement = openHandle.prepare(sql);
    try {
      // expo-sqlite binds `undefined` as NULL, where sql.js throws.
      statement.bind(parameters.map((value) => value ?? null));
      // Like expo-sqlite, and unlike `getAsObject`, this reads the column names only once.
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => (row[columnNames[index]] = value));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function openConnection(): Promise<SqlConnection> {
    const handle = new Database(exportFile());
    openHandle = handle;
    let isClosed = false;

    async function beginStatement(sql: string, parameters: SqlValue[] = []) {
      if (isClosed || handle !== openHandle) throw new Error(`Connection is closed: sql=${sql}`);
      database.statements.push({ sql, parameters });
      statementsUntilFailure -= 1;
      if (statementsUntilFailure === 0) throw new Error(`${STATEMENT_FAILURE_MESSAGE}: sql=${sql}`);
    }

    async function runStatement(sql: string, parameters: SqlValue[]) {
      await beginStatement(sql, parameters);
      const rows = executeSql(sql, parameters);
      database.readRowCount += rows.length;
      return rows;
    }

    return {
      runAsync: runStatement,
      getAllAsync: runStatement,

      async execAsync(sql) {
        await beginStatement(sql);
        handle.exec(sql);
      },

      isInTransactionAsync: async () => isInTransaction(handle),

      async closeAsync() {
        isClosed = true;
      },
    };
  }

  const database: SqlJsDatabase = {
    openConnection,
    exportFile,
    executeSql,
    statements: [],
    readRowCount: 0,
    resetStatistics() {
      database.statements = [];
      database.readRowCount = 0;
    },
    failStatement(statementNumber) {
      statementsUntilFailure = statementNumber;
    },
  };
  return database;
}
