import type { LocalDate } from "@/domain/dates";
import type { Reading, TableRecords, TaskCompletion } from "@/domain/records";
import { type CareEntry, getTimeOnDate } from "@/domain/reminders/careHistory";
import type { HistoryQuery, HistoryTableName } from "@/services/database/repository";

import type { AppThunk } from "../createStore";
import { getRecord } from "../snapshot";
import { deleteSourceCompletion, recordCare, saveCompletion } from "../tasks/completions";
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

/** Resolves to the humidor's care history, newest first. */
export function loadCareEntries(humidorId: string): AppThunk<CareEntry[]> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery(async (reader) => {
      const completions = await reader.listHistory("taskCompletions", { humidorId });
      const soaks = indexById(await reader.listHistory("soakSessions", { humidorId }));
      const calibrations = indexById(await reader.listHistory("calibrations", { humidorId }));
      return completions.reverse().map((completion) => ({
        completion,
        soak: soaks.get(completion.sourceId),
        calibration: calibrations.get(completion.sourceId),
      }));
    });
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Records the task `taskId` as done on `date`, whether or not its reminder is enabled. */
export function addCare(humidorId: string, taskId: string, date: LocalDate): AppThunk {
  return writeHumidor(humidorId, async (context) => {
    const task = await getRecord(context.transaction, "reminderTasks", taskId);
    await recordCare(context, task, {
      completedAt: getTimeOnDate(date, context.now),
      sourceId: null,
    });
  });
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
