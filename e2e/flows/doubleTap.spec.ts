import { serializeExport } from "@/domain/exports/exportFile";
import { buildHumidorSeed, DETAIL_URL } from "@/e2e/support/seeds";
import { buildAppData, buildTask } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

import { expect, test } from "../support/test";

const INTERVALS_MS = [100, 350, 800];
const SETTLING_MS = 1100;
const SEED = {
  ...buildHumidorSeed([70, 68]),
  reminderTasks: [
    buildTask({ kind: "humidifier", lastDoneAt: getTimestamp({ days: -16 }) }),
    buildTask({ kind: "custom", title: "Air the box", lastDoneAt: getTimestamp({ days: -31 }) }),
    buildTask({ kind: "custom", title: "Turn the trays", intervalDays: 9 }),
    buildTask({ kind: "reading" }),
    buildTask({ kind: "cleaning" }),
    buildTask({ kind: "hygrometerCheck" }),
  ],
};

test.use({ viewport: { width: 390, height: 751 } });

/** With the clock paused, the interval between two taps does not depend on the machine's speed. */
async function pauseClock(page) {
  await page.clock.pauseAt(getTimestamp({ hours: 1 }));
}

/** A sheet stays hidden until the clock lets it fade in. */
function waitForSheet(page) {
  return page.getByRole("dialog", { includeHidden: true }).waitFor({ state: "attached" });
}

/** Taps the centre of `target` twice. `waitForResult` resolves once the first tap has acted. */
async function doubleTapTarget(target, intervalMs, waitForResult) {
  const page = target.page();
  await target.scrollIntoViewIfNeeded();
  await page.clock.runFor(SETTLING_MS);
  const { x, y, width, height } = await target.boundingBox();
  const tapCenter = () => page.touchscreen.tap(x + width / 2, y + height / 2);

  await tapCenter();
  await waitForResult();
  await page.clock.runFor(intervalMs);
  await tapCenter();
  await page.clock.runFor(SETTLING_MS);
  await page.clock.resume();
}

/** Exports through the same queue as any write that the second tap has started. */
async function readStoredData(app) {
  await app.openMenuItem("Settings");
  return JSON.parse(await app.downloadExport("Export all data"));
}

for (const intervalMs of INTERVALS_MS) {
  test.describe(`a double tap of ${intervalMs} ms`, () => {
    for (const [label, url] of [
      ["Delete all data", "/settings"],
      ["Delete humidor", `${DETAIL_URL}/edit`],
    ]) {
      test(`on ${label} leaves the confirmation open`, async ({ app, page }) => {
        await app.openUrl(url, SEED);
        await app.getButton(label).waitFor();
        await pauseClock(page);

        await doubleTapTarget(app.getButton(label), intervalMs, () => waitForSheet(page));

        await expect(app.getButton("Cancel")).toBeEnabled();
      });
    }

    test("on the restore toast only dismisses it", async ({ app, page }) => {
      await app.openUrl("/settings", SEED);
      await app.pickRestoreFile(serializeExport(buildAppData(SEED), DEFAULT_NOW));
      await app.getButton("Restore").hover();
      await pauseClock(page);
      await app.pressButton("Restore");
      const toast = app.getButton("Dismiss message");

      await doubleTapTarget(toast, intervalMs, () => toast.waitFor({ state: "hidden" }));

      await expect(app.getButton("Delete all data")).toBeVisible();
    });

    test("on Undo disables no reminder", async ({ app, page }) => {
      await app.openUrl("/reminders", SEED);
      await app.pressButton(/^Air the box/);
      await app.getButton("Done").hover();
      await pauseClock(page);
      await app.pressButton("Done");

      await doubleTapTarget(app.getButton("Undo"), intervalMs, () =>
        app.getButton("Due tasks, 2").waitFor(),
      );

      expect(
        (await readStoredData(app)).reminderTasks.filter(({ enabled }) => enabled),
      ).toHaveLength(6);
    });

    test("on a task's Delete disables no reminder", async ({ app, page }) => {
      await app.openUrl("/reminders", SEED);
      await app.pressButton(/^Air the box/);
      await app.pressButton(/^Edit/);
      await app.pressButton("Delete task");
      await app.getButton("Delete").hover();
      await pauseClock(page);

      await doubleTapTarget(app.getButton("Delete"), intervalMs, () =>
        app.getText("Task deleted").waitFor(),
      );

      expect(
        (await readStoredData(app)).reminderTasks.filter(({ enabled }) => enabled),
      ).toHaveLength(5);
    });

    test("on Done completes one of two due tasks", async ({ app, page }) => {
      await app.openUrl("/", SEED);
      await app.getButton("Due tasks, 2").waitFor();
      await pauseClock(page);

      await doubleTapTarget(app.getButton("Done").first(), intervalMs, () =>
        app.getButton("Due tasks, 1").waitFor(),
      );

      expect((await readStoredData(app)).taskCompletions).toMatchObject([{ kind: "humidifier" }]);
    });

    test("on Save leaves the hint open", async ({ app, page }) => {
      await app.openUrl("/readings/new", SEED);
      await app.fillFields({ Humidity: "66" });
      await pauseClock(page);

      await doubleTapTarget(app.getButton("Save"), intervalMs, () => waitForSheet(page));

      await expect(app.getButton("Still re-soak")).toBeVisible();
    });
  });

  test(`positions the error toast above the sheet that opens ${intervalMs} ms later`, async ({
    app,
    page,
  }) => {
    await app.openUrl("/readings/new?fault=write", buildHumidorSeed());
    await app.fillFields({ Humidity: "66" });
    await pauseClock(page);
    await app.pressButton("Save");
    await app.getText("Could not save").waitFor();
    await page.clock.runFor(intervalMs);

    await app.pressButton("Back");
    await waitForSheet(page);
    await page.clock.runFor(SETTLING_MS);

    const toastBox = await app.getButton("Dismiss message").boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan((await app.getDialog().boundingBox()).y);
  });
}

test("deletes nothing however often Delete everything is tapped", async ({ app, page }) => {
  await app.openUrl("/settings", SEED);
  await app.pressButton("Delete all data");
  await app.getButton("Delete everything").hover();
  await pauseClock(page);

  for (const intervalMs of [0, 50, 100, 350, 800, 1500, 3000]) {
    await app.getButton("Delete everything").tap();
    await page.clock.runFor(intervalMs);
  }

  await expect(app.getButton("Cancel")).toBeEnabled();
});
