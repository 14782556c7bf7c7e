import { HumidorDetailScreen } from "@/components/humidors/HumidorDetailScreen";
import { HumidorRoute } from "@/components/humidors/HumidorRoute";

export default function HumidorDetailRoute() {
  return <HumidorRoute screen={HumidorDetailScreen} />;
}
