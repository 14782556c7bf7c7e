import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { toLocalDate } from "@/domain/dates";
import { isTaskDue, isTaskOverdue } from "@/domain/reminders/tasks";
import { addHumidor, deleteHumidor } from "@/store/humidors/thunks";
import { addReading } from "@/store/readings/thunks";
import {
  finishReadingSequence,
  setAbsence,
  setReadingsGrouped,
} from "@/store/tasks/scheduleThunks";
import { selectReadingGroup, selectScheduledTasks } from "@/store/tasks/selectors";
import { completeTask, enableAllTasks, postponeTask, updateTask } from "@/store/tasks/thunks";
import { buildHumidor, HUMIDOR_ID } from "@/test/support/builders";
import { buildHumidorInput, buildReadingInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

import { collectDeliveries, enterForeground, listPending } from "./reminderHelpers";

const HUMIDOR_IDS = [HUMIDOR_ID, "second", "third", "fourth", "fifth", "sixth"];
const NEXT_SUNDAY = "2027-03-21";
let app;

const getGroup = () => selectReadingGroup(app.getState());
const getToday = () => toLocalDate(app.clock.getNow());
const listReadingTasks = () =>
  selectScheduledTasks(app.getState()).filter(({ kind }) => kind === "reading");

async function saveReadings(humidorIds = HUMIDOR_IDS) {
  for (const id of humidorIds) await app.dispatchThunk(addReading(id, buildReadingInput()));
}

// Six humidors are grouped, and read on Sunday, 14 March.
beforeEach(async () => {
  app = await startStore({ humidors: HUMIDOR_IDS.map((id) => buildHumidor({ id })) });
  app.clock.setNow(new Date(2027, 2, 14, 20));
  await app.dispatchThunk(setReadingsGrouped(true));
  await saveReadings();
});

it("has one task, next Sunday", () => {
  expect(listReadingTasks()).toMatchObject([{ nextDueDate: NEXT_SUNDAY }]);
});

it("has one notification", () => {
  expect(listPending(app, "task")).toMatchObject([{ title: "Read all 6 humidors" }]);
});

it("keeps its date after an extra reading of one humidor", async () => {
  app.clock.advanceTime({ days: 3 });

  await saveReadings([HUMIDOR_ID]);

  expect(getGroup().nextDueDate).toBe(NEXT_SUNDAY);
});

it.each(["2027-03-17", "2027-03-27"])("can be given the next date %s", async (date) => {
  await app.dispatchThunk(postponeTask(getGroup(), date));

  expect(getGroup().nextDueDate).toBe(date);
});

it("applies a new interval and time to every humidor", async () => {
  await app.dispatchThunk(updateTask(getGroup(), { intervalDays: 3, timeOfDay: "10:00" }));

  expect(app.getTask("reading", "sixth")).toMatchObject({ intervalDays: 3, timeOfDay: "10:00" });
});

it("includes a humidor that is added later", async () => {
  await app.dispatchThunk(addHumidor(buildHumidorInput()));

  expect(listPending(app, "task")).toMatchObject([{ title: "Read all 7 humidors" }]);
});

it("keeps its date when the oldest humidor is deleted", async () => {
  await app.dispatchThunk(deleteHumidor(HUMIDOR_ID));

  expect(listReadingTasks()).toMatchObject([{ isGrouped: true, nextDueDate: NEXT_SUNDAY }]);
});

it("becomes an ordinary task when one humidor is left", async () => {
  for (const id of HUMIDOR_IDS.slice(1)) await app.dispatchThunk(deleteHumidor(id));

  expect(listPending(app, "task")).toMatchObject([{ title: "Take a reading" }]);
});

it("becomes six tasks from Sunday to Friday when it is disabled", async () => {
  await app.dispatchThunk(setReadingsGrouped(false));

  expect(listReadingTasks().map((task) => parseISO(task.nextDueDate).getDay())).toEqual([
    0, 1, 2, 3, 4, 5,
  ]);
});

describe("on its due date", () => {
  beforeEach(() => app.clock.advanceTime({ days: 7 }));

  it("stays due while one humidor is unread", async () => {
    await saveReadings(HUMIDOR_IDS.slice(0, 5));

    expect(getGroup().nextDueDate).toBe(NEXT_SUNDAY);
  });

  it("is done when that humidor is skipped", async () => {
    await saveReadings(HUMIDOR_IDS.slice(0, 5));

    await app.dispatchThunk(finishReadingSequence(["sixth"]));

    expect(getGroup().nextDueDate).toBe("2027-03-28");
  });

  it("stays due when every humidor is skipped", async () => {
    await app.dispatchThunk(finishReadingSequence(HUMIDOR_IDS));

    expect(getGroup().nextDueDate).toBe(NEXT_SUNDAY);
  });

  it("is done for every humidor by one Done", async () => {
    await app.dispatchThunk(completeTask(getGroup()));

    expect(getGroup().nextDueDate).toBe("2027-03-28");
  });
});

describe("over a year with every task enabled and a three-week absence until Sunday, 4 July", () => {
  const DEPARTURE_DATE = "2027-06-13";
  const RETURN_DATE = "2027-07-04";

  /** Does each due task every evening before `endDate`. Resolves to the delivered notifications. */
  async function simulateDailyUse(endDate) {
    for (const id of HUMIDOR_IDS) await app.dispatchThunk(enableAllTasks(id));
    const deliveries = [];
    while (getToday() < endDate) {
      const dueTask = selectScheduledTasks(app.getState()).find((task) =>
        isTaskDue(task, getToday()),
      );
      if (dueTask?.isGrouped) await saveReadings();
      else if (dueTask) await app.dispatchThunk(completeTask(dueTask));

      const isDeparture = getToday() === DEPARTURE_DATE;
      if (isDeparture) await app.dispatchThunk(setAbsence(RETURN_DATE));
      deliveries.push(...collectDeliveries(app, { days: isDeparture ? 21 : 1 }));
    }
    return deliveries;
  }

  it("has a reading reminder on each of the 50 Sundays outside the absence, and on no other day", async () => {
    const deliveries = await simulateDailyUse("2028-03-14");

    const readingReminders = deliveries.filter(({ title }) => title === "Read all 6 humidors");
    expect(readingReminders.map(({ fireAt }) => format(fireAt, "EEEE"))).toEqual(
      Array(50).fill("Sunday"),
    );
  });

  it("has nothing overdue on the day of return", async () => {
    await simulateDailyUse(RETURN_DATE);

    await enterForeground(app);

    expect(app.getState().tasks.filter((task) => isTaskOverdue(task, RETURN_DATE))).toEqual([]);
  });

  it("delivers at most one reminder a day, also in the weeks after the return", async () => {
    const dates = (await simulateDailyUse("2027-08-15")).map(({ fireAt }) =>
      format(fireAt, "MM-dd"),
    );

    expect(dates).toEqual([...new Set(dates)]);
  });
});
