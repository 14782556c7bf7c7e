import { serializeExport } from "@/domain/exports/exportFile";
import { buildHumidorSeed, SAMPLE_SEED } from "@/e2e/support/seeds";
import { buildReading } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

import type { ScreenState } from "./screenState";

const SAMPLE_EXPORT = serializeExport(SAMPLE_SEED, DEFAULT_NOW);

export const SETTINGS_STATES: ScreenState[] = [
  { name: "settings-empty", url: "/settings", expectedText: "No humidors yet" },
  { name: "settings-full", url: "/settings", data: SAMPLE_SEED, expectedText: "3 humidors," },
  {
    name: "settings-export-offer",
    url: "/",
    data: {
      ...buildHumidorSeed(),
      readings: [-100, -1].map((days) => buildReading({ takenAt: getTimestamp({ days }) })),
    },
    expectedText: "Keep a copy of your records",
  },
  {
    name: "settings-export-destination",
    url: "/settings?files=android",
    runSteps: (app) => app.pressButton(/^Export all data/),
    expectedText: "Save to this phone",
  },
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
    name: "settings-restore-rejected",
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
