import { StyleSheet } from "react-native";

import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useTextWidth";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";
import { type Tone, TONES } from "@/styles/palettes";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const TEXT_VARIANTS = {
  block: "button",
  largePill: "bodyStrong",
  pill: "smallStrong",
  compactPill: "captionStrong",
} as const;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  variant?: "filled" | "tonal" | "surface" | "text";
  shape?: keyof typeof TEXT_VARIANTS;
  tone?: Tone;
  icon?: IconName;
}

export function Button({
  variant = "filled",
  shape = "block",
  tone = "primary",
  icon,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { color, container } = TONES[tone];
  const contentColor = variant === "filled" ? "onFilled" : color;
  const backgroundColor = {
    filled: colors[color],
    tonal: colors[container],
    surface: colors.surface,
    text: "transparent",
  }[variant];

  return (
    <Touchable {...props} style={[styles.button, styles[shape], { backgroundColor }, style]}>
      {icon && !hasLargeText && (
        <Icon name={icon} size={shape === "block" ? 20 : 17} color={contentColor} />
      )}
      <AppText variant={TEXT_VARIANTS[shape]} color={contentColor} isCentered style={layout.shrink}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  block: { minHeight: 52, borderRadius: radius.row },
  largePill: { borderRadius: radius.pill },
  pill: { borderRadius: radius.pill },
  compactPill: { borderRadius: radius.pill, paddingHorizontal: spacing.sm, gap: spacing.xs },
});
