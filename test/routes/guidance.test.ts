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

describe("the recommended action", () => {
  it.each([
    [[], "Start here. Take your first reading.", "/readings/new"],
    [[70, 68, 66], "Falling. The humidifier may be dry.", "/soak"],
    [[70, 68, 68, 66, 66], "Slowly drying. Refill the humidifier.", "/soak"],
    [[60], "Too dry. See what to do today.", "/advice/humidity-too-low"],
    [[75], "Too humid. See what to do today.", "/advice/humidity-too-high"],
    [[68], "Hygrometer untested. Try a salt test.", `${DETAIL_ROUTE}/calibration`],
  ])("for readings %j is %j and opens %s", async (values, expectedText, expectedPathname) => {
    const app = await renderApp({ humidors, readings: buildDailyReadings(values) });

    await pressButton(expectedText);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it("stops asking for a refill once the humidifier is soaked", async () => {
    await renderApp({ humidors, readings: buildDailyReadings([70, 68, 68, 66, 66]) });

    await pressButton(/^Slowly drying/);
    await pressButton("Start");
    await returnFromBackground({ minutes: 12 });
    await pressButton("Stop");
    await pressButton("Close");

    expect(
      getButton("Slowly drying. Refilled since. Measure again a day later."),
    ).toBeOnTheScreen();
  });

  it("adds the temperature hint to a falling trend in Detail", async () => {
    const [first, second, third] = buildDailyReadings([70, 68, 66], { tempC: 18 });

    await renderApp({
      route: DETAIL_ROUTE,
      humidors,
      readings: [first, second, { ...third, tempC: 21 }],
    });

    expect(getButton(/^Down 4 points.*2 points lower — but also 3 °C warmer/)).toBeOnTheScreen();
  });

  it("asks for a reading, with a neutral badge, once the last one is old", async () => {
    await renderApp({ humidors, readings: [buildReading()] });

    await returnFromBackground({ days: 15 });

    expect(getButton("It has been a while. Take a reading.")).toBeOnTheScreen();
    expect(screen.getByText("Old reading")).toBeOnTheScreen();
  });

  it("is that all is well after No test / reset", async () => {
    await renderApp({ route: `${DETAIL_ROUTE}/calibration`, humidors, readings: [buildReading()] });

    await pressButton("No test / reset");

    expect(screen.getByText("All is well")).toBeOnTheScreen();
  });
});

describe("the setup checklist", () => {
  it("ticks an item once its work is done", async () => {
    await renderApp({ route: DETAIL_ROUTE, humidors });

    await pressButton(/^Turn on reminders/);
    await pressButton("Turn on all");
    await pressButton("Back");

    expect(getButton("Turn on reminders, Completed")).toBeOnTheScreen();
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

describe("the care history", () => {
  it.each([
    ["humidifier", "Humidifier refilled"],
    ["cleaning", "Humidor cleaned"],
    ["hygrometerCheck", "Hygrometer checked"],
    ["custom", "Air the box"],
  ])("lists a completed %s task as %j", async (kind, expectedTitle) => {
    await renderApp({ humidors, reminderTasks: [buildTask({ kind })] });
    await pressButton("Done");

    await pressButton(/^Desktop · No reading/);
    await pressButton(/^Care history/);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("deletes an entry after a confirmation", async () => {
    await renderApp({
      route: `${DETAIL_ROUTE}/history`,
      humidors,
      taskCompletions: [buildCompletion()],
    });

    await pressButton("Delete entry");
    await pressButton("Delete");

    expect(screen.getByText("No care recorded yet")).toBeOnTheScreen();
  });
});
