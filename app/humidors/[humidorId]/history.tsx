import { CareHistoryScreen } from "@/components/care/CareHistoryScreen";
import { HumidorRoute } from "@/components/humidors/HumidorRoute";

export default function CareHistoryRoute() {
  return <HumidorRoute screen={CareHistoryScreen} />;
}
