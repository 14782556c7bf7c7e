import { DETAIL_URL, NEW_HUMIDOR_SEED, SAMPLE_SEED } from "@/e2e/support/seeds";

import type { ScreenState } from "./screenState";

export const CARE_HISTORY_STATES: ScreenState[] = [
  {
    name: "care-history-empty",
    url: `${DETAIL_URL}/history`,
    data: NEW_HUMIDOR_SEED,
    expectedText: "No care recorded yet",
  },
  {
    name: "care-history-full",
    url: "/humidors/study/history",
    data: SAMPLE_SEED,
    expectedText: "Humidifier refilled",
  },
  {
    name: "care-history-entry",
    url: "/humidors/study/history",
    data: SAMPLE_SEED,
    runSteps: (app) => app.pressButton(/soaked too long/),
    expectedText: "Change the day",
  },
  {
    name: "care-history-add",
    url: "/humidors/study/care",
    data: SAMPLE_SEED,
    expectedText: "Humidor cleaned",
  },
];
