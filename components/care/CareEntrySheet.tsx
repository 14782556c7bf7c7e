import { parseISO } from "date-fns/parseISO";

import { DayPicker } from "@/components/tasks/DayPicker";
import { SheetHeader } from "@/components/tasks/SheetHeader";
import { SheetRow } from "@/components/tasks/SheetRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Overlay } from "@/components/ui/Overlay";
import { describeCompletion } from "@/content/careTexts";
import { getCareIcon } from "@/content/taskIcons";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import { getPastDateRange } from "@/domain/forms/dateForms";
import type { TaskCompletion } from "@/domain/records";
import { useAction } from "@/hooks/useAction";
import { useConfirm } from "@/hooks/useConfirm";
import { useToday } from "@/hooks/useCurrentTime";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHistoryRecord, moveCompletion } from "@/store/history/thunks";

interface CareEntrySheetProps {
  completion: TaskCompletion;
  details: string;
  onClose: () => void;
}

/** Changes the date of a care history entry, or deletes it. */
export function CareEntrySheet({ completion, details, onClose }: CareEntrySheetProps) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const requestConfirmation = useConfirm();
  const { runAction, showSuccessFeedback } = useAction();
  const title = describeCompletion(completion);

  async function changeDate(date: LocalDate) {
    await dispatch(moveCompletion(completion, date));
    showSuccessFeedback("Day changed");
    onClose();
  }

  function confirmDeletion() {
    requestConfirmation({
      title: "Delete this entry?",
      body: "It leaves the care history and the chart. Its reminder counts from the latest entry that is left.",
      actionName: "delete the entry",
      successMessage: "Entry deleted",
      onConfirm: () => dispatch(deleteHistoryRecord("taskCompletions", completion)),
    });
  }

  return (
    <Overlay edge="bottom" label={title} onDismiss={onClose}>
      <SheetHeader icon={getCareIcon(completion)} title={title}>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </SheetHeader>
      <DayPicker
        label="Change the day"
        value={toLocalDate(parseISO(completion.completedAt))}
        range={getPastDateRange(today)}
        onChange={(date) => runAction("change the day", () => changeDate(date))}
      >
        <SheetRow
          icon="calendar-outline"
          title="Change the day"
          subtitle="The reminder moves with it"
        />
      </DayPicker>
      <Button
        label="Delete entry"
        icon="trash-outline"
        variant="tonal"
        tone="danger"
        onPress={confirmDeletion}
      />
    </Overlay>
  );
}
