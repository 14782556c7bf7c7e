import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useFormatters } from "@/context/FormattersContext";
import { findUnassignedRole, type Question } from "@/domain/imports/choices";
import type { DateOrder } from "@/domain/imports/dateCells";
import type { ScanResult } from "@/domain/imports/scanTable";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { spacing } from "@/styles/metrics";
import { formatOffset, joinDetails } from "@/utils/plainText";

import { type ChoiceEditorProps, ColumnPicker } from "./ColumnPicker";
import { describeDateRange, ROLE_TEXTS } from "./importTexts";
import { RadioList } from "./RadioList";
import { UnitControl } from "./UnitControl";

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: "Day first",
  monthFirst: "Month first",
  yearFirst: "Year first",
};
const OFFSET_OPTIONS = [
  { value: true, label: "Add the offset" },
  { value: false, label: "Already correct" },
];

interface FieldProps extends ChoiceEditorProps {
  scan?: ScanResult;
  offset: number;
}

function Field({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{title}</AppText>
      {children}
    </View>
  );
}

function ColumnField(props: FieldProps) {
  const role = findUnassignedRole(props.choices);
  return (
    role && (
      <Field title={ROLE_TEXTS[role].question}>
        <ColumnPicker {...props} columnRole={role} />
      </Field>
    )
  );
}

function SourceField({ scan, choices, onChange }: FieldProps) {
  const namesHumidors = /humidor|box/i.test(choices.mapping.source?.name ?? "");
  const title = `Which ${namesHumidors ? "humidor" : "sensor"}’s rows do you want?`;
  const options = (scan?.sourceNames ?? []).map((name) => ({
    value: name,
    label: name || "Rows without a name",
  }));
  return (
    <Field title={title}>
      <RadioList
        label={title}
        options={options}
        value={choices.sourceName}
        onChange={(sourceName) => onChange({ ...choices, sourceName })}
      />
    </Field>
  );
}

function DateOrderField({ scan, choices, onChange }: FieldProps) {
  const formatters = useFormatters();
  const now = useCurrentTime();
  const title = "Which dates does this file cover?";
  const options = (scan?.interpretations ?? []).map(({ dateOrder, days, skippedRowCount }) => ({
    value: dateOrder,
    label: DATE_ORDER_LABELS[dateOrder],
    detail: joinDetails(
      describeDateRange(days, formatters, now),
      skippedRowCount > 0 && `${formatters.formatLargeCount(skippedRowCount, "row")} left out`,
    ),
  }));
  return (
    <Field title={title}>
      <RadioList
        label={title}
        options={options}
        value={choices.dateOrder}
        onChange={(dateOrder) => onChange({ ...choices, dateOrder })}
      />
    </Field>
  );
}

function UnitField(props: FieldProps) {
  return (
    <Field title="Are the temperatures in °C or °F?">
      <UnitControl {...props} />
    </Field>
  );
}

function OffsetField({ offset, choices, onChange }: FieldProps) {
  const title = `Does your offset of ${formatOffset(offset)} apply to this file?`;
  return (
    <Field title={title}>
      <SegmentedControl
        label={title}
        options={OFFSET_OPTIONS}
        value={choices.addsOffset}
        onChange={(addsOffset) => onChange({ ...choices, addsOffset })}
      />
    </Field>
  );
}

const FIELDS = {
  column: ColumnField,
  sourceName: SourceField,
  dateOrder: DateOrderField,
  unit: UnitField,
  addsOffset: OffsetField,
};

export function QuestionField({ question, ...props }: FieldProps & { question: Question }) {
  const FieldComponent = FIELDS[question];
  return <FieldComponent {...props} />;
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
