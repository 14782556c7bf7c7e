import { isSameDay } from "date-fns/isSameDay";

import type { Seasoning, SeasoningStep } from "@/domain/records";

export const SEASONING_STEPS: readonly SeasoningStep[] = [1, 2, 3, 4, 5];

export type SeasoningEvent =
  "start" | "pause" | "resume" | "completeStep" | "skipStep" | "undoStep";

export function createSeasoning(humidorId: string, timestamp: string): Seasoning {
  return {
    humidorId,
    state: "notStarted",
    currentStep: 1,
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
export function canUndoStep({ currentStep, finishedAt }: Seasoning, now: Date): boolean {
  return currentStep > 1 && (finishedAt === null || isSameDay(finishedAt, now));
}

function advanceStep(seasoning: Seasoning, timestamp: string): Seasoning {
  const nextStep = getNextStep(seasoning.currentStep);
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

/** Reverses `advanceStep`. The step gets its start time back, and with it its readings. */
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
      return isSeasoningInProgress(seasoning)
        ? seasoning
        : { ...createSeasoning(seasoning.humidorId, timestamp), state: "active" };
    case "pause":
      return isActive ? { ...seasoning, state: "paused" } : seasoning;
    case "resume":
      return seasoning.state === "paused" ? { ...seasoning, state: "active" } : seasoning;
    case "completeStep":
      return isActive ? completeStep(seasoning, timestamp) : seasoning;
    case "skipStep":
      return isActive ? advanceStep(seasoning, timestamp) : seasoning;
    case "undoStep":
      return undoStep(seasoning);
  }
}
