import { deleteHumidor } from "@/store/humidors/thunks";
import { selectScheduledTasks } from "@/store/tasks/selectors";
import {
  addTask,
  completeTask,
  deleteTask,
  enableAllTasks,
  undoTaskAction,
  updateTask,
} from "@/store/tasks/thunks";
import { buildHumidor, HUMIDOR_ID } from "@/test/support/builders";
import { buildTaskInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

// Both humidors are created today, 10 March.
const NEWER_ID = "a-newer-humidor";
let app;

function enableTask(kind, intervalDays, humidorId = HUMIDOR_ID) {
  return app.dispatchThunk(
    updateTask(app.getTask(kind, humidorId), { enabled: true, intervalDays }),
  );
}

function getSchedule() {
  return selectScheduledTasks(app.getState()).map((task) => `${task.nextDueDate} ${task.kind}`);
}

beforeEach(async () => {
  app = await startStore({ humidors: [buildHumidor(), buildHumidor({ id: NEWER_ID })] });
});

it("enableAllTasks enables the four tasks of one humidor", async () => {
  await app.dispatchThunk(enableAllTasks(HUMIDOR_ID));

  expect(getSchedule()).toEqual([
    "2027-03-17 reading",
    "2027-03-24 humidifier",
    "2027-06-08 cleaning",
    "2027-09-06 hygrometerCheck",
  ]);
});

it("addTask stores an enabled custom task that is due after its interval", async () => {
  const input = buildTaskInput({ intervalDays: 5 });

  await app.dispatchThunk(addTask(input));

  expect(selectScheduledTasks(app.getState())).toMatchObject([
    { ...input, kind: "custom", nextDueDate: "2027-03-15" },
  ]);
});

it("deleteTask rejects a built-in task", async () => {
  await expect(app.dispatchThunk(deleteTask(app.getTask("cleaning")))).rejects.toThrow(
    "kind=cleaning",
  );
});

it("deleteTask frees the task's date for a shifted task", async () => {
  await app.dispatchThunk(addTask(buildTaskInput({ intervalDays: 5 })));
  await app.dispatchThunk(addTask(buildTaskInput({ intervalDays: 5 })));

  await app.dispatchThunk(deleteTask(selectScheduledTasks(app.getState())[0]));

  expect(getSchedule()).toEqual(["2027-03-15 custom"]);
});

describe("a reading and a cleaning task with the same base date", () => {
  beforeEach(async () => {
    await enableTask("cleaning", 1);
    await enableTask("reading", 1);
  });

  it("shift the cleaning by a day", () => {
    expect(getSchedule()).toEqual(["2027-03-11 reading", "2027-03-12 cleaning"]);
  });

  it("shift the cleaning past a humidifier task on the next day", async () => {
    await enableTask("humidifier", 2);

    expect(getSchedule()).toEqual([
      "2027-03-11 reading",
      "2027-03-12 humidifier",
      "2027-03-13 cleaning",
    ]);
  });

  it.each([{ enabled: false }, { intervalDays: 5 }])(
    "return the cleaning to its base date when the reading gets %j",
    async (changes) => {
      await app.dispatchThunk(updateTask(app.getTask("reading"), changes));

      expect(app.getTask("cleaning").nextDueDate).toBe("2027-03-11");
    },
  );

  it("keep the cleaning's date when the daily reading is done", async () => {
    app.clock.advanceTime({ days: 1 });

    await app.dispatchThunk(completeTask(app.getTask("reading")));

    expect(getSchedule()).toEqual(["2027-03-12 cleaning", "2027-03-13 reading"]);
  });

  it("give the cleaning its shifted date back after an undo", async () => {
    app.clock.advanceTime({ days: 1 });
    await app.dispatchThunk(completeTask(app.getTask("reading")));
    const undo = await app.dispatchThunk(completeTask(app.getTask("cleaning")));

    await app.dispatchThunk(undoTaskAction(undo));

    expect(getSchedule()).toEqual(["2027-03-12 cleaning", "2027-03-13 reading"]);
  });

  it("keep the cleaning's shifted date when only its time of day changes", async () => {
    app.clock.advanceTime({ days: 1 });
    await app.dispatchThunk(completeTask(app.getTask("reading")));

    await app.dispatchThunk(
      updateTask(app.getTask("cleaning"), { intervalDays: 1, timeOfDay: "08:00" }),
    );

    expect(app.getTask("cleaning").nextDueDate).toBe("2027-03-12");
  });

  it("keep their dates while they are overdue", async () => {
    app.clock.advanceTime({ days: 30 });

    await enableTask("humidifier", 1);

    expect(getSchedule()).toEqual([
      "2027-03-11 reading",
      "2027-03-12 cleaning",
      "2027-04-09 humidifier",
    ]);
  });
});

describe("the reading tasks of two humidors with the same base date", () => {
  beforeEach(async () => {
    await enableTask("reading", 7, NEWER_ID);
    await enableTask("reading", 7);
  });

  it("shift the task of the newer humidor", () => {
    expect(selectScheduledTasks(app.getState())).toMatchObject([
      { humidorId: HUMIDOR_ID, nextDueDate: "2027-03-17" },
      { humidorId: NEWER_ID, nextDueDate: "2027-03-18" },
    ]);
  });

  it("return to the base date when the older humidor is deleted", async () => {
    await app.dispatchThunk(deleteHumidor(HUMIDOR_ID));

    expect(getSchedule()).toEqual(["2027-03-17 reading"]);
  });
});
