import type { ReminderTask } from "@/domain/records";
import { useConfirm } from "@/hooks/useConfirm";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteTask } from "@/store/tasks/thunks";

/** Returns the function that asks, then deletes a custom task. */
export function useDeleteTask(): (task: ReminderTask) => void {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();

  return (task) =>
    requestConfirmation({
      title: `Delete “${task.title}”?`,
      body: "Its reminder stops. The times you did it stay in the care history.",
      actionName: "delete the task",
      successMessage: "Task deleted",
      onConfirm: () => dispatch(deleteTask(task)),
    });
}
