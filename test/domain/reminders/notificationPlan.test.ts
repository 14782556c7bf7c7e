import { format } from "date-fns/format";

import { addLocalDays } from "@/domain/dates";
import { DEFAULT_SETTINGS } from "@/domain/records";
import { planNotifications } from "@/domain/reminders/notificationPlan";
import { getLocalTimestamp } from "@/test/domain/localTime";
import {
  buildAppData,
  buildHumidor,
  buildOverview,
  buildReading,
  buildSoakSession,
  buildTask,
  HUMIDOR_ID,
} from "@/test/support/builders";

const TODAY = "2027-01-10";
const NOW = new Date(`${TODAY}T14:00`);
const STUDY = buildOverview({ humidor: buildHumidor({ name: "Study" }) });

function createPlan(overview, reminderTasks) {
  const tasks = buildAppData({ humidors: [overview.humidor], reminderTasks }).reminderTasks;
  return planNotifications({ overviews: [overview], tasks, settings: DEFAULT_SETTINGS }, NOW);
}

function listUpcoming(type, { overview = STUDY, tasks = [] }) {
  const { upcoming } = createPlan(overview, tasks);
  return upcoming.filter(({ target }) => target.type === type);
}

function buildSoakingOverview(timeOfDay) {
  const startedAt = getLocalTimestamp(TODAY, timeOfDay);
  return { ...STUDY, openSoak: buildSoakSession({ startedAt, stoppedAt: null }) };
}

/** Returns a task for each of `taskCount` consecutive dates from 11 January on. */
function buildConsecutiveTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, index) =>
    buildTask({ kind: "custom", nextDueDate: addLocalDays("2027-01-11", index) }),
  );
}

it("plans nothing without a timer or an enabled task", () => {
  const plan = createPlan(STUDY, [buildTask({ enabled: false })]);

  expect(plan).toEqual({ upcoming: [], elapsed: [] });
});

describe("timers", () => {
  it("plans a soak's alerts 10 and 15 minutes after its start", () => {
    expect(listUpcoming("soak", { overview: buildSoakingOverview("13:58") })).toMatchObject([
      { channel: "timers", title: "You can remove it", fireAt: getLocalTimestamp(TODAY, "14:08") },
      { channel: "timers", title: "Remove now", fireAt: getLocalTimestamp(TODAY, "14:13") },
    ]);
  });

  it("plans only the alarm once a soak has run for 10 minutes", () => {
    const alerts = listUpcoming("soak", { overview: buildSoakingOverview("13:50") });

    expect(alerts).toMatchObject([{ title: "Remove now" }]);
  });

  it("plans a salt test's alert 24 hours after its start", () => {
    const humidor = buildHumidor({ saltTestStartedAt: getLocalTimestamp(TODAY, "09:30") });

    expect(listUpcoming("saltTest", { overview: buildOverview({ humidor }) })).toMatchObject([
      { fireAt: getLocalTimestamp("2027-01-11", "09:30"), target: { humidorId: HUMIDOR_ID } },
    ]);
  });
});

describe("task reminders", () => {
  it("plans one at the task's due date and time, naming the humidor", () => {
    const task = buildTask({ title: "Take a reading", nextDueDate: TODAY, timeOfDay: "18:30" });

    expect(listUpcoming("task", { tasks: [task] })).toMatchObject([
      {
        channel: "reminders",
        fireAt: getLocalTimestamp(TODAY, "18:30"),
        title: "Take a reading",
        body: expect.stringContaining("Study"),
        target: { taskId: task.id },
      },
    ]);
  });

  it("takes a refill's title from the equipment, not from the stored title", () => {
    const overview = buildOverview({ humidor: buildHumidor({ humidifierType: "packs" }) });
    const tasks = [buildTask({ kind: "humidifier", title: "Refill the humidifier" })];

    expect(listUpcoming("task", { overview, tasks })).toMatchObject([{ title: "Check the packs" }]);
  });

  it("keeps the id when the task gets another date", () => {
    const task = buildTask({ nextDueDate: "2027-01-11" });

    const [before] = listUpcoming("task", { tasks: [task] });
    const [after] = listUpcoming("task", { tasks: [{ ...task, nextDueDate: "2027-01-18" }] });

    expect(after.id).toBe(before.id);
  });

  describe("at 14:00, for a task due today at 09:00", () => {
    const tasks = [buildTask({ nextDueDate: TODAY, timeOfDay: "09:00" })];

    it("plans none", () => {
      expect(listUpcoming("task", { tasks })).toEqual([]);
    });

    it("lists it as elapsed, so that a late delivery is not canceled", () => {
      const { elapsed } = createPlan(STUDY, tasks);

      expect(elapsed).toMatchObject([{ target: { taskId: tasks[0].id } }]);
    });
  });
});

describe("a refill, after a reading of 76 today", () => {
  const overview = {
    ...STUDY,
    recentReadings: [buildReading({ correctedRh: 76, takenAt: getLocalTimestamp(TODAY) })],
  };
  const buildRefills = (nextDueDate) => [buildTask({ kind: "humidifier", nextDueDate })];

  it.each([
    ["2027-01-12", { title: "No refill needed yet", category: "unneededRefill" }],
    ["2027-02-12", { title: "Refill the humidifier", category: "task" }],
  ])("that is due on %s is notified with %j", (dueDate, expected) => {
    expect(listUpcoming("task", { overview, tasks: buildRefills(dueDate) })).toMatchObject([
      expected,
    ]);
  });

  it("is in no summary until the reading is stale, after 24 January", () => {
    const [first] = listUpcoming("overdueSummary", { overview, tasks: buildRefills(TODAY) });

    expect(first.fireAt).toBe(getLocalTimestamp("2027-01-27", "18:00"));
  });
});

describe("overdue summaries", () => {
  function listSummaryDates(tasks) {
    return listUpcoming("overdueSummary", { tasks }).map(({ fireAt }) => format(fireAt, "MM-dd"));
  }

  it.each([
    [
      "3 days after the earliest due date, then weekly",
      ["03-01", "01-12"],
      ["01-15", "01-22", "01-29", "02-05", "02-12", "02-19"],
    ],
    [
      "from an overdue date, not from today",
      ["01-02"],
      ["01-12", "01-19", "01-26", "02-02", "02-09", "02-16"],
    ],
    [
      "on the first date without a task",
      ["01-12", "01-15", "01-16"],
      ["01-17", "01-22", "01-29", "02-05", "02-12", "02-19"],
    ],
  ])("plans them %s", (_description, dueDates, expected) => {
    const tasks = dueDates.map((dueDate) => buildTask({ nextDueDate: `2027-${dueDate}` }));

    expect(listSummaryDates(tasks)).toEqual(expected);
  });

  it("gives two postponed summaries different dates", () => {
    expect(listSummaryDates(buildConsecutiveTasks(12)).slice(0, 3)).toEqual([
      "01-23",
      "01-24",
      "01-28",
    ]);
  });

  it("counts the tasks that will be overdue by then", () => {
    const tasks = ["2027-01-12", "2027-01-25"].map((nextDueDate) => buildTask({ nextDueDate }));

    expect(
      listUpcoming("overdueSummary", { tasks })
        .slice(0, 3)
        .map(({ title }) => title),
    ).toEqual(["1 care task is overdue", "1 care task is overdue", "2 care tasks are overdue"]);
  });
});

it("limits the plan to 64 notifications: timers, six summaries, then the soonest reminders", () => {
  const tasks = buildConsecutiveTasks(70);

  const { upcoming } = createPlan(buildSoakingOverview("14:00"), [...tasks].reverse());

  expect(upcoming.map(({ target }) => target.taskId ?? target.type)).toEqual([
    "soak",
    "soak",
    ...Array(6).fill("overdueSummary"),
    ...tasks.slice(0, 56).map(({ id }) => id),
  ]);
});
