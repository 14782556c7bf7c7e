import type { ReminderTask } from "@/domain/records";
import { selectTaskLabel } from "@/store/tasks/selectors";
import { completeTask, type CompletionOptions, undoTaskAction } from "@/store/tasks/thunks";

import { useAction } from "./useAction";
import { useAppStore } from "./useStore";

/** Marks a task as done and offers Undo. */
export function useCompleteTask() {
  const { dispatch, getState } = useAppStore();
  const { runAction, showSuccessFeedback } = useAction();

  async function completeWithUndo(task: ReminderTask, options?: CompletionOptions): Promise<void> {
    const undo = await dispatch(completeTask(task, options));
    if (!undo) return;
    showSuccessFeedback(`Marked as done: ${selectTaskLabel(getState(), task)}`, () =>
      dispatch(undoTaskAction(undo)),
    );
  }

  return {
    completeWithUndo,
    handleDone: (task: ReminderTask) =>
      runAction("mark the task as done", () => completeWithUndo(task)),
  };
}
