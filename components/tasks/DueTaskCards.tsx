import Animated, { LinearTransition } from "react-native-reanimated";

import { StripedCard } from "@/components/ui/StripedCard";
import { toLocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { isTaskDue } from "@/domain/reminders/tasks";
import { TRANSITION_MS } from "@/styles/metrics";

import { DueTaskButton } from "./DueTaskButton";
import { type ScheduledTaskProps, ScheduledTaskRow } from "./ScheduledTaskRow";
import { useTaskStatus } from "./useTaskStatus";

function DueTaskCard(props: ScheduledTaskProps) {
  const { task, now } = props;
  const { tone } = useTaskStatus(task, now);
  return (
    <Animated.View layout={LinearTransition.duration(TRANSITION_MS)}>
      <StripedCard stripeColor={tone}>
        <ScheduledTaskRow
          {...props}
          accessory={isTaskDue(task, toLocalDate(now)) && <DueTaskButton {...props} />}
        />
      </StripedCard>
    </Animated.View>
  );
}

interface DueTaskCardsProps extends Omit<ScheduledTaskProps, "task"> {
  tasks: ReminderTask[];
}

export function DueTaskCards({ tasks, ...props }: DueTaskCardsProps) {
  return tasks.map((task) => <DueTaskCard key={task.id} task={task} {...props} />);
}
