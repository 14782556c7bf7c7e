import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { HumidorTasks } from "@/components/tasks/HumidorTasks";
import { ScheduleNotices, useHasScheduleNotices } from "@/components/tasks/ScheduleNotices";
import { ScheduleOptions } from "@/components/tasks/ScheduleOptions";
import { TaskSheet } from "@/components/tasks/TaskSheet";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { Screen } from "@/components/ui/Screen";
import type { HumidorOverview } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectTask } from "@/store/tasks/selectors";
import { layout } from "@/styles/layout";
import { getAddTaskRoute } from "@/utils/routes";

function HumidorRemindersScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  const now = useCurrentTime();
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const hasNotices = useHasScheduleNotices();
  const linkedTask = useAppSelector((state) => selectTask(state, taskId));
  return (
    <Screen
      header={<BackHeader title="Reminders" />}
      footer={
        <View style={layout.stack}>
          {hasNotices && <ScheduleNotices />}
          <Button
            label="Add task"
            icon="add"
            onPress={() => router.navigate(getAddTaskRoute(humidor.id))}
          />
        </View>
      }
    >
      <ScheduleOptions />
      <HumidorTasks humidor={humidor} />
      {linkedTask && (
        <TaskSheet
          task={linkedTask}
          now={now}
          onClose={() => router.setParams({ taskId: undefined })}
        />
      )}
    </Screen>
  );
}

export default function HumidorRemindersRoute() {
  return <HumidorGate screen={HumidorRemindersScreen} />;
}
