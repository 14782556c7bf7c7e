import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { Humidor } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/hooks/useCurrentTime";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectTasks } from "@/store/tasks/selectors";
import { enableAllTasks } from "@/store/tasks/thunks";
import { layout } from "@/styles/layout";

import { TaskCard } from "./TaskCard";

export function HumidorTasks({ humidor }: { humidor: Humidor }) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { runAction, showSuccessFeedback } = useAction();
  const tasks = useAppSelector(selectTasks).filter((task) => task.humidorId === humidor.id);

  async function enableAll() {
    await dispatch(enableAllTasks(humidor.id));
    showSuccessFeedback();
  }

  const enableAllButton = tasks.some((task) => !task.enabled) && (
    <Button
      label="Turn on all"
      accessibilityHint={humidor.name}
      icon="notifications"
      variant="surface"
      shape="pill"
      onPress={() => runAction("turn on the reminders", enableAll)}
    />
  );

  return (
    <View style={layout.stack}>
      <SectionHeading title={humidor.name} variant="title" action={enableAllButton} />
      {tasks.map((task) => (
        <TaskCard key={task.id} task={task} today={today} />
      ))}
    </View>
  );
}
