import { dragTouch } from "@/e2e/support/gestures";
import { buildHumidorSeed, DETAIL_URL, SAMPLE_SEED } from "@/e2e/support/seeds";
import { buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

import type { ScreenState } from "./screenState";

const SAMPLE_DETAIL = { url: "/humidors/study", data: SAMPLE_SEED };

/** Three consecutive weeks that exceed the temperature limit, then an isolated week. */
const INTERMITTENT_SEED = {
  ...buildHumidorSeed(),
  settings: { tempUnit: "F" as const },
  readings: [
    { days: -86, correctedRh: 69, tempC: 21 },
    { days: -82, correctedRh: 72, tempC: 23 },
    { days: -78, correctedRh: 74, tempC: 27 },
    { days: -75, correctedRh: 71, tempC: 29 },
    { days: -71, correctedRh: 69, tempC: 25 },
    { days: -67, correctedRh: 66, tempC: 22 },
    { days: -43, correctedRh: 59, tempC: 18 },
    { days: -40, correctedRh: 66, tempC: 20 },
  ].map(({ days, ...values }) => buildReading({ ...values, takenAt: getTimestamp({ days }) })),
};

export const CHART_STATES: ScreenState[] = [
  {
    ...SAMPLE_DETAIL,
    name: "chart-month-cursor",
    runSteps: (app) => dragTouch(app.getChart(), { deltaX: 60 }),
    expectedText: /^\d+% · .* °C · /,
  },
  {
    ...SAMPLE_DETAIL,
    name: "chart-year-cursor",
    runSteps: async (app) => {
      await app.selectOption("1 y");
      await dragTouch(app.getChart(), { deltaX: 60 });
    },
    expectedText: /^Week of .*, 2026/,
  },
  {
    name: "chart-quarter-gaps",
    url: DETAIL_URL,
    data: INTERMITTENT_SEED,
    expectedText: /^Weekly average/,
  },
];
