import { fireEventAsync, screen } from "@testing-library/react-native";

import { MAX_IMPORT_BYTES } from "@/domain/imports/fileLimits";
import { buildHumidor } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { getButton, pressButton, pressRadio } from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const TWO_DAYS_CSV = "Date,Humidity\n2027-03-01,68\n2027-03-02,66";

async function renderDetail(content: string | Uint8Array | null, offset = 0) {
  const app = await renderApp({ route: DETAIL_ROUTE, humidors: [buildHumidor({ offset })] });
  app.files.setPickedFile(content, "log.csv");
  return { ...app, loadReadings: async () => (await app.loadData()).readings };
}

async function openFile(content: string | Uint8Array | null, offset = 0) {
  const app = await renderDetail(content, offset);
  await pressButton("Import readings");
  return app;
}

it("stays on Detail when the picker is canceled", async () => {
  const app = await openFile(null);

  expect(app.getPathname()).toBe(DETAIL_ROUTE);
});

it("stores the readings according to the answers", async () => {
  const app = await openFile("Date,Value,Temperature\n1/5/2026,66,68", 2);

  await pressRadio(/^Value/);
  await pressRadio("Month first, Jan 5, 2026");
  await pressRadio("°F");
  await pressRadio("Add the offset");
  await pressButton("Import 1 reading");

  expect(await app.loadReadings()).toMatchObject([
    { correctedRh: 68, tempC: 20, takenAt: new Date(2026, 0, 5, 12).toISOString() },
  ]);
});

it("disables the import until the offset question is answered", async () => {
  await openFile(TWO_DAYS_CSV, 2);

  expect(getButton("Import 2 readings")).toBeDisabled();
});

it("shows the cause when no row is usable", async () => {
  await openFile("Date,RH,Temp (°C)\n2027-03-01,68,70");

  expect(
    screen.getByText(/In row 2, the temperature “70” is outside −10 to 50.°C/),
  ).toBeOnTheScreen();
});

it("scans again after a column is changed", async () => {
  await openFile("Date,RH,Temp (°C)\n2027-03-01,68,70");

  await pressButton(/^Columns/);
  await pressButton(/^Temperature/);
  await pressRadio("None");
  await pressButton("Done");

  expect(getButton("Import 1 reading")).toBeEnabled();
});

it("deletes the imported readings on Undo", async () => {
  const app = await openFile(TWO_DAYS_CSV);
  await pressButton("Import 2 readings");

  await pressButton("Undo");

  expect(await app.loadReadings()).toEqual([]);
});

it("keeps the preview when the write fails", async () => {
  const app = await openFile(TWO_DAYS_CSV);
  app.repository.rejectNextWrite();

  await captureWarnings(() => pressButton("Import 2 readings"));

  expect(screen.getByText(/Could not import the readings/)).toBeOnTheScreen();
  expect(getButton("Import 2 readings")).toBeEnabled();
});

it("names the limit for an oversized file", async () => {
  await openFile(new Uint8Array(MAX_IMPORT_BYTES + 1));

  expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
});

it("returns to Detail when a running scan is canceled", async () => {
  const app = await renderDetail(`Date,RH\n${"2027-03-01,68\n".repeat(8000)}`);
  // Unlike `pressButton`, these presses advance no timer, so the scan stays at its first chunk.
  await fireEventAsync.press(getButton("Import readings"));
  expect(screen.getByRole("progressbar", { name: "Reading the file" })).toBeOnTheScreen();

  await fireEventAsync.press(getButton("Cancel"));

  expect(app.getPathname()).toBe(DETAIL_ROUTE);
});
