import { Banner } from "@/components/ui/Banner";
import { Notice, type NoticeContent } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { isScheduleOverloaded } from "@/domain/reminders/tasks";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";
import { setReadingsGrouped } from "@/store/tasks/scheduleThunks";
import { selectScheduledTasks } from "@/store/tasks/selectors";

import { AbsenceRow } from "./AbsenceRow";
import { PermissionNotice } from "./PermissionNotice";
import { ReadingGroupRow } from "./ReadingGroupRow";

const OVERLOAD_NOTICE: NoticeContent = {
  tone: "warning",
  icon: "calendar",
  title: "Tasks will come less often than set",
  body: "Only one task falls due a day, and your intervals ask for more than that. Lengthen some, or turn some off.",
};

function OverloadNotice() {
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const tasks = useAppSelector(selectScheduledTasks);
  if (!isScheduleOverloaded(tasks)) return null;
  if (tasks.filter((task) => task.kind === "reading").length < 2)
    return <Notice {...OVERLOAD_NOTICE} />;

  const groupReadings = () =>
    runAction("change the reminders", () => dispatch(setReadingsGrouped(true)));
  return (
    <Banner
      {...OVERLOAD_NOTICE}
      actions={[{ label: "Read them together", onPress: groupReadings }]}
    />
  );
}

/** The notices and settings that concern the reminders of all humidors. */
export function ScheduleOptions() {
  const hasSeveralHumidors = useAppSelector((state) => selectOverviews(state).length > 1);
  return (
    <>
      <PermissionNotice body="Due tasks still show in the app." />
      <OverloadNotice />
      <RowGroup>
        {hasSeveralHumidors && <ReadingGroupRow />}
        <AbsenceRow />
      </RowGroup>
    </>
  );
}
