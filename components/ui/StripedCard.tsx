import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { CARD_SHADOW, radius, spacing } from "@/styles/metrics";
import type { ColorName } from "@/styles/palettes";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface StripedCardProps {
  stripeColor: ColorName;
  /** Swipe actions. They are hidden from screen readers, so each needs a way by tap as well. */
  onEdit?: () => void;
  onDelete?: () => void;
  children: ReactNode;
}

export function StripedCard({ stripeColor, onEdit, onDelete, children }: StripedCardProps) {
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

  const content = (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={[styles.stripe, { backgroundColor: colors[stripeColor] }]} />
      <View style={layout.fill}>{children}</View>
    </View>
  );

  return (
    <View style={styles.card}>
      {onEdit || onDelete ? (
        <Swipeable overshootRight={false} renderRightActions={renderActions}>
          {content}
        </Swipeable>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.row, boxShadow: CARD_SHADOW, overflow: "hidden" },
  row: { flexDirection: "row" },
  stripe: { width: 5 },
  action: { minWidth: 76, padding: spacing.sm, alignItems: "center", justifyContent: "center" },
});
