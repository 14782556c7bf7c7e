import { buildHumidorSeed, DETAIL_URL, NEW_HUMIDOR_SEED, SAMPLE_SEED } from "@/e2e/support/seeds";
import { getTimestamp } from "@/test/support/fakeClock";

import type { ScreenState } from "./screenState";

const SAMPLE_CALIBRATION = { url: "/humidors/study/calibration", data: SAMPLE_SEED };

export const CALIBRATION_STATES: ScreenState[] = [
  { name: "calibration-untested", expectedText: "Not tested" },
  {
    name: "calibration-large-offset",
    runSteps: (app) => app.fillFields({ "Hygrometer shows": "68" }),
    expectedText: "larger than typical",
  },
  {
    name: "calibration-rejected",
    runSteps: (app) => app.submitForm({ "Hygrometer shows": "64" }),
    expectedText: "Too far off to save",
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
  {
    ...SAMPLE_CALIBRATION,
    name: "calibration-hygrometer-source",
    runSteps: async (app) => {
      await app.pressButton("I changed the hygrometer");
      await app.pressButton(/^One from another/);
    },
    expectedText: "From which humidor?",
  },
].map((state) => ({ url: `${DETAIL_URL}/calibration`, data: NEW_HUMIDOR_SEED, ...state }));
