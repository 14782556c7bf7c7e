import { buildHumidorSeed, DETAIL_URL } from "../support/seeds";
import { expect, test } from "../support/test";

test("applies a first calibration to the first reading of a new installation", async ({ app }) => {
  await app.openUrl("/");
  await app.pressButton("Add your first humidor");
  await app.submitForm({ Name: "Study" });
  await app.pressButton("Calibration");
  await app.submitForm({ "Hygrometer shows": "70" });

  await app.pressButton("New reading");
  await app.submitForm({ Humidity: "66" });

  await expect(app.getButton(/^Study · 71%/)).toBeVisible();
});

test("keeps a reading across a reload", async ({ app, page }) => {
  await app.openUrl("/readings/new", buildHumidorSeed());
  await app.submitForm({ Humidity: "66" });
  // The address follows the screen asynchronously.
  await page.waitForURL("/");

  await page.reload();

  await expect(app.getButton(/^Desktop · 66%/)).toBeVisible();
});

test("saves a reading with two taps and its digits from Home", async ({ app, page }) => {
  await app.openUrl("/", buildHumidorSeed());

  await app.getButton("New reading").tap();
  await expect(app.getField("Humidity")).toBeFocused();
  await page.keyboard.type("68");
  await app.getButton("Save").tap();

  await expect(app.getButton(/^Desktop · 68%/)).toBeVisible();
});

test("shows the temperature hint before returning to Home", async ({ app }) => {
  await app.openUrl(DETAIL_URL, buildHumidorSeed([70]));

  await app.pressButton("New reading");
  await app.submitForm({ Humidity: "66", Temperature: "22" });
  await expect(app.getDialog()).toContainText("4 points lower — but also 4 °C warmer.");
});
