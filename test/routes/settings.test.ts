import { screen } from "@testing-library/react-native";

import { MAX_EXPORT_BYTES, serializeExport } from "@/domain/exports/exportFile";
import { darkPalette } from "@/styles/palettes";
import {
  buildAppData,
  buildDailyReadings,
  buildHumidor,
  buildReading,
} from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";
import { createFakeFiles } from "@/test/support/fakeFiles";
import {
  doubleTapButton,
  getButton,
  holdButton,
  openMenuItem,
  pressButton,
  pressRadio,
  queryButton,
} from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

const storedData = { humidors: [buildHumidor()], readings: [buildReading({ tempC: 20 })] };
const route = "/settings";

it("shows stored temperatures in a newly chosen unit", async () => {
  await renderApp({ route, ...storedData });

  await pressRadio("°F");
  await openMenuItem("Home");

  expect(screen.getByText("68.0 °F")).toBeOnTheScreen();
});

it("applies only the chosen theme after a restart", async () => {
  const { display, restartApp } = await renderApp({ route });
  await pressRadio("Dark");
  display.appliedThemes.length = 0;

  await restartApp();

  expect(display.appliedThemes).toEqual([
    { mode: "dark", backgroundColor: darkPalette.background },
  ]);
});

describe("exporting", () => {
  it.each([
    [/^Export all data, 1 humidor, 1 reading$/, "humidor-care-2027-03-10.json"],
    ["Export readings as CSV", "humidor-care-readings-2027-03-10.csv"],
  ])("shares through %s the file %s", async (buttonName, expectedName) => {
    const { files } = await renderApp({ route, ...storedData });

    await pressButton(buttonName);

    expect(files.sharedFiles).toMatchObject([
      { name: expectedName, content: expect.stringContaining("Desktop") },
    ]);
  });

  it.each([
    [[/^Export all data/], "Last exported on Mar 10"],
    [[/^Export all data/, "Undo"], "Never exported"],
    [["Export readings as CSV"], "Never exported"],
  ])("shows after %p the text %j", async (buttonNames, expectedText) => {
    await renderApp({ route, ...storedData });

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("records no export when the directory picker is canceled", async () => {
    const files = { ...createFakeFiles(), saveTextFile: async () => "canceled" };
    await renderApp({ route, ...storedData, services: { files } });

    await pressButton(/^Export all data/);
    await pressButton("Save to this phone");

    expect(screen.getByText("Never exported")).toBeOnTheScreen();
  });

  it.each([
    ["Cancel", 0],
    ["Export anyway", 1],
  ])("shares after %j %i files that a restore would reject", async (answer, expectedCount) => {
    const readings = [buildReading({ rawRh: 60, correctedRh: 70 })];
    const { files } = await renderApp({ route, ...storedData, readings });

    await pressButton(/^Export all data/);
    await pressButton(answer);

    expect(files.sharedFiles).toHaveLength(expectedCount);
  });

  it("shows a toast when sharing fails", async () => {
    const { files } = await renderApp({ route, ...storedData });
    files.rejectNextShare();

    await captureWarnings(() => pressButton(/^Export all data/));

    expect(screen.getByRole("alert", { name: /^Could not export/ })).toBeOnTheScreen();
  });

  it("shows its progress until the share sheet closes", async () => {
    const { files } = await renderApp({ route, ...storedData });
    jest.spyOn(files, "shareTextFile").mockReturnValue(new Promise(() => {}));

    await doubleTapButton(/^Export all data/);

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 100 });
  });
});

it.each(["Export", "Not now"])("removes the export offer from Home after %j", async (answer) => {
  const readings = [buildReading({ takenAt: getTimestamp({ days: -91 }) })];
  await renderApp({ ...storedData, readings });

  await pressButton(answer);

  expect(queryButton("Not now")).toBeNull();
});

describe("restoring", () => {
  const exportedData = buildAppData({
    humidors: [buildHumidor({ name: "Cabinet" })],
    readings: buildDailyReadings([66, 67]),
  });
  const exportText = serializeExport(exportedData, DEFAULT_NOW);

  async function pickFile(content) {
    const app = await renderApp({ route, ...storedData });
    app.files.setPickedFile(content);
    await pressButton("Restore from an export");
    return app;
  }

  it("shows the record counts of the file and of the stored data", async () => {
    await pickFile(exportText);

    expect(screen.getByText("1 humidor, 2 readings")).toBeOnTheScreen();
    expect(screen.getByText("Replaces 1 humidor, 1 reading")).toBeOnTheScreen();
  });

  it.each([
    ["Restore", "Cabinet"],
    ["Cancel", "Desktop"],
  ])("leaves after %j the humidor %s", async (answer, expectedName) => {
    const app = await pickFile(exportText);

    await pressButton(answer);

    expect((await app.loadData()).humidors).toMatchObject([{ name: expectedName }]);
  });

  it("shows the date of the file as the last export", async () => {
    await pickFile(serializeExport(exportedData, new Date(2026, 11, 24)));

    await pressButton("Restore");

    expect(screen.getByText("Last exported on Dec 24, 2026")).toBeOnTheScreen();
  });

  it.each([
    ["truncated", exportText.slice(0, 200), /It is incomplete/],
    ["unrelated", '{"name":"other"}', /not a Humidor Care export/],
    ["newer", '{"formatVersion":3}', /newer version/],
    ["oversized", new Uint8Array(MAX_EXPORT_BYTES + 1), /larger than 50 MB/],
  ])("names the cause for a file that is %s", async (_kind, content, expectedMessage) => {
    await pickFile(content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("shows a toast when the write fails", async () => {
    const app = await pickFile(exportText);
    app.repository.rejectNextWrite();

    await captureWarnings(() => pressButton("Restore"));

    expect(screen.getByRole("alert", { name: /^Could not restore/ })).toBeOnTheScreen();
  });
});

it("shows the empty Home after deleting all data", async () => {
  await renderApp({ route, ...storedData });

  await pressButton("Delete all data");
  await holdButton("Delete everything");

  expect(getButton("Add your first humidor")).toBeOnTheScreen();
});
