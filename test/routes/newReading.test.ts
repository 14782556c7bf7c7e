import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildDailyReadings, buildHumidor } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  doubleTapButton,
  fillField,
  getButton,
  pickDate,
  pressBackButton,
  pressButton,
  queryButton,
  saveReading,
} from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];
const route = "/readings/new";

it.each([
  ["70", -5, "Displayed 70 → saved 65 (offset −5)"],
  ["98", 5, "Displayed 98 → saved 100 (offset +5)"],
  ["68,6", 0, "Displayed 69 → saved 69 (offset ±0)"],
])("previews %j at offset %i", async (text, offset, expectedPreview) => {
  await renderApp({ route, humidors: [buildHumidor({ offset })] });

  await fillField("Humidity", text);

  expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
});

it("shows the saved reading on the Home card", async () => {
  await renderApp({ humidors });

  await saveReading("68", { temperature: "20,5" });

  expect(getButton(/^Desktop · 68% · 20.5 °C · In range · Today, 12:00/)).toBeOnTheScreen();
});

it("shows a temperature of 0 °C", async () => {
  await renderApp({ humidors });

  await saveReading("68", { temperature: "0" });

  expect(screen.getByText("0.0 °C")).toBeOnTheScreen();
});

it("reads 60 °F back as 60.0 °F", async () => {
  await renderApp({ humidors, settings: { tempUnit: "F" } });

  await saveReading("68", { temperature: "60" });

  expect(screen.getByText("60.0 °F")).toBeOnTheScreen();
});

it("negates the temperature with the sign button", async () => {
  const app = await renderApp({ route, humidors });
  await fillField("Humidity", "68");
  await fillField("Temperature", "4.5");

  await pressButton("Change sign");
  await pressButton("Save");

  expect((await app.loadData()).readings).toMatchObject([{ tempC: -4.5 }]);
});

it.each([
  ["", {}, "Enter a humidity from 0 to 100."],
  ["101", {}, "Enter a humidity from 0 to 100."],
  ["68", { temperature: "51" }, "Enter −10 to 50 °C, with one decimal at most."],
  ["68", { takenAt: getTimestamp({ minutes: 1 }) }, "Choose a time that is not in the future."],
])("rejects humidity %j with %j", async (humidity, fields, expectedMessage) => {
  await renderApp({ humidors });

  await saveReading(humidity, fields);

  expect(screen.getByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
});

it("announces a field error to screen readers", async () => {
  await renderApp({ route, humidors });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton("Save");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Enter a humidity from 0 to 100.",
  );
});

it("saves the kept input once after a failed write", async () => {
  const app = await renderApp({ humidors });
  app.repository.rejectNextWrite();
  await captureWarnings(() => saveReading("66"));

  await pressButton("Save");

  expect((await app.loadData()).readings).toMatchObject([{ rawRh: 66 }]);
});

it("saves once on a double tap", async () => {
  const app = await renderApp({ route, humidors });
  await fillField("Humidity", "66");

  await doubleTapButton("Save");

  expect((await app.loadData()).readings).toHaveLength(1);
});

it("plays a haptic on saving", async () => {
  const { haptics } = await renderApp({ humidors });

  await saveReading("66");

  expect(haptics.playedFeedback).toEqual(["confirmation"]);
});

it.each([
  ["68.4", "68.4 rounds to 68"],
  ["7", "Far from last, 68%"],
])("shows for the input %j the note %j", async (text, expectedNote) => {
  await renderApp({ route, humidors, readings: buildDailyReadings([69, 68]) });

  await fillField("Humidity", text);

  expect(screen.getByText(expectedNote, { includeHiddenElements: true })).toBeOnTheScreen();
});

it("sets When back to Now", async () => {
  await renderApp({ route, humidors });
  await pickDate("When", getTimestamp({ days: -1 }));

  await pressButton("Now");

  expect(screen.getByLabelText("When")).toHaveAccessibilityValue({ text: "Now" });
});

it("unmounts a saved form that was opened by a deep link", async () => {
  await renderApp({ route, humidors });

  await fillField("Humidity", "66");
  await pressButton("Save");

  expect(screen.queryByLabelText("Humidity", { includeHiddenElements: true })).toBeNull();
});

describe("the hint sheet", () => {
  const readings = buildDailyReadings([72, 70], { tempC: 20 });

  it.each([
    ["OK", "/"],
    ["Still re-soak", "/soak"],
  ])("navigates from %j to %s", async (answer, expectedPathname) => {
    const app = await renderApp({ humidors, readings });
    await saveReading("66");

    await pressButton(answer);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it("navigates to Home on Android's back button", async () => {
    const app = await renderApp({ humidors, readings });
    await saveReading("66");

    await pressBackButton();

    expect(app.getPathname()).toBe("/");
  });

  it("puts the temperature hint first, in the chosen unit", async () => {
    await renderApp({ humidors, readings, settings: { tempUnit: "F" } });

    await saveReading("66", { temperature: "71.6" });

    expect(screen.getByRole("heading")).toHaveTextContent(
      "4 points lower — but also 3.6 °F warmer.",
    );
  });

  it("recommends no water while the humidity is at the maximum", async () => {
    await renderApp({ humidors, readings: buildDailyReadings([75, 73]) });

    await saveReading("70");

    expect(screen.getByText(/^Add no water yet/)).toBeOnTheScreen();
  });

  it("offers no soak for packs", async () => {
    await renderApp({ humidors: [buildHumidor({ humidifierType: "packs" })], readings });

    await saveReading("66");

    expect([queryButton("OK"), queryButton("Still re-soak")]).toEqual([expect.anything(), null]);
  });

  it("stays closed for a reading that is not the latest", async () => {
    const app = await renderApp({ humidors, readings });

    await saveReading("76", { takenAt: getTimestamp({ days: -5 }) });

    expect(app.getPathname()).toBe("/");
  });
});
