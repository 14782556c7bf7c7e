import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { useState, type CSSProperties } from "react";
import { View } from "react-native";

import type { DateTimeInputProps } from "@/services/types";

const INPUT_FORMATS = {
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
  date: { type: "date", pattern: "yyyy-MM-dd" },
  time: { type: "time", pattern: "HH:mm" },
};

/**
 * Lays a transparent browser input over `children`. It ignores `maximumDate`, so that a future
 * value reaches the form's validation, as it does from Android's time picker.
 */
export function PreviewDateTimeInput({
  mode,
  label,
  value,
  onChange,
  children,
}: DateTimeInputProps) {
  const { type, pattern } = INPUT_FORMATS[mode];
  // The input is empty while a segment is partly typed. Restoring `value` would discard the digit.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function handleChange(text: string) {
    const date = parse(text, pattern, value);
    setIsIncomplete(text === "");
    if (isValid(date)) onChange(date);
  }

  return (
    <View>
      {children}
      <input
        type={type}
        aria-label={label}
        value={isIncomplete ? "" : format(value, pattern)}
        onChange={(event) => handleChange(event.currentTarget.value)}
        onBlur={() => setIsIncomplete(false)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};
