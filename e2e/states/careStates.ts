import { getTimestamp } from "@/test/support/fakeClock";

import {
  buildHumidorSeed,
  buildRunningSoakSeed,
  buildSeasoningSeed,
  DETAIL_URL,
  NEW_HUMIDOR_SEED,
  SAMPLE_SEED,
} from "../support/seeds";

import type { ScreenState } from "./screenState";

const SAMPLE_CALIBRATION = { url: "/humidors/study/calibration", data: SAMPLE_SEED };

const CALIBRATION_STATES: ScreenState[] = [
  { name: "calibration-untested", expectedText: "Not tested" },
  {
    name: "calibration-large-offset",
    runSteps: (app) => app.fillFields({ "Hygrometer shows": "68" }),
    expectedText: "larger than typical",
  },
  {
    name: "calibration-rejected",
    runSteps: (app) => app.submitForm({ "Hygrometer shows": "64" }),
    expectedText: "Stay within",
  },
  {
    name: "calibration-test-running",
    data: buildHumidorSeed([], { saltTestStartedAt: getTimestamp({ hours: -9 }) }),
    expectedText: "Ready tomorrow",
  },
  {
    name: "calibration-test-ready",
    data: buildHumidorSeed([], { saltTestStartedAt: getTimestamp({ hours: -25 }) }),
    expectedText: "Your salt test is ready",
  },
  {
    ...SAMPLE_CALIBRATION,
    name: "calibration-earlier-tests",
    runSteps: (app) => app.pressButton("My dial cannot be removed"),
    expectedText: "Earlier tests",
  },
  {
    ...SAMPLE_CALIBRATION,
    name: "calibration-reset",
    runSteps: (app) => app.pressButton("No test / reset"),
    expectedText: "Reset the offset",
  },
].map((state) => ({ url: `${DETAIL_URL}/calibration`, data: NEW_HUMIDOR_SEED, ...state }));

const SEASONING_STATES: ScreenState[] = [
  { name: "seasoning-not-started", data: NEW_HUMIDOR_SEED, expectedText: "What you need" },
  { name: "seasoning-step-1", data: buildSeasoningSeed(1), expectedText: "Skip this step" },
  { name: "seasoning-step-2", data: buildSeasoningSeed(2, [56, 60, 63]), expectedText: "Rising" },
  {
    name: "seasoning-step-2-stalled",
    data: buildSeasoningSeed(2, [54, 58, 62, 62, 62, 63]),
    expectedText: "Flat for three days",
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
    expectedText: "Take the dish out early",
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
    expectedText: "Seasoning is paused",
  },
  {
    name: "seasoning-done",
    url: "/humidors/study/seasoning",
    data: SAMPLE_SEED,
    expectedText: "at the end",
  },
  {
    name: "seasoning-restart",
    data: buildSeasoningSeed(5, [], { state: "done" }),
    runSteps: (app) => app.pressButton("Season again"),
    expectedText: "Start over",
  },
].map((state) => ({ url: `${DETAIL_URL}/seasoning`, ...state }));

const SOAK_STATES: ScreenState[] = [
  { name: "soak-idle", data: NEW_HUMIDOR_SEED, expectedText: "Each soak appears here" },
  { name: "soak-running", data: buildRunningSoakSeed(250), expectedText: "Leave it in the water" },
  { name: "soak-warning", data: buildRunningSoakSeed(702), expectedText: "You can remove it" },
  { name: "soak-alarm", data: buildRunningSoakSeed(930), expectedText: "Remove now" },
  {
    name: "soak-finished",
    data: buildRunningSoakSeed(702),
    runSteps: (app) => app.pressButton("Stop"),
    expectedText: "Refill recorded",
  },
  { name: "soak-forgotten", data: buildRunningSoakSeed(26 * 3600), expectedText: "26:00:00" },
  {
    name: "soak-permission-denied",
    url: "/soak?permission=denied",
    data: buildRunningSoakSeed(30),
    expectedText: "Keep the app open",
  },
  { name: "soak-earlier-soaks", data: SAMPLE_SEED, expectedText: "Over 15 min" },
  {
    name: "soak-delete",
    data: SAMPLE_SEED,
    runSteps: (app) => app.getButton("Delete soak").first().click(),
    expectedText: "Delete this soak?",
  },
].map((state) => ({ url: "/soak", ...state }));

export const CARE_STATES = [...CALIBRATION_STATES, ...SEASONING_STATES, ...SOAK_STATES];
