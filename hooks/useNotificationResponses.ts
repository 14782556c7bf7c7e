import { router, useGlobalSearchParams, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/context/ServicesContext";
import { toLocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { getDefaultLaterDate, isTaskDue } from "@/domain/reminders/tasks";
import type { NotificationResponse } from "@/services/types";
import { selectOverview } from "@/store/humidors/selectors";
import { selectIsTaskUnneeded, selectTask, selectTaskLink } from "@/store/tasks/selectors";
import { goHome } from "@/utils/navigation";
import {
  getCalibrationRoute,
  getSeasoningRoute,
  getSoakRoute,
  getTaskSheetRoute,
  NEW_READING_PATHNAME,
} from "@/utils/routes";
import { reportFailure } from "@/utils/toast";

import { useCompleteTask } from "./useCompleteTask";
import { usePostponeTask } from "./usePostponeTask";
import { useAppStore } from "./useStore";

const ROUTE_BUILDERS = {
  soak: getSoakRoute,
  saltTest: getCalibrationRoute,
  seasoning: getSeasoningRoute,
};

/** Acts on taps on notifications. A response for a deleted record is ignored. */
export function useNotificationResponses(): void {
  const { notifications, clock } = useServices();
  const store = useAppStore();
  const { completeWithUndo } = useCompleteTask();
  const postponeWithUndo = usePostponeTask();
  const pathname = usePathname();
  const shownHumidorId = useGlobalSearchParams<{ humidorId?: string }>().humidorId;

  function openTaskScreen(task: ReminderTask) {
    const link = selectTaskLink(store.getState(), task, clock.getNow());
    const route = link?.route ?? getTaskSheetRoute(task);
    // `navigate` would reuse another humidor's open form, and with it the digits typed there.
    const isOtherFormOpen = pathname === NEW_READING_PATHNAME && shownHumidorId !== task.humidorId;
    if (isOtherFormOpen) router.push(route);
    else router.navigate(route);
  }

  /** Ignores a task that is no longer due, as after a repeated response. */
  async function postponeDueTask(task: ReminderTask) {
    const now = clock.getNow();
    const today = toLocalDate(now);
    if (!isTaskDue(task, today)) return;
    await postponeWithUndo(
      task,
      getDefaultLaterDate(selectIsTaskUnneeded(store.getState(), task, now), today),
    );
  }

  function handleTaskResponse(
    action: NotificationResponse["action"],
    task: ReminderTask,
    cycleStartedAt: string,
  ) {
    if (action === "done") {
      completeWithUndo(task, { cycleStartedAt }).catch((error) =>
        reportFailure("mark the task as done", error),
      );
    } else if (action === "later") {
      postponeDueTask(task).catch((error) => reportFailure("move the task", error));
    } else {
      openTaskScreen(task);
    }
  }

  const handleResponse = useEffectEvent(({ action, target }: NotificationResponse) => {
    if (target.type === "overdueSummary") {
      goHome();
    } else if (target.type === "task") {
      const task = selectTask(store.getState(), target.taskId);
      if (task) handleTaskResponse(action, task, target.cycleStartedAt);
    } else if (selectOverview(store.getState(), target.humidorId)) {
      router.navigate(ROUTE_BUILDERS[target.type](target.humidorId));
    }
  });

  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}
