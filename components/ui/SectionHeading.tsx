import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";

interface SectionHeadingProps {
  title: string;
  variant?: "section" | "title";
  action?: ReactNode;
}

export function SectionHeading({ title, variant = "section", action }: SectionHeadingProps) {
  return (
    <View style={[layout.spaceBetweenRow, !action && styles.withoutAction]}>
      <AppText variant={variant} role="heading" style={layout.shrink}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  withoutAction: { paddingTop: spacing.xs },
});
