import { useState } from "react";
import { shallowEqual } from "react-redux";

import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useFormatters } from "@/context/FormattersContext";
import type { LocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { useAppSelector } from "@/hooks/useStore";
import { selectRefillsBeforeLeaving } from "@/store/guidance/selectors";
import { joinDetails } from "@/utils/plainText";

import { TaskSheet } from "./TaskSheet";
import { useTaskStatus } from "./useTaskStatus";

function RefillRow({ task, now }: { task: ReminderTask; now: Date }) {
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, icon, humidorName } = useTaskStatus(task, now);
  const lastDoneText = task.lastDoneAt
    ? `last done ${formatDate(task.lastDoneAt, now)}`
    : "not done yet";
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={joinDetails(humidorName, lastDoneText)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TaskSheet task={task} now={now} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function RefillsBeforeLeaving({ returnDate, now }: { returnDate: LocalDate; now: Date }) {
  const refills = useAppSelector(
    (state) => selectRefillsBeforeLeaving(state, returnDate, now),
    shallowEqual,
  );
  return (
    <>
      <SectionHeading title="Before you leave" />
      {refills.length === 0 ? (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title="Nothing to refill"
          body="No humidor needs more water before you go."
        />
      ) : (
        <>
          <AppText variant="small" color="textMuted">
            {refills.length === 1 ? "This" : "These"} would be needed before you are back.
          </AppText>
          <RowGroup>
            {refills.map((task) => (
              <RefillRow key={task.id} task={task} now={now} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
