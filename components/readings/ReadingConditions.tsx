import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FieldRow } from "@/components/ui/FieldRow";
import { PickerField } from "@/components/ui/PickerField";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatters } from "@/context/FormattersContext";
import { toggleSign } from "@/domain/numbers";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { layout } from "@/styles/layout";
import { radius, spacing } from "@/styles/metrics";

import type { ReadingControl } from "./HumidityEntry";

function TemperatureField({ control }: { control: ReadingControl }) {
  const { temperatureUnit } = useFormatters();
  const { value, onChange } = useController({ control, name: "tempC" }).field;
  // The decimal keypad has no minus key. No accepted temperature is negative in °F.
  const signButton = temperatureUnit === "C" && value !== "" && (
    <Touchable
      label="Change sign"
      isRepeatable
      onPress={() => onChange(toggleSign(value))}
      style={styles.signButton}
    >
      <AppText variant="title" color="primary">
        ±
      </AppText>
    </Touchable>
  );
  return (
    <TextField
      control={control}
      name="tempC"
      label="Temperature"
      keyboardType="decimal-pad"
      placeholder={`°${temperatureUnit}, optional`}
      unit={`°${temperatureUnit}`}
      accessory={signButton}
    />
  );
}

function TimeField({ control }: { control: ReadingControl }) {
  const { formatDateTime } = useFormatters();
  const now = useCurrentTime();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "takenAt" });
  return (
    <View style={styles.timeRow}>
      <View style={layout.fill}>
        <PickerField
          mode="datetime"
          label="When"
          value={value ?? now}
          valueText={value ? formatDateTime(value, now) : "Now"}
          maximumDate={now}
          onChange={onChange}
          error={error?.message}
        />
      </View>
      {value && (
        <Button
          label="Now"
          accessibilityHint="Uses the time of saving"
          variant="tonal"
          shape="pill"
          onPress={() => onChange(null)}
          style={styles.nowButton}
        />
      )}
    </View>
  );
}

export function ReadingConditions({ control }: { control: ReadingControl }) {
  // A date and time need more than half the width.
  const hasDate = useWatch({ control, name: "takenAt" }) !== null;
  return (
    <Card contentStyle={styles.card}>
      <FieldRow isStacked={hasDate}>
        <TemperatureField control={control} />
        <TimeField control={control} />
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  timeRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  nowButton: { marginTop: 6 },
  signButton: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
