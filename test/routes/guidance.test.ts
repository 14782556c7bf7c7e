import { screen } from "@testing-library/react-native";

import {
  buildCompletion,
  buildDailyReadings,
  buildHumidor,
  buildReading,
  buildTask,
} from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { getButton, pressButton, returnFromBackground } from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];

describe("the next step", () => {
  const readings = buildDailyReadings([70, 68, 66]);

  it.each([
    [[], "Open the salt test", `${DETAIL_ROUTE}/calibration`],
    [[70, 68, 66], "Start soaking", "/soak"],
    [[45], "Open the guide", `${DETAIL_ROUTE}/seasoning`],
    [[80], "I see mould", "/first-aid/mould"],
  ])("for readings %j navigates from %j to %s", async (values, label, expectedPathname) => {
    const app = await renderApp({ humidors, readings: buildDailyReadings(values) });

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it("stops recommending new packs once they are recorded", async () => {
    await renderApp({
      route: DETAIL_ROUTE,
      humidors: [buildHumidor({ humidifierType: "packs", createdAt: getTimestamp({ days: -9 }) })],
      readings,
    });

    await pressButton("I put in new packs");

    expect(screen.getByText(/^Keep the lid closed/)).toBeOnTheScreen();
  });

  it("marks a reading dated after now in the list", async () => {
    await renderApp({
      route: DETAIL_ROUTE,
      humidors,
      readings: [buildReading({ takenAt: getTimestamp({ years: 1 }) })],
    });

    expect(getButton(/^Edit reading.*Dated in the future/)).toBeOnTheScreen();
  });

  it("has a neutral badge once the last reading is stale", async () => {
    await renderApp({ humidors, readings: [buildReading()] });

    await returnFromBackground({ days: 15 });

    expect(screen.getByLabelText("Old reading")).toBeOnTheScreen();
  });

  it("is empty after No test / reset", async () => {
    await renderApp({ route: `${DETAIL_ROUTE}/calibration`, humidors, readings: [buildReading()] });

    await pressButton("No test / reset");

    expect(screen.getByText("Nothing to adjust.")).toBeOnTheScreen();
  });
});

describe("the setup checklist", () => {
  it("advances to the next pending item", async () => {
    await renderApp({ route: DETAIL_ROUTE, humidors });

    await pressButton(/^Test the hygrometer/);
    await pressButton("No test / reset");

    expect(getButton(/^Season the box/)).toBeOnTheScreen();
  });

  it("stays dismissed after a restart", async () => {
    const app = await renderApp({ route: DETAIL_ROUTE, humidors });

    await pressButton("Dismiss");
    await app.restartApp(DETAIL_ROUTE);

    expect(screen.queryByText("Get set up")).toBeNull();
  });
});

describe("the refill estimate", () => {
  function renderRefills(refillDays) {
    return renderApp({
      route: DETAIL_ROUTE,
      humidors,
      reminderTasks: [buildTask({ kind: "humidifier" })],
      taskCompletions: refillDays.map((days) =>
        buildCompletion({ completedAt: getTimestamp({ days }) }),
      ),
      readings: refillDays.flatMap((days) => [
        buildReading({ correctedRh: 68, takenAt: getTimestamp({ days: days + 1 }) }),
        buildReading({ correctedRh: 64, takenAt: getTimestamp({ days: days + 11 }) }),
      ]),
    });
  }

  it("is absent after one period", async () => {
    await renderRefills([-15]);

    expect(screen.queryByText(/^A refill lasts/)).toBeNull();
  });

  it("shows after two periods", async () => {
    await renderRefills([-30, -15]);

    expect(screen.getByText("A refill lasts about 11 days")).toBeOnTheScreen();
  });

  it("shortens the reminder's interval in one tap", async () => {
    await renderRefills([-30, -15]);

    await pressButton("Remind me every 10 days");

    expect(screen.getByText("Your reminder comes every 10 days")).toBeOnTheScreen();
  });
});
