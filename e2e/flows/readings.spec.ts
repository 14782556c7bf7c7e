import { buildHumidorSeed, DETAIL_URL } from "../support/seeds";
import { expect, test } from "../support/test";

test("keeps a calibrated humidor and its corrected readings across a reload", async ({
  app,
  page,
}) => {
  await app.openUrl("/");
  await app.pressButton("Add your first humidor");
  await app.submitForm({ Name: "Study" });
  await app.pressButton("Calibration");
  await app.submitForm({ "Hygrometer shows": "70" });
  await expect(app.getText("your dial should show 60–65")).toBeVisible();

  await app.pressButton("New reading");
  await app.fillFields({ Humidity: "66" });
  await expect(app.getText("Displayed 66 → saved 71 (offset +5)")).toBeVisible();
  await app.pressButton("Save");
  await expect(app.getButton(/^Study · 71%/)).toBeVisible();

  // The address follows the screen asynchronously.
  await expect(page).toHaveURL("/");
  await page.reload();
  await app.pressButton("New reading");
  await app.submitForm({ Humidity: "64" });
  await app.pressButton(/^Study · 69%/);

  await expect(app.getChart()).toHaveAccessibleName(/2 readings, from 71% .* to 69%/);
  await expect(app.getReadingRows()).toHaveText([/69%.*displayed 64/, /71%.*displayed 66/]);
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
  await app.pressButton("OK");

  await expect(app.getButton(/^Desktop · 66%/)).toBeVisible();
});
