import { correctHumidity } from "@/domain/calibration";
import type { ReadingInput } from "@/domain/forms/readingForm";
import { assessHumidor } from "@/domain/guidance/assessment";
import { getReadingHints, type ReadingHints } from "@/domain/guidance/readingHints";
import type { Reading } from "@/domain/records";
import { isSeasoningInProgress } from "@/domain/seasoning/transitions";

import type { AppThunk } from "../createStore";
import { selectOverview } from "../humidors/selectors";
import { getRecord } from "../snapshot";
import { selectTasks } from "../tasks/selectors";
import { type WriteContext, writeHumidor } from "../writeHumidor";

async function insertReading(context: WriteContext, input: ReadingInput): Promise<Reading> {
  const { transaction, humidorId, now, createId } = context;
  const [{ offset }, seasoning] = await Promise.all([
    getRecord(transaction, "humidors", humidorId),
    getRecord(transaction, "seasonings", humidorId),
  ]);
  const reading: Reading = {
    id: createId(),
    humidorId,
    rawRh: input.rawRh,
    correctedRh: correctHumidity(input.rawRh, offset),
    offsetApplied: offset,
    tempC: input.tempC,
    takenAt: (input.takenAt ?? now).toISOString(),
    duringSeasoning: isSeasoningInProgress(seasoning),
    createdAt: now.toISOString(),
  };
  await transaction.saveRecords("readings", [reading]);

  return reading;
}

export function addReading(
  humidorId: string,
  input: ReadingInput,
): AppThunk<{ reading: Reading; hints: ReadingHints | null }> {
  return async (dispatch, getState, { clock }) => {
    const reading = await dispatch(
      writeHumidor(humidorId, (context) => insertReading(context, input)),
    );
    const overview = selectOverview(getState(), humidorId);
    if (!overview) return { reading, hints: null };
    const assessment = assessHumidor(overview, selectTasks(getState()), clock.getNow());
    return { reading, hints: getReadingHints(assessment, reading.id) };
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
