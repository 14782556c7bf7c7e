import { router } from "expo-router";

import { HumidorTasks } from "@/components/tasks/HumidorTasks";
import { ReminderNotices } from "@/components/tasks/ReminderNotices";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { Screen } from "@/components/ui/Screen";
import type { HumidorOverview } from "@/domain/records";
import { getAddTaskRoute } from "@/utils/routes";

function HumidorRemindersScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  return (
    <Screen
      header={<BackHeader title="Reminders" />}
      footer={
        <Button
          label="Add task"
          icon="add"
          onPress={() => router.navigate(getAddTaskRoute(humidor.id))}
        />
      }
    >
      <ReminderNotices />
      <HumidorTasks humidor={humidor} />
    </Screen>
  );
}

export default function HumidorRemindersRoute() {
  return <HumidorGate screen={HumidorRemindersScreen} />;
}
