import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { AppData } from "@/domain/records";
import type { SqlConnection } from "@/services/database/connection";
import { createSqliteRepository } from "@/services/database/sqliteRepository";
import type { Services } from "@/services/types";
import { replaceAppData } from "@/store/data/operations";

import { createBulkData } from "./scenarios/bulk";
import { createCollectionData } from "./scenarios/collection";
import { createSampleData } from "./scenarios/sample";

declare global {
  interface Window {
    /** The records of a new database, set by a browser test before the page loads. */
    previewSeed?: AppData;
  }
}

const SCENARIOS: Record<string, (now: Date) => AppData> = {
  sample: createSampleData,
  collection: createCollectionData,
  large: (now) => createBulkData({ humidorCount: 10, readingsPerHumidor: 5000, now }),
};

/** Fills a database that has no tables with the records of `scenario`. */
async function seedDatabase(connection: SqlConnection, scenario: string): Promise<void> {
  const tables = await connection.getAllAsync("SELECT name FROM sqlite_schema", []);
  if (tables.length > 0) return;

  const data = window.previewSeed ?? SCENARIOS[scenario]?.(new Date());
  if (!data) return;
  await createSqliteRepository(async () => connection).runTransaction((transaction) =>
    replaceAppData(transaction, data),
  );
}

/**
 * Gives each scenario its own database. The browser's SQLite cannot move a file and holds only six,
 * so a quarantine switches to the next file name and retains one earlier file.
 */
export function createPreviewDatabase(
  scenario: string,
): Pick<Services, "repository" | "quarantine"> {
  const storageKey = `preview.databaseIndex.${scenario}`;
  let fileIndex = Number(localStorage.getItem(storageKey));
  const getFileName = (index: number) => `humidor-care-${scenario}${index || ""}.db`;

  async function openConnection() {
    const connection = await openDatabaseAsync(getFileName(fileIndex));
    if (fileIndex === 0) await seedDatabase(connection, scenario);
    return connection;
  }

  async function deleteQuarantinedDatabases() {
    if (fileIndex > 0) await deleteDatabaseAsync(getFileName(fileIndex - 1));
  }

  async function quarantineDatabase() {
    await deleteQuarantinedDatabases();
    fileIndex += 1;
    localStorage.setItem(storageKey, String(fileIndex));
  }

  return {
    repository: createSqliteRepository(openConnection),
    quarantine: { quarantineDatabase, deleteQuarantinedDatabases },
  };
}
