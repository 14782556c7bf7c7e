import { type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useTapGuard } from "@/context/TapGuardContext";
import { useColors } from "@/hooks/useColors";
import { getMaxFontScale, type TextVariant, textVariants } from "@/styles/typography";

export interface BareInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. */
export function BareInput({
  variant = "body",
  selectTextOnFocus,
  onChangeText,
  style,
  ...props
}: BareInputProps) {
  const tapGuard = useTapGuard();
  const colors = useColors();
  // The selection is deferred, so in an empty field it could select the first typed digit.
  const [wasPrefilled] = useState(props.value !== "");
  // iOS misaligns the text of an input that has a `lineHeight`.
  const { fontFamily, fontSize, lineHeight: minHeight } = textVariants[variant];
  return (
    <TextInput
      returnKeyType={props.multiline ? "default" : "done"}
      onChangeText={(text) => {
        tapGuard.clearLastTap();
        onChangeText?.(text);
      }}
      selectTextOnFocus={selectTextOnFocus && wasPrefilled}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.input, { fontFamily, fontSize, minHeight, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0 },
});
