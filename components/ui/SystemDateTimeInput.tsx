import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { useServices } from "@/context/ServicesContext";
import type { DateTimeInputProps } from "@/services/types";
import { radius } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Touchable } from "./Touchable";

/** Opens the system picker: dialogs on Android, a wheel in a sheet on iOS. */
export function SystemDateTimeInput(props: DateTimeInputProps) {
  const { mode, label, valueText, value, minimumDate, maximumDate, onChange, children } = props;
  const { getLocalePreferences } = useServices();
  const theme = useTheme();
  // The value of the iOS wheel, or null while its sheet is closed.
  const [draft, setDraft] = useState<Date | null>(null);

  function openAndroidTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      is24Hour: getLocalePreferences().uses24HourClock,
      onValueChange: (_event, dateWithTime) => onChange(dateWithTime),
    });
  }

  /** Android has no combined dialog: the time follows the date. */
  function openAndroidDateDialog() {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) =>
        mode === "date" ? onChange(date) : openAndroidTimeDialog(date),
    });
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") setDraft(value);
    else if (mode === "time") openAndroidTimeDialog(value);
    else openAndroidDateDialog();
  }

  return (
    <>
      <Touchable label={label} aria-valuetext={valueText} onPress={openPicker} style={styles.field}>
        {children}
      </Touchable>
      {draft && (
        <Overlay edge="bottom" label={label} onDismiss={() => setDraft(null)}>
          <AppText variant="title" role="heading" isCentered>
            {label}
          </AppText>
          <DateTimePicker
            display="spinner"
            mode={mode}
            value={draft}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={theme.dark ? "dark" : "light"}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.wheel}
          />
          <Button
            label="OK"
            onPress={() => {
              setDraft(null);
              onChange(draft);
            }}
          />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.row },
  wheel: { alignSelf: "center" },
});
