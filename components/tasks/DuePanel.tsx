import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { REMINDERS_ROUTE } from "@/utils/routes";

import { DueTaskCards } from "./DueTaskCards";
import { ScheduledTaskRow } from "./ScheduledTaskRow";
import { useTaskAgenda } from "./useTaskAgenda";

const MAX_UPCOMING_COUNT = 5;

export function DuePanel({ onClose }: { onClose: () => void }) {
  const { now, dueTasks, upcomingTasks } = useTaskAgenda();

  function openReminders() {
    onClose();
    router.navigate(REMINDERS_ROUTE);
  }

  return (
    <Overlay edge="right" label="Due now" onDismiss={onClose}>
      <SectionHeading
        title="Due now"
        action={<IconButton icon="close" label="Close" onPress={onClose} />}
      />
      <DueTaskCards tasks={dueTasks} now={now} onNavigate={onClose} />
      {dueTasks.length === 0 && (
        <EmptyState
          icon="checkmark"
          tone="success"
          title="Nothing is due"
          body={
            upcomingTasks.length > 0
              ? "You are all caught up."
              : "Turn on reminders, and your tasks will appear here."
          }
        />
      )}
      {upcomingTasks.length > 0 && (
        <>
          <SectionHeading title="Coming up" />
          <RowGroup>
            {upcomingTasks.slice(0, MAX_UPCOMING_COUNT).map((task) => (
              <ScheduledTaskRow key={task.id} task={task} now={now} onNavigate={onClose} />
            ))}
          </RowGroup>
        </>
      )}
      <Button label="All reminders" variant="text" onPress={openReminders} />
    </Overlay>
  );
}
