import type { ScreenState } from "./screenState";

export const ADVICE_STATES: ScreenState[] = [
  { name: "advice-list", url: "/advice", expectedText: "Quick answers" },
  {
    name: "advice-answer",
    url: "/advice",
    runSteps: (app) => app.pressButton("My humidor is too humid"),
    expectedText: "Wood gives up water slowly",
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
  { name: "advice-article", url: "/advice/humidifier-vs-packs", expectedText: "min read" },
];
