import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import { radius, spacing } from "@/styles/metrics";

import { AppText } from "./AppText";

interface FieldBoxProps {
  label: string;
  /** For the `aria-labelledby` of the input. */
  labelId?: string;
  isFocused?: boolean;
  isInvalid?: boolean;
  accessory?: ReactNode;
  children: ReactNode;
}

/** The outline and label that text fields and picker fields share. */
export function FieldBox({
  label,
  labelId,
  isFocused,
  isInvalid,
  accessory,
  children,
}: FieldBoxProps) {
  const colors = useColors();
  const outline =
    isFocused || isInvalid
      ? { borderWidth: 2, borderColor: isInvalid ? colors.danger : colors.primary }
      : { borderWidth: 1, padding: 1, borderColor: colors.outline };
  return (
    <View style={[styles.box, outline]}>
      <View style={[styles.content, !accessory && styles.withoutAccessory]}>
        <AppText nativeID={labelId} variant="caption" color="textMuted">
          {label}
        </AppText>
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderRadius: radius.row },
  content: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.md },
  withoutAccessory: { paddingRight: spacing.sm },
});
