import { getElapsedDays } from "@/domain/dates";
import { type CareContext, isRefillRecent } from "@/domain/guidance/context";
import type { Finding, Remedy } from "@/domain/guidance/findings";
import { getRangeDistance, isInUpperHalf } from "@/domain/readings/history";
import {
  detectFallingTrend,
  detectSlowDecline,
  detectSuddenDrop,
  detectTemperatureHint,
  takeLastWhile,
  type Trend,
} from "@/domain/readings/trends";
import type { Reading } from "@/domain/records";
import { isSeasoningInProgress, STEPS } from "@/domain/seasoning/transitions";

import { detectSuspectReading } from "./readingValidity";
import { isRecoveringFromExcess, isTooHumid } from "./recovery";

/** Within this period, a refill without effect indicates a leak, not an empty humidifier. */
export const LEAK_WINDOW_DAYS = 14;

function needsFirstSeasoning({ humidor, readings, pendingSetupItems }: CareContext): boolean {
  return (
    pendingSetupItems.includes("seasoning") &&
    readings.every(({ correctedRh }) => correctedRh < humidor.targetMin)
  );
}

function hasRefillFailed({ humidor, readings, refilledAt }: CareContext, latest: Reading): boolean {
  if (refilledAt === null || getElapsedDays(refilledAt, latest.takenAt) > LEAK_WINDOW_DAYS)
    return false;
  return readings.every(
    ({ takenAt, correctedRh }) => takenAt < refilledAt || correctedRh < humidor.targetMin,
  );
}

function chooseSeasoningRemedy(
  { humidor, seasoning }: CareContext,
  latest: Reading,
): Remedy | null {
  if (seasoning.method !== "dish" || !isSeasoningInProgress(seasoning)) return null;
  const hasHumidifier = seasoning.currentStep > STEPS.dish;

  if (seasoning.state === "paused") {
    return hasHumidifier || latest.correctedRh > humidor.targetMax ? null : "checkDishAndLid";
  }
  if (!hasHumidifier) return "checkDishAndLid";
  const isExpected =
    seasoning.currentStep === STEPS.humidifier || latest.correctedRh >= humidor.targetMin;
  return isExpected ? "followGuide" : null;
}

function chooseRemedy(context: CareContext, latest: Reading): Remedy {
  const seasoningRemedy = chooseSeasoningRemedy(context, latest);
  if (seasoningRemedy) return seasoningRemedy;
  if (detectSuspectReading(context)) return "confirmReading";
  if (detectTemperatureHint(context.readings)) return "measureWhenSettled";
  if (isInUpperHalf(latest, context.humidor)) return "addNoWater";
  if (isRefillRecent(context, latest.takenAt)) return "waitForRefill";
  if (isRecoveringFromExcess(context)) return "restoreHumidifier";
  if (needsFirstSeasoning(context)) return "seasonBox";
  return hasRefillFailed(context, latest) ? "checkSeal" : "refill";
}

/** A decline is over once a later refill has taken effect and the humidity has held since. */
function findOngoingDecline(context: CareContext, latest: Reading): Trend | null {
  const decline = detectSlowDecline(context.readings, context.humidor);
  const isRefilledSince = decline !== null && decline.endedAt < (context.refilledAt ?? "");
  return isRefilledSince && !isRefillRecent(context, latest.takenAt) ? null : decline;
}

export function detectDryness(context: CareContext): Finding | null {
  const { humidor, seasoning, readings, currentReading: latest } = context;
  if (!latest) return null;
  const remedy = chooseRemedy(context, latest);

  const trend = detectFallingTrend(readings);
  if (trend) return { type: "falling", evidence: trend, remedy };
  const decline = findOngoingDecline(context, latest);
  if (decline) return { type: "slowlyDrying", evidence: decline, remedy };
  // A drop from too humid towards the range is the intended result of the advice.
  const isIntended =
    latest.correctedRh >= humidor.targetMin &&
    readings.slice(-2).some((reading) => isTooHumid(reading, humidor));
  const drop = !isIntended && detectSuddenDrop(readings);
  if (drop) return { type: "dropped", evidence: drop, remedy };

  // During an active seasoning, readings below `targetMin` are expected.
  const [firstBelow] = takeLastWhile(
    readings,
    ({ correctedRh }) => correctedRh < humidor.targetMin,
  );
  if (!firstBelow || seasoning.state === "active") return null;
  const distance = getRangeDistance(latest.correctedRh, humidor);
  return { type: "tooDry", evidence: { distance, since: firstBelow.takenAt }, remedy };
}
