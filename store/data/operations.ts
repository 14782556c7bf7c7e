import { type AppData, type Humidor, type Reading, TABLE_NAMES } from "@/domain/records";
import type { HistoryQuery, Reader, Transaction } from "@/services/database/repository";
import type { LocalePreferences } from "@/services/types";

import { loadSettings } from "../snapshot";

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export async function loadReadingHistories(
  reader: Reader,
  onProgress?: ProgressListener,
): Promise<{ humidor: Humidor; readings: Reading[] }[]> {
  const humidors = await reader.listRecords("humidors");
  const histories = [];
  for (const humidor of humidors) {
    const readings = await reader.listHistory("readings", { humidorId: humidor.id });
    histories.push({ humidor, readings });
    onProgress?.(histories.length / humidors.length);
  }
  return histories;
}

export async function loadAppData(
  reader: Reader,
  locale: LocalePreferences,
  onProgress?: ProgressListener,
): Promise<AppData> {
  const histories = await loadReadingHistories(reader, onProgress);
  return {
    settings: await loadSettings(reader, locale),
    humidors: histories.map(({ humidor }) => humidor),
    readings: histories.flatMap(({ readings }) => readings),
    calibrations: await reader.listRecords("calibrations"),
    seasonings: await reader.listRecords("seasonings"),
    soakSessions: await reader.listRecords("soakSessions"),
    reminderTasks: await reader.listRecords("reminderTasks"),
    taskCompletions: await reader.listRecords("taskCompletions"),
  };
}

export async function hasRecordsInPeriod(
  reader: Reader,
  humidors: Humidor[],
  period: Pick<HistoryQuery, "since" | "until">,
): Promise<boolean> {
  for (const table of ["readings", "taskCompletions"] as const) {
    for (const { id } of humidors) {
      const records = await reader.listHistory(table, { humidorId: id, ...period, limit: 1 });
      if (records.length > 0) return true;
    }
  }
  return false;
}

export async function replaceAppData(
  transaction: Transaction,
  data: AppData,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = TABLE_NAMES.reduce((sum, table) => sum + data[table].length, 0);
  let savedCount = 0;
  await transaction.deleteAllRecords();
  await transaction.saveSettings(data.settings);
  for (const table of TABLE_NAMES) {
    await transaction.saveRecords(table, data[table], (recordCount) => {
      savedCount += recordCount;
      onProgress?.(savedCount / totalCount);
    });
  }
}
