import { useDrawerStatus } from "expo-router/drawer";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useTextWidth";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

interface MenuRowProps extends Omit<TouchableProps, "children" | "style"> {
  icon: IconName;
  isActive?: boolean;
  isNested?: boolean;
  trailing?: ReactNode;
}

export function MenuRow({ icon, isActive, isNested, trailing, ...props }: MenuRowProps) {
  const colors = useColors();
  const showsIcon = !useHasLargeText() || !isNested;
  const isMenuOpen = useDrawerStatus() === "open";
  return (
    <Touchable
      {...props}
      tabIndex={isMenuOpen ? 0 : -1}
      accessibilityState={{ selected: isActive }}
      style={[
        layout.row,
        styles.row,
        isNested && [styles.nested, { backgroundColor: colors.onDarkShade }],
        isActive && { backgroundColor: colors.onDarkHighlight },
      ]}
    >
      {showsIcon && <Icon name={icon} size={isNested ? 20 : 22} color="onDark" />}
      <AppText variant={isActive ? "bodyStrong" : "body"} color="onDark" style={layout.fill}>
        {props.label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: spacing.sm, paddingHorizontal: spacing.xl },
  nested: { paddingLeft: spacing.xl + spacing.md },
});
