import { SeasoningScreen } from "@/components/seasoning/SeasoningScreen";
import { HumidorRoute } from "@/components/humidors/HumidorRoute";

export default function SeasoningRoute() {
  return <HumidorRoute screen={SeasoningScreen} />;
}
