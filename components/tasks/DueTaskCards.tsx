import Animated, { LinearTransition } from "react-native-reanimated";

import { StripedCard } from "@/components/ui/StripedCard";
import type { LocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { isTaskOverdue } from "@/domain/reminders/tasks";
import { useCompleteTask } from "@/hooks/useCompleteTask";
import { TRANSITION_MS } from "@/styles/metrics";

import { DoneButton } from "./DoneButton";
import { ScheduledTaskRow } from "./ScheduledTaskRow";

interface DueTaskCardsProps {
  tasks: ReminderTask[];
  today: LocalDate;
  onNavigate?: () => void;
}

export function DueTaskCards({ tasks, today, onNavigate }: DueTaskCardsProps) {
  const completion = useCompleteTask();
  return tasks.map((task) => (
    <Animated.View key={task.id} layout={LinearTransition.duration(TRANSITION_MS)}>
      <StripedCard stripeColor={isTaskOverdue(task, today) ? "danger" : "primary"}>
        <ScheduledTaskRow
          task={task}
          today={today}
          onNavigate={onNavigate}
          accessory={<DoneButton task={task} completion={completion} size="regular" />}
        />
      </StripedCard>
    </Animated.View>
  ));
}
