import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { CARD_SHADOW, radius, spacing } from "@/styles/metrics";
import { hideToast, reportFailure, type ToastMessage, type ToastSlots } from "@/utils/toast";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const APPEARANCES = {
  success: { icon: "checkmark-circle", background: "text" },
  warning: { icon: "warning", background: "warning" },
  error: { icon: "alert-circle", background: "danger" },
} as const;

export function ToastCard({ slot, toast }: { slot: keyof ToastSlots; toast: ToastMessage }) {
  const { text, onUndo } = toast;
  const { icon, background } = APPEARANCES[toast.type];

  useEffect(() => {
    const isShort = toast.type === "success" && !toast.onUndo;
    const timeout = setTimeout(
      () => hideToast(slot),
      isShort ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [slot, toast]);

  // With `cancelable`, the library's container would take over a touch that moves by 2 points.
  return (
    <View style={[styles.toast, { backgroundColor: useColors()[background] }]}>
      <Touchable
        label="Dismiss message"
        accessibilityHint={text}
        cancelable={false}
        onPress={() => hideToast(slot)}
        style={[layout.row, styles.message]}
      >
        <Icon name={icon} color="onFilled" />
        <AppText role="alert" variant="smallStrong" color="onFilled" style={layout.fill}>
          {text}
        </AppText>
        {!onUndo && <Icon name="close" size={18} color="onFilled" />}
      </Touchable>
      {onUndo && (
        <Touchable
          label="Undo"
          cancelable={false}
          style={styles.action}
          onPress={() => {
            hideToast(slot);
            onUndo().catch((error) => reportFailure("undo that", error));
          }}
        >
          <AppText variant="bodyStrong" color="onFilled" style={styles.actionLabel}>
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: "row", borderRadius: radius.row, boxShadow: CARD_SHADOW },
  message: { flex: 1, padding: spacing.lg, borderRadius: radius.row },
  action: { justifyContent: "center", paddingHorizontal: spacing.lg, borderRadius: radius.row },
  actionLabel: { textDecorationLine: "underline" },
});
