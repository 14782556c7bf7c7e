import { screen } from "@testing-library/react-native";

import { ADVICE_ENTRIES } from "@/content/adviceEntries";
import { TABLE_NAMES } from "@/domain/records";
import { createSqliteRepository } from "@/services/database/sqliteRepository";
import { buildHumidor, buildReading, buildSeasoning, buildTask } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  advanceTimers,
  fillField,
  getButton,
  openMenuItem,
  pressButton,
  pressSwitch,
  returnFromBackground,
  saveReading,
} from "@/test/support/interactions";
import { DETAIL_ROUTE, denyPermission, renderApp } from "@/test/support/renderApp";
import { createSqlJsDatabase } from "@/test/support/sqlJsConnection";

const humidors = [buildHumidor()];
const settings = { exactAlarmsOffered: true };

describe("a fresh install", () => {
  it("shows the empty state", async () => {
    await renderApp();

    expect(getButton("Add your first humidor")).toBeOnTheScreen();
  });
});

describe("66 entered at offset +5", () => {
  const data = { humidors: [buildHumidor({ offset: 5 })] };

  it("is previewed as 71", async () => {
    await renderApp({ route: "/readings/new", ...data });

    await fillField("Humidity", "66");

    expect(screen.getByText("Displayed 66 → saved 71 (offset +5)")).toBeOnTheScreen();
  });

  it("is stored as 71 after two taps and its digits from Home", async () => {
    const app = await renderApp(data);

    await pressButton("New reading");
    await fillField("Humidity", "66");
    await pressButton("Save");

    expect((await app.loadData()).readings).toMatchObject([{ rawRh: 66, correctedRh: 71 }]);
  });
});

it("saves offset +7 for a displayed 68, with the larger-than-typical warning", async () => {
  const app = await renderApp({ route: `${DETAIL_ROUTE}/calibration`, humidors });

  await fillField("Hygrometer shows", "68");
  await pressButton("Save");

  expect((await app.loadData()).humidors[0].offset).toBe(7);
  expect(screen.getByText(/larger than typical; repeat the test/)).toBeOnTheScreen();
});

it("resumes a paused seasoning at the same step and start time after a restart", async () => {
  const route = `${DETAIL_ROUTE}/seasoning`;
  const stepStartedAt = getTimestamp({ days: -2 });
  const seasonings = [buildSeasoning({ state: "active", currentStep: 2, stepStartedAt })];
  const app = await renderApp({ route, humidors, seasonings });

  await pressButton("Pause");
  await app.restartApp(route);
  await pressButton("Resume");

  expect(screen.getByText("Step 2 of 5 · Day 3")).toBeOnTheScreen();
  expect((await app.loadData()).seasonings).toEqual(seasonings);
});

describe("a started soak timer", () => {
  it.each([
    [9, []],
    [10, ["You can remove it"]],
    [15, ["You can remove it", "Remove now"]],
  ])("has delivered after %i minutes: %j", async (minutes, expectedTitles) => {
    const { notifications } = await renderApp({ route: "/soak", humidors, settings });

    await pressButton("Start");
    await returnFromBackground({ minutes });

    expect(notifications.getDelivered().map(({ title }) => title)).toEqual(expectedTitles);
  });

  it("stores a session with a caution mark when stopped at 16:00", async () => {
    const app = await renderApp({ route: "/soak", humidors, settings });

    await pressButton("Start");
    await advanceTimers({ minutes: 16 });
    await pressButton("Stop");

    expect((await app.loadData()).soakSessions).toMatchObject([{ durationSec: 960 }]);
    expect(screen.getByLabelText("Over 15 min")).toBeOnTheScreen();
  });
});

describe("seasoning readings 62, 62, 63 over 72 hours", () => {
  const STALL_MESSAGE = /whether the water dish is empty and whether the lid seals/;
  const seasonings = [buildSeasoning({ state: "active", currentStep: 2 })];

  it("show the stall message", async () => {
    await renderApp({ humidors, seasonings });

    await saveReading("62");
    await returnFromBackground({ hours: 36 });
    await saveReading("62");
    await returnFromBackground({ hours: 36 });
    await saveReading("63");

    expect(screen.getByText(STALL_MESSAGE)).toBeOnTheScreen();
  });

  it("show the stall message when back-dated", async () => {
    await renderApp({ humidors, seasonings });

    await saveReading("62", { takenAt: getTimestamp({ hours: -72 }) });
    await saveReading("62", { takenAt: getTimestamp({ hours: -36 }) });
    await saveReading("63");

    expect(screen.getByText(STALL_MESSAGE)).toBeOnTheScreen();
  });
});

it("shows the temperature hint before returning to Home", async () => {
  const app = await renderApp({
    humidors,
    readings: [buildReading({ correctedRh: 70, tempC: 18 })],
  });

  await saveReading("66", { temperature: "22" });

  expect(screen.getByText("4 points lower — but also 4 °C warmer.")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/readings/new");
});

it("shows cleaning one day later than a reading with the same date", async () => {
  const reminderTasks = [buildTask({ kind: "cleaning", intervalDays: 7 })];
  await renderApp({ route: "/reminders", humidors, reminderTasks });

  await pressSwitch("Take a reading");

  expect(getButton(/^Take a reading.*Wed, Mar 17$/)).toBeOnTheScreen();
  expect(getButton(/^Clean the humidor.*Thu, Mar 18 · moved 1 day later/)).toBeOnTheScreen();
});

describe("a denied notification permission", () => {
  it("shows the banner on Reminders", async () => {
    await renderApp({ route: "/reminders", humidors, beforeLaunch: denyPermission });

    await pressSwitch("Take a reading");

    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  });

  it("leaves due tasks on Home", async () => {
    await renderApp({ route: "/reminders", humidors, beforeLaunch: denyPermission });

    await pressSwitch("Take a reading");
    await returnFromBackground({ days: 7 });
    await openMenuItem("Home");

    expect(getButton("Take a reading · Desktop · Today, 18:00")).toBeOnTheScreen();
  });
});

it("flags readings 70, 68, 66 as falling on Home", async () => {
  await renderApp({ humidors });

  await saveReading("70");
  await saveReading("68");
  await saveReading("66");
  await pressButton("OK");

  expect(screen.getByRole("heading", { name: "Falling" })).toBeOnTheScreen();
});

it.each(ADVICE_ENTRIES.filter(({ kind }) => kind === "article"))(
  "renders the article $title to its end",
  async ({ title, body }) => {
    const lastWords = body.trim().split(/\s+/).slice(-4).join(" ");
    await renderApp({ route: "/advice" });

    await pressButton(title);

    expect(screen.getByText(lastWords, { exact: false })).toBeOnTheScreen();
  },
);

describe("deleting a humidor", () => {
  async function populateAndDeleteHumidor(services = {}) {
    const app = await renderApp({ humidors, settings, readings: [buildReading()], services });
    await pressButton(/^Desktop/);
    await pressButton("Reminders");
    await pressButton("Turn on all");
    await pressButton("Back");
    await pressButton("Calibration");
    await fillField("Hygrometer shows", "72");
    await pressButton("Save");
    await pressButton("Soak timer");
    await pressButton("Start");
    await pressButton("Back");
    const scheduledBefore = app.notifications.getScheduled();
    await pressButton("Edit humidor");
    await pressButton("Delete humidor");
    await pressButton("Delete");
    return { ...app, scheduledBefore };
  }

  it("cancels its notifications", async () => {
    const { notifications, scheduledBefore } = await populateAndDeleteHumidor();

    expect(scheduledBefore).not.toEqual([]);
    expect(notifications.getScheduled()).toEqual([]);
  });

  it("leaves no row in any of its SQLite tables", async () => {
    const database = await createSqlJsDatabase();

    await populateAndDeleteHumidor({ repository: createSqliteRepository(database.openConnection) });

    expect(TABLE_NAMES.flatMap((table) => database.executeSql(`SELECT * FROM ${table}`))).toEqual(
      [],
    );
  });
});
