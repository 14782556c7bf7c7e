import type { ReminderTask } from "@/domain/records";
import { completeTask, undoCompletion } from "@/store/tasks/thunks";
import { reportFailure } from "@/utils/toast";

import { useAction } from "./useAction";
import { useAppDispatch } from "./useStore";

/**
 * Marks a task as done and offers Undo. A list shares one instance, so that the second tap of a
 * double tap cannot complete the row that moves up.
 */
export function useCompleteTask() {
  const dispatch = useAppDispatch();
  const { runAction, confirmSuccess, isPending } = useAction();

  async function completeWithUndo(task: ReminderTask, cycleStartedAt?: string): Promise<void> {
    const undo = await dispatch(completeTask(task, cycleStartedAt));
    if (!undo) return;
    confirmSuccess(`Marked as done: ${task.title}`, {
      action: { label: "Undo", onPress: () => dispatch(undoCompletion(undo)).catch(reportFailure) },
    });
  }

  return {
    completeWithUndo,
    handleDone: (task: ReminderTask) => runAction(() => completeWithUndo(task)),
    isPending,
  };
}
