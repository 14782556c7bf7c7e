import { expect, test } from "../support/test";

// These tests use the real clock, because Playwright's hides the navigation timing entry.
test.beforeEach(async ({ app, page }) => {
  await page.goto("/?scenario=sample");
  await app.pressButton(/^Study · /);
  await expect(page).toHaveURL("/humidors/study");
});

test("keeps the scenario across a reload", async ({ app, page }) => {
  await page.reload();

  await expect(app.getHeading("Study")).toBeVisible();
});

test("drops the scenario on a fresh visit without it", async ({ app, page }) => {
  await page.goto("/");

  await expect(app.getButton("Add your first humidor")).toBeVisible();
});
