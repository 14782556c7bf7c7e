import { getSetupChecklist } from "@/domain/guidance/setupChecklist";
import { applySeasoningEvent } from "@/domain/seasoning/transitions";
import {
  buildHumidor,
  buildOverview,
  buildReading,
  buildSeasoning,
  buildTask,
} from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

function getChecklist({ tasks = [], ...overviewFields }) {
  return getSetupChecklist(buildOverview(overviewFields), tasks);
}

const CALIBRATED = { humidor: buildHumidor({ offsetCalibratedAt: getTimestamp() }) };
const SEASONED = { seasoning: buildSeasoning({ state: "done" }) };
const WITH_READING = { recentReadings: [buildReading()] };
const WITH_REMINDER = { tasks: [buildTask({ enabled: true })] };

it("lists four pending items for a new humidor", () => {
  expect(getChecklist({})).toEqual([
    { name: "calibration", isDone: false },
    { name: "seasoning", isDone: false },
    { name: "reading", isDone: false },
    { name: "reminders", isDone: false },
  ]);
});

it.each([
  ["a salt test", ["calibration"], CALIBRATED],
  ["a skipped test", ["calibration"], { humidor: buildHumidor({ calibrationSkipped: true }) }],
  ["a finished seasoning", ["seasoning"], SEASONED],
  ["an active seasoning", [], { seasoning: buildSeasoning({ state: "active" }) }],
  [
    "a repeated seasoning",
    ["seasoning"],
    { seasoning: applySeasoningEvent(SEASONED.seasoning, "start", DEFAULT_NOW) },
  ],
  ["a reading", ["reading"], WITH_READING],
  ["an enabled task", ["reminders"], WITH_REMINDER],
  ["a disabled task", [], { tasks: [buildTask({ enabled: false })] }],
  ["another humidor's task", [], { tasks: [buildTask({ humidorId: "humidor-2" })] }],
])("with %s, marks %j as done", (_description, expected, records) => {
  const doneItems = getChecklist(records).filter(({ isDone }) => isDone);

  expect(doneItems.map(({ name }) => name)).toEqual(expected);
});

it.each(["airtight", "electric"])("has no seasoning for the box type %s", (boxType) => {
  expect(
    getChecklist({ humidor: buildHumidor({ boxType }) }).map(({ name }) => name),
  ).not.toContain("seasoning");
});

it("is empty once it is dismissed", () => {
  expect(getChecklist({ humidor: buildHumidor({ setupDismissed: true }) })).toEqual([]);
});
