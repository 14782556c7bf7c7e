import { TaskForm } from "@/components/tasks/TaskForm";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";

export default function AddTaskRoute() {
  const [oldestHumidor] = useAppSelector(selectHumidors);
  return <HumidorGate screen={TaskForm} defaultHumidorId={oldestHumidor?.id} />;
}
