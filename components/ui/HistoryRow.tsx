import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useConfirm } from "@/hooks/useConfirm";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import type { ColorName } from "@/styles/palettes";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { type Status, StatusBadge } from "./StatusBadge";
import { StripedCard } from "./StripedCard";

interface HistoryRowProps {
  stripeColor: ColorName;
  leading: ReactNode;
  title: string;
  subtitle: string;
  badge?: Status;
  /** `subject` names the record, and `consequence` is the body of the confirmation. */
  deletion: { subject: string; consequence: string; onConfirm: () => Promise<void> };
}

/** An earlier soak or calibration. */
export function HistoryRow({
  stripeColor,
  leading,
  title,
  subtitle,
  badge,
  deletion,
}: HistoryRowProps) {
  const requestConfirmation = useConfirm();

  function openConfirmation() {
    requestConfirmation({
      title: `Delete this ${deletion.subject}?`,
      body: deletion.consequence,
      actionName: `delete the ${deletion.subject}`,
      onConfirm: deletion.onConfirm,
    });
  }

  return (
    <StripedCard stripeColor={stripeColor} onDelete={openConfirmation}>
      <View style={styles.row}>
        <View style={[layout.spaceBetweenRow, styles.content]}>
          <View accessible style={[layout.row, layout.shrink]}>
            <View style={styles.leading}>{leading}</View>
            <View style={layout.shrink}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {subtitle}
              </AppText>
            </View>
          </View>
          {badge && <StatusBadge {...badge} />}
        </View>
        <IconButton
          icon="trash-outline"
          size={19}
          color="textMuted"
          label={`Delete ${deletion.subject}`}
          accessibilityHint={`${title}, ${subtitle}`}
          onPress={openConfirmation}
        />
      </View>
    </StripedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  leading: { minWidth: 48 },
  content: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
});
