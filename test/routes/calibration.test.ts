import { act, screen } from "@testing-library/react-native";

import { buildCalibration, buildHumidor } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { fillField, pressButton, returnFromBackground } from "@/test/support/interactions";
import { DETAIL_ROUTE, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];
const route = `${DETAIL_ROUTE}/calibration`;

it("shows the live offset against an edited reference, with a sample conversion", async () => {
  await renderApp({ route, humidors });

  await fillField("Reference", "69");
  await fillField("Hygrometer shows", "72");

  expect(screen.getByText("Offset −3")).toBeOnTheScreen();
  expect(screen.getByText("A displayed 62 will be saved as 59.")).toBeOnTheScreen();
});

it.each([
  ["70", 0],
  ["69", 1],
  ["65", 1],
])(
  "shows for a displayed %s the larger-than-typical warning %i times",
  async (text, expectedCount) => {
    await renderApp({ route, humidors });

    await fillField("Hygrometer shows", text);

    expect(screen.queryAllByText(/larger than typical/)).toHaveLength(expectedCount);
  },
);

it("rejects an offset beyond ±10 at the field", async () => {
  const app = await renderApp({ route, humidors });

  await fillField("Hygrometer shows", "64");
  await pressButton("Save");

  expect(screen.getByRole("alert", { name: /Adjust or replace/ })).toBeOnTheScreen();
  expect((await app.loadData()).calibrations).toEqual([]);
});

it("stores no offset for a result that was adjusted on the hygrometer", async () => {
  const app = await renderApp({ route, humidors });
  await fillField("Hygrometer shows", "60");

  await pressButton("I adjusted it to 75");

  expect((await app.loadData()).humidors).toMatchObject([
    { offset: 0, offsetCalibratedAt: expect.any(String) },
  ]);
});

it("removes the offset for a new hygrometer", async () => {
  const app = await renderApp({ route, humidors: [buildHumidor({ offset: 7 })] });

  await pressButton("I changed the hygrometer");
  await pressButton(/^A new one/);

  expect((await app.loadData()).humidors[0].offset).toBe(0);
});

it("returns to Detail after saving", async () => {
  await renderApp({ route, humidors });

  await fillField("Hygrometer shows", "70");
  await pressButton("Save");

  expect(screen.getByText(/your dial should show 60–65/)).toBeOnTheScreen();
});

it("resets an offset after a confirmation", async () => {
  const app = await renderApp({
    route,
    humidors: [buildHumidor({ offset: 4, offsetCalibratedAt: getTimestamp() })],
  });

  await pressButton("No test / reset");
  await pressButton("Reset");

  expect((await app.loadData()).humidors).toMatchObject([{ offset: 0, offsetCalibratedAt: null }]);
});

it("shows the drift between earlier tests", async () => {
  const calibrations = [
    buildCalibration({ offset: 2, testedAt: getTimestamp({ months: -6 }) }),
    buildCalibration({ offset: 5 }),
  ];

  await renderApp({ route, humidors, calibrations });

  expect(screen.getByText("Showed 70 at 75% · drifted 3 points")).toBeOnTheScreen();
});

it("deletes an earlier test after a confirmation", async () => {
  const app = await renderApp({ route, humidors, calibrations: [buildCalibration()] });

  await pressButton("Delete test");
  await pressButton("Delete");

  expect((await app.loadData()).calibrations).toEqual([]);
});

it("explains the method for a fixed dial", async () => {
  await renderApp({ route, humidors });

  await pressButton("My dial cannot be removed");

  expect(screen.getByText(/corrected value as the reference/)).toBeOnTheScreen();
});

describe("the 24-hour timer", () => {
  async function startTimer() {
    const app = await renderApp({ route, humidors });
    await pressButton("Start the 24-hour timer");
    return app;
  }

  it("shows on Home after a restart", async () => {
    const app = await startTimer();

    await app.restartApp();

    expect(screen.getByText("Ready tomorrow at 12:00.")).toBeOnTheScreen();
  });

  it("ends in a notification that opens Calibration", async () => {
    const { notifications, restartApp } = await startTimer();
    await restartApp();
    await returnFromBackground({ hours: 24 });
    const [{ target }] = notifications.getDelivered();

    await act(async () => notifications.emitResponse({ action: "open", target }));

    expect(screen.getByText(/enter it below/)).toBeOnTheScreen();
  });

  it("is not cleared by No test / reset without a confirmation", async () => {
    const { notifications } = await startTimer();

    await pressButton("No test / reset");

    expect(notifications.getScheduled()).toHaveLength(1);
  });

  it("leaves no notification when canceled", async () => {
    const { notifications } = await startTimer();

    await pressButton("Clear the timer");
    await pressButton("Clear");

    expect(notifications.getScheduled()).toEqual([]);
  });
});
