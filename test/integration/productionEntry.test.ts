import { screen } from "@testing-library/react-native";
import { Directory, File } from "expo-file-system";
import { Platform, processColor } from "react-native";

import { darkPalette } from "@/styles/palettes";
import { buildHumidor, buildReading, buildTask } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import {
  getButton,
  holdButton,
  openMenuItem,
  pressButton,
  returnFromBackground,
  saveReading,
} from "@/test/support/interactions";

import {
  databaseDirectory,
  launchApp,
  launchWithData,
  nativeModules,
  networkCalls,
  notifications,
  reinstallApp,
  restartApp,
  terminateApp,
  writeDatabaseFile,
} from "./device";
import {
  addFirstHumidor,
  deleteFromSettings,
  exportFromSettings,
  restoreExternalFile,
} from "./userActions";

const task = buildTask({
  kind: "custom",
  title: "Air the box",
  intervalDays: 10,
  timeOfDay: "18:00",
});
const TASK_FIRE_DATE = new Date(2027, 2, 20, 18);
const storedData = {
  humidors: [buildHumidor({ name: "Büro" })],
  readings: [buildReading({ correctedRh: 68 })],
  reminderTasks: [task],
};
const HUMIDOR_CARD_NAME = /^Büro · 68%/;

describe("a launch", () => {
  it("shows the reading that was saved before a restart", async () => {
    await launchApp();
    await addFirstHumidor("Büro");
    await saveReading("68");

    await restartApp();

    expect(getButton(HUMIDOR_CARD_NAME)).toBeOnTheScreen();
  });

  it("applies no light colour to native views when Dark is chosen", async () => {
    const { ExpoSystemUI, ExpoNavigationBar } = nativeModules;

    await launchWithData({ settings: { themeMode: "dark" } });

    expect(ExpoSystemUI.setBackgroundColorAsync.mock.calls).toEqual([
      [processColor(darkPalette.background)],
    ]);
    expect(ExpoNavigationBar.setStyle).not.toHaveBeenCalledWith("dark");
  });
});

describe("notifications", () => {
  async function startFirstSoak() {
    await launchApp();
    await addFirstHumidor("Büro");
    await pressButton("Soak timer");
    await pressButton("Start");
  }

  it("are scheduled once the prompt is accepted", async () => {
    await startFirstSoak();

    expect(notifications.findFireDate("Remove now").toTimeString()).toMatch(/^12:15/);
  });

  it("are not requested again after a denial and a restart", async () => {
    notifications.state.isPromptAccepted = false;
    await startFirstSoak();

    await restartApp();
    await openMenuItem("Reminders");
    await pressButton(/^Turn on all/);

    expect(notifications.state).toMatchObject({ promptCount: 1, pendingRequests: new Map() });
  });

  it("are canceled by a later launch than the one that scheduled them", async () => {
    await launchWithData(storedData);
    expect(notifications.findFireDate(task.title)).toEqual(TASK_FIRE_DATE);

    await restartApp();
    await deleteFromSettings();

    expect(notifications.state.pendingRequests.size).toBe(0);
  });

  it("open their screen from a cold start", async () => {
    const readingTask = buildTask({ kind: "reading" });
    await launchWithData({ ...storedData, reminderTasks: [readingTask] });
    await terminateApp();

    notifications.respondToNotification(readingTask.title);
    await launchApp();

    expect(screen.getByLabelText("Humidity")).toBeOnTheScreen();
  });

  it.each([
    ["Done", new Date(2027, 2, 30, 18)],
    ["Later", new Date(2027, 2, 21, 18)],
  ])("reschedule a task after %j from a cold start", async (buttonTitle, expectedDate) => {
    await launchWithData(storedData);
    await terminateApp();

    notifications.respondToNotification(task.title, buttonTitle);
    await launchApp();

    expect(notifications.findFireDate(task.title)).toEqual(expectedDate);
  });
});

describe("an export restored on a new installation", () => {
  async function moveToNewInstallation(destination?: string) {
    await launchWithData(storedData);
    await exportFromSettings(destination);
    await terminateApp();
    reinstallApp();
    await launchApp();
    await restoreExternalFile();
  }

  it.each(Platform.select({ ios: ["Share"], android: ["Share", "Save to this phone"] }))(
    "has the records that were exported with %j",
    async (destination) => {
      await moveToNewInstallation(destination);

      await restartApp();

      expect(getButton(HUMIDOR_CARD_NAME)).toBeOnTheScreen();
    },
  );

  it("schedules the reminders again", async () => {
    await moveToNewInstallation();

    expect(notifications.findFireDate(task.title)).toEqual(TASK_FIRE_DATE);
  });
});

describe("an unreadable database", () => {
  const CORRUPT_CONTENT = "Not a database. ".repeat(64);
  const quarantineDirectory = new Directory(databaseDirectory, "quarantine");

  async function launchOnCorruptFile() {
    writeDatabaseFile(CORRUPT_CONTENT);
    await captureWarnings(launchApp);
  }

  async function confirmEmptyDatabase() {
    await pressButton("Start afresh");
    await holdButton("Start empty");
  }

  function readQuarantinedFiles() {
    const files = quarantineDirectory.list().flatMap((directory) => directory.list());
    return Object.fromEntries(files.map((file) => [file.name, file.textSync()]));
  }

  it("is replaced by an export", async () => {
    await launchWithData(storedData);
    await exportFromSettings();
    await terminateApp();
    await launchOnCorruptFile();

    await restoreExternalFile();

    expect(getButton(HUMIDOR_CARD_NAME)).toBeOnTheScreen();
  });

  it("is retained with its write-ahead log after Start afresh", async () => {
    await launchOnCorruptFile();
    new File(databaseDirectory, "humidor-care.db-wal").write("Log frames");

    await confirmEmptyDatabase();

    expect(readQuarantinedFiles()).toEqual({
      "humidor-care.db": CORRUPT_CONTENT,
      "humidor-care.db-wal": "Log frames",
    });
  });

  it("is deleted with all data", async () => {
    await launchOnCorruptFile();
    await confirmEmptyDatabase();

    await deleteFromSettings();

    expect(quarantineDirectory.exists).toBe(false);
  });
});

it("calls no network API during a whole session", async () => {
  await launchApp();
  await addFirstHumidor("Büro");
  await saveReading("68", { temperature: "20" });
  await pressButton(HUMIDOR_CARD_NAME);
  for (const name of [/^Calibration/, /^Seasoning/, /^Care history/, "Edit humidor"]) {
    await pressButton(name);
    await pressButton("Back");
  }
  await pressButton("Back");
  await pressButton("Soak timer");
  await pressButton("Start");
  await pressButton("Stop");
  await restartApp();
  await openMenuItem("Reminders");
  await pressButton(/^Turn on all/);
  await openMenuItem("Advice");
  await pressButton(/^Choosing a hygrometer/);
  await pressButton("Back");
  await returnFromBackground({ days: 30 });
  await exportFromSettings();
  await deleteFromSettings();
  await restoreExternalFile();

  expect(networkCalls).toEqual([]);
});
