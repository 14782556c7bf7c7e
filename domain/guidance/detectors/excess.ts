import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { getElapsedDays } from "@/domain/dates";
import { type CareContext, REFILL_EFFECT_DAYS } from "@/domain/guidance/context";
import type { Evidence, Finding } from "@/domain/guidance/findings";
import { roundToDecimals } from "@/domain/numbers";
import { getRangeDistance, isInRange, listPastReadings } from "@/domain/readings/history";
import { detectRisingTrend, takeLastWhile } from "@/domain/readings/trends";
import type { Reading } from "@/domain/records";

import { MAX_SLIGHT_EXCESS } from "./recovery";

export const MOULD_RISK_RH = 75;

/** A refill can raise the humidity for this long. */
const SETTLING_DAYS = 7;

/** Returns the first reading of the longest suffix of `readings` above `thresholdRh`. */
function findFirstAbove(
  { readings, currentReading, seasoning }: CareContext,
  thresholdRh: number,
): Reading | undefined {
  // An active guide raises the humidity on purpose, and has its own limits.
  if (!currentReading || seasoning.state === "active") return undefined;
  return takeLastWhile(readings, ({ correctedRh }) => correctedRh > thresholdRh)[0];
}

export function detectMouldRisk(context: CareContext): Finding | null {
  const first = findFirstAbove(context, Math.max(MOULD_RISK_RH, context.humidor.targetMax));
  return first
    ? { type: "mouldRisk", evidence: { since: first.takenAt }, remedy: "removeMoisture" }
    : null;
}

export function detectHighHumidity(context: CareContext): Finding | null {
  const { humidor, currentReading: latest } = context;
  const first = findFirstAbove(context, humidor.targetMax);
  if (!first || !latest || detectMouldRisk(context)) return null;

  const evidence = {
    distance: getRangeDistance(latest.correctedRh, humidor),
    since: first.takenAt,
  };
  const dayCount = differenceInCalendarDays(latest.takenAt, first.takenAt);
  return evidence.distance <= MAX_SLIGHT_EXCESS && dayCount < SETTLING_DAYS
    ? { type: "slightlyHigh", evidence, remedy: "addNoWater" }
    : { type: "tooHumid", evidence, remedy: "removeMoisture" };
}

/** A rise is expected after a refill or a seasoning, and outside the range other findings apply. */
export function detectRise({
  humidor,
  seasoning,
  readings,
  currentReading,
  refilledAt,
}: CareContext): Finding | null {
  if (!currentReading || !isInRange(currentReading, humidor) || seasoning.state === "active")
    return null;
  const trend = detectRisingTrend(readings);
  if (!trend) return null;

  const isExplained = [refilledAt, seasoning.finishedAt].some(
    (timestamp) =>
      timestamp !== null && getElapsedDays(timestamp, trend.startedAt) < REFILL_EFFECT_DAYS,
  );
  return isExplained ? null : { type: "rising", evidence: trend, remedy: "addNoWater" };
}

/** Temperature is optional and unaffected by seasoning, so the last fresh one counts. */
export function findCurrentTemperature({
  recentReadings,
  freshSince,
  now,
}: CareContext): Evidence["tooWarm"] | null {
  const { tempC = null, takenAt = "" } =
    listPastReadings(recentReadings, now).findLast((reading) => reading.tempC !== null) ?? {};
  return tempC !== null && takenAt >= freshSince ? { tempC, takenAt } : null;
}

export function detectHighTemperature(context: CareContext): Finding | null {
  const evidence = findCurrentTemperature(context);
  // Rounding removes the error of a conversion from °F.
  if (!evidence || roundToDecimals(evidence.tempC - context.humidor.maxTempC, 2) <= 0) return null;
  return { type: "tooWarm", evidence, remedy: "lowerTemperature" };
}
