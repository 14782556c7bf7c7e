import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { CARD_SHADOW, radius, spacing, TRANSITION_MS } from "@/styles/metrics";
import type { ColorName } from "@/styles/palettes";
import type { ToastProps } from "@/utils/toast";

/** Clears a screen's main action. */
const BOTTOM_OFFSET = 76;

interface ToastCardProps {
  toast: ToastConfigParams<ToastProps>;
  icon: IconName;
  background: ColorName;
}

function ToastCard({ toast: { isVisible, text1, props, hide }, icon, background }: ToastCardProps) {
  const backgroundColor = useColors()[background];
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  if (!isVisible) return null;

  const { action } = props;
  return (
    <View style={[layout.row, styles.toast, { backgroundColor }, !action && styles.passive]}>
      <Icon name={icon} color="onFilled" />
      <AppText role="alert" variant="smallStrong" color="onFilled" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          // The toast container would take over the touch after a movement of 2 points.
          cancelable={false}
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="onFilled" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastCard toast={toast} icon="checkmark-circle" background="text" />,
  warning: (toast) => <ToastCard toast={toast} icon="warning" background="warning" />,
  error: (toast) => <ToastCard toast={toast} icon="alert-circle" background="danger" />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      swipeable={false}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: "timing", duration }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.row,
    boxShadow: CARD_SHADOW,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { justifyContent: "center", paddingHorizontal: spacing.sm, borderRadius: radius.row },
  actionLabel: { textDecorationLine: "underline" },
});
