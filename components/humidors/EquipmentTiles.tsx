import { StyleSheet, View } from "react-native";

import { EquipmentDrawing } from "@/components/drawings/EquipmentDrawing";
import { AppText } from "@/components/ui/AppText";
import type { ChoiceProps } from "@/components/ui/SegmentedControl";
import { Touchable } from "@/components/ui/Touchable";
import type { BoxType, HumidifierType } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";

const DRAWING_SIZE = 40;

interface EquipmentTilesProps<Type> extends ChoiceProps<Type> {
  columnCount: number;
}

export function EquipmentTiles<Type extends BoxType | HumidifierType>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: EquipmentTilesProps<Type>) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  // With the gaps, this `flexBasis` wraps after `columnCount` tiles, which then grow equally.
  const size = hasLargeText
    ? styles.fullRow
    : { flexBasis: `${100 / (columnCount + 1)}%` as const };

  return (
    <View role="group" aria-label={label} style={styles.group}>
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const backgroundColor = isSelected ? colors.primaryContainer : colors.surfaceMuted;
          return (
            <Touchable
              key={option.value}
              label={option.label}
              accessibilityState={{ selected: isSelected }}
              isRepeatable
              onPress={() => onChange(option.value)}
              style={[
                styles.tile,
                size,
                { backgroundColor, borderColor: isSelected ? colors.primary : backgroundColor },
              ]}
            >
              <EquipmentDrawing type={option.value} size={DRAWING_SIZE} />
              <AppText variant="smallStrong" isCentered={!hasLargeText} style={layout.shrink}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.row,
  },
  fullRow: { width: "100%", flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.md },
});
