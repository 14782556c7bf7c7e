import { HumidorRemindersScreen } from "@/components/tasks/HumidorRemindersScreen";
import { HumidorRoute } from "@/components/humidors/HumidorRoute";

export default function HumidorRemindersRoute() {
  return <HumidorRoute screen={HumidorRemindersScreen} />;
}
