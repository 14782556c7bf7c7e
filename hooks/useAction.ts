import { useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useTapGuard } from "@/context/TapGuardContext";
import { hideToast, reportFailure, showToast } from "@/utils/toast";

/** Runs a user's action, tracks whether it is pending, and reports its outcome. */
export function useAction() {
  const { haptics } = useServices();
  const tapGuard = useTapGuard();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  /** `actionName` completes "Could not …". A call during a running action is ignored. */
  async function runAction(actionName: string, action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    hideToast("error");
    await action().catch((error) => reportFailure(actionName, error));
    tapGuard.restartInterval();
    isRunningRef.current = false;
    setIsPending(false);
  }

  function showSuccessFeedback(message?: string, onUndo?: () => Promise<unknown>): void {
    haptics.playFeedback("confirmation");
    if (message) showToast("success", message, onUndo);
  }

  return { runAction, showSuccessFeedback, isPending };
}
