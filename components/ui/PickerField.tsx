import { StyleSheet, View } from "react-native";

import { useServices } from "@/context/ServicesContext";
import type { DateTimeInputProps } from "@/services/types";
import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { FieldBox } from "./FieldBox";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";

interface PickerFieldProps extends Omit<DateTimeInputProps, "children"> {
  error?: string;
}

export function PickerField({ error, ...inputProps }: PickerFieldProps) {
  const { DateTimeInput } = useServices();
  const icon = (
    <View style={styles.icon}>
      <Icon
        name={inputProps.mode === "time" ? "time-outline" : "calendar-outline"}
        color="primary"
      />
    </View>
  );
  return (
    <View style={styles.field}>
      <DateTimeInput {...inputProps}>
        <FieldBox label={inputProps.label} isInvalid={!!error} accessory={icon}>
          <AppText>{inputProps.valueText}</AppText>
        </FieldBox>
      </DateTimeInput>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  icon: { paddingLeft: spacing.xs, paddingRight: spacing.md },
});
