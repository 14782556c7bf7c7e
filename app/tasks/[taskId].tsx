import { useLocalSearchParams } from "expo-router";

import { TaskForm } from "@/components/tasks/TaskForm";
import { RecordGate } from "@/components/ui/RecordGate";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverview } from "@/store/humidors/selectors";
import { selectTask } from "@/store/tasks/selectors";
import { goBack } from "@/utils/navigation";

export default function EditTaskRoute() {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const task = useAppSelector((state) => selectTask(state, taskId));
  const overview = useAppSelector((state) => selectOverview(state, task?.humidorId));
  return (
    <RecordGate record={task && overview && { task, overview }} subject="Task" onDeleted={goBack}>
      {(props) => <TaskForm key={taskId} {...props} />}
    </RecordGate>
  );
}
