import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "../database/connection";
import type { QuarantineService } from "../types";

const DATABASE_NAME = "humidor-care.db";
/** The default directory of expo-sqlite, to which the backup rules in plugins/ apply. */
const DATABASE_DIRECTORY = "SQLite";
const QUARANTINE_DIRECTORY = `${DATABASE_DIRECTORY}/quarantine`;
/** The main file is last: beside a new main file, SQLite would delete the others. */
const FILE_SUFFIXES = ["-journal", "-wal", "-shm", ""];

export function openDatabase(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}

export const quarantineService: QuarantineService = {
  async quarantineDatabase() {
    const destination = new Directory(Paths.document, QUARANTINE_DIRECTORY, String(Date.now()));
    destination.create({ intermediates: true });
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(Paths.document, DATABASE_DIRECTORY, DATABASE_NAME + suffix);
      if (file.exists) await file.move(destination);
    }
  },

  async deleteQuarantinedDatabases() {
    const directory = new Directory(Paths.document, QUARANTINE_DIRECTORY);
    if (directory.exists) directory.delete();
  },
};
