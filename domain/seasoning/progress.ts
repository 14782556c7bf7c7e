import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";

import { getElapsedDays, getElapsedHours } from "@/domain/dates";
import { type CareContext, isRefillRecent } from "@/domain/guidance/context";
import { getRangeStatus, isInRange } from "@/domain/readings/history";
import { alignReadings, detectFallingTrend, takeLastWhile } from "@/domain/readings/trends";
import type { Reading } from "@/domain/records";

import { isSeriesStalled, MIN_RISE_POINTS } from "./stall";
import { getStepDayNumber, needsDailyReadings, STEPS } from "./transitions";

export const DISH_STEP_TARGET_RH = 70;
/** The air reaches the target within hours, and the wood not before this day of the step. */
export const DISH_STEP_MIN_DAY = 3;
const WIPE_STEP_HOURS = 24;
export const STABLE_DAYS = 2;
const DAYS_WITHOUT_DISH = 2;

export type StepRemedy =
  | "continueStep"
  | "takeDailyReading"
  | "waitForWood"
  | "advanceStep"
  | "removeDish"
  | "removeHumidifier"
  | "waitForRange"
  | "dryBeforeCigars"
  | "addCigars";

export type SeasoningStatus =
  "stalled" | "inRange" | "targetReached" | "above" | "falling" | "rising" | "measuring";

/** Returns the readings saved since the step began, whatever their `takenAt`. */
function getStepReadings({ readings, seasoning }: CareContext): Reading[] {
  return readings.filter((reading) => reading.createdAt >= seasoning.stepStartedAt);
}

export function isStalled(context: CareContext): boolean {
  const { state, currentStep } = context.seasoning;
  if (state !== "active" || !needsDailyReadings(currentStep)) return false;
  const targetRh = currentStep === STEPS.dish ? DISH_STEP_TARGET_RH : context.humidor.targetMin;
  return isSeriesStalled(getStepReadings(context), targetRh);
}

export function getSeasoningStatus(context: CareContext): SeasoningStatus {
  const { humidor, seasoning, readings, currentReading } = context;
  if (!currentReading) return "measuring";
  if (isStalled(context)) return "stalled";

  const rangeStatus = getRangeStatus(currentReading.correctedRh, humidor);
  if (seasoning.currentStep === STEPS.dish) {
    if (currentReading.correctedRh >= DISH_STEP_TARGET_RH)
      return rangeStatus === "inRange" ? "inRange" : "targetReached";
  } else if (rangeStatus !== "below") {
    return rangeStatus;
  }

  if (detectFallingTrend(readings)) return "falling";
  const [first] = alignReadings(getStepReadings(context));
  return first && currentReading.correctedRh - first.alignedRh >= MIN_RISE_POINTS
    ? "rising"
    : "measuring";
}

/** False on the step's first day, when its own instruction comes first. */
function isDailyReadingDue({ seasoning, readings, now }: CareContext): boolean {
  const latest = readings.at(-1);
  return getStepDayNumber(seasoning, now) > 1 && !(latest && isSameDay(latest.takenAt, now));
}

function getWipeRemedy({ seasoning, now }: CareContext): StepRemedy {
  const elapsedHours = getElapsedHours(seasoning.stepStartedAt, now.toISOString());
  return elapsedHours >= WIPE_STEP_HOURS ? "advanceStep" : "continueStep";
}

function getDishRemedy(context: CareContext): StepRemedy {
  const latest = getStepReadings(context).at(-1);
  const isOnTarget = !!latest && latest.correctedRh >= DISH_STEP_TARGET_RH;
  if (isOnTarget && getStepDayNumber(context.seasoning, latest.takenAt) >= DISH_STEP_MIN_DAY)
    return "advanceStep";
  if (isDailyReadingDue(context)) return "takeDailyReading";
  return isOnTarget ? "waitForWood" : "continueStep";
}

/** A refill shortly before the step counts, since a second one would overfill the humidifier. */
function getHumidifierRemedy(context: CareContext): StepRemedy {
  return isRefillRecent(context, context.seasoning.stepStartedAt) ? "advanceStep" : "continueStep";
}

/** Applies from the step's second reading in a row above the range. */
function findExcessRemedy(context: CareContext): StepRemedy | null {
  const run = takeLastWhile(
    getStepReadings(context),
    ({ correctedRh }) => correctedRh > context.humidor.targetMax,
  );
  const second = run[1];
  const latest = run.at(-1);
  if (!second || !latest) return null;
  return differenceInCalendarDays(latest.takenAt, second.takenAt) >= DAYS_WITHOUT_DISH
    ? "removeHumidifier"
    : "removeDish";
}

function getStabilizeRemedy(context: CareContext): StepRemedy {
  const { humidor } = context;
  const readings = getStepReadings(context);
  const latest = readings.at(-1);
  const [firstInRange] = takeLastWhile(readings, (reading) => isInRange(reading, humidor));

  if (latest && firstInRange && getElapsedDays(firstInRange.takenAt, latest.takenAt) >= STABLE_DAYS)
    return "advanceStep";
  return (
    findExcessRemedy(context) ?? (isDailyReadingDue(context) ? "takeDailyReading" : "continueStep")
  );
}

function getFinishRemedy(context: CareContext): StepRemedy {
  const { currentReading, humidor } = context;
  if (findExcessRemedy(context) === "removeHumidifier") return "dryBeforeCigars";
  return currentReading && isInRange(currentReading, humidor) ? "addCigars" : "waitForRange";
}

/** Returns the remedy for `seasoning.currentStep`. */
export function getStepRemedy(context: CareContext): StepRemedy {
  switch (context.seasoning.currentStep) {
    case STEPS.wipe:
      return getWipeRemedy(context);
    case STEPS.dish:
      return getDishRemedy(context);
    case STEPS.humidifier:
      return getHumidifierRemedy(context);
    case STEPS.stabilize:
      return getStabilizeRemedy(context);
    case STEPS.finish:
      return getFinishRemedy(context);
  }
}
