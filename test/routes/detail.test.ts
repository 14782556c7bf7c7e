import { screen } from "@testing-library/react-native";

import {
  buildCompletion,
  buildDailyReadings,
  buildHumidor,
  buildReading,
} from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  fillField,
  getButton,
  pickDate,
  pressButton,
  pressRadio,
  pressSwipeAction,
  pressSwitch,
  queryButton,
} from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];
const route = DETAIL_ROUTE;

it.each([
  [{ offset: 5, offsetCalibratedAt: getTimestamp() }, "your dial should show 60–65"],
  [{ offset: 0, offsetCalibratedAt: getTimestamp() }, "your dial reads true"],
  [{ offset: 0, calibrationSkipped: true }, "hygrometer not tested"],
])("describes a hygrometer with %j", async (fields, expectedText) => {
  await renderApp({ route, humidors: [buildHumidor(fields)] });

  expect(screen.getByText(`Target 65–70% · ${expectedText}`)).toBeOnTheScreen();
});

describe("the history", () => {
  const readings = [
    [-400, 50],
    [-200, 60],
    [-60, 72],
    [-20, 66],
    [-3, 64],
    [0, 68],
  ].map(([days, correctedRh]) =>
    buildReading({ correctedRh, tempC: 20, takenAt: getTimestamp({ days }) }),
  );

  it.each([
    ["7 d", 2],
    ["30 d", 3],
    ["90 d", 4],
    ["1 y", 5],
  ])("charts the readings of %s", async (period, expectedCount) => {
    await renderApp({ route, humidors, readings });

    await pressRadio(period);

    expect(screen.getByRole("img")).toHaveAccessibleName(
      new RegExp(`^Chart of ${expectedCount} readings`),
    );
  });

  it("shows the statistics of the period", async () => {
    await renderApp({ route, humidors, readings });

    expect(screen.root).toHaveTextContent(/67%in range3readings66%average64–68low–high/);
  });

  it("shows a dash as the in-range share of an empty period", async () => {
    await renderApp({ route, humidors, readings: readings.slice(0, 1) });

    expect(screen.root).toHaveTextContent(/—in range/);
  });

  it("asks for a second reading in place of the chart", async () => {
    await renderApp({ route, humidors, readings: [buildReading()] });

    expect(screen.getByText("Add another reading to see a trend")).toBeOnTheScreen();
  });

  it("draws the temperature only once it is switched on", async () => {
    await renderApp({ route, humidors, readings });
    expect(screen.queryByTestId("temperature-line")).toBeNull();

    await pressSwitch("Show temperature");

    expect(screen.getByTestId("temperature-line")).toBeOnTheScreen();
  });

  it("marks the care of the period on the chart", async () => {
    const taskCompletions = [-40, -15, -2].map((days) =>
      buildCompletion({ completedAt: getTimestamp({ days }) }),
    );

    await renderApp({ route, humidors, readings, taskCompletions });

    expect(screen.getAllByTestId("chart-marker")).toHaveLength(2);
  });

  it("loads on a second try after a failed query", async () => {
    const { repository } = await renderApp({ humidors, readings });
    repository.rejectNextQuery();
    await captureWarnings(() => pressButton(/^Desktop/));

    await pressButton(/^Could not load the chart/);

    expect(screen.getByRole("img")).toBeOnTheScreen();
  });
});

describe("editing a reading", () => {
  const reading = buildReading({
    rawRh: 64,
    offsetApplied: 2,
    tempC: 15.5556,
    takenAt: getTimestamp({ seconds: -4321 }),
  });

  async function openForm() {
    const app = await renderApp({
      route,
      humidors: [buildHumidor({ offset: 4 })],
      readings: [reading],
    });
    await pressButton(/^Edit reading/);
    return app;
  }

  it("changes only the humidity, at the reading's own offset", async () => {
    const app = await openForm();

    await fillField("Humidity", "60");
    await pressButton("Save");

    expect((await app.loadData()).readings).toEqual([{ ...reading, rawRh: 60, correctedRh: 62 }]);
  });

  it.each([
    ["18", 18],
    ["", null],
  ])("stores a temperature changed to %j", async (text, expectedTempC) => {
    const app = await openForm();

    await fillField("Temperature", text);
    await pressButton("Save");

    expect((await app.loadData()).readings[0].tempC).toBe(expectedTempC);
  });

  it("shows a changed time in the list", async () => {
    await openForm();

    await pickDate("When", getTimestamp({ days: -1 }));
    await pressButton("Save");

    expect(getButton(/^Edit reading.*Yesterday, 12:00$/)).toBeOnTheScreen();
  });

  it("returns to an emptied list after deleting", async () => {
    const app = await openForm();

    await pressButton("Delete reading");
    await pressButton("Delete");

    expect(app.getPathname()).toBe(route);
    expect(queryButton(/^Edit reading/)).toBeNull();
  });
});

it("clears the falling flag when its last reading is deleted by swipe", async () => {
  await renderApp({ route, humidors, readings: buildDailyReadings([70, 68, 66]) });
  expect(screen.getByText("Down 4 points over 3 readings")).toBeOnTheScreen();

  await pressSwipeAction("Delete");
  await pressButton("Delete");

  expect(screen.queryByText(/^Down/)).toBeNull();
});
