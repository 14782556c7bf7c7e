import { format } from "date-fns/format";

import { useFormatters } from "@/context/FormattersContext";
import { parseTimeOfDay } from "@/utils/localeFormatters";

import { PickerField } from "./PickerField";

/** A picker whose value is `HH:mm`. */
export function TimeOfDayField({
  value,
  onChange,
}: {
  value: string;
  onChange: (timeOfDay: string) => void;
}) {
  const { formatTime } = useFormatters();
  const date = parseTimeOfDay(value);
  return (
    <PickerField
      mode="time"
      label="Time of day"
      value={date}
      valueText={formatTime(date)}
      onChange={(pickedDate) => onChange(format(pickedDate, "HH:mm"))}
    />
  );
}
