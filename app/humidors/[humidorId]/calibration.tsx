import { CalibrationScreen } from "@/components/calibration/CalibrationScreen";
import { HumidorRoute } from "@/components/humidors/HumidorRoute";

export default function CalibrationRoute() {
  return <HumidorRoute screen={CalibrationScreen} />;
}
