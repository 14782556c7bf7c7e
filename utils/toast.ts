import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export interface ToastProps {
  action?: { label: string; onPress: () => void };
}

export function showToast(
  type: "success" | "warning" | "error",
  message: string,
  props: ToastProps = {},
): void {
  Toast.show({
    type,
    text1: message,
    props,
    position: Keyboard.isVisible() ? "top" : "bottom",
    visibilityTime: type === "success" && !props.action ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function reportFailure(
  error: unknown,
  message = "Could not save. Nothing was changed. Please try again.",
): void {
  console.warn("Action failed", error);
  showToast("error", message);
}
