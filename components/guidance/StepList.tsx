import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";

/** Numbers the steps when there are several. */
export function StepList({ steps }: { steps: string[] }) {
  const minWidth = useHasLargeText() ? 40 : 22;
  const backgroundColor = useColors().surfaceMuted;
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          {steps.length > 1 && (
            <View style={[styles.number, { backgroundColor, minWidth }]}>
              <AppText variant="captionStrong">{index + 1}</AppText>
            </View>
          )}
          <AppText style={layout.fill}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  number: {
    paddingVertical: 2,
    paddingHorizontal: 6,
    alignItems: "center",
    borderRadius: radius.pill,
  },
});
