import type { ReminderTask } from "@/domain/records";
import {
  getTaskNotificationId,
  type NotificationPlan,
  planNotifications,
} from "@/domain/reminders/notificationPlan";

import type { AppThunk } from "../createStore";
import { updateSettings } from "../settings/thunks";
import { selectStartupStatus } from "../startup/slice";
import { tasksWritten } from "../tasks/slice";

import { applyPlan, dismissObsoleteNotifications } from "./applyPlan";
import { permissionChecked, syncFailed } from "./slice";

const EMPTY_PLAN: NotificationPlan = { upcoming: [], elapsed: [] };

/** Returns the tasks whose `notificationId` differs from `requestIds`, with the new value set. */
function listOutdatedTasks(tasks: ReminderTask[], requestIds: Map<string, string>): ReminderTask[] {
  return tasks.flatMap((task) => {
    const notificationId = requestIds.get(getTaskNotificationId(task)) ?? null;
    return notificationId === task.notificationId ? [] : [{ ...task, notificationId }];
  });
}

function saveNotificationIds(requestIds: Map<string, string>): AppThunk {
  return async (dispatch, getState, { repository }) => {
    if (listOutdatedTasks(getState().tasks, requestIds).length === 0) return;
    const tasks = await repository.runTransaction(async (transaction) => {
      const storedTasks = await transaction.listRecords("reminderTasks");
      await transaction.saveRecords("reminderTasks", listOutdatedTasks(storedTasks, requestIds));
      return transaction.listRecords("reminderTasks");
    });
    dispatch(tasksWritten({ tasks }));
  };
}

function runSync(rescheduleAll: boolean): AppThunk {
  return async (dispatch, getState, { notifications, clock }) => {
    // Until the records are loaded, the plan is empty and would cancel every pending request.
    if (selectStartupStatus(getState()) !== "ready") return;

    const { granted } = await notifications.getPermission();
    dispatch(permissionChecked(granted));

    const { humidors, tasks } = getState();
    const plan = granted ? planNotifications(humidors, tasks, clock.getNow()) : EMPTY_PLAN;
    const { requestIds, errors } = await applyPlan({ notifications, clock }, plan, rescheduleAll);
    await dispatch(saveNotificationIds(requestIds));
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
