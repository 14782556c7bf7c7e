import { addLocalDays } from "@/domain/dates";
import { getShiftDays, staggerDueDates } from "@/domain/reminders/staggering";
import { getLocalTimestamp } from "@/test/domain/localTime";
import { buildTask, HUMIDOR_ID } from "@/test/support/builders";

const NEWER_HUMIDOR_ID = "humidor-2";

/** Returns a task whose base date is `baseDay` in March 2027. */
function buildMarchTask(kind, baseDay, overrides = {}) {
  const createdAt = getLocalTimestamp("2027-02-28");
  return buildTask({
    kind,
    createdAt,
    baseDate: addLocalDays("2027-02-28", baseDay),
    ...overrides,
  });
}

function staggerTasks(tasks, options = {}) {
  const humidorIds = [HUMIDOR_ID, NEWER_HUMIDOR_ID];
  return staggerDueDates(tasks, {
    humidorIds,
    today: "2027-03-01",
    awayUntil: null,
    rescheduledIds: [],
    ...options,
  });
}

function getDueDays(tasks, options) {
  return staggerTasks(tasks, options).map((task) =>
    Number(task.nextDueDate.replace("2027-03-", "")),
  );
}

it("moves cleaning to the day after a reading on the same date", () => {
  const tasks = [buildMarchTask("cleaning", 10), buildMarchTask("reading", 10)];

  expect(getDueDays(tasks)).toEqual([11, 10]);
});

it("reports by how many days a task was moved", () => {
  const tasks = [buildMarchTask("cleaning", 10), buildMarchTask("reading", 10)];

  expect(staggerTasks(tasks).map(getShiftDays)).toEqual([1, 0]);
});

it("moves cleaning past a humidifier task on the next date", () => {
  const tasks = [
    buildMarchTask("reading", 10),
    buildMarchTask("cleaning", 10),
    buildMarchTask("humidifier", 11),
  ];

  expect(getDueDays(tasks)).toEqual([10, 12, 11]);
});

it("orders by kind: reading, humidifier, cleaning, hygrometer check, custom", () => {
  const kinds = ["custom", "hygrometerCheck", "cleaning", "humidifier", "reading"];

  expect(getDueDays(kinds.map((kind) => buildMarchTask(kind, 10)))).toEqual([14, 13, 12, 11, 10]);
});

it.each([
  ["reading", [11, 10]],
  ["cleaning", [10, 11]],
])("orders a newer humidor's reading and an older one's %s as %j", (kind, expected) => {
  const newerTask = buildMarchTask("reading", 10, { humidorId: NEWER_HUMIDOR_ID });

  expect(getDueDays([newerTask, buildMarchTask(kind, 10)])).toEqual(expected);
});

it("gives the date to the older of two custom tasks", () => {
  const createdAt = getLocalTimestamp("2027-02-28", "15:00");
  const tasks = [buildMarchTask("custom", 10, { createdAt }), buildMarchTask("custom", 10)];

  expect(getDueDays(tasks)).toEqual([11, 10]);
});

it("keeps a postponed cleaning on its date when a daily reading is done", () => {
  const reading = buildTask({ intervalDays: 1, lastDoneAt: getLocalTimestamp("2027-03-10") });
  const cleaning = buildMarchTask("cleaning", 10, { nextDueDate: "2027-03-11" });
  const options = { today: "2027-03-10", rescheduledIds: [reading.id] };

  expect(getDueDays([reading, cleaning], options)).toEqual([12, 11]);
});

it("moves nothing for a disabled task on the same date", () => {
  const tasks = [buildMarchTask("reading", 10, { enabled: false }), buildMarchTask("cleaning", 10)];

  expect(getDueDays(tasks)).toEqual([10, 10]);
});

describe("a task with base date 10 March, stored as due on 12 March", () => {
  const task = buildMarchTask("cleaning", 10, { nextDueDate: "2027-03-12" });

  it("returns to its free base date before that arrives", () => {
    expect(getDueDays([task], { today: "2027-03-09" })).toEqual([10]);
  });

  it.each(["2027-03-10", "2027-03-20"])("keeps its stored date on %s", (today) => {
    expect(getDueDays([task], { today })).toEqual([12]);
  });

  it("loses its stored date when it is rescheduled", () => {
    expect(getDueDays([task], { today: "2027-03-10", rescheduledIds: [task.id] })).toEqual([10]);
  });
});

it("separates overdue tasks that were stored with the same date", () => {
  const tasks = [buildMarchTask("reading", 10), buildMarchTask("cleaning", 10)];

  expect(getDueDays(tasks, { today: "2027-03-20" })).toEqual([10, 11]);
});

it("replaces a stored date that precedes the base date", () => {
  const task = buildMarchTask("reading", 10, { nextDueDate: "2027-03-09" });

  expect(getDueDays([task], { today: "2027-03-20" })).toEqual([10]);
});

describe("a reading group whose base date, 11 March, is the stored date of a cleaning", () => {
  it.each([
    [7, [11, 11, 12]],
    [1, [12, 12, 11]],
  ])("with an interval of %i gives the due days %j", (intervalDays, expected) => {
    const group = [HUMIDOR_ID, NEWER_HUMIDOR_ID].map((humidorId) =>
      buildTask({ humidorId, intervalDays, isGrouped: true, baseDate: "2027-03-11" }),
    );
    const cleaning = buildMarchTask("cleaning", 9, { nextDueDate: "2027-03-11" });

    expect(getDueDays([...group, cleaning], { today: "2027-03-10" })).toEqual(expected);
  });
});
