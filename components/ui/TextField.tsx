import { type ReactNode, useId, useImperativeHandle, useRef, useState } from "react";
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  useFormState,
} from "react-hook-form";
import { Pressable, StyleSheet, type TextInput, View } from "react-native";

import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { BareInput, type BareInputProps } from "./BareInput";
import { FieldBox } from "./FieldBox";
import { FieldError } from "./FieldError";

interface TextFieldProps<Fields extends FieldValues, Output> extends BareInputProps {
  control: Control<Fields, unknown, Output>;
  name: FieldPath<Fields>;
  /** A field whose error depends on this one's value. */
  dependentField?: FieldPath<Fields>;
  label: string;
  /** Shown directly after the typed text. */
  unit?: string;
  accessory?: ReactNode;
}

export function TextField<Fields extends FieldValues, Output>({
  control,
  name,
  dependentField,
  label,
  unit,
  accessory,
  ...inputProps
}: TextFieldProps<Fields, Output>) {
  const { isSubmitted } = useFormState({ control });
  const {
    field: { value, onChange, onBlur, ref: registerInput },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: isSubmitted ? dependentField : undefined } });
  const [isFocused, setIsFocused] = useState(false);
  const labelId = useId();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(registerInput, () => inputRef.current);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View style={styles.field}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldBox
          label={label}
          labelId={labelId}
          isFocused={isFocused}
          isInvalid={!!error}
          accessory={accessory}
        >
          <View>
            {!!unit && value !== "" && (
              <View aria-hidden style={[StyleSheet.absoluteFill, styles.unitRow]}>
                <AppText variant={inputProps.variant} numberOfLines={1} style={styles.spacer}>
                  {value}
                </AppText>
                <AppText variant="small" color="textMuted">
                  {unit}
                </AppText>
              </View>
            )}
            <BareInput
              {...inputProps}
              ref={inputRef}
              aria-label={label}
              // TalkBack ignores `aria-label` once a field has a value or a placeholder.
              aria-labelledby={labelId}
              // Without a label, iOS shows the bar above a number pad late.
              inputAccessoryViewButtonLabel="Done"
              value={value}
              onChangeText={onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
            />
          </View>
        </FieldBox>
      </Pressable>
      <FieldError message={error?.message} />
    </View>
  );
}

export function NumberField<Fields extends FieldValues, Output>(
  props: TextFieldProps<Fields, Output>,
) {
  return <TextField variant="number" keyboardType="decimal-pad" selectTextOnFocus {...props} />;
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  unitRow: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.xs,
    overflow: "hidden",
    pointerEvents: "none",
  },
  // An invisible copy of the text positions the unit.
  spacer: { opacity: 0 },
});
