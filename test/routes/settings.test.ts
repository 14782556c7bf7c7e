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
import { DEFAULT_NOW } from "@/test/support/fakeClock";
import {
  doubleTapButton,
  getButton,
  holdButton,
  openMenuItem,
  pressButton,
  pressRadio,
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

it("applies the chosen theme after a restart", async () => {
  const app = await renderApp({ route });

  await pressRadio("Dark");
  await app.restartApp();

  expect(app.display.appliedThemes.at(-1)).toEqual({
    mode: "dark",
    backgroundColor: darkPalette.background,
  });
});

it("says on About that an export is the way to a new phone", async () => {
  await renderApp({ route });

  await pressButton("About and privacy");

  expect(screen.getByText(/An export is the way to take your data along/)).toBeOnTheScreen();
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

describe("restoring", () => {
  const exportedData = buildAppData({
    humidors: [buildHumidor({ name: "Cabinet" })],
    readings: buildDailyReadings([66, 67]),
  });
  const exportText = serializeExport(exportedData, DEFAULT_NOW);

  async function pickFile(content, options = { route, ...storedData }) {
    const app = await renderApp(options);
    app.files.setPickedFile(content);
    await pressButton("Restore from an export");
    return app;
  }

  it("shows what the file holds and what it replaces", async () => {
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

  it("fills the empty Home", async () => {
    await pickFile(exportText, {});

    await pressButton("Restore");

    expect(getButton(/^Cabinet · 67%/)).toBeOnTheScreen();
  });

  it.each([
    ["truncated", exportText.slice(0, 200), /It is incomplete/],
    ["foreign", '{"name":"other"}', /not a Humidor Care export/],
    ["newer", '{"formatVersion":2}', /newer version/],
    ["oversized", new Uint8Array(MAX_EXPORT_BYTES + 1), /larger than 50 MB/],
  ])("names the cause for a %s file", async (_kind, content, expectedMessage) => {
    await pickFile(content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("keeps the stored data and shows a toast when the write fails", async () => {
    const app = await pickFile(exportText);
    app.repository.rejectNextWrite();

    await captureWarnings(() => pressButton("Restore"));

    expect(screen.getByRole("alert", { name: /^Could not restore/ })).toBeOnTheScreen();
    expect(await app.loadData()).toMatchObject(storedData);
  });
});

it("shows the empty Home after deleting all data", async () => {
  await renderApp({ route, ...storedData });

  await pressButton("Delete all data");
  await holdButton("Delete everything");

  expect(getButton("Add your first humidor")).toBeOnTheScreen();
});
