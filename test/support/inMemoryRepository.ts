import pLimit from "p-limit";

import {
  CHILD_TABLE_NAMES,
  getRecordKey,
  RECORD_SCHEMAS,
  type Settings,
  TABLE_NAMES,
  type TableName,
  type TableRecords,
} from "@/domain/records";
import {
  HISTORY_TIME_FIELDS,
  type Reader,
  type Repository,
  type Transaction,
} from "@/services/database/repository";

import { findLatestRecordTime } from "./latestRecordTime";

interface InMemoryRepository extends Repository {
  /** Makes the next transaction fail at its commit. */
  rejectNextWrite(): void;
  rejectNextQuery(error?: Error): void;
}

interface Storage {
  settings: Settings | null;
  tables: { [Table in TableName]: Map<string, TableRecords[Table]> };
}

function createTables(source?: Storage["tables"]): Storage["tables"] {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map(source?.[table])]));
}

/** Like SQLite, every read returns new objects. */
function createReader(storage: Storage): Reader {
  const reader: Reader = {
    findSettings: async () => storage.settings && { ...storage.settings },

    async findRecord(table, key) {
      const record = storage.tables[table].get(key);
      return record ? { ...record } : null;
    },

    async findOpenSoak(humidorId) {
      const soaks = await reader.listHistory("soakSessions", { humidorId });
      return soaks.find((soak) => soak.stoppedAt === null) ?? null;
    },

    countRecords: async (table) => storage.tables[table].size,

    listRecords: async (table) =>
      Array.from(storage.tables[table].values(), (record) => ({ ...record })),

    async listHistory(table, { humidorId, since = "", until, limit = Infinity }) {
      const timeField = HISTORY_TIME_FIELDS[table];
      const records = (await reader.listRecords(table))
        .filter((record) => record.humidorId === humidorId && record[timeField] >= since)
        .filter((record) => until === undefined || record[timeField] <= until)
        .sort((first, second) => Date.parse(first[timeField]) - Date.parse(second[timeField]));
      return records.slice(Math.max(0, records.length - limit));
    },

    async listSeasoningReadings(humidorId, savedSince) {
      const readings = await reader.listHistory("readings", { humidorId });
      return readings.filter(
        (reading) => reading.duringSeasoning && reading.createdAt >= savedSince,
      );
    },

    async findLatestRecordTimes(until) {
      const records = {
        readings: await reader.listRecords("readings"),
        taskCompletions: await reader.listRecords("taskCompletions"),
      };
      const tasks = await reader.listRecords("reminderTasks");
      const entries = tasks.map((task) => [task.id, findLatestRecordTime(records, task, until)]);
      return new Map(entries.filter(([, time]) => time));
    },
  };
  return reader;
}

function createTransaction(storage: Storage): Transaction {
  return {
    ...createReader(storage),

    async saveSettings(settings) {
      storage.settings = { ...settings };
    },

    async saveRecords(table, records, onBatchSaved) {
      for (const record of records.map((input) => RECORD_SCHEMAS[table].parse(input))) {
        if ("humidorId" in record && !storage.tables.humidors.has(record.humidorId)) {
          throw new Error(`Humidor not found: humidorId=${record.humidorId}`);
        }
        storage.tables[table].set(getRecordKey(record), record);
      }
      if (records.length > 0) onBatchSaved?.(records.length);
    },

    async deleteRecord(table, key) {
      storage.tables[table].delete(key);
      if (table !== "humidors") return;
      for (const records of CHILD_TABLE_NAMES.map((childTable) => storage.tables[childTable])) {
        for (const [childKey, record] of records) {
          if (record.humidorId === key) records.delete(childKey);
        }
      }
    },

    async deleteRecords(table, keys) {
      for (const key of keys) storage.tables[table].delete(key);
    },

    async deleteAllRecords() {
      storage.settings = null;
      storage.tables = createTables();
    },
  };
}

export function createInMemoryRepository(): InMemoryRepository {
  const runExclusively = pLimit(1);
  let storage: Storage = { settings: null, tables: createTables() };
  const queryErrors: Error[] = [];
  const writeErrors: Error[] = [];

  return {
    runQuery: (query) =>
      runExclusively(() => {
        if (queryErrors.length > 0) throw queryErrors.shift();
        return query(createReader(storage));
      }),

    runTransaction: (operation) =>
      runExclusively(async () => {
        const draft = { settings: storage.settings, tables: createTables(storage.tables) };
        const result = await operation(createTransaction(draft));
        if (writeErrors.length > 0) throw writeErrors.shift();
        storage = draft;
        return result;
      }),

    runWhileClosed: (operation) => runExclusively(operation),

    async purgeDeletedContent() {},

    rejectNextWrite() {
      writeErrors.push(new Error("Simulated write failure"));
    },
    rejectNextQuery(error = new Error("Simulated query failure")) {
      queryErrors.push(error);
    },
  };
}
