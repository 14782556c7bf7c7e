import { router, useGlobalSearchParams, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/context/ServicesContext";
import type { ReminderTask } from "@/domain/records";
import type { NotificationResponse } from "@/services/types";
import { selectOverview } from "@/store/humidors/selectors";
import { selectTask } from "@/store/tasks/selectors";
import { getTaskWorkRoute, goHome } from "@/utils/navigation";
import { getCalibrationRoute, getSoakRoute } from "@/utils/routes";
import { reportFailure } from "@/utils/toast";

import { useCompleteTask } from "./useCompleteTask";
import { useAppStore } from "./useStore";

/** Acts on taps on notifications. A response for a deleted record is ignored. */
export function useNotificationResponses(): void {
  const { notifications } = useServices();
  const store = useAppStore();
  const { completeWithUndo } = useCompleteTask();
  const pathname = usePathname();
  const shownHumidorId = useGlobalSearchParams<{ humidorId?: string }>().humidorId;

  function openTaskWork(task: ReminderTask) {
    // `navigate` would reuse another humidor's open form, and with it the digits typed there.
    const isOtherFormOpen = pathname === "/readings/new" && shownHumidorId !== task.humidorId;
    if (isOtherFormOpen) router.push(getTaskWorkRoute(task));
    else router.navigate(getTaskWorkRoute(task));
  }

  const handleResponse = useEffectEvent(({ action, target }: NotificationResponse) => {
    if (target.type === "overdueSummary") {
      goHome();
    } else if (target.type === "task") {
      const task = selectTask(store.getState(), target.taskId);
      if (!task) return;
      if (action === "done")
        completeWithUndo(task, target.cycleStartedAt).catch((error) =>
          reportFailure("mark the task as done", error),
        );
      else openTaskWork(task);
    } else {
      const { type, humidorId } = target;
      if (!selectOverview(store.getState(), humidorId)) return;
      router.navigate(type === "soak" ? getSoakRoute(humidorId) : getCalibrationRoute(humidorId));
    }
  });

  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}
