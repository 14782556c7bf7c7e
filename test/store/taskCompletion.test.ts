import {
  addTask,
  completeTask,
  deleteTask,
  undoTaskAction,
  updateTask,
} from "@/store/tasks/thunks";
import { buildHumidor, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildTaskInput } from "@/test/support/formInputs";
import { startStore } from "@/test/support/startStore";

// Today is 10 March. The reading was due on 3 March and the refill is due today.
const createdAt = getTimestamp({ days: -14 });
const readingTask = buildTask({ kind: "reading", intervalDays: 7, createdAt });
const refillTask = buildTask({ kind: "humidifier", intervalDays: 14, createdAt });
const customTask = buildTask({ kind: "custom", intervalDays: 60, createdAt });
let app;

const loadCompletions = async () => (await app.loadData()).taskCompletions;

beforeEach(async () => {
  app = await startStore({
    humidors: [buildHumidor({ createdAt })],
    reminderTasks: [readingTask, refillTask, customTask],
  });
});

describe("completeTask", () => {
  it("counts the next interval from now", async () => {
    await app.dispatchThunk(completeTask(readingTask));

    expect(app.getTask("reading")).toMatchObject({
      lastDoneAt: getTimestamp(),
      nextDueDate: "2027-03-17",
    });
  });

  it("adds a care history entry", async () => {
    await app.dispatchThunk(completeTask(customTask));

    expect(await loadCompletions()).toMatchObject([
      {
        humidorId: HUMIDOR_ID,
        kind: "custom",
        title: customTask.title,
        completedAt: getTimestamp(),
      },
    ]);
  });

  it("does not complete another custom task with the same title", async () => {
    await app.dispatchThunk(addTask(buildTaskInput({ title: customTask.title })));

    await app.dispatchThunk(completeTask(customTask));

    expect(app.getState().tasks.at(-1).lastDoneAt).toBeNull();
  });

  it("adds no care history entry for a reading task", async () => {
    await app.dispatchThunk(completeTask(readingTask));

    expect(await loadCompletions()).toEqual([]);
  });

  it("ignores a repeated response to the same notification", async () => {
    const [{ target }] = app.notifications.getScheduled();
    await app.dispatchThunk(completeTask(refillTask, { cycleStartedAt: target.cycleStartedAt }));
    app.clock.advanceTime({ days: 1 });

    const undo = await app.dispatchThunk(
      completeTask(app.getTask("humidifier"), { cycleStartedAt: target.cycleStartedAt }),
    );

    expect(undo).toBeNull();
    expect(await loadCompletions()).toHaveLength(1);
  });
});

describe("undoTaskAction", () => {
  it.each([readingTask, refillTask, customTask])(
    "restores the data of a $kind task",
    async (task) => {
      const dataBefore = await app.loadData();
      const undo = await app.dispatchThunk(completeTask(task));

      await app.dispatchThunk(undoTaskAction(undo));

      expect(await app.loadData()).toEqual(dataBefore);
    },
  );

  it("restores the pending notifications", async () => {
    const scheduledBefore = app.notifications.getScheduled();
    const undo = await app.dispatchThunk(completeTask(refillTask));

    await app.dispatchThunk(undoTaskAction(undo));

    expect(app.notifications.getScheduled()).toEqual(scheduledBefore);
  });

  it("keeps a later completion of the same task", async () => {
    const undo = await app.dispatchThunk(completeTask(refillTask));
    app.clock.advanceTime({ minutes: 1 });
    await app.dispatchThunk(completeTask(app.getTask("humidifier")));

    await app.dispatchThunk(undoTaskAction(undo));

    expect(app.getTask("humidifier").lastDoneAt).toBe(getTimestamp({ minutes: 1 }));
  });

  it("applies an interval that was changed since the completion", async () => {
    const undo = await app.dispatchThunk(completeTask(refillTask));
    await app.dispatchThunk(updateTask(refillTask, { intervalDays: 12 }));

    await app.dispatchThunk(undoTaskAction(undo));

    expect(app.getTask("humidifier").nextDueDate).toBe("2027-03-08");
  });

  it("does not recreate a task that was deleted since the completion", async () => {
    const undo = await app.dispatchThunk(completeTask(customTask));
    await app.dispatchThunk(deleteTask(customTask));

    await app.dispatchThunk(undoTaskAction(undo));

    expect(app.getState().tasks.map(({ id }) => id)).not.toContain(customTask.id);
  });
});
