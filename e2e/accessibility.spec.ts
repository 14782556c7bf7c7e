import { AxeBuilder } from "@axe-core/playwright";

import { SCREEN_STATES } from "./states/catalogue";
import { applySystemTheme, openState, THEMES } from "./states/screenState";
import { expect, test } from "./support/test";

const FAILING_IMPACTS = ["serious", "critical"];
const MIN_TARGET_SIZE = 48;
// The platform draws a switch, and sets its touch target.
const CONTROL_SELECTOR =
  "a, button, input:not([role=switch]), textarea, [role=button], [role=radio]";

async function listAxeViolations(page) {
  // The default mode opens a second page to merge the results of iframes, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

async function listSmallTargets(page) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  const targets = await controls.evaluateAll((elements) =>
    elements.map((element) => {
      // A press anywhere on the box around a text input focuses it.
      const fieldBox = element.matches("input, textarea") && element.closest('[tabindex="-1"]');
      const { offsetWidth: width, offsetHeight: height } = fieldBox || element;
      return { name: element.ariaLabel ?? element.textContent, width, height };
    }),
  );
  expect(targets).not.toHaveLength(0);
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

// The checks share one page load, which takes most of a test's time.
for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible`, async ({ app, page }) => {
    await openState(app, state);

    for (const theme of THEMES) {
      await applySystemTheme(page, theme);
      expect.soft(await listAxeViolations(page), `axe violations: theme=${theme}`).toEqual([]);
    }
    expect(await listSmallTargets(page), `Targets below ${MIN_TARGET_SIZE} px`).toEqual([]);
  });
}
