import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";

import type { Calibration, ReminderTask, SoakSession, TaskCompletion } from "@/domain/records";
import { isSameCare } from "@/domain/reminders/careHistory";
import { markTaskDone } from "@/domain/reminders/taskChanges";
import { isFullSoak } from "@/domain/soak";
import type { HistoryQuery } from "@/services/database/repository";

import { getRecord } from "../snapshot";
import type { WriteContext } from "../writeHumidor";

import { loadBuiltInTask } from "./operations";

export interface SavedCompletion {
  saved: TaskCompletion;
  /** The entry of the same task and day that `saved` has replaced. */
  replaced: TaskCompletion | undefined;
}

function getDayQuery({ humidorId, completedAt }: TaskCompletion): HistoryQuery {
  const since = startOfDay(completedAt).toISOString();
  return { humidorId, since, until: endOfDay(completedAt).toISOString() };
}

/** Keeps one entry for each task and day. It inherits the soak or calibration of the one it replaces. */
export async function saveCompletion(
  { transaction }: WriteContext,
  completion: TaskCompletion,
): Promise<SavedCompletion> {
  const entries = await transaction.listHistory("taskCompletions", getDayQuery(completion));
  const replaced = entries.find(
    (entry) => entry.id !== completion.id && isSameCare(entry, completion),
  );
  const saved = { ...completion, sourceId: completion.sourceId ?? replaced?.sourceId ?? null };
  if (replaced) await transaction.deleteRecord("taskCompletions", replaced.id);
  await transaction.saveRecords("taskCompletions", [saved]);
  return { saved, replaced };
}

/** Resolves to null for a reading task, which has no care history entry. */
export async function recordCare(
  context: WriteContext,
  task: ReminderTask,
  { completedAt, sourceId }: Pick<TaskCompletion, "completedAt" | "sourceId">,
): Promise<SavedCompletion | null> {
  const { transaction, now, createId } = context;
  const { humidorId, kind, title } = task;
  if (kind === "reading") {
    await transaction.saveRecords("reminderTasks", [markTaskDone(task, completedAt, now)]);
    return null;
  }

  const { humidifierType } = await getRecord(transaction, "humidors", humidorId);
  const taskId = kind === "custom" ? task.id : null;
  return saveCompletion(context, {
    id: createId(),
    humidorId,
    kind,
    title,
    completedAt,
    taskId,
    sourceId,
    humidifierType,
  });
}

/** The refill is dated at the soak's start, so that a forgotten timer does not move it. */
export async function recordSoakRefill(context: WriteContext, soak: SoakSession): Promise<void> {
  const task = await loadBuiltInTask(context, "humidifier");
  await recordCare(context, task, { completedAt: soak.startedAt, sourceId: soak.id });
}

export async function recordHygrometerCheck(
  context: WriteContext,
  calibration: Calibration,
): Promise<void> {
  const task = await loadBuiltInTask(context, "hygrometerCheck");
  await recordCare(context, task, { completedAt: calibration.testedAt, sourceId: calibration.id });
}

/** Deletes the entry of a deleted soak or calibration, unless another one of that day remains. */
export async function deleteSourceCompletion(
  { transaction, humidorId }: WriteContext,
  sourceId: string,
): Promise<void> {
  const entries = await transaction.listHistory("taskCompletions", { humidorId });
  const completion = entries.find((entry) => entry.sourceId === sourceId);
  if (!completion) return;

  const query = getDayQuery(completion);
  const otherSources =
    completion.kind === "humidifier"
      ? (await transaction.listHistory("soakSessions", query)).filter(isFullSoak)
      : await transaction.listHistory("calibrations", query);
  const otherSource = otherSources.at(-1);
  if (otherSource) {
    await transaction.saveRecords("taskCompletions", [{ ...completion, sourceId: otherSource.id }]);
  } else {
    await transaction.deleteRecord("taskCompletions", completion.id);
  }
}
