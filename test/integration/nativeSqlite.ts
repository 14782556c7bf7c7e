import { File, Paths } from "expo-file-system";

import { createSqlJsDatabase } from "@/test/support/sqlJsConnection";

/** The ExpoSQLite native module on sql.js. Its files are in expo-file-system's in-memory mock. */
export function createNativeSqlite() {
  const openDatabases = new Set<NativeDatabase>();

  class NativeDatabase {
    constructor(path: string) {
      this.file = new File(path);
    }

    async initAsync() {
      if (!this.file.exists) this.file.create({ intermediates: true });
      this.database = await createSqlJsDatabase(await this.file.bytes());
      this.connection = await this.database.openConnection();
      openDatabases.add(this);
    }

    execAsync(sql: string) {
      return this.connection.execAsync(sql);
    }

    isInTransactionAsync() {
      return this.connection.isInTransactionAsync();
    }

    async closeAsync() {
      // sql.js cannot export a file that it failed to read.
      if (this.database.readRowCount > 0) this.file.write(this.database.exportFile());
      openDatabases.delete(this);
    }

    async prepareAsync(statement: NativeStatement, sql: string) {
      statement.sql = sql;
    }
  }

  class NativeStatement {
    async runAsync({ connection }: NativeDatabase, parameters: object) {
      this.rows = await connection.getAllAsync(this.sql, Object.values(parameters));
      return { firstRowValues: Object.values(this.rows[0] ?? {}) };
    }

    async getColumnNamesAsync() {
      return Object.keys(this.rows[0] ?? {});
    }

    async getAllAsync() {
      return this.rows.slice(1).map(Object.values);
    }

    async finalizeAsync() {}
  }

  return {
    modules: {
      ExpoSQLite: {
        defaultDatabaseDirectory: Paths.join(Paths.document, "SQLite"),
        async ensureDatabasePathExistsAsync() {},
        NativeDatabase,
        NativeStatement,
      },
    },
    closeDatabases: () => Promise.all([...openDatabases].map((database) => database.closeAsync())),
  };
}
