import { subHours } from "date-fns/subHours";
import * as fc from "fast-check";

import { addLocalDays, toLocalDate } from "@/domain/dates";
import { HUMIDIFIER_TYPES } from "@/domain/records";
import * as calibration from "@/store/calibration/thunks";
import { deleteAllData, exportAllData, pickExportFile, restoreData } from "@/store/data/thunks";
import { addCare, deleteHistoryRecord, loadHistory, moveCompletion } from "@/store/history/thunks";
import { addHumidor, deleteHumidor, dismissSetup, updateHumidor } from "@/store/humidors/thunks";
import { addReading, updateReading } from "@/store/readings/thunks";
import { setSeasoningReminder, updateSeasoning } from "@/store/seasoning/thunks";
import { updateSettings } from "@/store/settings/thunks";
import { discardSoak, startSoak, stopSoak } from "@/store/soak/thunks";
import {
  finishReadingSequence,
  setAbsence,
  setReadingsGrouped,
} from "@/store/tasks/scheduleThunks";
import * as tasks from "@/store/tasks/thunks";
import { enterForeground } from "@/test/store/reminderHelpers";
import { buildHumidorInput, buildTaskInput } from "@/test/support/formInputs";
import type { TestStore } from "@/test/support/startStore";

const MAX_HUMIDOR_COUNT = 4;
const SEASONING_EVENTS = [
  "start",
  "startWithPacks",
  "cancel",
  "pause",
  "resume",
  "completeStep",
  "skipStep",
  "undoStep",
];

/** The expected content of the database, by humidor id. It is computed without the app's code. */
type Model = Record<string, { offset: number; readings: Record<string, ModelReading> }>;
type ModelReading = { rawRh: number; offsetApplied: number };

export function createSimulation(app: TestStore, generate: fc.GeneratorValue) {
  const { dispatchThunk, clock, files, notifications } = app;
  let model: Model = {};
  let exportedModel: Model = {};
  let pendingUndo = null;

  const pickInteger = (min, max) => generate(fc.integer, { min, max });
  const pickItem = (items) => items[pickInteger(0, Math.max(0, items.length - 1))];
  const pickInterval = () => pickItem([1, 2, 3, 7, 14, 365]);
  const pickTask = () => pickItem(app.getState().tasks);
  const pickDate = (minDays, maxDays) =>
    addLocalDays(toLocalDate(clock.getNow()), pickInteger(minDays, maxDays));
  const pickRecord = async (table, humidorId) =>
    pickItem(await dispatchThunk(loadHistory(table, { humidorId })));

  function moveClock(duration) {
    clock.advanceTime(duration);
    return enterForeground(app);
  }

  const appActions = {
    restartApp: app.restartApp,
    advanceMinutes: () => moveClock({ minutes: pickInteger(1, 20) }),
    advanceHours: () => moveClock({ hours: pickInteger(1, 30) }),
    advanceDays: () => moveClock({ days: pickInteger(1, 20) }),
    setClockBack: () => moveClock({ hours: -pickInteger(1, 72) }),
    updateSettings: () => dispatchThunk(updateSettings({ tempUnit: pickItem(["C", "F"]) })),
    undoTaskAction: () => pendingUndo && dispatchThunk(tasks.undoTaskAction(pendingUndo)),
    startAbsence: () => dispatchThunk(setAbsence(pickDate(1, 21))),
    endAbsence: () => dispatchThunk(setAbsence(toLocalDate(clock.getNow()))),
    setReadingsGrouped: () => dispatchThunk(setReadingsGrouped(pickItem([true, true, false]))),
    changePermission() {
      notifications.setPermission({ granted: pickInteger(0, 3) > 0, canAskAgain: true });
      notifications.setPromptResult(pickInteger(0, 3) > 0);
      return enterForeground(app);
    },
    async addHumidor() {
      if (Object.keys(model).length === MAX_HUMIDOR_COUNT) return;
      model[await dispatchThunk(addHumidor(buildHumidorInput()))] = { offset: 0, readings: {} };
    },
    async exportAllData() {
      await dispatchThunk(exportAllData());
      files.setPickedFile(files.sharedFiles.at(-1).content);
      exportedModel = structuredClone(model);
    },
  };

  const humidorActions = {
    updateHumidor: (id) =>
      dispatchThunk(
        updateHumidor(
          id,
          buildHumidorInput({
            name: `Box ${pickInteger(1, 9)}`,
            humidifierType: pickItem(HUMIDIFIER_TYPES),
          }),
        ),
      ),
    dismissSetup: (id) => dispatchThunk(dismissSetup(id)),
    updateSeasoning: (id) => dispatchThunk(updateSeasoning(id, pickItem(SEASONING_EVENTS))),
    startSoak: (id) => dispatchThunk(startSoak(id)),
    stopSoak: (id) => dispatchThunk(stopSoak(id)),
    discardSoak: (id) => dispatchThunk(discardSoak(id)),
    setSeasoningReminder: (id) =>
      dispatchThunk(setSeasoningReminder(id, pickItem(["09:00", null]))),
    finishReadingSequence: (id) => dispatchThunk(finishReadingSequence([id])),
    startSaltTest: (id) => dispatchThunk(calibration.startSaltTest(id)),
    cancelSaltTest: (id) => dispatchThunk(calibration.cancelSaltTest(id)),
    enableAllTasks: (id) => dispatchThunk(tasks.enableAllTasks(id)),
    addTask: (humidorId) =>
      dispatchThunk(tasks.addTask(buildTaskInput({ humidorId, intervalDays: pickInterval() }))),
    toggleTask: () =>
      dispatchThunk(tasks.updateTask(pickTask(), { enabled: pickItem([true, false]) })),
    changeInterval: () =>
      dispatchThunk(tasks.updateTask(pickTask(), { intervalDays: pickInterval() })),
    changeTimeOfDay: () =>
      dispatchThunk(
        tasks.updateTask(pickTask(), { timeOfDay: pickItem(["00:00", "02:30", "23:59"]) }),
      ),
    async completeTask() {
      pendingUndo = await dispatchThunk(tasks.completeTask(pickTask()));
    },
    async completeTaskEarlier() {
      pendingUndo = await dispatchThunk(
        tasks.completeTask(pickTask(), { date: pickDate(-10, -1) }),
      );
    },
    async postponeTask() {
      pendingUndo = await dispatchThunk(tasks.postponeTask(pickTask(), pickDate(1, 14)));
    },
    addCare() {
      const { id, humidorId } = pickTask();
      return dispatchThunk(addCare(humidorId, id, pickDate(-30, 0)));
    },
    async moveCompletion(id) {
      const completion = await pickRecord("taskCompletions", id);
      if (completion) await dispatchThunk(moveCompletion(completion, pickDate(-30, 0)));
    },
    changeHygrometer(id) {
      model[id].offset = 0;
      return dispatchThunk(
        calibration.changeHygrometer(id, { type: pickItem(["new", "adjusted"]) }, "digital"),
      );
    },
    async deleteTask() {
      const task = pickTask();
      if (task.kind === "custom") await dispatchThunk(tasks.deleteTask(task));
    },
    saveCalibration(id) {
      model[id].offset = pickInteger(-10, 10);
      const input = { referenceRh: 75, displayedRh: 75 - model[id].offset };
      return dispatchThunk(calibration.saveCalibration(id, input));
    },
    resetCalibration(id) {
      model[id].offset = 0;
      return dispatchThunk(calibration.resetCalibration(id));
    },
    async addReading(id, takenAt = null) {
      const input = { rawRh: pickInteger(0, 100), tempC: pickItem([null, 0, 20.5]), takenAt };
      const { reading } = await dispatchThunk(addReading(id, input));
      model[id].readings[reading.id] = { rawRh: input.rawRh, offsetApplied: model[id].offset };
    },
    addBackDatedReading: (id) =>
      humidorActions.addReading(id, subHours(clock.getNow(), pickInteger(1, 500))),
    async updateReading(id) {
      const reading = await pickRecord("readings", id);
      if (!reading) return;
      const rawRh = pickInteger(0, 100);
      const takenAt = subHours(clock.getNow(), pickInteger(0, 500)).toISOString();
      await dispatchThunk(updateReading(reading, { rawRh, takenAt }));
      model[id].readings[reading.id].rawRh = rawRh;
    },
    async deleteHistoryRecord(id) {
      const table = pickItem(["readings", "calibrations", "soakSessions", "taskCompletions"]);
      const record = await pickRecord(table, id);
      if (!record) return;
      await dispatchThunk(deleteHistoryRecord(table, record));
      delete model[id].readings[record.id];
    },
  };

  const destructiveActions = {
    deleteHumidor(id) {
      delete model[id];
      return dispatchThunk(deleteHumidor(id));
    },
    deleteAllData() {
      model = {};
      return dispatchThunk(deleteAllData());
    },
    async restoreData() {
      const file = await dispatchThunk(pickExportFile());
      if (!file) return;
      await dispatchThunk(restoreData(file));
      model = structuredClone(exportedModel);
    },
  };

  function listAvailableActions() {
    if (Object.keys(model).length === 0) return appActions;
    // Destructive actions are rare, so that records accumulate between them.
    return pickInteger(1, 50) === 25 ? destructiveActions : { ...appActions, ...humidorActions };
  }

  return {
    getModel: () => model,
    /** Calls `logAction` with the action's name before running it. */
    async runRandomAction(logAction: (name: string) => void) {
      const [name, runAction] = pickItem(Object.entries(listAvailableActions()));
      logAction(name);
      await runAction(pickItem(Object.keys(model)));
    },
  };
}
