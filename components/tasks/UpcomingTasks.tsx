import { router } from "expo-router";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppSelector } from "@/hooks/useStore";
import { selectScheduledTasks } from "@/store/tasks/selectors";
import { getHumidorRemindersRoute } from "@/utils/routes";

import { ScheduledTaskRow } from "./ScheduledTaskRow";
import { useHomeAgenda } from "./useHomeAgenda";

const MAX_SHOWN_COUNT = 3;

/** For a Home with one humidor: the tasks after those of `HomeTasks`, or a link to enable some. */
export function UpcomingTasks({ humidorId }: { humidorId: string }) {
  const { now, laterTasks } = useHomeAgenda();
  const hasReminders = useAppSelector(selectScheduledTasks).length > 0;
  if (hasReminders && laterTasks.length === 0) return null;
  return (
    <>
      <SectionHeading title="Coming up" />
      <RowGroup>
        {laterTasks.slice(0, MAX_SHOWN_COUNT).map((task) => (
          <ScheduledTaskRow key={task.id} task={task} now={now} />
        ))}
        {!hasReminders && (
          <ListRow
            icon="notifications"
            title="No reminders yet"
            subtitle="Turn on the ones you want"
            onPress={() => router.navigate(getHumidorRemindersRoute(humidorId))}
          />
        )}
      </RowGroup>
    </>
  );
}
