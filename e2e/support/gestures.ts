import type { Locator } from "@playwright/test";

const DRAG_STEP_COUNT = 12;

/** Waits until `locator` is stable, moves the mouse to its centre and resolves to that point. */
async function hoverCenter(locator: Locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags a touch point from the centre of `locator`. Playwright's touchscreen can only tap. */
export async function dragTouch(locator: Locator, { deltaX = 0, deltaY = 0 }) {
  const start = await hoverCenter(locator);
  const client = await locator.page().context().newCDPSession(locator.page());
  const dispatchTouch = (type, touchPoints) =>
    client.send("Input.dispatchTouchEvent", { type, touchPoints });

  await dispatchTouch("touchStart", [start]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
    await dispatchTouch("touchMove", [point]);
  }
  await dispatchTouch("touchEnd", []);
}

export async function dragMouse(locator: Locator, { deltaX = 0, deltaY = 0 }) {
  const { x, y } = await hoverCenter(locator);
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}
