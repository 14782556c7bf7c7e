import { buildHumidor, buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

import { buildHumidorSeed } from "../support/seeds";
import { expect, test } from "../support/test";

test("restores equal data after export and delete all", async ({ app, page }) => {
  await app.openUrl("/settings?scenario=sample");
  await app.waitUntilScheduled("Clean the humidor");
  const originalExport = await app.downloadExport("Export all data");

  await app.pressButton("Delete all data");
  await app.holdButton("Delete everything");
  await expect(app.getButton("Add your first humidor")).toBeVisible();
  await page.reload();
  await expect(app.getButton("Add your first humidor")).toBeVisible();

  await app.pickRestoreFile(originalExport);
  await app.pressButton("Restore");
  await expect(app.getButton(/^Study · 66%/)).toBeVisible();
  await app.openMenuItem("Settings");

  const original = JSON.parse(originalExport);
  expect(JSON.parse(await app.downloadExport("Export all data"))).toEqual({
    ...original,
    exportedAt: expect.any(String),
    settings: { ...original.settings, lastExportedAt: original.exportedAt },
  });
});

test("stays empty after Start afresh and a reload", async ({ app, page }) => {
  await app.openUrl("/?fault=database", buildHumidorSeed([68]));
  await app.pressButton("Start afresh");
  await app.holdButton("Start empty");
  await expect(app.getButton("Add your first humidor")).toBeVisible();

  await page.goto("/settings?fault=");

  await expect(app.getText("No humidors yet")).toBeVisible();
});

test("rejects a truncated export and keeps the stored data", async ({ app, page }) => {
  await app.openUrl("/settings", buildHumidorSeed([68, 69]));
  const content = await app.downloadExport("Export all data");

  await app.pickRestoreFile(content.slice(0, -20));

  await expect(app.getText("It is incomplete")).toBeVisible();
  await page.reload();
  await expect(app.getText("1 humidor, 2 readings")).toBeVisible();
});

test("downloads the readings as CSV", async ({ app }) => {
  await app.openUrl("/settings", {
    humidors: [buildHumidor({ name: 'Büro, "links"' })],
    readings: [
      buildReading({
        rawRh: 66,
        offsetApplied: 5,
        tempC: 20.5,
        takenAt: getTimestamp({ days: -1 }),
      }),
      buildReading({ rawRh: 68 }),
    ],
  });

  const content = await app.downloadExport("Export readings as CSV");

  expect(content.split("\r\n")).toEqual([
    "\uFEFFHumidor,Local time,Displayed (%),Offset,Corrected (%),Temperature (°C)",
    '"Büro, ""links""",2027-03-09 12:00:00,66,5,71,20.5',
    '"Büro, ""links""",2027-03-10 12:00:00,68,0,68,',
  ]);
});
