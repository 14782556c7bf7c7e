import { router } from "expo-router";
import { useState } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { StripedCard } from "@/components/ui/StripedCard";
import { Toggle } from "@/components/ui/Toggle";
import { useFormatters } from "@/context/FormattersContext";
import type { ReminderTask } from "@/domain/records";
import { getShiftDays } from "@/domain/reminders/staggering";
import { useAction } from "@/hooks/useAction";
import { useAppSelector } from "@/hooks/useStore";
import { selectAwayUntil } from "@/store/settings/slice";
import { selectTaskTitle } from "@/store/tasks/selectors";
import { formatCount, joinDetails } from "@/utils/plainText";
import { getEditTaskRoute } from "@/utils/routes";

import { describeSchedule } from "./describeSchedule";
import { DueLine } from "./DueLine";
import { TaskSheet } from "./TaskSheet";
import { useDeleteTask } from "./useDeleteTask";
import { useTaskStatus } from "./useTaskStatus";

interface TaskCardProps {
  task: ReminderTask;
  now: Date;
  onToggle: (enabled: boolean) => Promise<unknown>;
}

export function TaskCard({ task, now, onToggle }: TaskCardProps) {
  const confirmDeletion = useDeleteTask();
  const { runAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, icon, tone, dueText, isUnneeded } = useTaskStatus(task, now);
  const switchLabel = useAppSelector((state) => selectTaskTitle(state, task));
  const shiftDays = getShiftDays(task, useAppSelector(selectAwayUntil));
  const schedule = describeSchedule(task, useFormatters());
  const isShifted = task.enabled && !isUnneeded && shiftDays > 0;
  const shift = isShifted ? `moved ${formatCount(shiftDays, "day")} later` : undefined;

  return (
    <>
      <StripedCard
        stripeColor={task.enabled ? tone : "outline"}
        onEdit={() => router.navigate(getEditTaskRoute(task.id))}
        onDelete={task.kind === "custom" ? () => confirmDeletion(task) : undefined}
      >
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={schedule}
          label={joinDetails(title, schedule, dueText, shift)}
          onPress={() => setIsSheetOpen(true)}
          accessory={
            <Toggle
              label={switchLabel}
              isOn={task.enabled}
              onChange={(enabled) => runAction("change the reminder", () => onToggle(enabled))}
            />
          }
        >
          <DueLine dueText={dueText} tone={tone} suffix={shift} />
        </ListRow>
      </StripedCard>
      {isSheetOpen && <TaskSheet task={task} now={now} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
