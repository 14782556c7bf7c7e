import { expect, type Page } from "@playwright/test";

import { darkPalette, lightPalette } from "@/styles/palettes";
import type { PartialAppData } from "@/test/support/builders";
import { DEFAULT_NOW } from "@/test/support/fakeClock";

import type { AppPage } from "../support/AppPage";

const PALETTES = { light: lightPalette, dark: darkPalette };
const STABLE_FRAME_COUNT = 6;

export const THEMES = ["light", "dark"] as const;

export interface ScreenState {
  name: string;
  url: string;
  data?: PartialAppData;
  /** The interactions that lead from `url` to the state. */
  runSteps?: (app: AppPage) => Promise<unknown>;
  /** Visible only once the state is reached. */
  expectedText: string | RegExp;
}

/** Resolves once the fonts are loaded and nothing has changed or moved for several frames. */
async function waitUntilStable(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    // An activity indicator's animation is infinite.
    const isUnfinished = ({ playState, effect }) =>
      playState === "running" && effect.getTiming().iterations !== Infinity;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (; frameCount < requiredFrameCount; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      if (document.getAnimations().some(isUnfinished)) frameCount = 0;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Shows `state` with the date fixed at `DEFAULT_NOW`. */
export async function openState(app: AppPage, { url, data, runSteps, expectedText }: ScreenState) {
  await app.page.clock.setFixedTime(DEFAULT_NOW);
  if (data) await app.seedDatabase(data);
  await app.page.goto(url);
  await runSteps?.(app);
  await expect(app.getText(expectedText).first()).toBeVisible();
  await expect(app.page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
}

export async function applySystemTheme(page: Page, theme: (typeof THEMES)[number]) {
  await page.emulateMedia({ colorScheme: theme });
  await expect(page.locator("html")).toHaveCSS("--root-background", PALETTES[theme].background);
  await waitUntilStable(page);
}
