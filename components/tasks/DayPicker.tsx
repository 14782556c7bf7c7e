import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";

import { PickerField } from "@/components/ui/PickerField";
import { useFormatters } from "@/context/FormattersContext";
import { useServices } from "@/context/ServicesContext";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import { type DateRange, isDateInRange } from "@/domain/forms/dateForms";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { showToast } from "@/utils/toast";

interface DayPickerProps {
  label: string;
  value: LocalDate;
  range: DateRange;
  onChange: (date: LocalDate) => void;
}

function useDayInputProps({ label, value, range, onChange }: DayPickerProps) {
  const { formatWeekdayDate } = useFormatters();
  const now = useCurrentTime();
  return {
    mode: "date" as const,
    label,
    value: parseISO(value),
    valueText: value === toLocalDate(now) ? "Today" : formatWeekdayDate(parseISO(value), now),
    minimumDate: parseISO(range.min),
    maximumDate: endOfDay(parseISO(range.max)),
    onChange: (date: Date) => onChange(toLocalDate(date)),
  };
}

/** A form field for a date. The form validates it. */
export function DayField({ error, ...props }: DayPickerProps & { error?: string }) {
  return <PickerField {...useDayInputProps(props)} error={error} />;
}

/** Opens the date picker when `children` is pressed. A date outside `range` shows an error toast. */
export function DayPicker({ children, ...props }: DayPickerProps & { children: ReactNode }) {
  const { DateTimeInput } = useServices();

  function handleChange(date: LocalDate) {
    if (isDateInRange(date, props.range)) props.onChange(date);
    else showToast("error", props.range.errorMessage);
  }

  return (
    <DateTimeInput {...useDayInputProps({ ...props, onChange: handleChange })}>
      {children}
    </DateTimeInput>
  );
}
