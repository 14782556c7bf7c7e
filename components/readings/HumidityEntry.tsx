import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BareInput } from "@/components/ui/BareInput";
import { Card } from "@/components/ui/Card";
import { FieldError } from "@/components/ui/FieldError";
import { Inset } from "@/components/ui/Inset";
import { RANGE_STATUSES } from "@/components/ui/rangeStatus";
import { StatusBadge } from "@/components/ui/StatusBadge";
import { correctHumidity } from "@/domain/calibration";
import { parseHumidity } from "@/domain/forms/fields";
import type { ReadingFields, ReadingInput } from "@/domain/forms/readingForm";
import { getRangeDistance, getRangeStatus } from "@/domain/readings/history";
import type { TargetRange } from "@/domain/records";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { spacing } from "@/styles/metrics";
import { fontFamilies } from "@/styles/typography";
import { formatOffset, formatRange } from "@/utils/plainText";

export type ReadingControl = Control<ReadingFields, unknown, ReadingInput>;

interface HumidityEntryProps {
  control: ReadingControl;
  offset: number;
  range: TargetRange;
  isNew?: boolean;
}

function CorrectionPreview({
  rawRh,
  offset,
  range,
}: {
  rawRh: number;
  offset: number;
  range: TargetRange;
}) {
  const variant = useIsNarrow() ? "caption" : "body";
  const correctedRh = correctHumidity(rawRh, offset);
  const rangeStatus = getRangeStatus(correctedRh, range);
  const status = RANGE_STATUSES[rangeStatus];
  const distanceLabel = `${getRangeDistance(correctedRh, range)} ${rangeStatus} your range`;
  const statusLabel = rangeStatus === "inRange" ? status.label : distanceLabel;
  useAnnouncement(`Will be saved as ${correctedRh}. ${statusLabel}`);
  return (
    <>
      <AppText variant={variant} isCentered>
        Displayed {rawRh} → <AppText variant={`${variant}Strong`}>saved {correctedRh}</AppText>{" "}
        (offset {formatOffset(offset)})
      </AppText>
      <StatusBadge {...status} label={statusLabel} />
    </>
  );
}

/** The humidity field with its live preview. Typing renders only this card. */
export function HumidityEntry({ control, offset, range, isNew }: HumidityEntryProps) {
  const colors = useColors();
  const {
    field: { value, onChange, onBlur, ref: registerInput },
    fieldState: { error },
  } = useController({ control, name: "rawRh" });
  const rawRh = parseHumidity(value);

  return (
    <Card contentStyle={styles.card}>
      <AppText variant="small" color="textMuted" isCentered>
        What does the hygrometer show?
      </AppText>
      <View style={[styles.inputRow, { borderColor: error ? colors.danger : colors.primary }]}>
        <BareInput
          ref={registerInput}
          aria-label="Humidity"
          variant="numberDisplay"
          keyboardType="decimal-pad"
          // On iOS, "done" adds a bar to the keypad that would cover the temperature field.
          returnKeyType="default"
          // Unlike a `focus()` call, this waits until Android has attached the screen.
          autoFocus={isNew}
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          placeholder="––"
          placeholderTextColor={colors.divider}
          style={[styles.input, value.length > 2 && styles.wideInput]}
        />
        <AppText aria-hidden variant="number" style={styles.unit}>
          %
        </AppText>
      </View>
      <FieldError message={error?.message} isCentered />
      <Inset style={styles.preview}>
        {rawRh === null ? (
          <AppText variant="small" color="textMuted" isCentered>
            {offset === 0
              ? `Your target is ${formatRange(range)}%.`
              : `Enter the number as it is shown.\nYour offset of ${formatOffset(offset)} is applied for you.`}
          </AppText>
        ) : (
          <CorrectionPreview rawRh={rawRh} offset={offset} range={range} />
        )}
      </Inset>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  inputRow: {
    flexDirection: "row",
    alignItems: "flex-end",
    alignSelf: "center",
    paddingRight: spacing.lg,
    borderBottomWidth: 3,
  },
  input: { width: 104, textAlign: "right" },
  wideInput: { width: 156 },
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
