import { updateHumidor } from "@/store/humidors/thunks";
import {
  completeTask,
  enableAllTasks,
  postponeTask,
  undoTaskAction,
  updateTask,
} from "@/store/tasks/thunks";
import { buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildHumidorInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

import { listPending } from "./reminderHelpers";

// Today is 10 March, at noon. The humidor is 30 days old, and its refill was due on 22 February.
const humidors = [buildHumidor({ createdAt: getTimestamp({ days: -30 }) })];
const task = buildTask({ kind: "humidifier", intervalDays: 14, createdAt: humidors[0].createdAt });
let app;

const getDueDate = (kind = "humidifier") => app.getTask(kind).nextDueDate;

describe("an overdue task every 14 days", () => {
  beforeEach(async () => {
    app = await startStore({ humidors, reminderTasks: [task] });
  });

  it.each(["2027-03-11", "2027-03-13", "2027-03-17", "2027-03-24"])(
    "is postponed to %s with its interval unchanged",
    async (date) => {
      await app.dispatchThunk(postponeTask(task, date));

      expect(app.getTask("humidifier")).toMatchObject({ nextDueDate: date, intervalDays: 14 });
    },
  );

  it("is postponed past a date that a reading has", async () => {
    app = await startStore({
      humidors,
      reminderTasks: [task, buildTask({ nextDueDate: "2027-03-11" })],
    });

    await app.dispatchThunk(postponeTask(task, "2027-03-11"));

    expect(getDueDate()).toBe("2027-03-12");
  });

  describe("done 3 days ago", () => {
    beforeEach(() => app.dispatchThunk(completeTask(task, { date: "2027-03-07" })));

    it("is due in 11 days", () => {
      expect(getDueDate()).toBe("2027-03-21");
    });

    it("has a care history entry on that day", async () => {
      expect((await app.loadData()).taskCompletions).toMatchObject([
        { completedAt: getTimestamp({ days: -3 }) },
      ]);
    });
  });

  describe("postponed to 1 May", () => {
    let undo;

    beforeEach(async () => {
      undo = await app.dispatchThunk(postponeTask(task, "2027-05-01"));
    });

    it("has no care history entry", async () => {
      expect((await app.loadData()).taskCompletions).toEqual([]);
    });

    it.each([
      ["2027-03-24", "Done", completeTask(task)],
      ["2027-03-20", "an interval of 40 days", updateTask(task, { intervalDays: 40 })],
      ["2027-05-01", "another time of day", updateTask(task, { timeOfDay: "08:00" })],
    ])("is due on %s after %s", async (expected, _description, thunk) => {
      await app.dispatchThunk(thunk);

      expect(getDueDate()).toBe(expected);
    });

    it("is overdue again after Undo", async () => {
      await app.dispatchThunk(undoTaskAction(undo));

      expect(getDueDate()).toBe("2027-02-22");
    });
  });
});

describe("enabling the tasks of a month-old humidor", () => {
  const enableTasks = () => app.dispatchThunk(enableAllTasks(HUMIDOR_ID));

  beforeEach(async () => {
    app = await startStore({ humidors });
  });

  it("makes them due from today on", async () => {
    await enableTasks();

    expect([getDueDate("reading"), getDueDate("humidifier")]).toEqual(["2027-03-10", "2027-03-11"]);
  });

  it.each([12, 20])("at %i:00 schedules the 18:00 notification of all four", async (hour) => {
    app.clock.setNow(new Date(2027, 2, 10, hour));

    await enableTasks();

    expect(listPending(app, "task")).toHaveLength(4);
  });

  it("leaves none overdue when its interval is then shortened", async () => {
    await enableTasks();

    await app.dispatchThunk(updateTask(app.getTask("reading"), { intervalDays: 3 }));

    expect(getDueDate("reading")).toBe("2027-03-10");
  });
});

describe("a change of equipment to packs", () => {
  it.each([
    [14, 60],
    [10, 10],
  ])("turns a refill interval of %i days into %i", async (intervalDays, expected) => {
    app = await startStore({ humidors, reminderTasks: [{ ...task, intervalDays }] });

    await app.dispatchThunk(
      updateHumidor(HUMIDOR_ID, buildHumidorInput({ humidifierType: "packs" })),
    );

    expect(app.getTask("humidifier").intervalDays).toBe(expected);
  });
});
