import { getSaltTestEnd, needsCalibration } from "./calibration";
import { toLocalDate } from "./dates";
import { getRangeDistance, getRangeStatus, getWindowStart } from "./history";
import type { HumidorOverview, Reading, ReminderTask, SeasoningStep } from "./records";
import { detectStall } from "./seasoningProgress";
import { isSeasoningInProgress } from "./seasoningTransitions";
import {
  type Decline,
  detectFallingTrend,
  detectSlowDecline,
  detectTemperatureHint,
  type TemperatureHint,
} from "./trends";

export interface FallingAction extends Decline {
  type: "falling";
  /** `noHumidifier`: seasoning steps 1 and 2. `stillHumid`: at or above `targetMax`. */
  situation: "noHumidifier" | "stillHumid" | "dryHumidifier";
  temperatureHint: TemperatureHint | null;
}

export type RecommendedAction =
  | { type: "soakRunning"; startedAt: string }
  | { type: "stalled" }
  | FallingAction
  | { type: "slowDecline"; dropPoints: number; hasHumidifier: boolean }
  | { type: "saltTestRunning"; endsAt: Date }
  | { type: "saltTestReady" }
  | { type: "seasoning"; step: SeasoningStep; isPaused: boolean }
  | { type: "noReading" }
  | { type: "staleReading" }
  | { type: "outOfRange"; status: "below" | "above"; distance: number }
  | { type: "untestedHygrometer" }
  | { type: "steady"; isReadingDue: boolean };

/** What the sheet shows after a reading is saved. */
export interface ReadingHints {
  temperatureHint: TemperatureHint | null;
  warning: { type: "stalled" } | FallingAction | null;
}

/** True when `reading` is older than twice the reading task's interval. */
export function isReadingStale(reading: Reading, readingTask: ReminderTask, now: Date): boolean {
  return reading.takenAt < getWindowStart(now, 2 * readingTask.intervalDays);
}

/** False in seasoning steps 1 and 2, before the humidifier is soaked. */
function hasHumidifier({ seasoning }: HumidorOverview): boolean {
  return !isSeasoningInProgress(seasoning) || seasoning.currentStep > 2;
}

function getFallingSituation(overview: HumidorOverview): FallingAction["situation"] {
  const latest = overview.recentReadings.at(-1);
  if (!hasHumidifier(overview)) return "noHumidifier";
  return latest && latest.correctedRh >= overview.humidor.targetMax
    ? "stillHumid"
    : "dryHumidifier";
}

export function getTrendWarning(overview: HumidorOverview): ReadingHints["warning"] {
  if (detectStall(overview)) return { type: "stalled" };
  const trend = detectFallingTrend(overview.recentReadings);
  if (!trend) return null;
  return {
    type: "falling",
    ...trend,
    situation: getFallingSituation(overview),
    temperatureHint: detectTemperatureHint(overview.recentReadings),
  };
}

/** Returns null when no hint fires, or when the saved reading is not the latest. */
export function getReadingHints(
  overview: HumidorOverview,
  savedReadingId: string,
): ReadingHints | null {
  if (overview.recentReadings.at(-1)?.id !== savedReadingId) return null;
  const temperatureHint = detectTemperatureHint(overview.recentReadings);
  const warning = getTrendWarning(overview);
  return temperatureHint || warning ? { temperatureHint, warning } : null;
}

/** Returns the one thing to do next for a humidor: the first rule that matches. */
export function getRecommendedAction(
  overview: HumidorOverview,
  readingTask: ReminderTask,
  now: Date,
): RecommendedAction {
  const { humidor, seasoning, openSoak, recentReadings } = overview;
  if (openSoak) return { type: "soakRunning", startedAt: openSoak.startedAt };

  const trendWarning = getTrendWarning(overview);
  if (trendWarning) return trendWarning;

  const slowDecline = detectSlowDecline(recentReadings, humidor);
  if (slowDecline) {
    const { dropPoints } = slowDecline;
    return { type: "slowDecline", dropPoints, hasHumidifier: hasHumidifier(overview) };
  }

  if (humidor.saltTestStartedAt) {
    const endsAt = getSaltTestEnd(humidor.saltTestStartedAt);
    return endsAt <= now ? { type: "saltTestReady" } : { type: "saltTestRunning", endsAt };
  }

  if (isSeasoningInProgress(seasoning)) {
    return {
      type: "seasoning",
      step: seasoning.currentStep,
      isPaused: seasoning.state === "paused",
    };
  }

  const latest = recentReadings.at(-1);
  if (!latest) return { type: "noReading" };
  if (isReadingStale(latest, readingTask, now)) return { type: "staleReading" };

  const status = getRangeStatus(latest.correctedRh, humidor);
  if (status !== "inRange") {
    return { type: "outOfRange", status, distance: getRangeDistance(latest.correctedRh, humidor) };
  }

  if (needsCalibration(humidor)) return { type: "untestedHygrometer" };
  return { type: "steady", isReadingDue: readingTask.nextDueDate <= toLocalDate(now) };
}
