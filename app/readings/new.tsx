import { HumidorRoute } from "@/components/humidors/HumidorRoute";
import { NewReadingScreen } from "@/components/readings/NewReadingScreen";
import { findLeastRecentlyRead } from "@/domain/humidorOrder";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";

export default function NewReadingRoute() {
  const overview = findLeastRecentlyRead(useAppSelector(selectOverviews));
  return <HumidorRoute screen={NewReadingScreen} defaultHumidorId={overview?.humidor.id} />;
}
