import { NEW_HUMIDOR_SEED } from "../support/seeds";
import { expect, test } from "../support/test";

test.beforeEach(async ({ app }) => {
  await app.openUrl("/soak", NEW_HUMIDOR_SEED);
  await app.pressButton("Start");
  await app.waitUntilScheduled("Remove now");
});

for (const { minutes, title } of [
  { minutes: 10, title: "You can remove it" },
  { minutes: 15, title: "Remove now" },
]) {
  test(`notifies "${title}" after ${minutes} minutes`, async ({ app }) => {
    await app.advanceTime({ minutes });

    await expect(app.getNotificationBanner(title)).toBeVisible();
  });
}

test("opens the timer from its notification", async ({ app, page }) => {
  await app.pressButton("Back");
  await app.advanceTime({ minutes: 10 });

  await app.pressButton(/soaked for 10 minutes/, app.getNotificationBanner("You can remove it"));

  await expect(page.getByRole("timer")).toHaveText(/^10:/);
});

test("keeps counting across a reload", async ({ app, page }) => {
  await app.advanceTime({ minutes: 7 });

  await page.reload();

  await expect(page.getByRole("timer")).toHaveText(/^7:/);
});

test("gives a soak of 16 minutes the caution mark", async ({ app }) => {
  await app.advanceTime({ minutes: 16 });

  await app.pressButton("Stop");

  await expect(app.getText("Over 15 min")).toBeVisible();
});
