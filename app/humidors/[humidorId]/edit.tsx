import { HumidorForm } from "@/components/humidors/HumidorForm";
import { HumidorGate } from "@/components/ui/HumidorGate";

export default function EditHumidorRoute() {
  return <HumidorGate screen={HumidorForm} />;
}
