import { buildHumidor, buildTask } from "@/test/support/builders";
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

const TODAY = "2027-03-10";
const OVERLOADED_SEED = {
  humidors: [buildHumidor(), buildHumidor({ id: "cabinet", name: "Cabinet" })],
  reminderTasks: [buildTask({ intervalDays: 1 }), buildTask({ humidorId: "cabinet" })],
};
const MANY_DUE_SEED = {
  ...buildHumidorSeed([68]),
  reminderTasks: (["reading", "humidifier", "cleaning", "hygrometerCheck", "custom"] as const).map(
    (kind, index) =>
      buildTask({ kind, intervalDays: 14, lastDoneAt: getTimestamp({ days: -14 - index }) }),
  ),
};
const GROUPED_SEED = {
  ...SAMPLE_SEED,
  reminderTasks: SAMPLE_SEED.reminderTasks.map((task) =>
    task.kind === "reading"
      ? {
          ...task,
          isGrouped: true,
          enabled: true,
          intervalDays: 7,
          baseDate: TODAY,
          nextDueDate: TODAY,
        }
      : task,
  ),
};
const AWAY_SEED = { ...NEW_HUMIDOR_SEED, settings: { awayUntil: "2027-03-28" } };
const UNNEEDED_REFILL_SEED = {
  ...buildHumidorSeed([74, 75, 76]),
  reminderTasks: [buildTask({ kind: "humidifier", lastDoneAt: getTimestamp({ days: -16 }) })],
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
  { name: "reminders-grouped", url: "/reminders", data: GROUPED_SEED, expectedText: "Going away" },
  {
    name: "reminders-group-offer",
    url: "/reminders",
    data: SAMPLE_SEED,
    runSteps: (app) => app.pressButton("Read all together"),
    expectedText: "Keep them separate",
  },
  {
    name: "reminders-away-form",
    url: "/away",
    data: SAMPLE_SEED,
    expectedText: "Before you leave",
  },
  { name: "home-tasks-away", url: "/", data: AWAY_SEED, expectedText: "Reminders are paused" },
  {
    name: "home-tasks-grouped",
    url: "/",
    data: GROUPED_SEED,
    expectedText: /Read all \d+ humidors/,
  },
  { name: "home-tasks-unneeded", url: "/", data: UNNEEDED_REFILL_SEED, expectedText: "Can wait" },
  {
    name: "task-sheet",
    url: "/",
    data: SAMPLE_SEED,
    runSteps: (app) => app.pressButton(/^Refill the humidifier · Study/),
    expectedText: "Done earlier",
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
