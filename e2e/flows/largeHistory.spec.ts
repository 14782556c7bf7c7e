import { expect, test } from "../support/test";

/** The scenario first inserts 50,000 readings. */
const SCENARIO_TIMEOUT_MS = 60_000;
/** The last reading of 2026 has about 90 rows above it, which span several pages. */
const OLD_ROW_LABEL = /^Edit reading.*2026/;

test.beforeEach(async ({ app, page }) => {
  await app.openUrl("/humidors/humidor-1?scenario=large");
  const newestRow = app.getButton(/^Edit reading.*Yesterday/).first();
  await newestRow.hover({ timeout: SCENARIO_TIMEOUT_MS });
  while ((await app.getButton(OLD_ROW_LABEL).count()) === 0) await page.mouse.wheel(0, 800);
});

test("loads older readings as the list scrolls", async ({ app }) => {
  await expect(app.getButton(OLD_ROW_LABEL).first()).toBeVisible();
});

test("unmounts the rows far above the viewport", async ({ app }) => {
  await expect(app.getButton(/^Edit reading.*Mar 1,/)).toHaveCount(0);
});
