import {
  buildHumidorSeed,
  buildSeasoningSeed,
  DETAIL_URL,
  NEW_HUMIDOR_SEED,
  SAMPLE_SEED,
} from "@/e2e/support/seeds";
import { buildSeasoning } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

import type { ScreenState } from "./screenState";

function buildPackSeed(elapsedDays: number) {
  const stepStartedAt = getTimestamp({ days: -elapsedDays });
  return {
    ...buildHumidorSeed([], { humidifierType: "packs" }),
    seasonings: [buildSeasoning({ state: "active", method: "packs", stepStartedAt })],
  };
}

export const SEASONING_STATES: ScreenState[] = [
  { name: "seasoning-not-started", data: NEW_HUMIDOR_SEED, expectedText: "What you need" },
  { name: "seasoning-step-1", data: buildSeasoningSeed(1), expectedText: "Skip this step" },
  { name: "seasoning-step-2", data: buildSeasoningSeed(2, [56, 60, 63]), expectedText: "Rising" },
  {
    name: "seasoning-step-2-stalled",
    data: buildSeasoningSeed(2, [54, 58, 62, 62, 62, 63]),
    expectedText: "Flat for 3 days",
  },
  {
    name: "seasoning-step-2-met",
    data: buildSeasoningSeed(2, [60, 66, 71]),
    expectedText: "Target reached",
  },
  {
    name: "seasoning-step-3",
    data: buildSeasoningSeed(3, [], { completedSteps: [2] }),
    expectedText: "Open the soak timer",
  },
  {
    name: "seasoning-previous-step",
    data: buildSeasoningSeed(3, []),
    runSteps: (app) => app.pressButton("Previous step"),
    expectedText: "Go back to step 2?",
  },
  { name: "seasoning-step-4", data: buildSeasoningSeed(4, [70, 69]), expectedText: "Step 4 of 5" },
  {
    name: "seasoning-step-4-above-range",
    data: buildSeasoningSeed(4, [73, 74, 74]),
    expectedText: "Take the dish out",
  },
  { name: "seasoning-step-5", data: buildSeasoningSeed(5, [69]), expectedText: "Step 5 of 5" },
  {
    name: "seasoning-read-ahead",
    data: buildSeasoningSeed(2),
    runSteps: (app) => app.pressButton("Step 4, upcoming"),
    expectedText: "Step 4 of 5",
  },
  {
    name: "seasoning-paused",
    data: buildSeasoningSeed(2, [56, 60], { state: "paused" }),
    expectedText: "Seasoning paused",
  },
  {
    name: "seasoning-done",
    url: "/humidors/study/seasoning",
    data: SAMPLE_SEED,
    expectedText: "at the end",
  },
  {
    name: "seasoning-packs-intro",
    data: buildHumidorSeed([], { humidifierType: "packs" }),
    expectedText: "How it goes",
  },
  { name: "seasoning-packs-day-6", data: buildPackSeed(5), expectedText: "Keep the lid closed" },
  { name: "seasoning-packs-complete", data: buildPackSeed(14), expectedText: "Ended on" },
  {
    name: "seasoning-airtight",
    data: buildHumidorSeed([], { boxType: "airtight" }),
    expectedText: "No seasoning needed",
  },
].map((state) => ({ url: `${DETAIL_URL}/seasoning`, ...state }));
