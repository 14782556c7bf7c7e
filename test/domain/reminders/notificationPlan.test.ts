import { format } from "date-fns/format";

import { addLocalDays } from "@/domain/dates";
import { planNotifications } from "@/domain/reminders/notificationPlan";
import { getLocalTimestamp } from "@/test/domain/localTime";
import {
  buildHumidor,
  buildOverview,
  buildSoakSession,
  buildTask,
  HUMIDOR_ID,
} from "@/test/support/builders";

const TODAY = "2027-01-10";
const NOW = new Date(`${TODAY}T14:00`);
const STUDY = buildOverview({ humidor: buildHumidor({ name: "Study" }) });

function listUpcoming(type, { overview = STUDY, tasks = [] }) {
  const { upcoming } = planNotifications([overview], tasks, NOW);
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
  const plan = planNotifications([STUDY], [buildTask({ enabled: false })], NOW);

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
      const { elapsed } = planNotifications([STUDY], tasks, NOW);

      expect(elapsed).toMatchObject([{ target: { taskId: tasks[0].id } }]);
    });
  });
});

describe("overdue summaries", () => {
  function listSummaryDates(tasks) {
    return listUpcoming("overdueSummary", { tasks }).map(({ fireAt }) => format(fireAt, "MM-dd"));
  }

  it.each([
    [
      "3, 10 and 24 days after the earliest due date",
      ["03-01", "01-12"],
      ["01-15", "01-22", "02-05"],
    ],
    ["from today when a task is overdue", ["01-02"], ["01-13", "01-20", "02-03"]],
    ["on the first date without a task", ["01-12", "01-15", "01-16"], ["01-17", "01-22", "02-05"]],
  ])("plans them %s", (_description, dueDates, expected) => {
    const tasks = dueDates.map((dueDate) => buildTask({ nextDueDate: `2027-${dueDate}` }));

    expect(listSummaryDates(tasks)).toEqual(expected);
  });

  it("gives two postponed summaries different dates", () => {
    expect(listSummaryDates(buildConsecutiveTasks(12))).toEqual(["01-23", "01-24", "02-04"]);
  });

  it("counts the tasks that will be overdue by then", () => {
    const tasks = ["2027-01-12", "2027-01-30"].map((nextDueDate) => buildTask({ nextDueDate }));

    expect(listUpcoming("overdueSummary", { tasks }).map(({ title }) => title)).toEqual([
      "1 care task is overdue",
      "1 care task is overdue",
      "2 care tasks are overdue",
    ]);
  });
});

it("limits the plan to 64 notifications: timers, then the soonest reminders", () => {
  const tasks = buildConsecutiveTasks(70);

  const { upcoming } = planNotifications(
    [buildSoakingOverview("14:00")],
    [...tasks].reverse(),
    NOW,
  );

  expect(upcoming.map(({ target }) => target.taskId ?? target.type)).toEqual([
    "soak",
    "soak",
    ...tasks.slice(0, 62).map(({ id }) => id),
  ]);
});
