import { useRef } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "react-native-paper";

import { useColors } from "@/hooks/useColors";
import { useGuardedPress } from "@/hooks/useGuardedPress";
import { radius, spacing, TOUCH_TARGET } from "@/styles/metrics";
import { getMaxFontScale, textVariants } from "@/styles/typography";

import { Icon } from "./Icon";
import type { ChoiceProps } from "./SegmentedControl";

function renderCheckmark() {
  return <Icon name="checkmark" size={18} color="onFilled" />;
}

/** One choice from a row of chips that scrolls to the edges of the screen. */
export function ChoiceChips({ label, options, value, onChange }: ChoiceProps<string>) {
  const colors = useColors();
  const guardPress = useGuardedPress({ isRepeatable: true });
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - TOUCH_TARGET),
      animated: false,
    });
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            // A chip gains its checkmark when selected, which triggers `onLayout`.
            <View key={option.value} onLayout={(event) => isSelected && scrollToChip(event)}>
              <Chip
                selected={isSelected}
                icon={isSelected ? renderCheckmark : undefined}
                accessibilityLabel={option.label}
                maxFontSizeMultiplier={getMaxFontScale("smallStrong")}
                onPress={guardPress(() => onChange(option.value))}
                style={[
                  styles.chip,
                  { backgroundColor: isSelected ? colors.primary : colors.surface },
                ]}
                textStyle={[styles.text, { color: isSelected ? colors.onFilled : colors.text }]}
              >
                {option.label}
              </Chip>
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: { minWidth: TOUCH_TARGET, borderRadius: radius.pill },
  text: {
    ...textVariants.smallStrong,
    maxWidth: 250,
    marginVertical: (TOUCH_TARGET - textVariants.smallStrong.lineHeight) / 2,
  },
});
