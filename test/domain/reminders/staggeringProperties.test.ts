import * as fc from "fast-check";

import { addLocalDays } from "@/domain/dates";
import { TASK_KINDS } from "@/domain/records";
import { staggerDueDates } from "@/domain/reminders/staggering";
import { applyLastDone } from "@/domain/reminders/taskChanges";
import { isTaskDue } from "@/domain/reminders/tasks";
import { getLocalTimestamp } from "@/test/domain/localTime";
import { buildTask } from "@/test/support/builders";

const FIRST_DATE = "2027-01-01";
const HUMIDOR_IDS = ["humidor-1", "humidor-2", "humidor-3"];
const PARAMETERS = { seed: 1, numRuns: 25 };

const taskArbitrary = fc
  .record({
    humidorId: fc.constantFrom(...HUMIDOR_IDS),
    kind: fc.constantFrom(...TASK_KINDS),
    intervalDays: fc.oneof(fc.constantFrom(1, 2, 7, 14, 90, 180), fc.integer({ min: 1, max: 365 })),
    enabled: fc.constantFrom(true, true, true, false),
  })
  .map((fields) => buildTask({ ...fields, createdAt: getLocalTimestamp(FIRST_DATE) }));
const tasksArbitrary = fc.array(taskArbitrary, { minLength: 2, maxLength: 15 });
const visitIntervalArbitrary = fc.constantFrom(1, 3, 20);

/** Returns the schedule after each visit of a year. A visit completes every task that is due. */
function simulateYear(initialTasks, visitIntervalDays) {
  const schedules = [];
  let tasks = initialTasks;
  for (let dayIndex = 0; dayIndex < 365; dayIndex += visitIntervalDays) {
    const today = addLocalDays(FIRST_DATE, dayIndex);
    const rescheduledIds = tasks.filter((task) => isTaskDue(task, today)).map(({ id }) => id);
    const completedAt = getLocalTimestamp(today);
    const updatedTasks = tasks.map((task) =>
      rescheduledIds.includes(task.id)
        ? applyLastDone(task, completedAt, new Date(completedAt))
        : task,
    );
    tasks = staggerDueDates(updatedTasks, {
      humidorIds: HUMIDOR_IDS,
      today,
      awayUntil: null,
      rescheduledIds,
    });
    schedules.push(tasks.filter((task) => task.enabled));
  }
  return schedules;
}

it("never gives two enabled tasks the same date", () => {
  const property = fc.property(tasksArbitrary, visitIntervalArbitrary, (tasks, intervalDays) => {
    for (const schedule of simulateYear(tasks, intervalDays)) {
      expect(new Set(schedule.map((task) => task.nextDueDate)).size).toBe(schedule.length);
    }
  });

  fc.assert(property, PARAMETERS);
});

it("never makes a task due before its base date", () => {
  const property = fc.property(tasksArbitrary, visitIntervalArbitrary, (tasks, intervalDays) => {
    const scheduledTasks = simulateYear(tasks, intervalDays).flat();

    expect(scheduledTasks.filter((task) => task.nextDueDate < task.baseDate)).toEqual([]);
  });

  fc.assert(property, PARAMETERS);
});

it("makes each task with an interval of up to 180 days due within a year", () => {
  const property = fc.property(tasksArbitrary, (tasks) => {
    const finalSchedule = simulateYear(tasks, 1).at(-1);

    expect(finalSchedule.filter((task) => task.intervalDays <= 180 && !task.lastDoneAt)).toEqual(
      [],
    );
  });

  fc.assert(property, PARAMETERS);
});
