import { format } from "date-fns/format";

import type { AppPage } from "@/e2e/support/AppPage";
import { buildHumidorSeed, DETAIL_URL } from "@/e2e/support/seeds";
import { getTimestamp } from "@/test/support/fakeClock";

import type { ScreenState } from "./screenState";

const DAY_COUNT = 30;
const LOGGER_CSV = [
  "Timestamp,Relative_Humidity,Temperature (°F)",
  ...Array.from({ length: DAY_COUNT }, (_, index) => {
    const time = format(getTimestamp({ days: index - DAY_COUNT }), "yyyy-MM-dd HH:mm");
    return `${time},${(66.8 + 2.5 * Math.cos(index / 4)).toFixed(1)},67.1`;
  }),
  "2027-03-09 12:15,255,67.1",
].join("\n");

function createImportState(name: string, content: string, expectedText: string): ScreenState {
  async function pickFile(app: AppPage) {
    const [chooser] = await Promise.all([
      app.page.waitForEvent("filechooser"),
      app.pressButton("Choose a file"),
    ]);
    const buffer = Buffer.from(content);
    await chooser.setFiles({ name: "cabinet_export.csv", mimeType: "text/csv", buffer });
  }
  const data = buildHumidorSeed([68, 67, 68, 69, 68], { name: "Cabinet", offset: 2 });
  return { name, url: `${DETAIL_URL}/import`, data, runSteps: pickFile, expectedText };
}

const PREVIEW_STATE = createImportState("import-preview", LOGGER_CSV, "Import 26 readings");

export const IMPORT_STATES: ScreenState[] = [
  {
    ...PREVIEW_STATE,
    async runSteps(app) {
      await PREVIEW_STATE.runSteps(app);
      await app.selectOption("Already correct");
      await app.getText("cabinet_export.csv").scrollIntoViewIfNeeded();
    },
  },
  {
    ...PREVIEW_STATE,
    name: "import-columns",
    async runSteps(app) {
      await PREVIEW_STATE.runSteps(app);
      await app.pressButton(/^Columns/);
    },
    expectedText: "Done",
  },
  createImportState(
    "import-questions",
    "Date;RH;Temperature\n1/5/2026;68;20\n1/6/2026;67;21\n1/8/2026;66;20",
    "Month first",
  ),
  createImportState("import-error", "PK\u0003\u0004\0\0", "not a plain CSV file"),
];
