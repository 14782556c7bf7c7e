import { shallowEqual } from "react-redux";

import type { ReminderTask } from "@/domain/records";
import {
  getTaskNotificationId,
  type NotificationPlan,
  planNotifications,
} from "@/domain/reminders/notificationPlan";

import type { AppThunk } from "../createStore";
import { updateSettings } from "../settings/thunks";
import { selectStartupStatus } from "../startup/slice";
import { applyClockChange } from "../tasks/applyClockChange";
import { tasksWritten } from "../tasks/slice";

import { applyPlan, dismissObsoleteNotifications, type PlanResult } from "./applyPlan";
import { permissionChecked, syncFailed } from "./slice";

const EMPTY_PLAN: NotificationPlan = { upcoming: [], elapsed: [] };

/** Returns the `tasks` whose pending request differs from the stored one, with the new values set. */
function listOutdatedTasks(
  tasks: ReminderTask[],
  requests: PlanResult["requests"],
): ReminderTask[] {
  return tasks.flatMap((task) => {
    const request = requests.get(getTaskNotificationId(task));
    const notificationId = request?.id ?? null;
    const notificationAt = request?.fireAt ?? task.notificationAt;
    const updated = { ...task, notificationId, notificationAt };
    return shallowEqual(task, updated) ? [] : [updated];
  });
}

/** Does nothing after a write has replaced `plannedTasks`, because that write queued another sync. */
function saveRequests(plannedTasks: ReminderTask[], requests: PlanResult["requests"]): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    const outdatedTasks = listOutdatedTasks(plannedTasks, requests);
    if (outdatedTasks.length === 0) return;
    const tasks = await repository.runTransaction(async (transaction) => {
      const storedTasks = await transaction.listRecords("reminderTasks");
      const isPlanCurrent = plannedTasks.every((task, index) =>
        shallowEqual(task, storedTasks[index]),
      );
      if (!isPlanCurrent) return storedTasks;
      await transaction.saveRecords("reminderTasks", outdatedTasks);
      return transaction.listRecords("reminderTasks");
    });
    dispatch(tasksWritten({ tasks }));
  };
}

function runSync(rescheduleAll: boolean): AppThunk {
  return async (dispatch, getState, { notifications, clock }) => {
    // Until the records are loaded, the plan is empty and would cancel every pending request.
    if (selectStartupStatus(getState()) !== "ready") return;
    if (rescheduleAll) await dispatch(applyClockChange());

    const { granted } = await notifications.getPermission();
    dispatch(permissionChecked(granted));

    const { humidors: overviews, tasks, settings } = getState();
    const plan = granted
      ? planNotifications({ overviews, tasks, settings }, clock.getNow())
      : EMPTY_PLAN;
    const { requests, errors } = await applyPlan({ notifications, clock }, plan, rescheduleAll);
    await dispatch(saveRequests(tasks, requests));
    await dismissObsoleteNotifications({ notifications, clock }, plan);
    if (errors.length > 0) throw errors[0];
  };
}

/**
 * Schedules and cancels notifications until they match the state. Never rejects. `rescheduleAll`
 * also replaces requests that are listed as pending, because Android still lists the alarms that a
 * force-stop has canceled.
 */
export function syncNotifications({ rescheduleAll = false } = {}): AppThunk {
  return async (dispatch, _getState, { enqueueSync }) => {
    try {
      await enqueueSync(() => dispatch(runSync(rescheduleAll)));
    } catch (error) {
      console.warn("Notification sync failed", error);
      dispatch(syncFailed());
    }
  };
}

/** Prompts if the system still allows it, then synchronizes. Never rejects. */
export function requestNotificationPermission(): AppThunk {
  return async (dispatch, getState, { notifications }) => {
    try {
      const current = await notifications.getPermission();
      const shouldPrompt = !current.granted && current.canAskAgain;
      const { granted } = shouldPrompt ? await notifications.requestPermission() : current;
      dispatch(permissionChecked(granted));
      if (!getState().settings.notificationsAsked) {
        await dispatch(updateSettings({ notificationsAsked: true }));
      }
    } catch (error) {
      console.warn("Notification permission request failed", error);
      dispatch(syncFailed());
    }
    await dispatch(syncNotifications());
  };
}
