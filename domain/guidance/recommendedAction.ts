import { getSaltTestEnd, isSaltTestReady, needsCalibration } from "@/domain/calibration";
import { toLocalDate } from "@/domain/dates";
import {
  getRangeDistance,
  getRangeStatus,
  getWindowStart,
  isInRange,
} from "@/domain/readings/history";
import {
  type Decline,
  detectFallingTrend,
  detectSlowDecline,
  detectTemperatureHint,
  type TemperatureHint,
} from "@/domain/readings/trends";
import type { HumidorOverview, Reading, ReminderTask, SeasoningStep } from "@/domain/records";
import { detectStall, getStepProgress, type StepProgress } from "@/domain/seasoning/progress";
import { isSeasoningInProgress } from "@/domain/seasoning/transitions";

/** Decides the advice for a falling trend or a slow decline. */
export type DeclineSituation =
  "noHumidifier" | "refilled" | "stillHumid" | "settling" | "dryHumidifier";

export interface FallingAction extends Decline {
  type: "falling";
  situation: DeclineSituation;
  temperatureHint: TemperatureHint | null;
}

export type RecommendedAction =
  | { type: "soakRunning"; startedAt: string }
  | { type: "stalled" }
  | FallingAction
  | { type: "slowDecline"; dropPoints: number; situation: DeclineSituation }
  | { type: "saltTestRunning"; endsAt: Date }
  | { type: "saltTestReady" }
  | { type: "seasoning"; step: SeasoningStep; progress: StepProgress }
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

function getDeclineSituation(
  { humidor, seasoning, recentReadings }: HumidorOverview,
  refilledAt: string | null,
): DeclineSituation {
  const latest = recentReadings.at(-1);
  const isSeasoning = isSeasoningInProgress(seasoning);
  if (!latest) throw new Error(`A decline requires readings: humidorId=${humidor.id}`);
  if (isSeasoning && seasoning.currentStep <= 2) return "noHumidifier";
  if (refilledAt && refilledAt > latest.takenAt) return "refilled";
  if (latest.correctedRh >= humidor.targetMax) return "stillHumid";
  return isSeasoning && isInRange(latest, humidor) ? "settling" : "dryHumidifier";
}

/** `refilledAt` is the humidifier task's `lastDoneAt`. */
export function getTrendWarning(
  overview: HumidorOverview,
  refilledAt: string | null,
): ReadingHints["warning"] {
  if (detectStall(overview)) return { type: "stalled" };
  const trend = detectFallingTrend(overview.recentReadings);
  if (!trend) return null;
  return {
    type: "falling",
    ...trend,
    situation: getDeclineSituation(overview, refilledAt),
    temperatureHint: detectTemperatureHint(overview.recentReadings),
  };
}

/** Returns null when no hint fires, or when the saved reading is not the latest. */
export function getReadingHints(
  overview: HumidorOverview,
  savedReadingId: string,
  refilledAt: string | null,
): ReadingHints | null {
  if (overview.recentReadings.at(-1)?.id !== savedReadingId) return null;
  const temperatureHint = detectTemperatureHint(overview.recentReadings);
  const warning = getTrendWarning(overview, refilledAt);
  return temperatureHint || warning ? { temperatureHint, warning } : null;
}

/** Returns the one thing to do next for a humidor: the first rule that matches. */
export function getRecommendedAction(
  overview: HumidorOverview,
  { readingTask, refilledAt }: { readingTask: ReminderTask; refilledAt: string | null },
  now: Date,
): RecommendedAction {
  const { humidor, seasoning, openSoak, recentReadings } = overview;
  if (openSoak) return { type: "soakRunning", startedAt: openSoak.startedAt };

  const trendWarning = getTrendWarning(overview, refilledAt);
  if (trendWarning) return trendWarning;

  const slowDecline = detectSlowDecline(recentReadings, humidor);
  if (slowDecline) {
    const { dropPoints } = slowDecline;
    return {
      type: "slowDecline",
      dropPoints,
      situation: getDeclineSituation(overview, refilledAt),
    };
  }

  if (isSaltTestReady(humidor.saltTestStartedAt, now)) return { type: "saltTestReady" };
  if (humidor.saltTestStartedAt) {
    return { type: "saltTestRunning", endsAt: getSaltTestEnd(humidor.saltTestStartedAt) };
  }

  if (isSeasoningInProgress(seasoning)) {
    return {
      type: "seasoning",
      step: seasoning.currentStep,
      progress: getStepProgress(overview, refilledAt, now),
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
