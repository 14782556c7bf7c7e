import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { toLocalDate } from "@/domain/dates";
import { getDefaultLaterDate } from "@/domain/reminders/tasks";
import { useAction } from "@/hooks/useAction";
import { useCompleteTask } from "@/hooks/useCompleteTask";
import { usePostponeTask } from "@/hooks/usePostponeTask";
import { READING_SEQUENCE_ROUTE } from "@/utils/routes";

import type { ScheduledTaskProps } from "./ScheduledTaskRow";
import { useTaskStatus } from "./useTaskStatus";

/** The one-tap action of a due task. */
export function DueTaskButton({ task, now, onNavigate }: ScheduledTaskProps) {
  const { title, isUnneeded } = useTaskStatus(task, now);
  const { handleDone } = useCompleteTask();
  const postponeWithUndo = usePostponeTask();
  const { runAction } = useAction();

  function openReadingSequence() {
    onNavigate?.();
    router.navigate(READING_SEQUENCE_ROUTE);
  }

  function postponeRefill() {
    const date = getDefaultLaterDate(isUnneeded, toLocalDate(now));
    return runAction("move the task", () => postponeWithUndo(task, date));
  }

  function getAction() {
    if (task.isGrouped) return { label: "Start", onPress: openReadingSequence };
    if (isUnneeded) return { label: "Later", onPress: postponeRefill };
    return { label: "Done", onPress: () => handleDone(task) };
  }

  return <Button variant="tonal" shape="pill" accessibilityHint={title} {...getAction()} />;
}
