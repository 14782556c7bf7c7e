import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/styles/icons";
import { spacing } from "@/styles/metrics";
import type { Tone } from "@/styles/palettes";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconCircle } from "./IconCircle";

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, action }: EmptyStateProps) {
  return (
    <Card contentStyle={styles.content}>
      <IconCircle name={icon} tone={tone} size={56} />
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="small" color="textMuted" isCentered>
        {body}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: "100%", marginTop: spacing.sm },
  content: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
});
