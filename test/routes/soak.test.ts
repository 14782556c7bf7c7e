import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildHumidor, buildSoakSession, HUMIDOR_ID } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import {
  advanceTimers,
  getButton,
  pressButton,
  queryButton,
  returnFromBackground,
} from "@/test/support/interactions";
import { denyPermission, renderApp } from "@/test/support/renderApp";

const humidors = [buildHumidor()];

async function startTimer(options = {}) {
  const app = await renderApp({ humidors, settings: { exactAlarmsOffered: true }, ...options });
  await pressButton("Soak timer");
  await pressButton("Start");
  return app;
}

it.each([
  [599, "9:59", "Leave it in the water"],
  [600, "10:00", "You can remove it"],
  [900, "15:00", "Remove now"],
])(
  "shows after %i seconds in the background %s and %j",
  async (seconds, expectedTime, expectedLabel) => {
    await startTimer();

    await returnFromBackground({ seconds });

    expect(screen.getByRole("timer")).toHaveTextContent(expectedTime);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it("keeps counting on Home after a restart", async () => {
  const app = await startTimer();
  await returnFromBackground({ minutes: 4 });

  await app.restartApp();

  expect(screen.getByText(/^Soaking for 4:00/)).toBeOnTheScreen();
});

it("shows the current time at once on returning to Home", async () => {
  await startTimer();
  await advanceTimers({ seconds: 42 });

  await pressButton("Back");

  expect(screen.getByText(/^Soaking for 0:42/)).toBeOnTheScreen();
});

it("plays a haptic at both thresholds while another screen is open", async () => {
  const { haptics } = await startTimer();
  await pressButton("Back");

  await advanceTimers({ minutes: 10 });
  await advanceTimers({ minutes: 5 });

  expect(haptics.playedFeedback).toEqual(["confirmation", "warning", "alarm"]);
});

it("announces a threshold to screen readers", async () => {
  await startTimer();

  await advanceTimers({ minutes: 10 });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Desktop: You can remove it",
  );
});

it("does not replay a haptic that was missed in the background", async () => {
  const { haptics } = await startTimer();

  await returnFromBackground({ minutes: 12 });

  expect(haptics.playedFeedback).toEqual(["confirmation"]);
});

it("keeps the display awake while the timer runs", async () => {
  const { display } = await startTimer();

  expect(display.keepAwakeCount).toBe(1);
});

it("lets the display sleep once the timer stops", async () => {
  const { display } = await startTimer();

  await pressButton("Stop");

  expect(display.keepAwakeCount).toBe(0);
});

it("shows the draining instructions after a full soak", async () => {
  await startTimer();
  await returnFromBackground({ minutes: 12 });

  await pressButton("Stop");

  expect(screen.getByText(/^Let the humidifier drain/)).toBeOnTheScreen();
});

it("opens from its notification", async () => {
  const app = await startTimer();
  await pressButton("Back");
  const [{ target }] = app.notifications.getScheduled();

  await act(async () => app.notifications.emitResponse({ action: "open", target }));

  expect(app.getPathname()).toBe("/soak");
});

it("shows the notice to keep the app open without the notification permission", async () => {
  await startTimer({ beforeLaunch: denyPermission });

  expect(screen.getByText(/Keep the app open/)).toBeOnTheScreen();
});

it("shows the alarm in a toast while another screen is open", async () => {
  await startTimer();
  await pressButton("Back");

  await advanceTimers({ minutes: 15 });

  expect(screen.getByRole("alert", { name: "Desktop: Remove now" })).toBeOnTheScreen();
});

it("runs when scheduling fails", async () => {
  await captureWarnings(() =>
    startTimer({ beforeLaunch: ({ notifications }) => notifications.rejectScheduling(true) }),
  );

  expect(getButton("Stop")).toBeOnTheScreen();
});

it("discards the timer after a confirmation", async () => {
  const app = await startTimer();

  await pressButton("Discard");
  await pressButton("Discard timer");

  expect((await app.loadData()).soakSessions).toEqual([]);
});

it("shows no timer when a link opens it for packs", async () => {
  await renderApp({
    route: `/soak?humidorId=${HUMIDOR_ID}`,
    humidors: [buildHumidor({ humidifierType: "packs" })],
  });

  expect(screen.getByText("Nothing to soak here")).toBeOnTheScreen();
});

describe("the offer of exact alarms at the first Start", () => {
  it("opens the system page", async () => {
    const { systemSettings } = await startTimer({ settings: { exactAlarmsOffered: false } });

    await pressButton("Alarms & reminders");

    expect(systemSettings.openedPages).toEqual(["exactAlarms"]);
  });

  it("is not repeated after it was declined", async () => {
    const app = await startTimer({ settings: { exactAlarmsOffered: false } });
    await pressButton("Not now");

    await app.restartApp("/soak");

    expect(queryButton("Not now")).toBeNull();
  });
});

it("deletes an earlier soak after a confirmation", async () => {
  const app = await renderApp({ route: "/soak", humidors, soakSessions: [buildSoakSession()] });

  await pressButton("Delete soak");
  await pressButton("Delete");

  expect((await app.loadData()).soakSessions).toEqual([]);
});
