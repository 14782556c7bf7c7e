import { buildHumidorSeed } from "../support/seeds";
import { expect, test } from "../support/test";

test("keeps the entered humidity when the write fails", async ({ app }) => {
  await app.openUrl("/readings/new?fault=write", buildHumidorSeed());

  await app.submitForm({ Humidity: "66" });

  await expect(app.getText("Could not save")).toBeVisible();
  await expect(app.getField("Humidity")).toHaveValue("66");
});

test("shows the stored data on Try again after a database error", async ({ app }) => {
  await app.openUrl("/?fault=database", buildHumidorSeed([68]));

  await app.pressButton("Try again");

  await expect(app.getButton(/^Desktop · 68%/)).toBeVisible();
});
