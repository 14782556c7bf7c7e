import { StyleSheet, View } from "react-native";

import { clampToLimits } from "@/domain/limits";
import { useColors } from "@/hooks/useColors";

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = clampToLimits(Math.round(100 * fraction), { min: 0, max: 100 });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: 8, height: 8, borderRadius: 4 },
});
