import { getElapsedHours } from "@/domain/dates";
import { isInRange } from "@/domain/readings/history";
import { detectFallingTrend, getCurrentSeries, takeLastWhile } from "@/domain/readings/trends";
import type { HumidorOverview, Reading } from "@/domain/records";

export const DISH_STEP_TARGET_RH = 70;
const WIPE_STEP_HOURS = 24;
const STABLE_HOURS = 48;
const STALL_WINDOW_HOURS = 72;
const MAX_STALL_SPREAD = 1;
const MIN_RISE_POINTS = 2;
const MIN_ABOVE_RANGE_READING_COUNT = 2;

export type StepProgress = "paused" | "met" | "tooHumid" | "inProgress";
export type SeasoningStatus = "stalled" | "inRange" | "targetReached" | "rising" | "measuring";

/** Returns the current series' readings saved since the step began, whatever their `takenAt`. */
export function getStepReadings({ recentReadings, seasoning }: HumidorOverview): Reading[] {
  return getCurrentSeries(recentReadings).filter(
    (reading) => reading.duringSeasoning && reading.createdAt >= seasoning.stepStartedAt,
  );
}

function getStepTargetRh({ seasoning, humidor }: HumidorOverview): number | null {
  if (seasoning.currentStep === 2) return DISH_STEP_TARGET_RH;
  return seasoning.currentStep === 4 ? humidor.targetMin : null;
}

/** The window starts at the newest of `earlierReadings` that is 72 h or more before `reading`. */
function isWindowFlat(earlierReadings: Reading[], reading: Reading): boolean {
  const startIndex = earlierReadings.findLastIndex(
    (earlier) => getElapsedHours(earlier.takenAt, reading.takenAt) >= STALL_WINDOW_HOURS,
  );
  if (startIndex === -1) return false;
  const values = [...earlierReadings.slice(startIndex), reading].map(
    ({ correctedRh }) => correctedRh,
  );
  return Math.max(...values) - Math.min(...values) <= MAX_STALL_SPREAD;
}

/**
 * A stall begins at a reading below the step's target whose window is flat. It ends at a reading
 * that reaches the target, or is 2 or more points above the lowest one since the stall began.
 */
export function detectStall(overview: HumidorOverview): boolean {
  const targetRh = getStepTargetRh(overview);
  if (overview.seasoning.state !== "active" || targetRh === null) return false;

  const readings = getStepReadings(overview);
  let isStalled = false;
  let lowestRh = 0;
  for (const [index, reading] of readings.entries()) {
    if (reading.correctedRh >= targetRh) {
      isStalled = false;
    } else if (isStalled) {
      lowestRh = Math.min(lowestRh, reading.correctedRh);
      isStalled = reading.correctedRh < lowestRh + MIN_RISE_POINTS;
    } else {
      lowestRh = reading.correctedRh;
      isStalled = isWindowFlat(readings.slice(0, index), reading);
    }
  }
  return isStalled;
}

export function getSeasoningStatus(overview: HumidorOverview): SeasoningStatus {
  if (detectStall(overview)) return "stalled";

  const readings = getStepReadings(overview);
  const first = readings[0];
  const latest = readings.at(-1);
  if (!first || !latest) return "measuring";

  const isLatestInRange = isInRange(latest, overview.humidor);
  const isOnTarget =
    overview.seasoning.currentStep === 2
      ? latest.correctedRh >= DISH_STEP_TARGET_RH
      : isLatestInRange;
  if (isOnTarget) return isLatestInRange ? "inRange" : "targetReached";

  const hasRisen = latest.correctedRh - first.correctedRh >= MIN_RISE_POINTS;
  return hasRisen && !detectFallingTrend(overview.recentReadings) ? "rising" : "measuring";
}

function isStableInRange(overview: HumidorOverview): boolean {
  const run = takeLastWhile(getStepReadings(overview), (reading) =>
    isInRange(reading, overview.humidor),
  );
  const first = run[0];
  const latest = run.at(-1);
  return !!first && !!latest && getElapsedHours(first.takenAt, latest.takenAt) >= STABLE_HOURS;
}

export function isStepMet(
  overview: HumidorOverview,
  refilledAt: string | null,
  now: Date,
): boolean {
  const { currentStep, stepStartedAt } = overview.seasoning;
  switch (currentStep) {
    case 1:
      return getElapsedHours(stepStartedAt, now.toISOString()) >= WIPE_STEP_HOURS;
    case 2:
      return (getStepReadings(overview).at(-1)?.correctedRh ?? 0) >= DISH_STEP_TARGET_RH;
    case 3:
      return refilledAt !== null && refilledAt >= stepStartedAt;
    case 4:
      return isStableInRange(overview);
    case 5:
      return false;
  }
}

/** True when step 4 stays above the range, so that the dish adds too much moisture. */
export function shouldRemoveDishEarly(overview: HumidorOverview): boolean {
  if (overview.seasoning.currentStep !== 4) return false;
  const run = takeLastWhile(
    getStepReadings(overview),
    (reading) => reading.correctedRh > overview.humidor.targetMax,
  );
  return run.length >= MIN_ABOVE_RANGE_READING_COUNT;
}

export function getStepProgress(
  overview: HumidorOverview,
  refilledAt: string | null,
  now: Date,
): StepProgress {
  if (overview.seasoning.state === "paused") return "paused";
  if (isStepMet(overview, refilledAt, now)) return "met";
  return shouldRemoveDishEarly(overview) ? "tooHumid" : "inProgress";
}
