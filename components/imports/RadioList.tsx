import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/hooks/useColors";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";

interface RadioListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among options whose labels are too long for a `SegmentedControl`. */
export function RadioList<Value>({ label, options, value, onChange }: RadioListProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.primaryContainer : colors.surfaceMuted;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            label={option.detail ? `${option.label}, ${option.detail}` : option.label}
            onPress={() => onChange(option.value)}
            style={[layout.row, styles.option, { backgroundColor }]}
          >
            <Icon
              name={isSelected ? "radio-button-on" : "radio-button-off"}
              size={22}
              color={isSelected ? "primary" : "textMuted"}
            />
            <View style={layout.fill}>
              <AppText variant="smallStrong">{option.label}</AppText>
              {!!option.detail && (
                <AppText variant="caption" color="textMuted">
                  {option.detail}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radius.row },
});
