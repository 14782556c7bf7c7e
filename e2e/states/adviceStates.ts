import { SAMPLE_SEED } from "../support/seeds";

import type { ScreenState } from "./screenState";

export const ADVICE_STATES: ScreenState[] = [
  { name: "advice-list", url: "/advice", expectedText: "Quick answers" },
  {
    name: "advice-answer",
    url: "/advice",
    runSteps: (app) => app.pressButton("My humidor is too humid"),
    expectedText: "Add no water",
  },
  {
    name: "advice-search-results",
    url: "/advice",
    runSteps: (app) => app.fillFields({ "Search advice": "mould" }),
    expectedText: /^\d+ results$/,
  },
  {
    name: "advice-search-no-results",
    url: "/advice",
    runSteps: (app) => app.fillFields({ "Search advice": "bicycle" }),
    expectedText: "No results",
  },
  { name: "advice-article", url: "/advice/humidity-too-high", expectedText: "min read" },
  {
    name: "advice-short-answer",
    url: "/advice/electronic-units",
    expectedText: "Refill the reservoir",
  },
  {
    name: "advice-humidor-choice",
    url: "/advice/salt-test",
    data: SAMPLE_SEED,
    runSteps: (app) => app.page.getByRole("link", { name: "Calibration" }).click(),
    expectedText: "Which humidor?",
  },
  {
    name: "advice-no-humidor",
    url: "/first-aid/dried-out",
    runSteps: (app) => app.pressButton(/^Season the empty box/),
    expectedText: "Add a humidor first",
  },
  { name: "advice-first-aid", url: "/first-aid", expectedText: "What do you see?" },
  { name: "advice-first-aid-beetles", url: "/first-aid/beetles", expectedText: "Afterwards" },
];
