import { type Href, router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import { getPastDateRange } from "@/domain/forms/dateForms";
import { listPastReadings } from "@/domain/readings/history";
import type { ReminderTask } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useCompleteTask } from "@/hooks/useCompleteTask";
import { usePostponeTask } from "@/hooks/usePostponeTask";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverview } from "@/store/humidors/selectors";
import { selectTaskLink } from "@/store/tasks/selectors";
import { spacing } from "@/styles/metrics";
import { getEditTaskRoute } from "@/utils/routes";

import { DayPicker } from "./DayPicker";
import { DueLine } from "./DueLine";
import { PostponeOptions } from "./PostponeOptions";
import { SheetHeader } from "./SheetHeader";
import { SheetRow } from "./SheetRow";
import { useTaskStatus } from "./useTaskStatus";

interface TaskSheetProps {
  task: ReminderTask;
  now: Date;
  onClose: () => void;
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

/** Every action on one task. */
export function TaskSheet({ task, now, onClose, onNavigate }: TaskSheetProps) {
  const { runAction } = useAction();
  const { completeWithUndo } = useCompleteTask();
  const postponeWithUndo = usePostponeTask();
  const { title, icon, tone, humidorName, dueText } = useTaskStatus(task, now);
  const link = useAppSelector(
    (state) => selectTaskLink(state, task, now),
    (first, second) => first?.label === second?.label,
  );
  const overview = useAppSelector((state) => selectOverview(state, task.humidorId));
  const latestReading = listPastReadings(overview?.recentReadings ?? [], now).at(-1);
  const today = toLocalDate(now);
  const latestReadingText =
    humidorName && latestReading && `last read ${latestReading.correctedRh}%`;

  function openRoute(route: Href) {
    onClose();
    onNavigate?.();
    router.navigate(route);
  }

  function completeOnDate(date?: LocalDate) {
    return runAction("mark the task as done", () => completeWithUndo(task, { date }).then(onClose));
  }

  function postponeToDate(date: LocalDate) {
    return runAction("move the task", () => postponeWithUndo(task, date).then(onClose));
  }

  return (
    <Overlay edge="bottom" label={title} onDismiss={onClose}>
      <SheetHeader
        icon={icon}
        tone={tone}
        title={title}
        action={
          <IconButton
            icon="create-outline"
            size={24}
            color="primary"
            label="Edit"
            onPress={() => openRoute(getEditTaskRoute(task.id))}
          />
        }
      >
        <DueLine prefix={humidorName} dueText={dueText} tone={tone} suffix={latestReadingText} />
      </SheetHeader>
      <View>
        <View style={styles.buttons}>
          {link && (
            <Button
              label={link.label}
              icon={link.icon}
              onPress={() => openRoute(link.route)}
              style={styles.button}
            />
          )}
          <Button
            label="Done"
            icon="checkmark"
            variant="tonal"
            onPress={() => completeOnDate()}
            style={styles.button}
          />
        </View>
        <DayPicker
          label="Done earlier"
          value={today}
          range={getPastDateRange(today)}
          onChange={completeOnDate}
        >
          <SheetRow icon="calendar-outline" title="Done earlier" subtitle="Choose the day" />
        </DayPicker>
        {task.enabled && <PostponeOptions task={task} now={now} onPostpone={postponeToDate} />}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingBottom: spacing.xs },
  button: { flexGrow: 1, minWidth: "45%", paddingHorizontal: spacing.sm },
});
