import { useId } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BareInput } from "@/components/ui/BareInput";
import { Card } from "@/components/ui/Card";
import { FieldError } from "@/components/ui/FieldError";
import { Inset } from "@/components/ui/Inset";
import type { ReadingFields, ReadingInput } from "@/domain/forms/readingForm";
import { useColors } from "@/hooks/useColors";
import { spacing } from "@/styles/metrics";
import { fontFamilies } from "@/styles/typography";

import { CorrectionPreview, type CorrectionProps } from "./CorrectionPreview";

const MIN_INPUT_WIDTH = 104;
const DIGIT_WIDTH = 42;
const MAX_VISIBLE_LENGTH = 4;

export type ReadingControl = Control<ReadingFields, unknown, ReadingInput>;

interface HumidityEntryProps extends CorrectionProps {
  control: ReadingControl;
  prompt?: string;
  autoFocus?: boolean;
}

/** The humidity field with its live preview. Typing renders only this card. */
export function HumidityEntry({
  control,
  prompt = "What does the hygrometer show?",
  autoFocus,
  ...correction
}: HumidityEntryProps) {
  const labelId = useId();
  const colors = useColors();
  const {
    field: { value, onChange, onBlur, ref: registerInput },
    fieldState: { error },
  } = useController({ control, name: "rawRh" });

  return (
    <Card contentStyle={styles.card}>
      <View style={styles.labelRow}>
        <AppText nativeID={labelId} variant="captionStrong">
          Humidity
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {prompt}
        </AppText>
      </View>
      <View style={[styles.inputRow, { borderColor: error ? colors.danger : colors.primary }]}>
        <BareInput
          ref={registerInput}
          aria-label="Humidity"
          aria-labelledby={labelId}
          variant="numberDisplay"
          keyboardType="decimal-pad"
          // On iOS, "done" adds a bar to the keypad that would cover the temperature field.
          returnKeyType="default"
          // Unlike a `focus()` call, this waits until Android has attached the screen.
          autoFocus={autoFocus}
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          placeholder="––"
          placeholderTextColor={colors.divider}
          style={[
            styles.input,
            {
              width: Math.max(
                MIN_INPUT_WIDTH,
                DIGIT_WIDTH * Math.min(value.length, MAX_VISIBLE_LENGTH),
              ),
            },
          ]}
        />
        <AppText aria-hidden variant="number" style={styles.unit}>
          %
        </AppText>
      </View>
      <FieldError message={error?.message} isCentered />
      <Inset style={styles.preview}>
        <CorrectionPreview text={value} {...correction} />
      </Inset>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
  inputRow: {
    flexDirection: "row",
    alignItems: "flex-end",
    alignSelf: "center",
    paddingRight: spacing.lg,
    borderBottomWidth: 3,
  },
  input: { textAlign: "right" },

  unit: { fontFamily: fontFamilies.regular, paddingLeft: spacing.xs, paddingBottom: spacing.sm },
  preview: {
    minHeight: 68,
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
  },
});
