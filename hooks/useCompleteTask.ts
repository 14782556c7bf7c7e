import type { ReminderTask } from "@/domain/records";
import { completeTask, undoTaskAction } from "@/store/tasks/thunks";

import { useAction } from "./useAction";
import { useAppDispatch } from "./useStore";

/** Marks a task as done and offers Undo. */
export function useCompleteTask() {
  const dispatch = useAppDispatch();
  const { runAction, showSuccessFeedback, isPending } = useAction();

  async function completeWithUndo(task: ReminderTask, cycleStartedAt?: string): Promise<void> {
    const undo = await dispatch(completeTask(task, { cycleStartedAt }));
    if (!undo) return;
    showSuccessFeedback(`Marked as done: ${task.title}`, () => dispatch(undoTaskAction(undo)));
  }

  return {
    completeWithUndo,
    handleDone: (task: ReminderTask) =>
      runAction("mark the task as done", () => completeWithUndo(task)),
    isPending,
  };
}
