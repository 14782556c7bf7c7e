import * as calibration from "@/store/calibration/thunks";
import { deleteAllData, restoreData } from "@/store/data/thunks";
import { addCare, deleteHistoryRecord, moveCompletion } from "@/store/history/thunks";
import { addHumidor, deleteHumidor, dismissSetup, updateHumidor } from "@/store/humidors/thunks";
import { importDays, undoImport } from "@/store/imports/thunks";
import { selectSyncFailureCount } from "@/store/notifications/selectors";
import { syncNotifications } from "@/store/notifications/thunks";
import { addReading, updateReading } from "@/store/readings/thunks";
import { setSeasoningReminder, updateSeasoning } from "@/store/seasoning/thunks";
import { updateSettings } from "@/store/settings/thunks";
import { discardSoak, startSoak, stopSoak } from "@/store/soak/thunks";
import { setAbsence, setReadingsGrouped } from "@/store/tasks/scheduleThunks";
import * as tasks from "@/store/tasks/thunks";
import { buildAppData, buildHumidor, HUMIDOR_ID } from "@/test/support/builders";
import { captureWarnings } from "@/test/support/captureWarnings";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildHumidorInput, buildReadingInput, buildTaskInput } from "@/test/support/formInputs";
import { buildPopulatedData } from "@/test/support/populatedData";
import { STATEMENT_FAILURE_MESSAGE } from "@/test/support/sqlJsConnection";
import { startStore } from "@/test/support/startStore";

import { expectInvariants } from "./invariants";

const populatedData = buildPopulatedData();
const data = buildAppData({
  ...populatedData,
  humidors: [...populatedData.humidors, buildHumidor({ id: "idle" })],
});
const customTask = data.reminderTasks.find(({ kind }) => kind === "custom");

const WRITES = {
  addHumidor: addHumidor(buildHumidorInput()),
  updateHumidor: updateHumidor(HUMIDOR_ID, buildHumidorInput({ name: "Cabinet" })),
  dismissSetup: dismissSetup(HUMIDOR_ID),
  deleteHumidor: deleteHumidor(HUMIDOR_ID),
  addReading: addReading(HUMIDOR_ID, buildReadingInput()),
  updateReading: updateReading(data.readings[0], { rawRh: 50 }),
  deleteHistoryRecord: deleteHistoryRecord("readings", data.readings[0]),
  saveCalibration: calibration.saveCalibration(HUMIDOR_ID, { referenceRh: 75, displayedRh: 70 }),
  resetCalibration: calibration.resetCalibration(HUMIDOR_ID),
  startSaltTest: calibration.startSaltTest("idle"),
  cancelSaltTest: calibration.cancelSaltTest(HUMIDOR_ID),
  updateSeasoning: updateSeasoning(HUMIDOR_ID, "completeStep"),
  changeHygrometer: calibration.changeHygrometer(HUMIDOR_ID, { type: "adjusted" }, "analog"),
  importDays: importDays(HUMIDOR_ID, {
    days: [{ takenAt: getTimestamp({ years: -1 }), humidity: 66, offset: null, tempC: null }],
    addsOffset: true,
  }),
  undoImport: undoImport(HUMIDOR_ID, [data.readings[0].id]),
  setSeasoningReminder: setSeasoningReminder(HUMIDOR_ID, "09:00"),
  startSoak: startSoak("idle"),
  stopSoak: stopSoak(HUMIDOR_ID),
  addTask: tasks.addTask(buildTaskInput()),
  updateTask: tasks.updateTask(customTask, { intervalDays: 5 }),
  enableAllTasks: tasks.enableAllTasks(HUMIDOR_ID),
  deleteTask: tasks.deleteTask(customTask),
  completeTask: tasks.completeTask(customTask),
  undoTaskAction: tasks.undoTaskAction({
    humidorId: HUMIDOR_ID,
    previousTasks: [{ ...customTask, lastDoneAt: null }],
    completion: { saved: data.taskCompletions[0], replaced: undefined },
  }),
  postponeTask: tasks.postponeTask(customTask, "2027-04-01"),
  setAbsence: setAbsence("2027-04-01"),
  setReadingsGrouped: setReadingsGrouped(true),
  addCare: addCare(HUMIDOR_ID, customTask.id, "2027-03-10"),
  moveCompletion: moveCompletion(data.taskCompletions[0], "2027-03-01"),
  discardSoak: discardSoak(HUMIDOR_ID),
  updateSettings: updateSettings({ themeMode: "light" }),
  restoreData: restoreData(buildPopulatedData()),
  deleteAllData: deleteAllData(),
};

/** Runs `write`, and splits its statement numbers at its first COMMIT. */
async function listStatementNumbers(write) {
  const { database, dispatchThunk } = await startStore(data);
  database.resetStatistics();
  await dispatchThunk(write);
  const numbers = database.statements.map((_, index) => index + 1);
  const commitNumber = database.statements.findIndex(({ sql }) => sql === "COMMIT") + 1;
  return { untilCommit: numbers.slice(0, commitNumber), afterCommit: numbers.slice(commitNumber) };
}

describe.each(Object.entries(WRITES))("%s", (_name, write) => {
  let statementNumbers;

  async function failWrite(app, statementNumber) {
    app.database.failStatement(statementNumber);
    await expect(app.dispatchThunk(write)).rejects.toThrow(STATEMENT_FAILURE_MESSAGE);
  }

  beforeAll(async () => {
    statementNumbers = (await listStatementNumbers(write)).untilCommit;
  });

  it("changes nothing, whichever statement fails", async () => {
    expect.hasAssertions();
    const app = await startStore(data);
    const stateBefore = await app.captureState();

    for (const statementNumber of statementNumbers) {
      await failWrite(app, statementNumber);

      expect(await app.captureState()).toEqual(stateBefore);
    }
  });

  it("succeeds on retry, whichever statement failed", async () => {
    expect.hasAssertions();
    for (const statementNumber of statementNumbers) {
      const app = await startStore(data);
      const dataBefore = await app.loadData();
      await failWrite(app, statementNumber);

      await app.dispatchThunk(write);

      expect(await app.loadData()).not.toEqual(dataBefore);
      await expectInvariants(app);
    }
  });
});

describe("a statement that fails after the commit", () => {
  it("counts as a failed sync, which the next sync completes", async () => {
    expect.hasAssertions();
    const { afterCommit } = await listStatementNumbers(WRITES.enableAllTasks);

    for (const statementNumber of afterCommit) {
      const app = await startStore(data);
      app.database.failStatement(statementNumber);
      await captureWarnings(() => app.dispatchThunk(WRITES.enableAllTasks));

      await app.dispatchThunk(syncNotifications());

      expect(selectSyncFailureCount(app.getState())).toBe(1);
      await expectInvariants(app);
    }
  });

  it("makes deleteAllData report that the purge is incomplete", async () => {
    const { afterCommit } = await listStatementNumbers(WRITES.deleteAllData);
    const app = await startStore(data);
    app.database.failStatement(afterCommit[0]);

    expect(await app.dispatchThunk(WRITES.deleteAllData)).toEqual({ isPurged: false });
  });
});
