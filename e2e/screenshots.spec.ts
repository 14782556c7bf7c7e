import path from "node:path";

import { SCREEN_STATES } from "./states/catalogue";
import { applySystemTheme, openState, THEMES } from "./states/screenState";
import { test } from "./support/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../screenshots");
const MAX_SCROLL_COUNT = 3;

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const DEVICES = [
  { ...REGULAR_PHONE, name: "390x844", fontScale: 1 },
  { ...SMALL_PHONE, name: "320x568", fontScale: 1 },
  { ...REGULAR_PHONE, name: "390x844-text200", fontScale: 2 },
];

/** Scrolls the frontmost scroll view by most of its height. Resolves to false at its end. */
function scrollDown(page) {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, 0.7 * innerHeight);
    while (element && getComputedStyle(element).overflowY !== "auto") {
      element = element.parentElement;
    }
    if (!element) return false;

    const previousOffset = element.scrollTop;
    element.scrollTop += 0.9 * element.clientHeight;
    return element.scrollTop > previousOffset;
  });
}

async function saveScreenshots(page, deviceName, fileName) {
  for (const theme of THEMES) {
    await applySystemTheme(page, theme);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${deviceName}-${theme}`, `${fileName}.png`),
    });
  }
}

for (const { name: deviceName, viewport, insets, fontScale } of DEVICES) {
  test.describe(deviceName, () => {
    test.use({ viewport });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ app, page, context }) => {
        const client = await context.newCDPSession(page);
        await client.send("Emulation.setSafeAreaInsetsOverride", { insets });
        const separator = state.url.includes("?") ? "&" : "?";
        await openState(app, { ...state, url: `${state.url}${separator}fontScale=${fontScale}` });
        // A phone has no hover state.
        await page.mouse.move(-1, -1);

        await saveScreenshots(page, deviceName, state.name);
        for (let count = 1; count <= MAX_SCROLL_COUNT && (await scrollDown(page)); count += 1) {
          await saveScreenshots(page, deviceName, `${state.name}-scrolled-${count}`);
        }
      });
    }
  });
}
