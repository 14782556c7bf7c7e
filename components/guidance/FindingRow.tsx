import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Overlay } from "@/components/ui/Overlay";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";
import { TONES } from "@/styles/palettes";

import { FindingDetails, type FindingProps } from "./FindingDetails";
import { useGuidance } from "./useGuidance";

/** A finding in one line. A press opens the route of its `action`, or else a details sheet. */
export function FindingRow({ finding, context }: FindingProps) {
  const { tone, icon, headline, summary, action } = useGuidance(finding, context);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { color } = TONES[tone];
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Touchable
        label={`${headline}. ${summary}`}
        accessibilityHint={context.humidor.name}
        onPress={() => (action ? router.navigate(action.route) : setIsSheetOpen(true))}
        style={[layout.row, styles.row]}
      >
        <Icon name={icon} color={color} />
        <AppText variant="small" style={layout.fill}>
          <AppText variant="smallStrong" color={color}>
            {headline}.
          </AppText>{" "}
          {summary}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {isSheetOpen && (
        <Overlay edge="bottom" label={headline} onDismiss={closeSheet}>
          <AppText variant="captionStrong" color="textMuted">
            {context.humidor.name}
          </AppText>
          <FindingDetails finding={finding} context={context} />
          <Button label="Close" variant="text" onPress={closeSheet} />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
