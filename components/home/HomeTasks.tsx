import { useState } from "react";

import { DuePanel } from "@/components/tasks/DuePanel";
import { DueTaskCards } from "@/components/tasks/DueTaskCards";
import { useTaskAgenda } from "@/components/tasks/useTaskAgenda";
import { Button } from "@/components/ui/Button";

/** More would push the humidors off the screen. */
const MAX_SHOWN_COUNT = 3;

/** The due and overdue tasks, or else the next one. */
export function HomeTasks() {
  const { today, dueTasks, upcomingTasks } = useTaskAgenda();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const tasks =
    dueTasks.length > 0 ? dueTasks.slice(0, MAX_SHOWN_COUNT) : upcomingTasks.slice(0, 1);
  const hiddenCount = dueTasks.length - MAX_SHOWN_COUNT;
  return (
    <>
      <DueTaskCards tasks={tasks} today={today} />
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more due`}
          variant="surface"
          shape="pill"
          onPress={() => setIsPanelOpen(true)}
        />
      )}
      {isPanelOpen && <DuePanel onClose={() => setIsPanelOpen(false)} />}
    </>
  );
}
