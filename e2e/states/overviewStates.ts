import {
  COLLECTION_SEED,
  buildHumidorSeed,
  buildRunningSoakSeed,
  buildSeasoningSeed,
  FAHRENHEIT_SEED,
  LONG_NAMES,
  LONG_NAMES_SEED,
  NEW_HUMIDOR_SEED,
  SAMPLE_SEED,
  TEN_HUMIDORS_SEED,
} from "@/e2e/support/seeds";
import { buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

import { dragTouch } from "../support/gestures";

import type { ScreenState } from "./screenState";

const SAMPLE_DETAIL = { url: "/humidors/study", data: SAMPLE_SEED };

const PACKS = { humidifierType: "packs" };
const SALT_TEST_READY = { saltTestStartedAt: getTimestamp({ hours: -25 }) };

function buildReadingSeed(...readings) {
  return { ...buildHumidorSeed(), readings: readings.map(buildReading) };
}

const SHARED_STATES = [
  { name: "no-reading", data: NEW_HUMIDOR_SEED, expectedText: "No reading yet" },
  {
    name: "steady",
    data: buildHumidorSeed([67, 68, 68, 69, 68]),
    expectedText: "Nothing to adjust",
  },
  { name: "full", data: SAMPLE_SEED, expectedText: "Falling" },
  { name: "long-names", data: LONG_NAMES_SEED, expectedText: LONG_NAMES[0] },
  {
    name: "mould-risk",
    data: buildHumidorSeed([68, 67, 70, 74, 76, 78], SALT_TEST_READY),
    expectedText: "Mould risk",
  },
];

const DETAIL_STATES = [
  ...SHARED_STATES,
  { name: "fahrenheit", data: FAHRENHEIT_SEED, expectedText: "68.9 °F" },
  {
    name: "settling",
    data: buildHumidorSeed([78, 74, 71, 69]),
    expectedText: "settling into range",
  },
  {
    name: "dry-packs",
    data: buildHumidorSeed([60, 61, 60, 61], PACKS),
    expectedText: "Feel each pack",
  },
  { name: "dropped", data: buildHumidorSeed([70, 70, 65]), expectedText: "Dropped" },
  {
    name: "suspect-reading",
    data: buildHumidorSeed([69, 68, 7]),
    expectedText: "Check that reading",
  },
  { name: "too-warm", data: buildReadingSeed({ tempC: 29 }), expectedText: "Too warm" },
  {
    name: "offset-changed",
    data: buildHumidorSeed([66], { offset: -5 }),
    expectedText: "would be 61",
  },
  { name: "stalled", data: buildSeasoningSeed(2, [62, 62, 62, 63]), expectedText: "water dish" },
  {
    name: "old-and-future-readings",
    data: buildReadingSeed(
      { takenAt: getTimestamp({ days: -40 }) },
      { takenAt: getTimestamp({ years: 1 }) },
    ),
    expectedText: "Old reading",
  },
  { name: "soak-running", data: buildRunningSoakSeed(702), expectedText: "Soaking for 11:42" },
];

export const OVERVIEW_STATES: ScreenState[] = [
  ...SHARED_STATES.map((state) => ({ ...state, name: `home-${state.name}`, url: "/" })),
  ...DETAIL_STATES.map((state) => ({
    ...state,
    name: `detail-${state.name}`,
    url: `/humidors/${state.data.humidors[0].id}`,
  })),
  {
    name: "home-finding-sheet",
    url: "/",
    data: COLLECTION_SEED,
    runSteps: (app) => app.pressButton("Falling. Check the packs."),
    expectedText: "Feel each pack",
  },
  { name: "home-empty", url: "/", expectedText: "Add your first humidor" },
  { name: "home-six-humidors", url: "/", data: COLLECTION_SEED, expectedText: "Doing well" },
  ...Object.entries({
    empty: undefined,
    full: SAMPLE_SEED,
    "long-names": LONG_NAMES_SEED,
    "ten-humidors": TEN_HUMIDORS_SEED,
  }).map(([name, data]) => ({
    name: `drawer-${name}`,
    url: "/",
    data,
    runSteps: (app) => app.pressButton("Open menu"),
    expectedText: "Offline. No account.",
  })),
  {
    ...SAMPLE_DETAIL,
    name: "detail-row-swiped",
    runSteps: (app) => dragTouch(app.getReadingRows().first(), { deltaX: -150 }),
    expectedText: /^Delete$/,
  },
];
