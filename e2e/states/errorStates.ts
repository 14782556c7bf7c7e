import { buildHumidorSeed, DETAIL_URL } from "@/e2e/support/seeds";

import type { ScreenState } from "./screenState";

export const ERROR_STATES: ScreenState[] = [
  { name: "error-page-not-found", url: "/unknown", expectedText: "Page not found" },
  { name: "error-humidor-not-found", url: "/humidors/unknown", expectedText: "Humidor not found" },
  { name: "error-database", url: "/?fault=database", expectedText: "could not be opened" },
  {
    name: "error-database-reset",
    url: "/?fault=database",
    runSteps: (app) => app.pressButton("Start afresh"),
    expectedText: "Start afresh?",
  },
  {
    name: "error-boundary",
    url: `${DETAIL_URL}/calibration`,
    // Formatting this timestamp throws during the render.
    data: buildHumidorSeed([], { offsetCalibratedAt: "invalid" }),
    expectedText: "Something went wrong",
  },
];
