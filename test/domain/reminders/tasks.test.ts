import {
  calculateBaseDate,
  createBuiltInTasks,
  getBuiltInTask,
  isScheduleOverloaded,
  isTaskDue,
  listScheduledTasks,
} from "@/domain/reminders/tasks";
import { getLocalTimestamp } from "@/test/domain/localTime";
import { buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";

it("gives a new humidor four disabled tasks at 18:00", () => {
  const defaults = { enabled: false, timeOfDay: "18:00" };

  expect(createBuiltInTasks(buildHumidor(), () => "task-id")).toMatchObject([
    { ...defaults, kind: "reading", intervalDays: 7 },
    { ...defaults, kind: "humidifier", intervalDays: 14 },
    { ...defaults, kind: "cleaning", intervalDays: 90 },
    { ...defaults, kind: "hygrometerCheck", intervalDays: 180 },
  ]);
});

it.each([
  [{ humidifierType: "soaked" }, "Refill the humidifier", 14],
  [{ humidifierType: "packs" }, "Check the packs", 60],
  [{ humidifierType: "packs", boxType: "airtight" }, "Check the packs", 180],
  [{ humidifierType: "beads" }, "Top up the beads or gel", 21],
  [{ humidifierType: "electronic" }, "Refill the reservoir", 30],
])("gives a humidor with %j the task %j every %i days", (equipment, title, intervalDays) => {
  const tasks = createBuiltInTasks(buildHumidor(equipment), () => "task-id");

  expect(getBuiltInTask(tasks, HUMIDOR_ID, "humidifier")).toMatchObject({ title, intervalDays });
});

describe("calculateBaseDate", () => {
  const task = { createdAt: getLocalTimestamp("2027-01-01"), lastDoneAt: null, intervalDays: 7 };

  it("counts from the creation of a task that was never done", () => {
    expect(calculateBaseDate(task)).toBe("2027-01-08");
  });

  it.each(["00:00", "23:59"])("counts from the local date of a completion at %s", (timeOfDay) => {
    const lastDoneAt = getLocalTimestamp("2028-02-25", timeOfDay);

    expect(calculateBaseDate({ ...task, lastDoneAt })).toBe("2028-03-03");
  });
});

describe("isTaskDue on 10 March", () => {
  it.each([
    [true, { nextDueDate: "2027-03-01" }],
    [true, { nextDueDate: "2027-03-10", timeOfDay: "09:00" }],
    [false, { nextDueDate: "2027-03-11" }],
    [false, { nextDueDate: "2027-03-10", enabled: false }],
  ])("is %s for %j", (expected, fields) => {
    expect(isTaskDue(buildTask(fields), "2027-03-10")).toBe(expected);
  });
});

it("lists the enabled tasks by due date", () => {
  const later = buildTask({ nextDueDate: "2027-04-01" });
  const earlier = buildTask({ nextDueDate: "2027-03-20" });

  expect(listScheduledTasks([later, buildTask({ enabled: false }), earlier])).toEqual([
    earlier,
    later,
  ]);
});

describe("isScheduleOverloaded", () => {
  it.each([
    [false, [7, 14, 90, 180]],
    [false, [1]],
    [false, Array(9).fill(9)],
    [true, [1, 365]],
    [true, [2, 3, 5]],
  ])("is %s for the intervals %j", (expected, intervals) => {
    const tasks = intervals.map((intervalDays) => buildTask({ intervalDays }));

    expect(isScheduleOverloaded(tasks)).toBe(expected);
  });

  it("counts the reading group once", () => {
    const tasks = Array.from({ length: 6 }, () => buildTask({ intervalDays: 3, isGrouped: true }));

    expect(isScheduleOverloaded(tasks)).toBe(false);
  });

  it("ignores disabled tasks", () => {
    const tasks = [buildTask({ intervalDays: 1 }), buildTask({ intervalDays: 1, enabled: false })];

    expect(isScheduleOverloaded(tasks)).toBe(false);
  });
});
