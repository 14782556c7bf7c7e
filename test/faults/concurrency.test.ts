import { saveCalibration } from "@/store/calibration/thunks";
import { deleteAllData } from "@/store/data/thunks";
import { deleteHumidor, updateHumidor } from "@/store/humidors/thunks";
import { addReading } from "@/store/readings/thunks";
import { updateSeasoning } from "@/store/seasoning/thunks";
import { updateSettings } from "@/store/settings/thunks";
import { startSoak, stopSoak } from "@/store/soak/thunks";
import { addTask, completeTask, enableAllTasks, updateTask } from "@/store/tasks/thunks";
import { buildHumidor, buildSeasoning, buildTask, HUMIDOR_ID } from "@/test/support/builders";
import { buildHumidorInput, buildReadingInput, buildTaskInput } from "@/test/support/formInputs";
import { startStore, waitForBackgroundWork } from "@/test/support/startStore";

import { expectInvariants } from "./invariants";

const task = buildTask({ kind: "cleaning" });
const calibrationInput = { referenceRh: 75, displayedRh: 70 };
let app;

const dispatchConcurrently = (...thunks) => Promise.all(thunks.map(app.dispatchThunk));
const dispatchTwice = (thunk) => dispatchConcurrently(thunk, thunk);

beforeEach(async () => {
  app = await startStore({
    humidors: [buildHumidor()],
    seasonings: [buildSeasoning({ state: "active", currentStep: 3 })],
    reminderTasks: [task],
  });
  app.clock.advanceTime({ days: 1 });
});

describe("a double tap", () => {
  it("completes a task once", async () => {
    const [, secondUndo] = await dispatchTwice(completeTask(task));

    expect(secondUndo).toBeNull();
    expect((await app.loadData()).taskCompletions).toHaveLength(1);
  });

  it("starts one soak", async () => {
    await dispatchTwice(startSoak(HUMIDOR_ID));

    expect((await app.loadData()).soakSessions).toHaveLength(1);
  });

  it("stops a soak once", async () => {
    await app.dispatchThunk(startSoak(HUMIDOR_ID));
    app.clock.advanceTime({ minutes: 12 });

    const results = await Promise.all([1, 2].map(() => app.dispatchThunk(stopSoak(HUMIDOR_ID))));

    expect(results).toEqual([expect.objectContaining({ durationSec: 720 }), null]);
  });

  it.each([
    ["completeStep", 4],
    ["skipStep", 4],
    ["undoStep", 2],
  ])("applies %s once, from step 3 to step %i", async (event, expectedStep) => {
    await dispatchTwice(updateSeasoning(HUMIDOR_ID, event, 3));

    expect(app.getOverview().seasoning.currentStep).toBe(expectedStep);
  });

  it("deletes a humidor without an error", async () => {
    await dispatchTwice(deleteHumidor(HUMIDOR_ID));

    expect(app.getState().humidors).toEqual([]);
  });
});

describe("concurrent writes", () => {
  it("keep both changes to one humidor", async () => {
    await dispatchConcurrently(
      saveCalibration(HUMIDOR_ID, calibrationInput),
      updateHumidor(HUMIDOR_ID, buildHumidorInput({ name: "Cabinet" })),
    );

    expect(app.getOverview().humidor).toMatchObject({ offset: 5, name: "Cabinet" });
  });

  it("keep both changes to one task", async () => {
    await dispatchConcurrently(
      updateTask(task, { intervalDays: 30 }),
      updateTask(task, { timeOfDay: "08:00" }),
    );

    expect(app.getTask("cleaning")).toMatchObject({ intervalDays: 30, timeOfDay: "08:00" });
  });

  it("keep both changes to the settings", async () => {
    await dispatchConcurrently(
      updateSettings({ tempUnit: "F" }),
      updateSettings({ themeMode: "dark" }),
    );

    expect(app.getState().settings).toMatchObject({ tempUnit: "F", themeMode: "dark" });
  });

  it("apply to each reading the offset in effect at its dispatch", async () => {
    await dispatchConcurrently(
      addReading(HUMIDOR_ID, buildReadingInput({ rawRh: 60 })),
      saveCalibration(HUMIDOR_ID, calibrationInput),
      addReading(HUMIDOR_ID, buildReadingInput({ rawRh: 60 })),
    );

    expect(app.getOverview().recentReadings).toMatchObject([
      { correctedRh: 60 },
      { correctedRh: 65 },
    ]);
  });

  it.each([
    ["addReading", addReading(HUMIDOR_ID, buildReadingInput())],
    ["updateHumidor", updateHumidor(HUMIDOR_ID, buildHumidorInput())],
    ["saveCalibration", saveCalibration(HUMIDOR_ID, calibrationInput)],
    ["updateSeasoning", updateSeasoning(HUMIDOR_ID, "pause")],
    ["startSoak", startSoak(HUMIDOR_ID)],
    ["addTask", addTask(buildTaskInput())],
    ["completeTask", completeTask(task)],
  ])("reject %s after the deletion of its humidor", async (_name, write) => {
    await expect(dispatchConcurrently(deleteHumidor(HUMIDOR_ID), write)).rejects.toThrow();

    expect(await app.loadSnapshot()).toMatchObject({ overviews: [], tasks: [] });
    await expectInvariants(app);
  });
});

describe("a write during a slow notification sync", () => {
  it.each([
    ["updateTask", updateTask(task, { enabled: false })],
    ["completeTask", completeTask(task)],
    ["deleteHumidor", deleteHumidor(HUMIDOR_ID)],
    ["deleteAllData", deleteAllData()],
  ])("has its notifications once the sync resumes: %s", async (_name, write) => {
    const { scheduleNotification } = app.notifications;
    let resumeSync;
    jest
      .spyOn(app.notifications, "scheduleNotification")
      .mockImplementationOnce(async (request) => {
        await new Promise((resolve) => (resumeSync = resolve));
        return scheduleNotification(request);
      });
    await app.dispatchThunk(enableAllTasks(HUMIDOR_ID));

    await app.dispatchThunk(write);
    resumeSync();
    await waitForBackgroundWork();

    await expectInvariants(app);
  });
});
