import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Button } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatters } from "@/context/FormattersContext";
import { addLocalDays, type LocalDate, toLocalDate } from "@/domain/dates";
import { getFutureDateRange } from "@/domain/forms/dateForms";
import type { ReminderTask } from "@/domain/records";
import { getLater } from "@/domain/reminders/chronology";
import { isTaskDue } from "@/domain/reminders/tasks";
import { spacing } from "@/styles/metrics";

import { DayPicker } from "./DayPicker";
import { SheetRow } from "./SheetRow";

const DELAYS = [
  { label: "Tomorrow", dayCount: 1 },
  { label: "In 3 days", dayCount: 3 },
  { label: "In a week", dayCount: 7 },
];

interface PostponeOptionsProps {
  task: ReminderTask;
  now: Date;
  onPostpone: (date: LocalDate) => void;
}

/** "Later" and "Skip this time". A preset that would not postpone the task is omitted. */
export function PostponeOptions({ task, now, onPostpone }: PostponeOptionsProps) {
  const { formatWeekdayDate } = useFormatters();
  const today = toLocalDate(now);
  const range = getFutureDateRange(today);
  const presets = DELAYS.map(({ label, dayCount }) => ({
    label,
    date: addLocalDays(today, dayCount),
  })).filter(({ date }) => date > task.nextDueDate);
  const skipDate = addLocalDays(today, task.intervalDays);
  const skipHint = `Nothing is recorded. Next on ${formatWeekdayDate(parseISO(skipDate), now)}`;
  const title = task.isGrouped && !isTaskDue(task, today) ? "Next date" : "Later";

  return (
    <>
      <Divider bold />
      <DayPicker
        label={title}
        value={getLater(range.min, task.nextDueDate)}
        range={range}
        onChange={onPostpone}
      >
        <SheetRow
          icon="time-outline"
          title={title}
          subtitle="Choose the day. The interval stays."
        />
      </DayPicker>
      {presets.length > 0 && (
        <View style={styles.presets}>
          {presets.map(({ label, date }) => (
            <Button
              key={label}
              label={label}
              variant="tonal"
              shape="pill"
              onPress={() => onPostpone(date)}
              style={styles.preset}
            />
          ))}
        </View>
      )}
      {skipDate > task.nextDueDate && (
        <>
          <Divider bold />
          <Touchable
            label="Skip this time"
            accessibilityHint={skipHint}
            onPress={() => onPostpone(skipDate)}
          >
            <SheetRow icon="play-skip-forward-outline" title="Skip this time" subtitle={skipHint} />
          </Touchable>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingBottom: spacing.md },
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
