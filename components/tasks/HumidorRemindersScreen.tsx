import { router } from "expo-router";

import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { HumidorOverview } from "@/domain/records";

import { HumidorTasks } from "./HumidorTasks";
import { ReminderNotices } from "./ReminderNotices";

export function HumidorRemindersScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  return (
    <Screen
      header={<BackHeader title="Reminders" />}
      footer={
        <Button
          label="Add task"
          icon="add"
          onPress={() => router.navigate(`/tasks/new?humidorId=${humidor.id}`)}
        />
      }
    >
      <ReminderNotices />
      <HumidorTasks humidor={humidor} />
    </Screen>
  );
}
