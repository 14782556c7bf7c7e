import { buildHumidorSeed, DETAIL_URL } from "../support/seeds";
import { expect, test } from "../support/test";

const FRAME = { x: 445, y: 28, width: 390, height: 844 };
const SEED = buildHumidorSeed([67, 68, 69]);

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

/** Returns the largest distance by which `locator` extends beyond an edge of the frame. */
async function measureOverflow(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const right = x + width - (FRAME.x + FRAME.width);
  const bottom = y + height - (FRAME.y + FRAME.height);
  return Math.max(FRAME.x - x, FRAME.y - y, right, bottom);
}

async function expectInsideFrame(locator) {
  await expect(locator).toBeVisible();
  await expect.poll(() => measureOverflow(locator)).toBeLessThan(1);
}

test("centres the app at the size of a phone", async ({ app, page }) => {
  await app.openUrl("/");

  await expectInsideFrame(app.getButton("Add your first humidor"));
  expect(await page.locator("#root").boundingBox()).toEqual(FRAME);
});

test("keeps a sheet inside the frame", async ({ app }) => {
  await app.openUrl("/settings");

  await app.pressButton("Delete all data");

  await expectInsideFrame(app.getDialog());
  await expectInsideFrame(app.getButton("Cancel"));
});

test("covers the whole frame with a sheet's backdrop", async ({ app, page }) => {
  await app.openUrl("/settings");

  await app.pressButton("Delete all data");

  expect(await page.getByLabel("Close sheet").boundingBox()).toEqual(FRAME);
});

test("gives the due panel the height of the frame", async ({ app }) => {
  await app.openUrl("/");

  await app.pressButton("Due tasks");

  expect((await app.getDialog().boundingBox()).height).toBe(FRAME.height);
});

test("keeps the due panel inside the frame", async ({ app }) => {
  await app.openUrl("/");

  await app.pressButton("Due tasks");

  await expectInsideFrame(app.getButton("All reminders"));
});

test("shows the drawer only when it is open, inside the frame", async ({ app }) => {
  await app.openUrl("/");
  await expect(app.getButton("Open menu")).toBeVisible();
  await expect(app.getText("Offline. No account.")).not.toBeInViewport();

  await app.pressButton("Open menu");

  await expectInsideFrame(app.getButton("Settings"));
  await expectInsideFrame(app.getText("Offline. No account."));
});

test("keeps a toast inside the frame", async ({ app }) => {
  await app.openUrl("/readings/new?fault=write", SEED);

  await app.submitForm({ Humidity: "69" });

  await expectInsideFrame(app.getText("Could not save"));
});

test("keeps the chart and its time axis inside the frame", async ({ app }) => {
  await app.openUrl(DETAIL_URL, SEED);

  await expectInsideFrame(app.getChart());
  await expectInsideFrame(app.getChart().getByText("Mar 10"));
});
