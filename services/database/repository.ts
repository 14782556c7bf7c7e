import type {
  ChildTableName,
  Reading,
  Settings,
  SoakSession,
  TableName,
  TableRecords,
} from "@/domain/records";

/** The field that orders each history table. */
export const HISTORY_TIME_FIELDS = {
  readings: "takenAt",
  calibrations: "testedAt",
  soakSessions: "startedAt",
  taskCompletions: "completedAt",
} as const satisfies { [Table in ChildTableName]?: keyof TableRecords[Table] };

export type HistoryTableName = keyof typeof HISTORY_TIME_FIELDS;

export interface HistoryQuery {
  humidorId: string;
  /** Inclusive lower bound of the table's time field. */
  since?: string;
  /** Inclusive upper bound of the table's time field. */
  until?: string;
  /** Keeps only the newest `limit` records. */
  limit?: number;
}

export interface Reader {
  /** Resolves to null until settings are first saved. */
  findSettings(): Promise<Settings | null>;
  findRecord<Table extends TableName>(
    table: Table,
    key: string,
  ): Promise<TableRecords[Table] | null>;
  findOpenSoak(humidorId: string): Promise<SoakSession | null>;
  countRecords(table: TableName): Promise<number>;
  /** Lists the whole table in insertion order. */
  listRecords<Table extends TableName>(table: Table): Promise<TableRecords[Table][]>;
  /** Lists oldest first. Records with equal times are in insertion order. */
  listHistory<Table extends HistoryTableName>(
    table: Table,
    query: HistoryQuery,
  ): Promise<TableRecords[Table][]>;
  /** Lists the `duringSeasoning` readings with `createdAt >= savedSince`, in history order. */
  listSeasoningReadings(humidorId: string, savedSince: string): Promise<Reading[]>;
  /** Maps a task id to the time of the latest record up to `until` (inclusive) that completes it. */
  findLatestRecordTimes(until: string): Promise<Map<string, string>>;
}

export interface Transaction extends Reader {
  saveSettings(settings: Settings): Promise<void>;
  /** Inserts or updates by primary key. An update keeps the record's insertion order. */
  saveRecords<Table extends TableName>(
    table: Table,
    records: TableRecords[Table][],
    onBatchSaved?: (recordCount: number) => void,
  ): Promise<void>;
  /** Deleting a humidor also deletes every record that belongs to it. */
  deleteRecord(table: TableName, key: string): Promise<void>;
  /** Ignores `keys` that have no record. */
  deleteRecords(table: ChildTableName, keys: string[]): Promise<void>;
  deleteAllRecords(): Promise<void>;
}

/** Runs one operation at a time, in call order. The first operation opens the database. */
export interface Repository {
  runQuery<Result>(query: (reader: Reader) => Promise<Result>): Promise<Result>;
  /**
   * Commits when `operation` resolves and rolls back when it rejects. Only reads may run in
   * parallel: a parallel write could execute after the rollback.
   */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Closes the database and runs `operation`. The next query or transaction opens it again. */
  runWhileClosed(operation: () => Promise<void>): Promise<void>;
  /**
   * Rebuilds the file without the deleted content that `secure_delete` misses: copies left by moving
   * a record between pages, and deletions by version 1.
   */
  purgeDeletedContent(): Promise<void>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Unsupported database: storedVersion=${storedVersion}, supportedVersion=${supportedVersion}`,
    );
  }
}
