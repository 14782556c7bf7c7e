import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import { spacing } from "@/styles/metrics";

/** Decorative: one segment for each form of a sequence. */
export function SequenceProgress({ index, count }: { index: number; count: number }) {
  const colors = useColors();

  function getSegmentColor(segmentIndex: number): string {
    if (segmentIndex === index) return colors.primary;
    return segmentIndex < index ? colors.success : colors.surface;
  }

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: count }, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[styles.segment, { backgroundColor: getSegmentColor(segmentIndex) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs, overflow: "hidden" },
  segment: { flex: 1, height: 5, borderRadius: 3 },
});
