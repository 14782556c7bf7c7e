import { AccessibilityInfo } from "react-native";

export interface ToastMessage {
  type: "success" | "warning" | "error";
  text: string;
  onUndo?: () => Promise<unknown>;
}

/** Each slot holds one toast, so that an error never displaces an Undo. */
export type ToastSlots = Record<"error" | "result", ToastMessage | null>;

type ToastListener = (changes: Partial<ToastSlots>) => void;

const listeners = new Set<ToastListener>();

export function addToastListener(listener: ToastListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function showToast(
  type: ToastMessage["type"],
  text: string,
  onUndo?: () => Promise<unknown>,
): void {
  const slot = type === "error" ? "error" : "result";
  listeners.forEach((listener) => listener({ [slot]: { type, text, onUndo } }));
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(slot: keyof ToastSlots): void {
  listeners.forEach((listener) => listener({ [slot]: null }));
}

/** `actionName` completes "Could not …", as in "delete the humidor". */
export function reportFailure(actionName: string, error: unknown): void {
  console.warn(`Action failed: actionName=${actionName}`, error);
  showToast("error", `Could not ${actionName}. Nothing was changed. Please try again.`);
}
