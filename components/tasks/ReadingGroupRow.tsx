import { useState } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { Toggle } from "@/components/ui/Toggle";
import { useFormatters } from "@/context/FormattersContext";
import { toLocalDate } from "@/domain/dates";
import { isTaskOverdue } from "@/domain/reminders/tasks";
import { useAction } from "@/hooks/useAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { setReadingsGrouped } from "@/store/tasks/scheduleThunks";
import { selectReadingGroup } from "@/store/tasks/selectors";
import { joinDetails } from "@/utils/plainText";

import { describeSchedule } from "./describeSchedule";
import { DueLine } from "./DueLine";
import { ReadingGroupOffer } from "./ReadingGroupOffer";
import { TaskSheet } from "./TaskSheet";

const TITLE = "Read all together";

/** The switch of the reading group. A tap opens the group's sheet, or explains the switch. */
export function ReadingGroupRow() {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const formatters = useFormatters();
  const { runAction } = useAction();
  const group = useAppSelector(selectReadingGroup);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const today = toLocalDate(now);
  const schedule = group && describeSchedule(group, formatters);
  const dueText = group && formatters.formatDueDate(group.nextDueDate, today);

  return (
    <>
      <ListRow
        icon="speedometer"
        title={TITLE}
        subtitle={group ? undefined : "One reminder for all humidors"}
        label={joinDetails(TITLE, schedule, dueText)}
        onPress={() => setIsSheetOpen(true)}
        accessory={
          <Toggle
            label={TITLE}
            isOn={!!group}
            onChange={(isOn) =>
              runAction("change the reminders", () => dispatch(setReadingsGrouped(isOn)))
            }
          />
        }
      >
        {group && dueText && (
          <DueLine
            prefix={schedule}
            dueText={dueText}
            tone={isTaskOverdue(group, today) ? "danger" : "primary"}
          />
        )}
      </ListRow>
      {isSheetOpen &&
        (group ? (
          <TaskSheet task={group} now={now} onClose={closeSheet} />
        ) : (
          <ReadingGroupOffer onClose={closeSheet} />
        ))}
    </>
  );
}
