import * as fc from "fast-check";

import { findConsistencyProblem } from "@/domain/exports/dataConsistency";
import { applySeasoningEvent, isSeasoningInProgress } from "@/domain/seasoning/transitions";
import { buildAppData, buildHumidor, buildSeasoning } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

function buildStep(currentStep, state = "active") {
  return buildSeasoning({
    state,
    currentStep,
    startedAt: getTimestamp({ days: -9 }),
    stepStartedAt: getTimestamp({ days: -2 }),
  });
}

function applyEvents(seasoning, ...events) {
  return events.reduce(
    (result, event) => applySeasoningEvent(result, event, DEFAULT_NOW),
    seasoning,
  );
}

it.each(["notStarted", "done"])("starts at step 1 from the state %s", (state) => {
  expect(applyEvents(buildStep(state === "done" ? 5 : 1, state), "start")).toMatchObject({
    state: "active",
    currentStep: 1,
    completedSteps: [],
    startedAt: getTimestamp(),
    stepStartedAt: getTimestamp(),
    finishedAt: null,
  });
});

it("keeps the step and its start time on pause", () => {
  expect(applyEvents(buildStep(2), "pause")).toEqual({
    ...buildStep(2, "paused"),
    pausedAt: getTimestamp(),
  });
});

it("resumes at the same step with the same stepStartedAt", () => {
  expect(applyEvents(buildStep(2, "paused"), "resume")).toEqual(buildStep(2));
});

it("starts the next step when one is completed", () => {
  expect(applyEvents(buildStep(2), "completeStep")).toMatchObject({
    currentStep: 3,
    completedSteps: [1, 2],
    stepStartedAt: getTimestamp(),
  });
});

it("does not list a skipped step as completed", () => {
  expect(applyEvents(buildStep(1), "skipStep")).toMatchObject({
    currentStep: 2,
    completedSteps: [],
  });
});

it("finishes a seasoning with packs in one step", () => {
  expect(applyEvents(buildStep(1, "notStarted"), "startWithPacks", "completeStep")).toMatchObject({
    state: "done",
    method: "packs",
  });
});

it("is done after step 5", () => {
  expect(applyEvents(buildStep(5), "completeStep")).toMatchObject({
    state: "done",
    completedSteps: [1, 2, 3, 4, 5],
    finishedAt: getTimestamp(),
  });
});

it.each([1, 2, 3, 4, 5])("restores step %d with its start time on undo", (step) => {
  expect(applyEvents(buildStep(step), "completeStep", "undoStep")).toEqual(buildStep(step));
});

it.each([
  ["start", "active", 2],
  ["start", "paused", 2],
  ["pause", "done", 5],
  ["resume", "notStarted", 1],
  ["completeStep", "paused", 2],
  ["completeStep", "done", 5],
  ["skipStep", "notStarted", 1],
  ["undoStep", "active", 1],
])("ignores %s in the state %s at step %d", (event, state, step) => {
  expect(applyEvents(buildStep(step, state), event)).toEqual(buildStep(step, state));
});

it("stays paused when a step is undone", () => {
  const seasoning = applyEvents(buildStep(2), "completeStep", "pause", "undoStep");

  expect(seasoning).toMatchObject({ state: "paused", currentStep: 2 });
});

it.each([
  ["notStarted", false],
  ["active", true],
  ["paused", true],
  ["done", false],
])("reports the state %s as in progress: %s", (state, expected) => {
  expect(isSeasoningInProgress(buildSeasoning({ state }))).toBe(expected);
});

it("passes the export's consistency check after any sequence of events", () => {
  const event = fc.oneof(
    fc.constant("completeStep"),
    fc.constantFrom("start", "startWithPacks", "cancel", "pause", "resume", "skipStep", "undoStep"),
  );
  const property = fc.property(fc.array(event, { maxLength: 30, size: "max" }), (events) => {
    const seasoning = applyEvents(buildStep(1), ...events);
    const data = buildAppData({ humidors: [buildHumidor()], seasonings: [seasoning] });

    expect(findConsistencyProblem(data)).toBeNull();
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
