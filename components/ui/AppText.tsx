import { StyleSheet, Text, type TextProps } from "react-native";

import { useColors } from "@/hooks/useColors";
import type { ColorName } from "@/styles/palettes";
import { getMaxFontScale, type TextVariant, textVariants } from "@/styles/typography";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        textVariants[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
