import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/styles/icons";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

interface SheetRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** The appearance of one choice in the task sheet. The caller makes it a control. */
export function SheetRow({ icon, title, subtitle }: SheetRowProps) {
  return (
    <View style={[layout.row, styles.row]}>
      <Icon name={icon} size={22} color="primary" />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
