import { expect, type Locator, type Page } from "@playwright/test";
import type { Duration } from "date-fns";
import { milliseconds } from "date-fns/milliseconds";
import { readFile } from "node:fs/promises";

import { buildAppData, type PartialAppData } from "@/test/support/builders";
import { DEFAULT_NOW } from "@/test/support/fakeClock";

const HOLD_DURATION_MS = 2600;

/** The preview, operated through accessible names and visible text. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Opens `url` on a database that holds `data`, with a clock that runs from `DEFAULT_NOW`. */
  async openUrl(url: string, data?: PartialAppData) {
    await this.page.clock.install({ time: DEFAULT_NOW });
    if (data) await this.seedDatabase(data);
    await this.page.goto(url);
  }

  async seedDatabase(data: PartialAppData) {
    await this.page.addInitScript((seed) => {
      window.previewSeed = seed;
    }, buildAppData(data));
  }

  /** Each timer that falls due within `duration` fires once. */
  async advanceTime(duration: Duration) {
    await this.page.clock.fastForward(milliseconds(duration));
  }

  getButton(name: string | RegExp, container: Page | Locator = this.page) {
    return container.getByRole("button", { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getHeading(name: string) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  /** Ignores the screens that stay mounted below the current one. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getDialog() {
    return this.page.getByRole("dialog");
  }

  getChart() {
    return this.page.getByRole("img", { name: /^Chart of/ });
  }

  getReadingRows() {
    return this.getButton(/^Edit reading/);
  }

  getNotificationBanner(title: string) {
    return this.page.getByRole("group", { name: "Notification" }).filter({ hasText: title });
  }

  listScheduledTitles() {
    return this.page.evaluate(() => window.getScheduledNotifications().map(({ title }) => title));
  }

  async waitUntilScheduled(title: string) {
    await expect.poll(() => this.listScheduledTitles()).toContain(title);
  }

  async pressButton(name: string | RegExp, container?: Locator) {
    await this.getButton(name, container).click();
  }

  async holdButton(name: string) {
    await this.getButton(name).click({ delay: HOLD_DURATION_MS });
  }

  async selectOption(name: string) {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  async toggleSwitch(name: string) {
    await this.page.getByRole("switch", { name, exact: true }).click();
  }

  async fillFields(valuesByName: Record<string, string>) {
    for (const [name, value] of Object.entries(valuesByName)) await this.getField(name).fill(value);
  }

  async submitForm(valuesByName: Record<string, string>) {
    await this.fillFields(valuesByName);
    await this.pressButton("Save");
  }

  async openMenuItem(name: string) {
    await this.pressButton("Open menu");
    await this.pressButton(name);
  }

  /** Resolves to the content of the file that the button `name` exports. */
  async downloadExport(name: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.page.getByRole("button", { name }).click(),
    ]);
    return readFile(await download.path(), "utf8");
  }

  async openRestoreChooser() {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressButton("Restore from an export"),
    ]);
    return chooser;
  }

  async pickRestoreFile(content: string) {
    const chooser = await this.openRestoreChooser();
    const buffer = Buffer.from(content);
    await chooser.setFiles({ name: "export.json", mimeType: "application/json", buffer });
  }
}
