import type { AppData } from "@/domain/records";
import type { Repository } from "@/services/database/repository";
import { createSqliteRepository } from "@/services/database/sqliteRepository";
import { replaceAppData } from "@/store/data/operations";
import { openDatabaseAsync } from "expo-sqlite";

import { createBulkData } from "./scenarios/bulk";
import { createSampleData } from "./scenarios/sample";

declare global {
  interface Window {
    /** The records of a new database, set by a browser test before the page loads. */
    previewSeed?: AppData;
  }
}

const SCENARIOS: Record<string, (now: Date) => AppData> = {
  sample: createSampleData,
  large: (now) => createBulkData({ humidorCount: 10, readingsPerHumidor: 5000, now }),
};

/** Opens the scenario's own database, and fills it when it is new. */
async function openScenarioDatabase(scenario: string) {
  const connection = await openDatabaseAsync(`humidor-care-${scenario}.db`);
  const tables = await connection.getAllAsync("SELECT name FROM sqlite_schema");
  if (tables.length > 0) return connection;

  const data = window.previewSeed ?? SCENARIOS[scenario]?.(new Date());
  if (data) {
    await createSqliteRepository(async () => connection).runTransaction((transaction) =>
      replaceAppData(transaction, data),
    );
  }
  return connection;
}

export function createPreviewRepository(scenario: string | null): Repository {
  return createSqliteRepository(() => openScenarioDatabase(scenario ?? "empty"));
}
