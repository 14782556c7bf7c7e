import { expect, test } from "../support/test";

/** The scenario first inserts 50,000 readings. */
const SCENARIO_TIMEOUT_MS = 60_000;

test("loads older readings as the list scrolls, and unmounts the newer rows", async ({
  app,
  page,
}) => {
  await app.openUrl("/humidors/humidor-1?scenario=large");
  const newestRow = app.getButton(/^Edit reading.*Yesterday/).first();
  await newestRow.hover({ timeout: SCENARIO_TIMEOUT_MS });

  // The last reading of 2026 has about 90 rows above it, which span several pages.
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 800);
        return app.getButton(/^Edit reading.*2026/).count();
      },
      { intervals: [100] },
    )
    .toBeGreaterThan(0);

  await expect(app.getButton(/^Edit reading.*Mar 1,/)).toHaveCount(0);
});
