import { screen } from "@testing-library/react-native";

import { buildHumidor, buildTask } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  fillField,
  pickDate,
  pressButton,
  queryButton,
  returnFromBackground,
} from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

const NAMES = ["Study", "Cabinet", "Cellar", "Travel", "Office", "Cooler"];
const humidors = NAMES.map((name) => buildHumidor({ id: name, name }));
const reminderTasks = NAMES.map((humidorId) =>
  buildTask({ humidorId, isGrouped: true, createdAt: getTimestamp({ days: -7 }) }),
);
let app;

async function saveReadings(count) {
  for (let index = 0; index < count; index += 1) {
    await fillField("Humidity", "68");
    await pressButton(/^Save( and next)?$/);
  }
}

async function listReadHumidorIds() {
  return (await app.loadData()).readings.map(({ humidorId }) => humidorId);
}

beforeEach(async () => {
  app = await renderApp({ humidors, reminderTasks });
  await pressButton("Start");
});

it("returns to Home after seven taps and the digits", async () => {
  await saveReadings(6);

  expect(app.getPathname()).toBe("/");
});

it("visits each humidor once across midnight", async () => {
  await saveReadings(3);
  await returnFromBackground({ hours: 13 });
  await saveReadings(3);

  expect(await listReadHumidorIds()).toEqual(NAMES);
});

it("passes the chosen takenAt to the next form", async () => {
  const takenAt = getTimestamp({ days: -1 });

  await pickDate("When", takenAt);
  await saveReadings(2);

  expect((await app.loadData()).readings).toMatchObject([{ takenAt }, { takenAt }]);
});

it("completes the task although one humidor is skipped", async () => {
  await pressButton("Skip");
  await saveReadings(5);

  expect(queryButton("Due tasks")).toBeOnTheScreen();
});

it("starts at the first humidor again on the same day, with its last displayed value", async () => {
  await saveReadings(1);

  await app.restartApp("/readings/all");

  expect(screen.getByText("Last time it showed 68, today")).toBeOnTheScreen();
});
