import {
  buildHumidorSeed,
  buildRunningSoakSeed,
  NEW_HUMIDOR_SEED,
  SAMPLE_SEED,
} from "@/e2e/support/seeds";

import type { ScreenState } from "./screenState";

export const SOAK_STATES: ScreenState[] = [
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
  {
    name: "soak-other-equipment",
    data: buildHumidorSeed([], { humidifierType: "packs" }),
    expectedText: "Nothing to soak here",
  },
  { name: "soak-earlier-soaks", data: SAMPLE_SEED, expectedText: "Over 15 min" },
  {
    name: "soak-delete",
    data: SAMPLE_SEED,
    runSteps: (app) => app.getButton("Delete soak").first().click(),
    expectedText: "Delete this soak?",
  },
].map((state) => ({ url: "/soak", ...state }));
