// Renders every PNG in this directory from logo.svg: `node assets/renderIcons.js`.
// Requires Chromium (on PATH or in CHROMIUM_PATH) and ImageMagick's `convert`.
const { chromium } = require("@playwright/test");
const { execFileSync } = require("node:child_process");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const LOGO = readFileSync(path.join(__dirname, "logo.svg"), "utf8");
const ICON_BACKGROUND = "linear-gradient(#2F5273, #12222F)";

// CSS overrides for logo.svg.
const WHITE_OUTLINE = "svg { stroke: white }";
const SILHOUETTE = `${WHITE_OUTLINE} html { background: black } #cigars { stroke: white }
  #interior, #box { fill: black } #bands { stroke: black } #drop { fill: white; stroke: none }`;
const RAISED = `${WHITE_OUTLINE} svg { filter: drop-shadow(0 1.4vw 1.8vw rgb(0 0 0 / 35%)) }`;

/** Android tints a silhouette by its alpha channel. */
const LUMINANCE_TO_ALPHA = ["-alpha", "copy", "-fill", "white", "-colorize", "100"];

/** `logoScale` is relative to `size`. At 0.46 the logo fits an adaptive icon's safe zone. */
const IMAGES = [
  { name: "icon", size: 1024, logoScale: 0.78, css: RAISED, background: ICON_BACKGROUND },
  { name: "android-icon-background", size: 432, logoScale: 0, background: ICON_BACKGROUND },
  { name: "android-icon-foreground", size: 432, logoScale: 0.46, css: RAISED },
  { name: "android-icon-monochrome", size: 432, logoScale: 0.46, css: SILHOUETTE },
  { name: "notification-icon", size: 96, logoScale: 1, css: SILHOUETTE },

  { name: "splash-dark", size: 640, logoScale: 0.95, css: WHITE_OUTLINE },
];

async function renderImage(page, { name, size, logoScale, css = "", background = "none" }) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${logoScale * size}px; overflow: visible }
      ${css}
    </style>
    ${logoScale > 0 ? LOGO : ""}`);
  const screenshot = await page.screenshot({ omitBackground: true });

  // The App Store rejects an icon with an alpha channel.
  const format = background === "none" ? "PNG32" : "PNG24";
  const output = `${format}:${path.join(__dirname, `${name}.png`)}`;
  const filters = css === SILHOUETTE ? LUMINANCE_TO_ALPHA : [];
  execFileSync("convert", ["png:-", ...filters, "-strip", "-quality", "95", output], {
    input: screenshot,
  });
}

async function renderImages() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const image of IMAGES) await renderImage(page, image);
  await browser.close();
}

renderImages();
