// The mocks must be installed before this file imports the library.
import "react-native-gesture-handler/jestSetup";

import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import NewReadingRoute from "@/app/readings/new";
import SoakRoute from "@/app/soak";
import { buildHumidor, buildReading, buildSoakSession, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { advanceTimers, fillField, getButton } from "@/test/support/interactions";
import { renderApp } from "@/test/support/renderApp";

import { listRenderedSubtrees } from "./listRenderedSubtrees";

const humidors = [buildHumidor(), buildHumidor({ id: "humidor-2", name: "Cabinet" })];

describe("a timer tick", () => {
  const soakSessions = [
    buildSoakSession({ startedAt: getTimestamp({ days: -14 }) }),
    buildSoakSession({ startedAt: getTimestamp({ minutes: -2 }), stoppedAt: null }),
  ];

  it("renders only the timer card on the soak screen", async () => {
    await renderApp({
      route: "/soak",
      settings: { exactAlarmsOffered: true },
      humidors,
      soakSessions,
    });

    const subtrees = await listRenderedSubtrees(
      () => advanceTimers({ seconds: 1 }),
      screen.UNSAFE_getByType(SoakRoute),
    );

    expect(screen.getByRole("timer")).toHaveTextContent("2:01");
    expect(subtrees).toEqual(["RunningTimerCard"]);
  });

  it("renders only the footer of the soaking humidor's card on Home", async () => {
    await renderApp({ humidors, soakSessions });

    const subtrees = await listRenderedSubtrees(() => advanceTimers({ seconds: 1 }));

    expect(getButton(/^Soaking for 2:01/)).toBeOnTheScreen();
    expect(subtrees).toEqual(["FindingRow"]);
  });
});

describe("typing a humidity", () => {
  // The first digit also enables the unsaved-changes guard, which renders the router's stack.
  it("renders only the humidity card of the form for the first digit", async () => {
    await renderApp({ route: "/readings/new", humidors });
    const form = screen.UNSAFE_getByType(NewReadingRoute);

    const subtrees = await listRenderedSubtrees(() => fillField("Humidity", "6"), form);

    expect(subtrees).toEqual(["HumidityEntry"]);
  });

  it("renders only the humidity card for the second digit", async () => {
    await renderApp({ route: "/readings/new", humidors });
    await fillField("Humidity", "6");

    const subtrees = await listRenderedSubtrees(() => fillField("Humidity", "66"));

    expect(screen.getByText("saved 66")).toBeOnTheScreen();
    expect(subtrees).toEqual(["HumidityEntry"]);
  });
});

describe("dragging on the chart", () => {
  const readings = [
    buildReading({ correctedRh: 66, takenAt: getTimestamp({ days: -20 }) }),
    buildReading({ correctedRh: 69 }),
  ];

  function dragChartTo(x: number) {
    const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, { x }, { state: State.END }];
    return act(async () => fireGestureHandler(getByGestureTestId("chart-drag"), events));
  }

  it("renders only the cursor", async () => {
    await renderApp({ route: `/humidors/${HUMIDOR_ID}`, humidors, readings });

    const subtrees = await listRenderedSubtrees(() => dragChartTo(0));

    expect(screen.getByText("66% · Feb 18, 12:00")).toBeOnTheScreen();
    expect(subtrees).toEqual(["ChartCursor"]);
  });
});
