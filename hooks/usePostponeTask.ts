import { parseISO } from "date-fns/parseISO";

import { useFormatters } from "@/context/FormattersContext";
import { useServices } from "@/context/ServicesContext";
import type { LocalDate } from "@/domain/dates";
import type { ReminderTask } from "@/domain/records";
import { selectTask, selectTaskLabel } from "@/store/tasks/selectors";
import { postponeTask, undoTaskAction } from "@/store/tasks/thunks";

import { useAction } from "./useAction";
import { useAppStore } from "./useStore";

/** Returns the function that postpones a task, names its new date and offers Undo. */
export function usePostponeTask(): (task: ReminderTask, date: LocalDate) => Promise<void> {
  const { dispatch, getState } = useAppStore();
  const { clock } = useServices();
  const { formatWeekdayDate } = useFormatters();
  const { showSuccessFeedback } = useAction();

  return async (task, date) => {
    const undo = await dispatch(postponeTask(task, date));
    const dueDate = selectTask(getState(), task.id)?.nextDueDate ?? date;
    const day = formatWeekdayDate(parseISO(dueDate), clock.getNow());
    showSuccessFeedback(`Moved to ${day}: ${selectTaskLabel(getState(), task)}`, () =>
      dispatch(undoTaskAction(undo)),
    );
  };
}
