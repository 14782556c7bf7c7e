import { Notice } from "@/components/ui/Notice";
import { isScheduleOverloaded } from "@/domain/reminders/tasks";
import { useAppSelector } from "@/hooks/useStore";
import { selectTasks } from "@/store/tasks/selectors";

import { PermissionNotice } from "./PermissionNotice";

export function ReminderNotices() {
  const isOverloaded = useAppSelector((state) => isScheduleOverloaded(selectTasks(state)));
  return (
    <>
      <PermissionNotice body="Due tasks still show in the app." />
      {isOverloaded && (
        <Notice
          tone="warning"
          icon="calendar"
          title="Tasks will come less often than set"
          body="Only one task falls due a day, and your intervals ask for more than that. Lengthen some, or turn some off."
        />
      )}
    </>
  );
}
