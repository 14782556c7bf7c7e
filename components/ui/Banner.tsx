import { StyleSheet } from "react-native";
import { Banner as PaperBanner } from "react-native-paper";

import { useColors } from "@/hooks/useColors";
import { useGuardedPress } from "@/hooks/useGuardedPress";
import { radius, spacing, TOUCH_TARGET } from "@/styles/metrics";
import { TONES } from "@/styles/palettes";
import { textVariants } from "@/styles/typography";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { NoticeContent } from "./Notice";

/** Paper keeps the actions on one line. */
const MAX_ACTION_FONT_SCALE = 1.5;

interface BannerProps extends NoticeContent {
  actions: { label: string; onPress: () => void }[];
}

/** A message with one or two actions. */
export function Banner({ tone, icon, title, body, actions }: BannerProps) {
  const guardPress = useGuardedPress();
  const { color, container } = TONES[tone];
  const buttons = actions.map(({ label, onPress }) => ({
    label,
    onPress: guardPress(onPress),
    labelStyle: textVariants.smallStrong,
    contentStyle: styles.button,
    maxFontSizeMultiplier: MAX_ACTION_FONT_SCALE,
  }));

  return (
    <PaperBanner
      visible
      elevation={0}
      icon={() => <Icon name={icon} size={22} color={color} />}
      actions={buttons}
      style={[styles.banner, { backgroundColor: useColors()[container] }]}
      contentStyle={styles.content}
    >
      <AppText variant="bodyStrong" color={color}>
        {title}
      </AppText>
      {"\n"}
      <AppText variant="small">{body}</AppText>
    </PaperBanner>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.row },
  content: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  button: { minHeight: TOUCH_TARGET },
});
