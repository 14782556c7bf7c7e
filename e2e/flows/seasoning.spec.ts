import { buildHumidorSeed, buildSeasoningSeed, DETAIL_URL } from "@/e2e/support/seeds";

import { expect, test } from "../support/test";

test("navigates from Home to step 1 for an unseasoned humidor", async ({ app }) => {
  await app.openUrl("/", buildHumidorSeed([45], { setupDismissed: false }));

  await app.pressButton("Open the guide");
  await app.pressButton("Start seasoning");

  await expect(app.getHeading("Wipe the interior with distilled water")).toBeVisible();
});

test("resumes a paused seasoning at the same step and day after a reload", async ({
  app,
  page,
}) => {
  await app.openUrl(`${DETAIL_URL}/seasoning`, buildSeasoningSeed(2, [58, 61, 64]));
  await app.pressButton("Pause");
  await app.getButton("Resume").waitFor();

  await page.reload();
  await app.pressButton("Resume");

  await expect(app.getText("Step 2 of 5 · Day 3")).toBeVisible();
});
