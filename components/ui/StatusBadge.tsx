import { StyleSheet, View } from "react-native";
import { Chip } from "react-native-paper";

import { useColors } from "@/hooks/useColors";
import type { IconName } from "@/styles/icons";
import { radius, spacing } from "@/styles/metrics";
import { type Tone, TONES } from "@/styles/palettes";
import { getMaxFontScale, textVariants } from "@/styles/typography";

import { Icon } from "./Icon";

const WOOD_TONE = { color: "onLight", container: "onDark" } as const;

export interface Status {
  tone: Tone;
  icon: IconName;
  label: string;
}

/** `isOnWood` selects colours with enough contrast on a wood panel in both themes. */
export function StatusBadge({ tone, icon, label, isOnWood }: Status & { isOnWood?: boolean }) {
  const colors = useColors();
  const { color, container } = isOnWood ? WOOD_TONE : TONES[tone];
  return (
    <View accessible accessibilityLabel={label} style={styles.frame}>
      <Chip
        compact
        accessibilityRole="none"
        // TalkBack would announce a chip without `onPress` as disabled.
        importantForAccessibility="no-hide-descendants"
        icon={() => <Icon name={icon} size={15} color={color} />}
        maxFontSizeMultiplier={getMaxFontScale("captionStrong")}
        style={[styles.chip, { backgroundColor: colors[container] }]}
        textStyle={[styles.label, { color: colors[color] }]}
      >
        {label}
      </Chip>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%", pointerEvents: "none" },
  chip: { borderRadius: radius.pill },
  label: {
    ...textVariants.captionStrong,
    marginVertical: 3,
    marginLeft: spacing.xs,
    marginRight: 10,
  },
});
