import { screen } from "@testing-library/react-native";

import { buildDailyReadings, buildHumidor, buildReading } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  fillField,
  getButton,
  pickDate,
  pressButton,
  pressSwipeAction,
  queryButton,
} from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];
const route = DETAIL_ROUTE;

describe("the chart", () => {
  const readings = buildDailyReadings([66, 68]);

  it("loads on retry after a failed query", async () => {
    const { repository } = await renderApp({ humidors, readings });
    repository.rejectNextQuery();
    await captureWarnings(() => pressButton(/^Desktop/));

    await pressButton("Try again");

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
  expect(screen.getByText(/^Down 4 points over 3 readings/)).toBeOnTheScreen();

  await pressSwipeAction("Delete");
  await pressButton("Delete");

  expect(screen.queryByText(/^Down/)).toBeNull();
});
