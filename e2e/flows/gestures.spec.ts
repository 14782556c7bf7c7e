import { dragMouse, dragTouch } from "../support/gestures";
import { buildHumidorSeed, DETAIL_URL } from "../support/seeds";
import { expect, test } from "../support/test";

const CURSOR_LABEL = /^\d+% · 18\.0 °C · /;

/** Swipe actions are hidden from the accessibility tree, so they have no role. */
async function pressSwipeAction(app, label) {
  await app.page.getByText(label, { exact: true }).first().click();
}

test.beforeEach(async ({ app }) => {
  await app.openUrl(DETAIL_URL, buildHumidorSeed([65, 68, 67, 68, 67, 68, 67, 69]));
});

test.describe("chart", () => {
  test("selects the nearest point on a horizontal drag", async ({ app }) => {
    await dragTouch(app.getChart(), { deltaX: 155 });
    await expect(app.getText(CURSOR_LABEL)).toHaveText("69% · 18.0 °C · Mar 10, 11:00 AM");

    await dragTouch(app.getChart(), { deltaX: -100 });
    await expect(app.getText(CURSOR_LABEL)).toHaveText("65% · 18.0 °C · Mar 3, 11:00 AM");
  });

  test("scrolls the screen on a vertical drag, and selects no point", async ({ app }) => {
    await expect(app.getText("Target 65–70%")).toBeInViewport();

    await dragTouch(app.getChart(), { deltaY: -250 });

    await expect(app.getText("Target 65–70%")).not.toBeInViewport();
    await expect(app.getText(CURSOR_LABEL)).toBeHidden();
  });
});

test.describe("reading row", () => {
  test.beforeEach(async ({ app }) => {
    await dragTouch(app.getReadingRows().first(), { deltaX: -170 });
  });

  test("is edited after a swipe", async ({ app }) => {
    await pressSwipeAction(app, "Edit");
    await app.submitForm({ Humidity: "70" });

    await expect(app.getReadingRows().first()).toContainText("70%");
  });

  test("is deleted after a swipe and a confirmation", async ({ app }) => {
    await pressSwipeAction(app, "Delete");
    await app.pressButton("Delete", app.getDialog());

    await expect(app.getChart()).toHaveAccessibleName(/7 readings, .* to 67%/);
  });
});

test("swipes a row with the mouse without pressing it", async ({ app }) => {
  await dragMouse(app.getReadingRows().first(), { deltaX: -170 });

  await pressSwipeAction(app, "Delete");

  await expect(app.getHeading("Delete this reading?")).toBeVisible();
});

test("dismisses a sheet on a downward drag, without confirming it", async ({ app }) => {
  await app.pressButton("Edit humidor");
  await app.pressButton("Delete humidor");

  // A browser gives a vertical touch drag to the sheet's scroll view, even when nothing overflows.
  await dragMouse(app.getHeading("Delete “Desktop”?"), { deltaY: 180 });

  await expect(app.getDialog()).toBeHidden();
  await expect(app.getField("Name")).toHaveValue("Desktop");
});

test("dismisses the due panel on a drag to the right", async ({ app }) => {
  await app.pressButton("Back");
  await app.pressButton("Due tasks");

  await dragMouse(app.getHeading("Due now"), { deltaX: 180 });

  await expect(app.getDialog()).toBeHidden();
  await expect(app.getHeading("Your humidor")).toBeVisible();
});
