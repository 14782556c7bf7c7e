import { dragTouch } from "@/e2e/support/gestures";
import { SAMPLE_SEED } from "@/e2e/support/seeds";

import type { ScreenState } from "./screenState";

const SAMPLE_DETAIL = { url: "/humidors/study", data: SAMPLE_SEED };

export const CHART_STATES: ScreenState[] = [
  {
    ...SAMPLE_DETAIL,
    name: "detail-week",
    runSteps: (app) => app.selectOption("7 d"),
    expectedText: /^Mar 3$/,
  },
  {
    ...SAMPLE_DETAIL,
    name: "detail-year-temperature",
    runSteps: async (app) => {
      await app.selectOption("1 y");
      await app.toggleSwitch("Show temperature");
    },
    expectedText: /^20°$/,
  },
  {
    ...SAMPLE_DETAIL,
    name: "detail-chart-cursor",
    runSteps: (app) => dragTouch(app.getChart(), { deltaX: 60 }),
    expectedText: /^\d+% · .* °C · /,
  },
];
