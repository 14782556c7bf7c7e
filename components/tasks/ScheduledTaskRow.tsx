import { type ReactNode, useState } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useFormatters } from "@/context/FormattersContext";
import { toLocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { parseTimeOfDay } from "@/utils/localeFormatters";
import { joinDetails } from "@/utils/plainText";

import { DueLine } from "./DueLine";
import { TaskSheet } from "./TaskSheet";
import { useTaskStatus } from "./useTaskStatus";

export interface ScheduledTaskProps {
  task: ReminderTask;
  now: Date;
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

/** An enabled task with its humidor and due date. A tap opens its sheet. */
export function ScheduledTaskRow({
  accessory,
  ...props
}: ScheduledTaskProps & { accessory?: ReactNode }) {
  const { task, now } = props;
  const { formatTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, icon, tone, humidorName, dueText, isUnneeded } = useTaskStatus(task, now);
  const showsTime = task.nextDueDate === toLocalDate(now) && !isUnneeded;
  const dueTime = showsTime ? `${dueText}, ${formatTime(parseTimeOfDay(task.timeOfDay))}` : dueText;

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        label={joinDetails(title, humidorName, dueTime)}
        onPress={() => setIsSheetOpen(true)}
        accessory={accessory}
      >
        <DueLine prefix={humidorName} dueText={dueTime} tone={tone} />
      </ListRow>
      {isSheetOpen && <TaskSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
