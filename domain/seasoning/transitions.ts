import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";

import type { Seasoning, SeasoningStep } from "@/domain/records";

export const STEPS = { wipe: 1, dish: 2, humidifier: 3, stabilize: 4, finish: 5 } as const;
export const SEASONING_STEPS: readonly SeasoningStep[] = Object.values(STEPS);

export type SeasoningEvent =
  | "start"
  | "startWithPacks"
  | "cancel"
  | "pause"
  | "resume"
  | "completeStep"
  | "skipStep"
  | "undoStep";

export function createSeasoning(humidorId: string, timestamp: string): Seasoning {
  return {
    humidorId,
    state: "notStarted",
    currentStep: STEPS.wipe,
    stepStartedAt: timestamp,
    completedSteps: [],
    startedAt: timestamp,
    earlierStepStarts: [],
    finishedAt: null,
    method: "dish",
    pausedAt: null,
    reminderTime: null,
    isRepeat: false,
  };
}

export function isSeasoningInProgress({ state }: Seasoning): boolean {
  return state === "active" || state === "paused";
}

export function getNextStep(step: SeasoningStep): SeasoningStep | undefined {
  return SEASONING_STEPS.find((candidate) => candidate === step + 1);
}

export function getStepState(
  seasoning: Seasoning,
  step: SeasoningStep,
): "completed" | "skipped" | "current" | "upcoming" {
  if (seasoning.completedSteps.includes(step)) return "completed";
  if (step < seasoning.currentStep) return "skipped";
  return step === seasoning.currentStep ? "current" : "upcoming";
}

/** A finished seasoning can be reopened only on the day it was finished. */
export function canReopen({ finishedAt }: Seasoning, now: Date): boolean {
  return finishedAt !== null && isSameDay(finishedAt, now);
}

export function needsDailyReadings(step: SeasoningStep): boolean {
  return step === STEPS.dish || step === STEPS.stabilize;
}

/** Returns the local day of the current step at `time`, counting from 1. */
export function getStepDayNumber({ stepStartedAt }: Seasoning, time: Date | string): number {
  return Math.max(0, differenceInCalendarDays(time, stepStartedAt)) + 1;
}

/** Clears the progress, and preserves `reminderTime`. */
function resetSeasoning(
  { humidorId, state, isRepeat, reminderTime }: Seasoning,
  timestamp: string,
): Seasoning {
  return {
    ...createSeasoning(humidorId, timestamp),
    reminderTime,
    isRepeat: isRepeat || state === "done",
  };
}

/** The pack method counts only the days outside a pause. */
function resumeSeasoning(seasoning: Seasoning, now: Date): Seasoning {
  const { method, pausedAt } = seasoning;
  const pauseMs =
    method === "packs" && pausedAt ? Math.max(0, now.getTime() - Date.parse(pausedAt)) : 0;
  const stepStartedAt = new Date(Date.parse(seasoning.stepStartedAt) + pauseMs).toISOString();
  return { ...seasoning, state: "active", pausedAt: null, stepStartedAt };
}

function advanceStep(seasoning: Seasoning, timestamp: string): Seasoning {
  const nextStep = seasoning.method === "dish" && getNextStep(seasoning.currentStep);
  if (!nextStep) return { ...seasoning, state: "done", finishedAt: timestamp };
  return {
    ...seasoning,
    currentStep: nextStep,
    stepStartedAt: timestamp,
    earlierStepStarts: [...seasoning.earlierStepStarts, seasoning.stepStartedAt],
  };
}

function completeStep(seasoning: Seasoning, timestamp: string): Seasoning {
  const completedSteps = [...seasoning.completedSteps, seasoning.currentStep];
  return advanceStep({ ...seasoning, completedSteps }, timestamp);
}

/** Reverses `advanceStep`. Restores `stepStartedAt`, which selects the step's readings. */
function undoStep(seasoning: Seasoning): Seasoning {
  const { state, currentStep, completedSteps, earlierStepStarts } = seasoning;
  const step =
    state === "done"
      ? currentStep
      : SEASONING_STEPS.find((candidate) => candidate === currentStep - 1);
  if (!step) return seasoning;
  return {
    ...seasoning,
    state: state === "done" ? "active" : state,
    currentStep: step,
    stepStartedAt: earlierStepStarts[step - 1] ?? seasoning.stepStartedAt,
    completedSteps: completedSteps.filter((completedStep) => completedStep < step),
    earlierStepStarts: earlierStepStarts.slice(0, step - 1),
    finishedAt: null,
  };
}

/** Returns `seasoning` unchanged when `event` does not apply to its state. */
export function applySeasoningEvent(
  seasoning: Seasoning,
  event: SeasoningEvent,
  now: Date,
): Seasoning {
  const timestamp = now.toISOString();
  const isActive = seasoning.state === "active";
  switch (event) {
    case "start":
    case "startWithPacks":
      if (isSeasoningInProgress(seasoning)) return seasoning;
      return {
        ...resetSeasoning(seasoning, timestamp),
        state: "active",
        method: event === "start" ? "dish" : "packs",
      };
    case "cancel":
      return isSeasoningInProgress(seasoning) ? resetSeasoning(seasoning, timestamp) : seasoning;
    case "pause":
      return isActive ? { ...seasoning, state: "paused", pausedAt: timestamp } : seasoning;
    case "resume":
      return seasoning.state === "paused" ? resumeSeasoning(seasoning, now) : seasoning;
    case "completeStep":
      return isActive ? completeStep(seasoning, timestamp) : seasoning;
    case "skipStep":
      return isActive ? advanceStep(seasoning, timestamp) : seasoning;
    case "undoStep":
      return undoStep(seasoning);
  }
}
