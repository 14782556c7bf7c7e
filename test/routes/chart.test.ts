// The mocks must be installed before this file imports the library.
import "react-native-gesture-handler/jestSetup";
import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildCompletion, buildHumidor, buildReading } from "@/test/support/builders";
import { TEST_LOCALE } from "@/test/support/createTestServices";
import { getTimestamp } from "@/test/support/fakeClock";
import { pressRadio } from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const detail = { route: DETAIL_ROUTE, humidors: [buildHumidor()] };

function buildReadings(rows: { days: number; correctedRh: number; tempC?: number }[]) {
  return rows.map(({ days, ...values }) =>
    buildReading({ ...values, takenAt: getTimestamp({ days }) }),
  );
}

function getChart() {
  return screen.getByRole("img", { name: /^Chart of/ });
}

function dragToFirstPoint() {
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, { x: 0 }, { state: State.END }];
  return act(async () => fireGestureHandler(getByGestureTestId("chart-drag"), events));
}

const readings = buildReadings([
  { days: -400, correctedRh: 50 },
  { days: -200, correctedRh: 60 },
  { days: -60, correctedRh: 72 },
  { days: -20, correctedRh: 66, tempC: 18 },
  { days: -3, correctedRh: 64, tempC: 20.5 },
  { days: 0, correctedRh: 68 },
]);

it.each([
  ["7 d", 2],
  ["30 d", 3],
  ["90 d", 4],
  ["1 y", 5],
])("charts the readings of %s", async (period, expectedCount) => {
  await renderApp({ ...detail, readings });

  await pressRadio(period);

  expect(getChart()).toHaveAccessibleName(new RegExp(`^Chart of ${expectedCount} readings`));
});

it("shows a prompt instead of the chart for a single reading", async () => {
  await renderApp({ ...detail, readings: [buildReading()] });

  expect(screen.getByText("Add another reading to see a trend")).toBeOnTheScreen();
});

it("summarizes the temperatures and their limit", async () => {
  await renderApp({ ...detail, humidors: [buildHumidor({ maxTempC: 22 })], readings });

  expect(getChart()).toHaveAccessibleName(/Temperature from 18.0 °C to 20.5 °C. Limit 22.0 °C.$/);
});

it.each([
  ["30 d", 2],
  ["90 d", 0],
])("draws the care of %s as %d markers", async (period, expectedCount) => {
  const taskCompletions = [-40, -15, -2].map((days) =>
    buildCompletion({ completedAt: getTimestamp({ days }) }),
  );
  await renderApp({ ...detail, readings, taskCompletions });

  await pressRadio(period);

  expect(screen.queryAllByTestId("chart-marker")).toHaveLength(expectedCount);
});

it("labels a selected week with its year, its values and its care", async () => {
  await renderApp({
    ...detail,
    readings: buildReadings([
      { days: -79, correctedRh: 64, tempC: 18 },
      { days: -77, correctedRh: 70, tempC: 19 },
      { days: 0, correctedRh: 68 },
    ]),
    taskCompletions: [
      buildCompletion({ kind: "cleaning", completedAt: getTimestamp({ days: -78 }) }),
      buildCompletion({ kind: "humidifier", completedAt: getTimestamp({ days: -70 }) }),
    ],
  });

  await dragToFirstPoint();

  expect(screen.getByText(/^Week of/)).toHaveTextContent(
    "Week of Dec 21, 2026 67% (64–70) · 18.5 °C Humidor cleaned",
  );
});

describe("the statistics", () => {
  it("exclude a reading dated in the future", async () => {
    const futureReadings = buildReadings([{ days: 1, correctedRh: 90 }]);

    await renderApp({ ...detail, readings: [...readings, ...futureReadings] });

    expect(screen.root).toHaveTextContent(/67%in range3readings66%average64–68low–high/);
  });

  it("show a dash as the in-range percentage of an empty period", async () => {
    await renderApp({ ...detail, readings: readings.slice(0, 1) });

    expect(screen.root).toHaveTextContent(/—in range/);
  });

  it("group digits with the separator of the region", async () => {
    await renderApp({
      ...detail,
      readings: Array.from({ length: 1200 }, (_, index) =>
        buildReading({ takenAt: getTimestamp({ minutes: -index }) }),
      ),
      services: { getLocalePreferences: () => ({ ...TEST_LOCALE, digitGroupingSeparator: "." }) },
    });

    expect(screen.getByText("1.200")).toBeOnTheScreen();
  });
});
