import { Children, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useColors } from "@/hooks/useColors";
import type { ColorName } from "@/styles/palettes";
import { getMaxFontScale, type TextVariant, textVariants } from "@/styles/typography";
import { isolateRightToLeftRuns } from "@/utils/textDirection";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

function isolateChild(child: ReactNode): ReactNode {
  return typeof child === "string" ? isolateRightToLeftRuns(child) : child;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  children,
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
    >
      {Children.map(children, isolateChild)}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
