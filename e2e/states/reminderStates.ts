import { buildTask } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

import {
  buildHumidorSeed,
  DETAIL_URL,
  LONG_NAMES,
  LONG_NAMES_SEED,
  NEW_HUMIDOR_SEED,
  SAMPLE_SEED,
} from "../support/seeds";

import type { ScreenState } from "./screenState";

const OVERLOADED_SEED = {
  ...buildHumidorSeed(),
  reminderTasks: [buildTask({ intervalDays: 1 }), buildTask({ kind: "humidifier" })],
};
const MANY_DUE_SEED = {
  ...buildHumidorSeed([68]),
  reminderTasks: (["reading", "humidifier", "cleaning", "hygrometerCheck", "custom"] as const).map(
    (kind, index) =>
      buildTask({ kind, intervalDays: 14, lastDoneAt: getTimestamp({ days: -14 - index }) }),
  ),
};
const DUE_PANEL = { url: "/", runSteps: (app) => app.pressButton(/^Due tasks/) };
const CUSTOM_TASK = { url: "/tasks/study-task-5", data: LONG_NAMES_SEED };

export const REMINDER_STATES: ScreenState[] = [
  { name: "reminders-empty", url: "/reminders", expectedText: "No reminders yet" },
  {
    name: "reminders-off",
    url: `${DETAIL_URL}/reminders`,
    data: NEW_HUMIDOR_SEED,
    expectedText: "Turn on all",
  },
  { name: "reminders-full", url: "/reminders", data: SAMPLE_SEED, expectedText: "2 days overdue" },
  {
    name: "reminders-long-names",
    url: "/reminders",
    data: LONG_NAMES_SEED,
    expectedText: LONG_NAMES[0],
  },
  {
    name: "reminders-permission-denied",
    url: "/reminders?permission=denied",
    data: NEW_HUMIDOR_SEED,
    runSteps: (app) => app.pressButton("Turn on all"),
    expectedText: "Notifications are off",
  },
  {
    name: "reminders-overloaded",
    url: "/reminders",
    data: OVERLOADED_SEED,
    expectedText: "less often than set",
  },
  { name: "home-many-due", url: "/", data: MANY_DUE_SEED, expectedText: "Show 2 more" },
  {
    name: "home-task-done",
    url: "/",
    data: MANY_DUE_SEED,
    runSteps: (app) => app.getButton("Done").first().click(),
    expectedText: "Undo",
  },
  { ...DUE_PANEL, name: "due-panel-empty", expectedText: "Nothing is due" },
  { ...DUE_PANEL, name: "due-panel-full", data: SAMPLE_SEED, expectedText: "Coming up" },
  { ...DUE_PANEL, name: "due-panel-long-names", data: LONG_NAMES_SEED, expectedText: "Coming up" },
  { name: "task-add", url: "/tasks/new", data: SAMPLE_SEED, expectedText: "Time of day" },
  {
    name: "task-invalid",
    url: "/tasks/new",
    data: NEW_HUMIDOR_SEED,
    runSteps: (app) => app.submitForm({ Interval: "400" }),
    expectedText: "Enter a title.",
  },
  {
    name: "task-edit-built-in",
    url: "/tasks/study-task-2",
    data: SAMPLE_SEED,
    expectedText: "Last done:",
  },
  { ...CUSTOM_TASK, name: "task-edit-custom", expectedText: "Delete task" },
  {
    ...CUSTOM_TASK,
    name: "task-delete",
    runSteps: (app) => app.pressButton("Delete task"),
    expectedText: "Its reminder stops.",
  },
];
