import { defineConfig } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const HOST = "127.0.0.1";
const PORT = process.env.E2E_PORT ?? "4817";
const BASE_URL = `http://${HOST}:${PORT}`;
const CHROMIUM_NAMES = ["chromium", "chromium-browser"];

// Seed data is built in Node and displayed in the browser, so both need the same time zone.
const TIME_ZONE = "UTC";
process.env.TZ = TIME_ZONE;

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = directories
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`Chromium is not on PATH and CHROMIUM_PATH is unset: names=${CHROMIUM_NAMES}`);
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: "100%",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "dot",
  use: {
    baseURL: BASE_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: TIME_ZONE,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-quic",
        "--disable-sync",
        "--no-first-run",
      ],
    },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "accessibility", testMatch: "accessibility.spec.ts", use: { reducedMotion: "reduce" } },
    {
      name: "screenshots",
      testMatch: "screenshots.spec.ts",
      use: { reducedMotion: "reduce", deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host ${HOST} --port ${PORT}`,
    url: BASE_URL,
  },
});
