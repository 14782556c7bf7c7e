import { HumidorForm } from "@/components/humidors/HumidorForm";

export default function AddHumidorRoute() {
  return <HumidorForm />;
}
