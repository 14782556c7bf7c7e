import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { type Tone, TONES } from "@/styles/palettes";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export interface Status {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function StatusBadge({ tone, icon, label }: Status) {
  const { color, container } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[container] }]}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="captionStrong" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
  },
});
