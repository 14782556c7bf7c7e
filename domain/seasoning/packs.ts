import { addDays } from "date-fns/addDays";

import type { Seasoning } from "@/domain/records";

import { getStepDayNumber } from "./transitions";

export const PACK_SEASONING_DAYS = 14;

export function isSeasoningWithPacks({ state, method }: Seasoning): boolean {
  return state === "active" && method === "packs";
}

export function getPackSeasoningEnd({ stepStartedAt }: Seasoning): Date {
  return addDays(stepStartedAt, PACK_SEASONING_DAYS);
}

/** During a pause, the progress is calculated at `pausedAt`. */
export function getPackProgress(seasoning: Seasoning, now: Date) {
  const time = seasoning.pausedAt ? new Date(seasoning.pausedAt) : now;
  return {
    dayNumber: Math.min(PACK_SEASONING_DAYS, getStepDayNumber(seasoning, time)),
    isComplete: time >= getPackSeasoningEnd(seasoning),
  };
}
