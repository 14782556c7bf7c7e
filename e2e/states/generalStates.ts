import { serializeExport } from "@/domain/exports/exportFile";
import { DEFAULT_NOW } from "@/test/support/fakeClock";

import { buildHumidorSeed, DETAIL_URL, SAMPLE_SEED } from "../support/seeds";

import type { ScreenState } from "./screenState";

const SAMPLE_EXPORT = serializeExport(SAMPLE_SEED, DEFAULT_NOW);

const ADVICE_STATES: ScreenState[] = [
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

const SETTINGS_STATES: ScreenState[] = [
  { name: "settings-empty", url: "/settings", expectedText: "No humidors yet" },
  { name: "settings-full", url: "/settings", data: SAMPLE_SEED, expectedText: "3 humidors," },
  {
    name: "settings-delete-all",
    url: "/settings",
    runSteps: (app) => app.pressButton("Delete all data"),
    expectedText: "Delete everything",
  },
  {
    name: "settings-restore-confirm",
    url: "/settings",
    data: buildHumidorSeed([68]),
    runSteps: (app) => app.pickRestoreFile(SAMPLE_EXPORT),
    expectedText: "Replaces 1 humidor, 1 reading",
  },
  {
    name: "settings-restore-refused",
    url: "/settings",
    runSteps: (app) => app.pickRestoreFile(SAMPLE_EXPORT.slice(0, 500)),
    expectedText: "cannot be restored",
  },
  {
    name: "settings-restore-progress",
    url: "/settings",
    runSteps: (app) => app.openRestoreChooser(),
    expectedText: "Please keep the app open.",
  },
  { name: "about", url: "/about", expectedText: "Your data stays on this phone" },
];

const ERROR_STATES: ScreenState[] = [
  { name: "error-page-not-found", url: "/unknown", expectedText: "Page not found" },
  { name: "error-humidor-not-found", url: "/humidors/unknown", expectedText: "Humidor not found" },
  { name: "error-database", url: "/?fault=database", expectedText: "could not be opened" },
  {
    name: "error-boundary",
    url: `${DETAIL_URL}/calibration`,
    // Formatting this timestamp throws during the render.
    data: buildHumidorSeed([], { offsetCalibratedAt: "invalid" }),
    expectedText: "Something went wrong",
  },
];

export const GENERAL_STATES = [...ADVICE_STATES, ...SETTINGS_STATES, ...ERROR_STATES];
