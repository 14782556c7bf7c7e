import { useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { reportFailure, showToast, type ToastProps } from "@/utils/toast";

/** A write can finish between the two taps of a double tap, so the lock outlasts it. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Runs one user action at a time, and shows a toast when it fails. */
export function useAction() {
  const { haptics } = useServices();
  const isLockedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function setLocked(isLocked: boolean) {
    isLockedRef.current = isLocked;
    setIsPending(isLocked);
  }

  async function runAction(action: () => Promise<unknown>, errorMessage?: string): Promise<void> {
    if (isLockedRef.current) return;
    setLocked(true);
    try {
      await action();
    } catch (error) {
      reportFailure(error, errorMessage);
    }
    setTimeout(() => setLocked(false), DOUBLE_TAP_INTERVAL_MS);
  }

  function confirmSuccess(message?: string, toastProps?: ToastProps): void {
    haptics.playFeedback("confirmation");
    if (message) showToast("success", message, toastProps);
  }

  return { runAction, confirmSuccess, isPending };
}
