import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { CareContext } from "@/domain/guidance/context";
import type { Finding } from "@/domain/guidance/findings";
import { isInRange } from "@/domain/readings/history";
import type { Reading, TargetRange } from "@/domain/records";
import { isSeasoningInProgress, STEPS } from "@/domain/seasoning/transitions";

/** The most points above the range that need no removal of moisture. */
export const MAX_SLIGHT_EXCESS = 2;
const RECOVERY_DAYS = 7;

export function isTooHumid({ correctedRh }: Reading, { targetMax }: TargetRange): boolean {
  return correctedRh > targetMax + MAX_SLIGHT_EXCESS;
}

/**
 * True when the humidity is back in range within a week of the advice to take the humidifier out or
 * turn it down, with no refill since. Packs are never taken out.
 */
export function isRecoveringFromExcess({
  humidor,
  seasoning,
  readings,
  currentReading: latest,
  refilledAt,
}: CareContext): boolean {
  if (!latest || !isInRange(latest, humidor) || humidor.humidifierType === "packs") return false;
  if (isSeasoningInProgress(seasoning) && seasoning.currentStep < STEPS.stabilize) return false;

  const humidAt = readings.findLast((reading) => isTooHumid(reading, humidor))?.takenAt;
  return (
    !!humidAt &&
    humidAt > (refilledAt ?? "") &&
    differenceInCalendarDays(latest.takenAt, humidAt) <= RECOVERY_DAYS
  );
}

/** Applies to the first reading that is back in range. */
export function detectRecovery(context: CareContext): Finding | null {
  const previous = context.readings.at(-2);
  if (!previous || isInRange(previous, context.humidor) || !isRecoveringFromExcess(context))
    return null;
  return { type: "backInRange", evidence: null, remedy: "restoreHumidifier" };
}
