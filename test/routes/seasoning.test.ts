import { screen } from "@testing-library/react-native";

import { buildDailyReadings, buildHumidor, buildSeasoning } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  doubleTapButton,
  getButton,
  pressButton,
  queryButton,
  returnFromBackground,
  saveReading,
} from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];
const SEASONING_ROUTE = `${DETAIL_ROUTE}/seasoning`;

function renderStep(currentStep, correctedValues = [], route = SEASONING_ROUTE) {
  return renderApp({
    route,
    humidors,
    settings: { exactAlarmsOffered: true },
    seasonings: [
      buildSeasoning({ state: "active", currentStep, stepStartedAt: getTimestamp({ days: -5 }) }),
    ],
    readings: buildDailyReadings(correctedValues, { duringSeasoning: true }),
  });
}

it("starts at step 1", async () => {
  await renderApp({ route: SEASONING_ROUTE, humidors });

  await pressButton("Start seasoning");

  expect(screen.getByText("Step 1 of 5 · Day 1")).toBeOnTheScreen();
});

it("preselects the pack method for a humidor on packs", async () => {
  await renderApp({
    route: SEASONING_ROUTE,
    humidors: [buildHumidor({ humidifierType: "packs" })],
  });

  await pressButton("Start seasoning");

  expect(screen.getByRole("img", { name: "Day 1 of 14" })).toBeOnTheScreen();
});

it("shows No seasoning needed for an airtight box", async () => {
  await renderApp({ route: SEASONING_ROUTE, humidors: [buildHumidor({ boxType: "airtight" })] });

  expect(screen.getByText("No seasoning needed")).toBeOnTheScreen();
});

it("returns to the guide after a reading", async () => {
  const app = await renderStep(2);

  await saveReading("62");

  expect(app.getPathname()).toBe(SEASONING_ROUTE);
});

it("marks step 1 as skipped", async () => {
  await renderStep(1);

  await pressButton("Skip this step");

  expect(getButton("Step 1, skipped")).toBeOnTheScreen();
});

it("has no Next step while a later step is on screen", async () => {
  await renderStep(2);

  await pressButton("Step 4, upcoming");

  expect(queryButton("Next step")).toBeNull();
});

it("advances one step on a double tap", async () => {
  await renderStep(2);

  await doubleTapButton("Next step");

  expect(getButton("Step 3, current")).toBeOnTheScreen();
});

it("restores the previous step and its day number on Undo", async () => {
  await renderStep(2);
  await pressButton("Next step");

  await pressButton("Undo");

  expect(screen.getByText("Step 2 of 5 · Day 6")).toBeOnTheScreen();
});

it.each([
  ["Go back", 1],
  ["Cancel", 2],
])(
  "requests a confirmation for Previous step, and after %j is at step %i",
  async (answer, expectedStep) => {
    await renderStep(2);

    await pressButton("Previous step");
    await pressButton(answer);

    expect(getButton(`Step ${expectedStep}, current`)).toBeOnTheScreen();
  },
);

it("shows on Home that a step is met", async () => {
  await renderStep(2, [72], "/");

  expect(screen.getByText("Ready for step 3.")).toBeOnTheScreen();
});

it("completes step 3 with a full soak", async () => {
  await renderStep(3);

  await pressButton("Open the soak timer");
  await pressButton("Start");
  await returnFromBackground({ minutes: 11 });
  await pressButton("Stop");
  await pressButton("Back");

  expect(screen.getByText("Ready for step 4.")).toBeOnTheScreen();
});

it.each([
  [[62], "Measuring"],
  [[55, 60], "Rising"],
  [[62, 62, 62, 63], "Stalled"],
  [[66, 70], "In range"],
  [[66, 72], "Target reached"],
])("shows for step 2 readings %j the status %s", async (values, expectedStatus) => {
  await renderStep(2, values);

  expect(screen.getByLabelText(expectedStatus)).toBeOnTheScreen();
});

describe("a stall", () => {
  const values = [62, 62, 62, 63];

  it("explains the paper strip test in the guide", async () => {
    await renderStep(2, values);

    expect(screen.getByText(/paper strip test: close the lid on a strip/)).toBeOnTheScreen();
  });

  it("shows on Home", async () => {
    await renderStep(2, values, "/");

    expect(screen.getByRole("heading", { name: "Stalled" })).toBeOnTheScreen();
  });

  it("is hidden while the guide is paused", async () => {
    await renderStep(2, values);

    await pressButton("Pause");

    expect(screen.queryByText(/Flat for 3 days/)).toBeNull();
  });
});

it("shows the curve after step 5", async () => {
  await renderStep(5, [55, 68]);

  await pressButton("Finish");

  expect(screen.getByRole("img", { name: /^Chart of 2 readings/ })).toBeOnTheScreen();
});

it("seasons again with an empty curve", async () => {
  await renderStep(5, [55, 68]);
  await pressButton("Finish");

  await pressButton("Season again");
  await pressButton("Start seasoning");

  expect(screen.queryByRole("img")).toBeNull();
});
