import { buildTask } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

import { buildHumidorSeed } from "../support/seeds";
import { expect, test } from "../support/test";

async function readStoredData(app) {
  await app.page.goto("/settings");
  return JSON.parse(await app.downloadExport("Export all data"));
}

test("stores one reading on a double click on Save", async ({ app, page }) => {
  await app.openUrl("/readings/new", buildHumidorSeed());
  await app.fillFields({ Humidity: "68" });

  await app.getButton("Save").dblclick();

  await expect(app.getButton(/^Desktop · 68%/)).toBeVisible();
  await expect(page).toHaveURL("/");
  expect((await readStoredData(app)).readings).toHaveLength(1);
});

test("stores one humidor on a double click on Save", async ({ app }) => {
  await app.openUrl("/humidors/new");
  await app.fillFields({ Name: "Study" });

  await app.getButton("Save").dblclick();

  await expect(app.getField("Name")).toBeHidden();
  expect((await readStoredData(app)).humidors).toHaveLength(1);
});

test("completes one of two due tasks on a double click on Done", async ({ app }) => {
  await app.openUrl("/", {
    ...buildHumidorSeed(),
    reminderTasks: [
      buildTask({ kind: "humidifier", lastDoneAt: getTimestamp({ days: -16 }) }),
      buildTask({ kind: "custom", lastDoneAt: getTimestamp({ days: -30 }) }),
    ],
  });

  await app.getButton("Done").first().dblclick();

  await expect(app.getButton("Due tasks, 1")).toBeVisible();
  expect((await readStoredData(app)).taskCompletions).toMatchObject([{ kind: "humidifier" }]);
});

test("ignores the second click on Save when the next screen has already opened", async ({
  app,
  page,
}) => {
  await app.openUrl("/humidors/new");
  await app.fillFields({ Name: "Study" });
  // With the clock paused, the app sees no time pass between the two clicks.
  await page.clock.pauseAt(getTimestamp({ hours: 1 }));

  await app.pressButton("Save");
  await expect(app.getButton("New reading")).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.clock.runFor("00:01");

  await expect(app.getField("Humidity")).toBeHidden();
  await expect(app.getHeading("Study")).toBeVisible();
});
