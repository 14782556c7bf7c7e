import type { Reading, TableRecords } from "@/domain/records";
import type { HistoryQuery, HistoryTableName } from "@/services/database/repository";

import type { AppThunk } from "../createStore";
import { writeHumidor } from "../writeHumidor";

export function loadHistory<Table extends HistoryTableName>(
  table: Table,
  query: HistoryQuery,
): AppThunk<TableRecords[Table][]> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((reader) => reader.listHistory(table, query));
}

export function loadSeasoningReadings(humidorId: string, startedAt: string): AppThunk<Reading[]> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((reader) => reader.listSeasoningReadings(humidorId, startedAt));
}

export function deleteHistoryRecord<Table extends HistoryTableName>(
  table: Table,
  record: TableRecords[Table],
): AppThunk {
  return writeHumidor(record.humidorId, ({ transaction }) =>
    transaction.deleteRecord(table, record.id),
  );
}
