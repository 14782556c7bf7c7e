import { Button } from "@/components/ui/Button";
import type { ReminderTask } from "@/domain/records";
import type { useCompleteTask } from "@/hooks/useCompleteTask";

interface DoneButtonProps {
  task: ReminderTask;
  completion: ReturnType<typeof useCompleteTask>;
  variant: "tonal" | "text";
}

export function DoneButton({ task, completion, variant }: DoneButtonProps) {
  return (
    <Button
      label="Done"
      accessibilityHint={`Marks “${task.title}” as done`}
      variant={variant}
      shape={variant === "tonal" ? "pill" : "compactPill"}
      disabled={completion.isPending}
      onPress={() => completion.handleDone(task)}
    />
  );
}
