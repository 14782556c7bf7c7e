import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { type Tone, TONES } from "@/styles/palettes";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export interface NoticeContent {
  tone: Tone;
  icon: IconName;
  title: string;
  body: string;
}

interface NoticeProps extends NoticeContent {
  /** Makes the whole notice a button.  */
  onPress?: () => void;
}

export function Notice({ tone, icon, title, body, onPress }: NoticeProps) {
  const { color, container } = TONES[tone];
  const style = [styles.notice, { backgroundColor: useColors()[container] }];
  const content = (
    <>
      <Icon name={icon} size={22} color={color} />
      <View style={[layout.fill, layout.row]}>
        <View style={layout.fill}>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          <AppText variant="small">{body}</AppText>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color={color} />}
      </View>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={`${title}. ${body}`} onPress={onPress} style={style}>
      {content}
    </Touchable>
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
