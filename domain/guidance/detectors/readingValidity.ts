import { correctHumidity } from "@/domain/calibration";
import { getElapsedDays } from "@/domain/dates";
import type { CareContext } from "@/domain/guidance/context";
import type { Finding, Remedy } from "@/domain/guidance/findings";
import type { SetupItem } from "@/domain/guidance/setupChecklist";
import {
  calculateHumidityChange,
  detectFallingTrend,
  type HumidityValues,
} from "@/domain/readings/trends";
import type { HumidorOverview, Reading } from "@/domain/records";
import { isSeasoningInProgress } from "@/domain/seasoning/transitions";

const MIN_SUSPECT_CHANGE = 15;
const SUSPECT_WINDOW_DAYS = 14;

const SETUP_REMEDIES: Record<SetupItem["name"], Remedy> = {
  calibration: "testHygrometer",
  seasoning: "seasonBox",
  reading: "takeReading",
  reminders: "takeReading",
};

function detectMissingReading({
  humidor,
  seasoning,
  pendingSetupItems,
}: CareContext): Finding | null {
  if (seasoning.method === "packs" && seasoning.state === "done") {
    return { type: "packSeasoningEnded", evidence: null, remedy: "measureAfterSwap" };
  }
  const [nextItem = "reading"] = pendingSetupItems;
  // A seasoning or a salt test in progress has a finding of its own.
  const isSetupInProgress = isSeasoningInProgress(seasoning) || humidor.saltTestStartedAt !== null;
  return isSetupInProgress
    ? null
    : { type: "startHere", evidence: null, remedy: SETUP_REMEDIES[nextItem] };
}

/** Reports why there is no current reading. */
export function detectInvalidReading(context: CareContext): Finding | null {
  const { readings, validity, humidor } = context;
  const latest = readings.at(-1);
  if (!latest) return detectMissingReading(context);

  const remedy = "takeReading";
  if (validity === "stale") {
    const evidence = { takenAt: latest.takenAt, wasFalling: detectFallingTrend(readings) !== null };
    return { type: "staleReading", evidence, remedy };
  }
  if (validity === "offsetChanged") {
    const currentRh = correctHumidity(latest.rawRh, humidor.offset);
    return { type: "offsetChanged", evidence: { savedRh: latest.correctedRh, currentRh }, remedy };
  }
  return validity === "hygrometerChanged" ? { type: validity, evidence: null, remedy } : null;
}

/**
 * Returns the last of `earlierReadings` if `candidate` is implausibly far from it. A return to the
 * level before that reading is plausible, and so is any change that a seasoning explains.
 */
export function findContradictingReading(
  candidate: HumidityValues & { takenAt: string },
  earlierReadings: Reading[],
  { seasoning, humidor }: HumidorOverview,
): Reading | null {
  const comparableReadings = earlierReadings
    .slice(-2)
    .filter(
      ({ takenAt }) =>
        getElapsedDays(takenAt, candidate.takenAt) <= SUSPECT_WINDOW_DAYS &&
        takenAt >= (seasoning.finishedAt ?? "") &&
        takenAt >= (humidor.hygrometerChangedAt ?? ""),
    );
  const isSuspectChange = (reading: Reading) =>
    Math.abs(calculateHumidityChange(reading, candidate)) >= MIN_SUSPECT_CHANGE;
  if (seasoning.state === "active" || !comparableReadings.every(isSuspectChange)) return null;
  return comparableReadings.at(-1) ?? null;
}

export function detectSuspectReading(context: CareContext): Finding | null {
  const latest = context.currentReading;
  const previous =
    latest && findContradictingReading(latest, context.readings.slice(0, -1), context);
  return previous
    ? { type: "suspectReading", evidence: { previous, latest }, remedy: "correctReading" }
    : null;
}
