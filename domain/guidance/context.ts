import { correctHumidity } from "@/domain/calibration";
import { getElapsedDays } from "@/domain/dates";
import { getRangeStatus, getWindowStart, listPastReadings } from "@/domain/readings/history";
import type { Humidor, HumidorOverview, Reading, ReminderTask } from "@/domain/records";
import { getBuiltInTask } from "@/domain/reminders/tasks";
import { isSeasoningWithPacks } from "@/domain/seasoning/packs";

import { getSetupChecklist, type SetupItem } from "./setupChecklist";

/** A refill takes this long to show in the readings. */
export const REFILL_EFFECT_DAYS = 3;
const STALE_INTERVAL_COUNT = 2;

/** Whether the latest usable reading describes the humidor as it is now, or else why not. */
export type ReadingValidity =
  "current" | "missing" | "stale" | "offsetChanged" | "hygrometerChanged";

/** The facts about one humidor from which every finding is derived. */
export interface CareContext extends HumidorOverview {
  now: Date;
  /** The readings that the rules may use, oldest first. */
  readings: Reading[];
  /** Earlier readings are stale. */
  freshSince: string;
  /** The suffix of `readings` that is not stale. */
  freshReadings: Reading[];
  validity: ReadingValidity;
  /** The last of `readings` while `validity` is "current". */
  currentReading: Reading | null;
  refilledAt: string | null;
  readingTask: ReminderTask;
  pendingSetupItems: SetupItem["name"][];
}

/**
 * During an active seasoning, returns only its readings. The "packs" method excludes every reading
 * up to its `finishedAt` or `pausedAt`.
 */
function listUsableReadings({ recentReadings, seasoning }: HumidorOverview, now: Date): Reading[] {
  const readings = listPastReadings(recentReadings, now);
  if (isSeasoningWithPacks(seasoning)) return [];
  if (seasoning.state === "active") {
    return readings.filter(
      ({ duringSeasoning, createdAt, takenAt }) =>
        (duringSeasoning ? createdAt : takenAt) >= seasoning.startedAt,
    );
  }
  const packsEndedAt = seasoning.method === "packs" && (seasoning.finishedAt ?? seasoning.pausedAt);
  return packsEndedAt ? readings.filter(({ takenAt }) => takenAt > packsEndedAt) : readings;
}

/** Two instruments are not comparable, so the first reading after a change starts a new series. */
function filterByHygrometer(readings: Reading[], { hygrometerChangedAt }: Humidor): Reading[] {
  const laterReadings = readings.filter(({ takenAt }) => takenAt >= (hygrometerChangedAt ?? ""));
  return laterReadings.length > 0 ? laterReadings : readings;
}

function getValidity(
  humidor: Humidor,
  latest: Reading | undefined,
  freshSince: string,
): ReadingValidity {
  if (!latest) return "missing";
  if (latest.takenAt < freshSince) return "stale";
  if (latest.takenAt < (humidor.hygrometerChangedAt ?? "")) return "hygrometerChanged";

  const currentStatus = getRangeStatus(correctHumidity(latest.rawRh, humidor.offset), humidor);
  return currentStatus === getRangeStatus(latest.correctedRh, humidor)
    ? "current"
    : "offsetChanged";
}

export function createCareContext(
  overview: HumidorOverview,
  tasks: ReminderTask[],
  now: Date,
): CareContext {
  const ignoreFuture = (timestamp: string | null) =>
    timestamp && timestamp <= now.toISOString() ? timestamp : null;
  const humidor = {
    ...overview.humidor,
    hygrometerChangedAt: ignoreFuture(overview.humidor.hygrometerChangedAt),
  };
  const readingTask = getBuiltInTask(tasks, humidor.id, "reading");
  const readings = filterByHygrometer(listUsableReadings(overview, now), humidor);
  const latest = readings.at(-1);
  const freshSince = getWindowStart(now, STALE_INTERVAL_COUNT * readingTask.intervalDays);
  const validity = getValidity(humidor, latest, freshSince);

  return {
    ...overview,
    now,
    readings,
    freshSince,
    freshReadings: readings.filter(({ takenAt }) => takenAt >= freshSince),
    validity,
    currentReading: latest && validity === "current" ? latest : null,
    refilledAt: ignoreFuture(getBuiltInTask(tasks, humidor.id, "humidifier").lastDoneAt),
    readingTask,
    pendingSetupItems: getSetupChecklist(overview, tasks)
      .filter(({ isDone }) => !isDone)
      .map(({ name }) => name),
  };
}

/** True when the last refill came after `timestamp`, or too shortly before it to have had an effect. */
export function isRefillRecent({ refilledAt }: CareContext, timestamp: string): boolean {
  return refilledAt !== null && getElapsedDays(refilledAt, timestamp) < REFILL_EFFECT_DAYS;
}
