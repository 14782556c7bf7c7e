import { buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

import { dragTouch } from "../support/gestures";
import {
  buildHumidorSeed,
  buildRunningSoakSeed,
  buildSeasoningSeed,
  FAHRENHEIT_SEED,
  LONG_NAMES,
  LONG_NAMES_SEED,
  NEW_HUMIDOR_SEED,
  SAMPLE_SEED,
  TEN_HUMIDORS_SEED,
} from "../support/seeds";

import type { ScreenState } from "./screenState";

const SAMPLE_DETAIL = { url: "/humidors/study", data: SAMPLE_SEED };

/** Each is shown on Home and in the first humidor's Detail. */
const DATA_STATES = [
  { name: "no-reading", data: NEW_HUMIDOR_SEED, expectedText: "No reading yet" },
  { name: "one-reading", data: buildHumidorSeed([68]), expectedText: "Nothing to adjust" },
  { name: "full", data: SAMPLE_SEED, expectedText: "The humidifier may be" },
  { name: "fahrenheit", data: FAHRENHEIT_SEED, expectedText: "68.9 °F" },
  { name: "long-names", data: LONG_NAMES_SEED, expectedText: LONG_NAMES[0] },
  {
    name: "falling-still-humid",
    data: buildHumidorSeed([76, 74, 72]),
    expectedText: "not add water yet",
  },
  {
    name: "slow-decline",
    data: buildHumidorSeed([70, 68, 68, 66, 66]),
    expectedText: "Slowly drying",
  },
  { name: "stalled", data: buildSeasoningSeed(2, [62, 62, 62, 63]), expectedText: "water dish" },
  {
    name: "seasoning",
    data: buildSeasoningSeed(2, [56, 60, 63]),
    expectedText: "Place a dish",
  },
  { name: "too-dry", data: buildHumidorSeed([60, 61, 60, 61]), expectedText: "Below range" },
  { name: "too-humid", data: buildHumidorSeed([72, 85, 100]), expectedText: "Above range" },
  {
    name: "old-reading",
    data: {
      ...buildHumidorSeed(),
      readings: [buildReading({ takenAt: getTimestamp({ days: -40 }) })],
    },
    expectedText: "Old reading",
  },
  {
    name: "untested",
    data: buildHumidorSeed([68, 69], { offsetCalibratedAt: null }),
    expectedText: "untested",
  },
  {
    name: "salt-test-ready",
    data: buildHumidorSeed([68], { saltTestStartedAt: getTimestamp({ hours: -25 }) }),
    expectedText: /salt test (is )?ready/i,
  },
  { name: "soak-running", data: buildRunningSoakSeed(702), expectedText: "Soaking for 11:42" },
];

export const OVERVIEW_STATES: ScreenState[] = [
  ...DATA_STATES.flatMap((state) => [
    { ...state, name: `home-${state.name}`, url: "/" },
    { ...state, name: `detail-${state.name}`, url: `/humidors/${state.data.humidors[0].id}` },
  ]),
  { name: "home-empty", url: "/", expectedText: "Add your first humidor" },
  { name: "home-ten-humidors", url: "/", data: TEN_HUMIDORS_SEED, expectedText: "Your humidors" },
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
