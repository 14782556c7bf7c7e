import { screen } from "@testing-library/react-native";

import { buildHumidor, buildReading, buildTask } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { getButton, pickDate, pressButton, queryButton } from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];

/** Opens, from Home, the sheet of a task that recurs every 14 days and is 2 days overdue. */
async function openSheet(kind, data = {}) {
  const reminderTasks = [
    buildTask({ kind, intervalDays: 14, lastDoneAt: getTimestamp({ days: -16 }) }),
  ];
  const app = await renderApp({ humidors, reminderTasks, ...data });
  await pressButton(/ · Desktop · (2 days overdue|Can wait)$/);
  return app;
}

it.each([
  ["Done", "Wed, Mar 24"],
  ["Tomorrow", "Tomorrow"],
  ["In 3 days", "Sat, Mar 13"],
  ["In a week", "Wed, Mar 17"],
  ["Skip this time", "Wed, Mar 24"],
])("after %j shows the due date %j", async (label, expected) => {
  await openSheet("cleaning");

  await pressButton(label);

  expect(getButton(`Clean the humidor · Desktop · ${expected}`)).toBeOnTheScreen();
});

it("counts the interval from the day of Done earlier", async () => {
  await openSheet("cleaning");

  await pickDate("Done earlier", getTimestamp({ days: -3 }));

  expect(getButton("Clean the humidor · Desktop · Sun, Mar 21")).toBeOnTheScreen();
});

it("rejects tomorrow for Done earlier", async () => {
  await openSheet("cleaning");

  await pickDate("Done earlier", getTimestamp({ days: 1 }));

  expect(screen.getByRole("alert", { name: /^Choose today or an earlier day/ })).toBeOnTheScreen();
});

it.each([
  ["reading", "New reading", "/readings/new"],
  ["humidifier", "Soak timer", "/soak"],
  ["hygrometerCheck", "Calibration", `${DETAIL_ROUTE}/calibration`],
])("of a %s task links through %j to %s", async (kind, label, expectedPathname) => {
  const app = await openSheet(kind);

  await pressButton(label);

  expect(app.getPathname()).toBe(expectedPathname);
});

it.each([
  ["packs", { humidors: [buildHumidor({ humidifierType: "packs" })] }],
  ["a humidor above its range", { readings: [buildReading({ correctedRh: 76 })] }],
])("has no link to the soak timer for %s", async (_description, data) => {
  await openSheet("humidifier", data);

  expect(queryButton("Soak timer")).toBeNull();
});
