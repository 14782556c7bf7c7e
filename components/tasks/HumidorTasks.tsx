import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { Humidor, ReminderTask } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import type { AppThunk } from "@/store/createStore";
import { selectIsSecondReadingReminder, selectTasks } from "@/store/tasks/selectors";
import { enableAllTasks, updateTask } from "@/store/tasks/thunks";
import { layout } from "@/styles/layout";

import { ReadingGroupOffer } from "./ReadingGroupOffer";
import { TaskCard } from "./TaskCard";

export function HumidorTasks({ humidor }: { humidor: Humidor }) {
  const { dispatch, getState } = useAppStore();
  const now = useCurrentTime();
  const { runAction, showSuccessFeedback } = useAction();
  const tasks = useAppSelector(selectTasks).filter(
    (task) => task.humidorId === humidor.id && !task.isGrouped,
  );
  const hasDisabledTask = tasks.some((task) => !task.enabled);
  // Fixed at mount, so that no row moves when a switch is toggled.
  const [showsEnableAll] = useState(hasDisabledTask);
  const [isOfferOpen, setIsOfferOpen] = useState(false);

  /** Runs `write`, which toggles `changedTasks`, and offers the reading group when it applies. */
  async function toggleTasks(changedTasks: ReminderTask[], write: AppThunk) {
    const shouldOffer = changedTasks.some((task) =>
      selectIsSecondReadingReminder(getState(), task),
    );
    await dispatch(write);
    setIsOfferOpen(shouldOffer);
  }

  async function enableAll() {
    await toggleTasks(tasks, enableAllTasks(humidor.id));
    showSuccessFeedback();
  }

  const enableAllButton = showsEnableAll && (
    <Button
      label={hasDisabledTask ? "Turn on all" : "All are on"}
      accessibilityHint={humidor.name}
      icon="notifications"
      variant="surface"
      shape="pill"
      tone={hasDisabledTask ? "primary" : "neutral"}
      disabled={!hasDisabledTask}
      onPress={() => runAction("turn on the reminders", enableAll)}
    />
  );

  return (
    <View style={layout.stack}>
      <SectionHeading title={humidor.name} variant="title" action={enableAllButton} />
      {tasks.map((task) => (
        <TaskCard
          key={task.id}
          task={task}
          now={now}
          onToggle={(enabled) => toggleTasks([task], updateTask(task, { enabled }))}
        />
      ))}
      {isOfferOpen && <ReadingGroupOffer onClose={() => setIsOfferOpen(false)} />}
    </View>
  );
}
