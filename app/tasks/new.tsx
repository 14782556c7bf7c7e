import { HumidorRoute } from "@/components/humidors/HumidorRoute";
import { TaskFormScreen } from "@/components/tasks/TaskFormScreen";
import { useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";

export default function AddTaskRoute() {
  const [oldestHumidor] = useAppSelector(selectHumidors);
  return <HumidorRoute screen={TaskFormScreen} defaultHumidorId={oldestHumidor?.id} />;
}
