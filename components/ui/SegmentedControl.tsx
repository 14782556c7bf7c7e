import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import { radius, spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const APPEARANCES = {
  selected: { background: "primary", text: "onFilled" },
  unselected: { background: "surfaceMuted", text: "textMuted" },
  unanswered: { background: "surface", text: "primary" },
} as const;

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  const hasSelection = options.some((option) => option.value === value);
  const idleAppearance = hasSelection ? APPEARANCES.unselected : APPEARANCES.unanswered;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const { background, text } = isSelected ? APPEARANCES.selected : idleAppearance;
        return (
          <Touchable
            key={option.label}
            role="radio"
            isRepeatable
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, { backgroundColor: colors[background] }]}>
              <AppText variant="smallStrong" color={text}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.row },
  target: { flexGrow: 1, padding: spacing.xs, borderRadius: radius.row },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.row - 3,
  },
});
