import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { WoodPanel } from "@/components/ui/WoodPanel";
import { CARD_COLORS, type CardColor } from "@/domain/records";
import { useColors } from "@/hooks/useColors";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { radius, spacing, TOUCH_TARGET } from "@/styles/metrics";

const COLOR_LABELS: Record<CardColor, string> = {
  cedar: "Cedar",
  mahogany: "Mahogany",
  walnut: "Walnut",
  slate: "Slate",
};

interface CardColorPickerProps {
  value: CardColor;
  onChange: (color: CardColor) => void;
}

export function CardColorPicker({ value, onChange }: CardColorPickerProps) {
  const colors = useColors();
  const width = useHasLargeText() ? "50%" : "25%";
  return (
    <View role="radiogroup" aria-label="Card colour" style={styles.row}>
      {CARD_COLORS.map((color) => {
        const isSelected = color === value;
        return (
          <Touchable
            key={color}
            role="radio"
            isRepeatable
            aria-checked={isSelected}
            label={COLOR_LABELS[color]}
            onPress={() => onChange(color)}
            style={[styles.option, { width }]}
          >
            <View
              style={[styles.ring, { borderColor: isSelected ? colors.primary : colors.surface }]}
            >
              <WoodPanel color={color} style={styles.swatch}>
                {isSelected && <Icon name="checkmark" size={24} color="onDark" />}
              </WoodPanel>
            </View>
            <AppText variant="caption" color={isSelected ? "text" : "textMuted"} isCentered>
              {COLOR_LABELS[color]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  option: { borderRadius: spacing.sm },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.card },
  swatch: {
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.row,
  },
});
