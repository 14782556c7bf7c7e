import { getSetupChecklist } from "@/domain/guidance/setupChecklist";
import {
  buildHumidor,
  buildOverview,
  buildReading,
  buildSeasoning,
  buildTask,
} from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

function getChecklist({ tasks = [], ...overviewFields }) {
  return getSetupChecklist(buildOverview(overviewFields), tasks);
}

const CALIBRATED = { humidor: buildHumidor({ offsetCalibratedAt: getTimestamp() }) };
const SEASONED = { seasoning: buildSeasoning({ state: "done" }) };
const WITH_READING = { recentReadings: [buildReading()] };
const WITH_REMINDER = { tasks: [buildTask({ enabled: true })] };

it("lists four open items for a new humidor", () => {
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
  ["a reading", ["reading"], WITH_READING],
  ["an enabled task", ["reminders"], WITH_REMINDER],
  ["a disabled task", [], { tasks: [buildTask({ enabled: false })] }],
  ["another humidor's task", [], { tasks: [buildTask({ humidorId: "humidor-2" })] }],
])("with %s, marks %j as done", (_description, expected, records) => {
  const doneItems = getChecklist(records).filter(({ isDone }) => isDone);

  expect(doneItems.map(({ name }) => name)).toEqual(expected);
});

it("returns null once every item is done", () => {
  expect(
    getChecklist({ ...CALIBRATED, ...SEASONED, ...WITH_READING, ...WITH_REMINDER }),
  ).toBeNull();
});

it("returns null once it is dismissed", () => {
  expect(getChecklist({ humidor: buildHumidor({ setupDismissed: true }) })).toBeNull();
});
