import { correctHumidity } from "@/domain/calibration";
import type { HumidorOverview, ReminderTask } from "@/domain/records";
import { STEPS } from "@/domain/seasoning/transitions";

import { assessHumidor, type Assessment } from "./assessment";
import type { CareContext } from "./context";
import type { Remedy } from "./findings";

/** The remedies that a refill reminder would contradict. */
const REMEDIES_WITHOUT_WATER: Remedy[] = [
  "addNoWater",
  "removeMoisture",
  "measureWhenSettled",
  "confirmReading",
  "waitForRefill",
  "removeDish",
  "removeHumidifier",
  "dryBeforeCigars",
  "keepLidClosed",
];

/** Under the reading's own offset or the current one, since either may be the right one. */
export function isAboveRange({ freshReadings, humidor }: CareContext): boolean {
  const latest = freshReadings.at(-1);
  if (!latest) return false;
  return (
    Math.max(latest.correctedRh, correctHumidity(latest.rawRh, humidor.offset)) > humidor.targetMax
  );
}

/** True while a refill would contradict the assessment, or a fresh reading above the range. */
export function isRefillUnneeded(
  overview: HumidorOverview,
  tasks: ReminderTask[],
  now: Date,
): boolean {
  const { state, method, currentStep } = overview.seasoning;
  // The humidifier is not in the box before its own step.
  if (state === "active" && method === "dish" && currentStep <= STEPS.humidifier)
    return currentStep < STEPS.humidifier;

  const { context, findings } = assessHumidor(overview, tasks, now);
  return (
    isAboveRange(context) || findings.some(({ remedy }) => REMEDIES_WITHOUT_WATER.includes(remedy))
  );
}

/** True when a finding asks for a refill, as the seasoning's humidifier step does. */
export function needsRefill({ findings, context }: Assessment): boolean {
  const isHumidifierStep = context.seasoning.currentStep === STEPS.humidifier;
  return findings.some(
    ({ remedy }) => remedy === "refill" || (remedy === "continueStep" && isHumidifierStep),
  );
}
