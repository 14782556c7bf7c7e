import { buildSeasoningSeed, DETAIL_URL, NEW_HUMIDOR_SEED } from "../support/seeds";
import { expect, test } from "../support/test";

async function saveReadingAfterDays(app, days, humidity) {
  await app.advanceTime({ days });
  await app.pressButton("New reading");
  await app.submitForm({ Humidity: String(humidity) });
}

/** Saving a reading leads to Home, whose card leads back to the guide. */
async function measureAndReturn(app, days, humidity) {
  await saveReadingAfterDays(app, days, humidity);
  await app.pressButton(/^Seasoning\./);
  await expect(app.getHeading("Seasoning curve")).toBeVisible();
}

test("leads through a whole seasoning, with a stall and a soak", async ({ app, page }) => {
  await app.openUrl(DETAIL_URL, NEW_HUMIDOR_SEED);
  await app.pressButton("Seasoning");
  await app.pressButton("Start seasoning");

  await test.step("step 1 is complete after a day", async () => {
    await expect(app.getHeading("Wipe the interior with distilled water")).toBeVisible();
    await app.advanceTime({ days: 1 });
    await expect(app.getText("The wood has rested for a day.")).toBeVisible();
    await app.pressButton("Next step");
  });

  await test.step("step 2 stalls, then reaches its target", async () => {
    await expect(app.getHeading("Place a dish of distilled water inside")).toBeVisible();
    await measureAndReturn(app, 1, 62);
    await saveReadingAfterDays(app, 3, 63);
    await expect(app.getDialog()).toContainText("dish is empty and whether the lid seals");
    await app.pressButton("OK");
    await app.pressButton(/^Stalled/);
    await expect(app.getText("paper strip test")).toBeVisible();

    await measureAndReturn(app, 1, 70);
    await expect(app.getText("The humidity has reached 70%.")).toBeVisible();
    await app.pressButton("Next step");
  });

  await test.step("step 3 is complete after a full soak", async () => {
    await app.pressButton("Open the soak timer");
    await app.pressButton("Start");
    await app.waitUntilScheduled("You can remove it");
    await app.advanceTime({ minutes: 12 });
    await expect(page.getByRole("timer")).toHaveText(/^12:/);
    await app.pressButton("Stop");
    await app.pressButton("Back");
    await expect(app.getText("The humidifier is soaked.")).toBeVisible();
    await app.pressButton("Next step");
  });

  await test.step("step 4 is complete after two days in range", async () => {
    await expect(app.getHeading("Measure daily until stable")).toBeVisible();
    await measureAndReturn(app, 1, 69);
    await measureAndReturn(app, 2, 69);
    await expect(app.getText("The humidity has stayed in range for two days.")).toBeVisible();
    await app.pressButton("Next step");
  });

  await app.pressButton("Finish");
  await expect(app.getHeading("Your humidor is seasoned")).toBeVisible();
  await expect(app.getChart()).toHaveAccessibleName(/5 readings, from 62% .* to 69%/);
});

test("resumes a paused seasoning at the same step and day after a reload", async ({
  app,
  page,
}) => {
  await app.openUrl(`${DETAIL_URL}/seasoning`, buildSeasoningSeed(2, [58, 61, 64]));
  await app.pressButton("Pause");
  await expect(app.getText("Seasoning is paused")).toBeVisible();

  await page.reload();
  await app.pressButton("Resume");

  await expect(app.getButton("Pause")).toBeVisible();
  await expect(app.getText("Step 2 of 5 · Day 3")).toBeVisible();
});
