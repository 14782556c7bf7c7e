import { ScrollView, useWindowDimensions } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Notice, type NoticeContent } from "@/components/ui/Notice";
import { isScheduleOverloaded } from "@/domain/reminders/tasks";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsPermissionDenied } from "@/store/notifications/selectors";
import { setReadingsGrouped } from "@/store/tasks/scheduleThunks";
import { selectScheduledTasks } from "@/store/tasks/selectors";
import { layout } from "@/styles/layout";

import { PermissionNotice } from "./PermissionNotice";

const MAX_HEIGHT_FRACTION = 0.45;

const OVERLOAD_NOTICE: NoticeContent = {
  tone: "warning",
  icon: "calendar",
  title: "Tasks will come less often than set",
  body: "Only one falls due a day. Lengthen intervals, or turn some off.",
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

export function useHasScheduleNotices(): boolean {
  return useAppSelector(
    (state) => selectIsPermissionDenied(state) || isScheduleOverloaded(selectScheduledTasks(state)),
  );
}

/** For a screen's footer, where a notice that a switch causes does not shift the list. */
export function ScheduleNotices() {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ maxHeight }}
      contentContainerStyle={layout.stack}
    >
      <PermissionNotice body="Due tasks still show in the app." />
      <OverloadNotice />
    </ScrollView>
  );
}
