import { HumidorRoute } from "@/components/humidors/HumidorRoute";
import { SoakScreen } from "@/components/soak/SoakScreen";
import { findNextToSoak } from "@/domain/humidorOrder";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";
import { selectTasks } from "@/store/tasks/selectors";

export default function SoakRoute() {
  const overview = findNextToSoak(useAppSelector(selectOverviews), useAppSelector(selectTasks));
  return <HumidorRoute screen={SoakScreen} defaultHumidorId={overview?.humidor.id} />;
}
