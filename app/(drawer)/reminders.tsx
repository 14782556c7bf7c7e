import { router } from "expo-router";

import { MainHeader } from "@/components/shell/MainHeader";
import { HumidorTasks } from "@/components/tasks/HumidorTasks";
import { ScheduleNotices, useHasScheduleNotices } from "@/components/tasks/ScheduleNotices";
import { ScheduleOptions } from "@/components/tasks/ScheduleOptions";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";
import { ADD_HUMIDOR_ROUTE, getAddTaskRoute } from "@/utils/routes";

export default function RemindersRoute() {
  const humidors = useAppSelector(selectHumidors);
  const hasNotices = useHasScheduleNotices();
  const addTaskButton = humidors.length > 0 && (
    <Button
      label="Add task"
      icon="add"
      shape="pill"
      onPress={() => router.navigate(getAddTaskRoute())}
    />
  );
  return (
    <ListScreen
      header={<MainHeader />}
      footer={hasNotices && <ScheduleNotices />}
      data={humidors}
      renderItem={({ item }) => <HumidorTasks humidor={item} />}
      initialNumToRender={2}
    >
      <SectionHeading title="Reminders" action={addTaskButton} />
      {humidors.length > 0 && <ScheduleOptions />}
      {humidors.length === 0 && (
        <EmptyState
          icon="alarm"
          title="No reminders yet"
          body="Each humidor comes with four: a reading, a refill, a cleaning and a hygrometer check."
          action={
            <Button
              label="Add humidor"
              icon="add"
              shape="pill"
              onPress={() => router.navigate(ADD_HUMIDOR_ROUTE)}
            />
          }
        />
      )}
    </ListScreen>
  );
}
