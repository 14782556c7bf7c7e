import { readFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "../support/test";

const ARTICLE_TITLES = {
  "humidity-too-high": "Humidity too high",
  "humidity-too-low": "Humidity too low",
  "choosing-a-hygrometer": "Choosing a hygrometer",
  "humidifier-vs-packs": "Humidifier vs. two-way packs",
};

/** Returns each paragraph and list item without its markdown syntax. */
function readTextBlocks(articleId) {
  return readFileSync(path.join(__dirname, `../../content/advice/${articleId}.md`), "utf8")
    .split("\n")
    .map((line) =>
      line
        .replace(/^(#.*|- |\d+\. )/, "")
        .replace(/\[(.+?)\]\(.+?\)/g, "$1")
        .replaceAll("**", "")
        .trim(),
    )
    .filter(Boolean);
}

test.beforeEach(async ({ app, context }) => {
  await app.openUrl("/");
  await expect(app.getButton("Add your first humidor")).toBeVisible();
  await context.setOffline(true);
  await app.openMenuItem("Advice");
});

for (const [articleId, title] of Object.entries(ARTICLE_TITLES)) {
  test(`shows the full text of "${title}" with the network off`, async ({ app, page }) => {
    await app.pressButton(title);
    await expect(app.getHeading(title)).toBeVisible();

    const pageText = await page.locator("body").innerText();
    const missingBlocks = readTextBlocks(articleId).filter((block) => !pageText.includes(block));
    expect(missingBlocks).toEqual([]);
  });
}

test("finds an article by a word of its body with the network off", async ({ app }) => {
  await app.fillFields({ "Search advice": "HAIRDRYER" });

  await expect(app.getButton(/^Humidity too high.*hairdryer/)).toBeVisible();
});
