import type { ReminderTask } from "@/domain/records";
import { useConfirm } from "@/hooks/useConfirm";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteTask } from "@/store/tasks/thunks";

/** Returns the function that deletes a custom task after a confirmation. */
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
