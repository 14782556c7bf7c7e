import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { useColors } from "@/hooks/useColors";
import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Swipe actions are hidden from screen readers, so each needs an equivalent tap target. */
export interface SwipeHandlers {
  onEdit?: () => void;
  onDelete?: () => void;
}

export function SwipeActions({
  onEdit,
  onDelete,
  children,
}: SwipeHandlers & { children: ReactNode }) {
  const colors = useColors();
  const actions = [
    { label: "Edit", icon: "pencil", color: "primary", onPress: onEdit },
    { label: "Delete", icon: "trash", color: "danger", onPress: onDelete },
  ] as const;

  function renderActions(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) {
    return (
      <View aria-hidden style={styles.row}>
        {actions.map(
          ({ label, icon, color, onPress }) =>
            onPress && (
              <Touchable
                key={label}
                label={label}
                tabIndex={-1}
                style={[styles.action, { backgroundColor: colors[color] }]}
                onPress={() => {
                  swipeable.close();
                  onPress();
                }}
              >
                <Icon name={icon} color="onFilled" />
                <AppText variant="captionStrong" color="onFilled">
                  {label}
                </AppText>
              </Touchable>
            ),
        )}
      </View>
    );
  }

  return (
    <Swipeable overshootRight={false} renderRightActions={renderActions}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  action: { minWidth: 76, padding: spacing.sm, alignItems: "center", justifyContent: "center" },
});
