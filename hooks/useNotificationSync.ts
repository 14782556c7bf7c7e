import { useEffect } from "react";

import { selectSyncFailureCount } from "@/store/notifications/selectors";
import { syncNotifications } from "@/store/notifications/thunks";
import { showToast } from "@/utils/toast";

import { useAppForeground } from "./useAppForeground";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Reschedules notifications on a return to the foreground, and reports each failed sync. */
export function useNotificationSync(): void {
  const dispatch = useAppDispatch();
  const failureCount = useAppSelector(selectSyncFailureCount);

  useAppForeground(() => void dispatch(syncNotifications({ rescheduleAll: true })));

  useEffect(() => {
    if (failureCount === 0) return;
    showToast(
      "error",
      "Could not schedule a notification. Tasks and timers still show in the app.",
    );
  }, [failureCount]);
}
