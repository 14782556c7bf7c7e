import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { ReminderTask } from "@/domain/records";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteTask } from "@/store/tasks/thunks";

export function DeleteTaskSheet({ task, onClose }: { task: ReminderTask; onClose: () => void }) {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      title={`Delete “${task.title}”?`}
      body="Its reminder stops. The times you did it stay in the care history."
      successMessage="Task deleted"
      onConfirm={() => dispatch(deleteTask(task))}
      onClose={onClose}
    />
  );
}
