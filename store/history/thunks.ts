import type { LocalDate } from "@/domain/dates";
import type { Reading, TableRecords, TaskCompletion } from "@/domain/records";
import { getTimeOnDate } from "@/domain/reminders/careHistory";
import type { HistoryQuery, HistoryTableName } from "@/services/database/repository";

import type { AppThunk } from "../createStore";
import { getRecord } from "../snapshot";
import { deleteSourceCompletion, saveCompletion } from "../tasks/completions";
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

/** A soak or calibration is deleted together with its care history entry. */
export function deleteHistoryRecord<Table extends HistoryTableName>(
  table: Table,
  record: TableRecords[Table],
): AppThunk {
  return writeHumidor(record.humidorId, async (context) => {
    await context.transaction.deleteRecord(table, record.id);
    if (table === "soakSessions" || table === "calibrations") {
      await deleteSourceCompletion(context, record.id);
    }
  });
}

/** Moves a care history entry to `date`. It replaces an entry of the same task on that date. */
export function moveCompletion({ id, humidorId }: TaskCompletion, date: LocalDate): AppThunk {
  return writeHumidor(humidorId, async (context) => {
    const completion = await getRecord(context.transaction, "taskCompletions", id);
    await saveCompletion(context, { ...completion, completedAt: getTimeOnDate(date, context.now) });
  });
}
