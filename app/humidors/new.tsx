import { HumidorFormScreen } from "@/components/humidors/HumidorFormScreen";

export default function AddHumidorRoute() {
  return <HumidorFormScreen />;
}
