import { NEW_HUMIDOR_SEED } from "@/e2e/support/seeds";

import { expect, test } from "../support/test";

const TASK_TITLE = "Refill the humidifier";
/** From noon on 10 March to 18:00 on 24 March. */
const TIME_UNTIL_DUE = { days: 14, hours: 6 };

function getTaskRow(app, dueText) {
  return app.getButton(`${TASK_TITLE} · Desktop · ${dueText}`);
}

async function enableTask(app) {
  await app.openMenuItem("Reminders");
  await app.toggleSwitch(TASK_TITLE);
  await app.openMenuItem("Home");
  await expect(getTaskRow(app, "Wed, Mar 24")).toBeVisible();
}

test.describe("with the notification permission", () => {
  test.beforeEach(async ({ app }) => {
    await app.openUrl("/", NEW_HUMIDOR_SEED);
    await enableTask(app);
    await app.waitUntilScheduled(TASK_TITLE);
    await app.advanceTime(TIME_UNTIL_DUE);
  });

  test("lists a due task in the due panel", async ({ app }) => {
    await app.pressButton("Close notification");

    await app.pressButton("Due tasks, 1");

    await expect(app.getDialog()).toContainText("Desktop · Today, 6:00 PM");
  });

  test("schedules the next reminder after Done on Home", async ({ app, page }) => {
    await app.pressButton("Close notification");

    await app.pressButton("Done");

    await expect
      .poll(() => page.evaluate(() => window.getScheduledNotifications()[0]))
      .toMatchObject({ title: TASK_TITLE, fireAt: "2027-04-07T18:00:00.000Z" });
  });

  test("postpones a due task from its notification", async ({ app }) => {
    await app.pressButton("Later", app.getNotificationBanner(TASK_TITLE));

    await expect(getTaskRow(app, "Tomorrow")).toBeVisible();
  });

  test("completes a due task from its notification", async ({ app }) => {
    await app.pressButton("Done", app.getNotificationBanner(TASK_TITLE));

    await expect(getTaskRow(app, "Wed, Apr 7")).toBeVisible();
  });

  test("makes the task due again on Undo", async ({ app }) => {
    await app.pressButton("Done", app.getNotificationBanner(TASK_TITLE));

    await app.pressButton("Undo");

    await expect(getTaskRow(app, "Today, 6:00 PM")).toBeVisible();
  });

  test("opens the task's screen from its notification", async ({ app }) => {
    await app.pressButton(/Due today for Desktop/, app.getNotificationBanner(TASK_TITLE));

    await expect(app.getHeading("Soak timer")).toBeVisible();
  });
});

test("shows a due task on Home when the notification permission is denied", async ({ app }) => {
  await app.openUrl("/?permission=denied", NEW_HUMIDOR_SEED);
  await enableTask(app);

  await app.advanceTime(TIME_UNTIL_DUE);

  await expect(getTaskRow(app, "Today, 6:00 PM")).toBeVisible();
});

test("moves no row when a switch is toggled", async ({ app }) => {
  await app.openUrl("/reminders", NEW_HUMIDOR_SEED);
  const lastRow = app.getButton(/^Check the hygrometer/);
  const expectedBox = await lastRow.boundingBox();

  await app.toggleSwitch(TASK_TITLE);
  await app.waitUntilScheduled(TASK_TITLE);

  expect(await lastRow.boundingBox()).toEqual(expectedBox);
});

test("keeps the rows in position when a switch causes a notice", async ({ app, page }) => {
  await app.openUrl("/reminders?permission=denied", NEW_HUMIDOR_SEED);
  const lastSwitch = page.getByRole("switch").last();
  const expectedBox = await lastSwitch.boundingBox();
  await expect(app.getText("Notifications are off")).toBeHidden();

  await page.getByRole("switch").first().tap();

  await expect(app.getText("Notifications are off")).toBeInViewport();
  expect(await lastSwitch.boundingBox()).toEqual(expectedBox);
});
