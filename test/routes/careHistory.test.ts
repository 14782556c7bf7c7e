import { screen } from "@testing-library/react-native";

import { buildCompletion, buildHumidor, buildSoakSession } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { getButton, pickDate, pressButton, pressRadio } from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const route = `${DETAIL_ROUTE}/history`;
const humidors = [buildHumidor()];
const taskCompletions = [buildCompletion({ sourceId: "source" })];

it("groups the entries by month, newest first", async () => {
  const entries = [0, -1, -80].map((days) =>
    buildCompletion({ completedAt: getTimestamp({ days }) }),
  );

  await renderApp({ route, humidors, taskCompletions: entries });

  const headings = screen.getAllByRole("heading", { name: /March|December/ });
  expect(headings.map(({ children }) => children.join(""))).toEqual(["March", "December 2026"]);
});

it.each([
  [720, "soaked 12 min"],
  [901, "soaked too long, 16 min"],
  [432_000, "soaked too long, 5 days"],
])("describes a refill with a soak of %i seconds as %j", async (durationSec, expected) => {
  const soakSessions = [buildSoakSession({ id: "source", durationSec })];

  await renderApp({ route, humidors, taskCompletions, soakSessions });

  expect(getButton(`Humidifier refilled, Wed, Mar 10 · ${expected}`)).toBeOnTheScreen();
});

it("adds a cleaning on a past day while its reminder is off", async () => {
  await renderApp({ route, humidors });

  await pressButton("Add care");
  await pressRadio("Humidor cleaned");
  await pickDate("When", getTimestamp({ days: -3 }));
  await pressButton("Save");

  expect(getButton("Humidor cleaned, Sun, Mar 7")).toBeOnTheScreen();
});

it("changes the day of an entry", async () => {
  await renderApp({ route, humidors, taskCompletions });

  await pressButton(/^Humidifier refilled/);
  await pickDate("Change the day", getTimestamp({ days: -3 }));

  expect(getButton("Humidifier refilled, Sun, Mar 7")).toBeOnTheScreen();
});

it("deletes an entry after a confirmation", async () => {
  await renderApp({ route, humidors, taskCompletions });

  await pressButton(/^Humidifier refilled/);
  await pressButton("Delete entry");
  await pressButton("Delete");

  expect(screen.getByText("No care recorded yet")).toBeOnTheScreen();
});
