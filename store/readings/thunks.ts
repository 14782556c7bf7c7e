import { correctHumidity } from "@/domain/calibration";
import type { ReadingInput } from "@/domain/forms/readingForm";
import { getReadingHints, type ReadingHints } from "@/domain/guidance/recommendedAction";
import type { Reading } from "@/domain/records";
import { getCycleStart } from "@/domain/reminders/tasks";
import { isSeasoningInProgress } from "@/domain/seasoning/transitions";

import type { AppThunk } from "../createStore";
import { selectOverview } from "../humidors/selectors";
import { getRecord } from "../snapshot";
import { loadBuiltInTask, recordCompletion } from "../tasks/operations";
import { selectRefilledAt } from "../tasks/selectors";
import { type WriteContext, writeHumidor } from "../writeHumidor";

async function insertReading(context: WriteContext, input: ReadingInput): Promise<Reading> {
  const { transaction, humidorId, now, createId } = context;
  const { offset } = await getRecord(transaction, "humidors", humidorId);
  const reading: Reading = {
    id: createId(),
    humidorId,
    rawRh: input.rawRh,
    correctedRh: correctHumidity(input.rawRh, offset),
    offsetApplied: offset,
    tempC: input.tempC,
    takenAt: (input.takenAt ?? now).toISOString(),
    duringSeasoning: isSeasoningInProgress(await getRecord(transaction, "seasonings", humidorId)),
    createdAt: now.toISOString(),
  };
  await transaction.saveRecords("readings", [reading]);

  const task = await loadBuiltInTask(context, "reading");
  if (reading.takenAt > getCycleStart(task)) await recordCompletion(context, task, reading.takenAt);
  return reading;
}

export function addReading(
  humidorId: string,
  input: ReadingInput,
): AppThunk<{ reading: Reading; hints: ReadingHints | null }> {
  return async (dispatch, getState) => {
    const reading = await dispatch(
      writeHumidor(humidorId, (context) => insertReading(context, input)),
    );
    const overview = selectOverview(getState(), humidorId);
    if (!overview) return { reading, hints: null };
    const refilledAt = selectRefilledAt(getState(), humidorId);
    return { reading, hints: getReadingHints(overview, reading.id, refilledAt) };
  };
}

/** The reading keeps its `offsetApplied`, whatever the humidor's offset is now. */
export function updateReading(
  { id, humidorId }: Reading,
  changes: Partial<Pick<Reading, "rawRh" | "tempC" | "takenAt">>,
): AppThunk {
  return writeHumidor(humidorId, async ({ transaction }) => {
    const reading = { ...(await getRecord(transaction, "readings", id)), ...changes };
    const correctedRh = correctHumidity(reading.rawRh, reading.offsetApplied);
    await transaction.saveRecords("readings", [{ ...reading, correctedRh }]);
  });
}

export function loadReading(readingId: string): AppThunk<Reading | null> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((reader) => reader.findRecord("readings", readingId));
}
