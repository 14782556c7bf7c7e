import { HumidorFormScreen } from "@/components/humidors/HumidorFormScreen";
import { HumidorRoute } from "@/components/humidors/HumidorRoute";

export default function EditHumidorRoute() {
  return <HumidorRoute screen={HumidorFormScreen} />;
}
