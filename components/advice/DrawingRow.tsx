import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AdviceDrawing } from "@/components/drawings/AdviceDrawing";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/IllustratedRow";
import { Touchable } from "@/components/ui/Touchable";
import type { DrawingName } from "@/content/adviceTypes";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { joinDetails } from "@/utils/plainText";

interface DrawingRowProps {
  drawing: DrawingName;
  title: string;
  body: string;
  onPress?: () => void;
  /** Replaces `body` on screen, but not in the accessible name. */
  children?: ReactNode;
}

/** With large text the drawing is above the text, so that no word breaks. */
export function DrawingRow({ drawing, title, body, onPress, children }: DrawingRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <View style={[layout.fill, hasLargeText ? styles.stacked : layout.row]}>
      <Illustration>
        <AdviceDrawing name={drawing} size={52} />
      </Illustration>
      <View style={hasLargeText ? styles.fullWidth : layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color="textMuted">
          {children ?? body}
        </AppText>
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible style={[layout.row, styles.row]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={joinDetails(title, body)} onPress={onPress} style={[layout.row, styles.row]}>
      {content}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  stacked: { alignItems: "flex-start", gap: spacing.sm },
  fullWidth: { alignSelf: "stretch" },
});
