import type { LocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import {
  createReadingGroup,
  dissolveReadingGroup,
  markTaskDone,
} from "@/domain/reminders/taskChanges";

import type { AppThunk } from "../createStore";
import { requestNotificationPermission, syncNotifications } from "../notifications/thunks";
import { settingsWritten } from "../settings/slice";
import { loadSettings } from "../snapshot";

import { refreshTasks } from "./operations";
import { tasksWritten } from "./slice";

// The writes that concern the tasks of all humidors.

/** Saves the tasks that `editTasks` returns for the stored reading tasks. */
function writeReadingTasks(
  editTasks: (readingTasks: ReminderTask[], now: Date) => ReminderTask[],
): AppThunk {
  return async (dispatch, _getState, { repository, clock }) => {
    const tasks = await repository.runTransaction(async (transaction) => {
      const now = clock.getNow();
      const storedTasks = await transaction.listRecords("reminderTasks");
      const readingTasks = storedTasks.filter((task) => task.kind === "reading");
      return refreshTasks(transaction, now, { editedTasks: editTasks(readingTasks, now) });
    });
    dispatch(tasksWritten({ tasks }));
    void dispatch(syncNotifications());
  };
}

/** Switches "Read all together". Once it is off, each humidor has its own reading reminder. */
export function setReadingsGrouped(isGrouped: boolean): AppThunk {
  return async (dispatch) => {
    await dispatch(writeReadingTasks(isGrouped ? createReadingGroup : dissolveReadingGroup));
    if (isGrouped) void dispatch(requestNotificationPermission());
  };
}

/** Completes the grouped reading task for the humidors that a reading sequence has skipped. */
export function finishReadingSequence(skippedHumidorIds: string[]): AppThunk {
  return writeReadingTasks((readingTasks, now) => {
    const skippedTasks = readingTasks.filter(
      (task) => task.isGrouped && skippedHumidorIds.includes(task.humidorId),
    );
    if (skippedTasks.length === readingTasks.length) return [];
    return skippedTasks.map((task) => markTaskDone(task, now.toISOString(), now));
  });
}

/** No task is due before `awayUntil`. Today's date ends an absence. */
export function setAbsence(awayUntil: LocalDate): AppThunk {
  return async (dispatch, _getState, { repository, clock, getLocalePreferences }) => {
    const { settings, tasks } = await repository.runTransaction(async (transaction) => {
      const settings = { ...(await loadSettings(transaction, getLocalePreferences())), awayUntil };
      await transaction.saveSettings(settings);
      return {
        settings,
        tasks: await refreshTasks(transaction, clock.getNow(), { rescheduleAll: true }),
      };
    });
    dispatch(settingsWritten(settings));
    dispatch(tasksWritten({ tasks }));
    void dispatch(syncNotifications());
  };
}
