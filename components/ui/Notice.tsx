import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useTextWidth";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { type Tone, TONES } from "@/styles/palettes";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export interface NoticeContent {
  tone: Tone;
  icon: IconName;
  title: string;
  body: string;
}

/** A tinted message. One with actions is a `Banner`. */
export function Notice({ tone, icon, title, body }: NoticeContent) {
  const hasLargeText = useHasLargeText();
  const { color, container } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[container] }]}>
      {!hasLargeText && <Icon name={icon} size={22} color={color} />}
      <View accessible style={layout.fill}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {body !== "" && <AppText variant="small">{body}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.row,
  },
});
