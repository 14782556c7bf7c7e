import type { CareContext } from "@/domain/guidance/context";
import type { Finding } from "@/domain/guidance/findings";
import { getPackProgress, isSeasoningWithPacks } from "@/domain/seasoning/packs";
import { getStepRemedy, isStalled } from "@/domain/seasoning/progress";
import { STEPS } from "@/domain/seasoning/transitions";

export function detectPackSeasoning({ seasoning, now }: CareContext): Finding | null {
  if (!isSeasoningWithPacks(seasoning)) return null;
  const { dayNumber, isComplete } = getPackProgress(seasoning, now);
  return {
    type: "packSeasoning",
    evidence: { dayNumber },
    remedy: isComplete ? "swapPacks" : "keepLidClosed",
  };
}

export function detectStall(context: CareContext): Finding | null {
  if (!context.currentReading || !isStalled(context)) return null;
  return { type: "stalled", evidence: null, remedy: "checkDishAndLid" };
}

export function detectSeasoningStep(context: CareContext): Finding | null {
  const { seasoning, validity } = context;
  if (seasoning.state !== "active" || seasoning.method !== "dish") return null;
  if (validity !== "current" && validity !== "missing") return null;
  return { type: "seasoningStep", evidence: null, remedy: getStepRemedy(context) };
}

/** From `targetMin` up, a step that is met or follows `STEPS.dish` has priority over a decline. */
export function detectStepOnTarget(context: CareContext): Finding | null {
  const { humidor, seasoning, currentReading } = context;
  if (!currentReading || currentReading.correctedRh < humidor.targetMin) return null;
  const finding = detectSeasoningStep(context);
  return finding?.remedy === "advanceStep" || seasoning.currentStep > STEPS.dish ? finding : null;
}

export function detectPausedSeasoning({ seasoning }: CareContext): Finding | null {
  if (seasoning.state !== "paused") return null;
  return { type: "seasoningPaused", evidence: null, remedy: "resumeSeasoning" };
}
