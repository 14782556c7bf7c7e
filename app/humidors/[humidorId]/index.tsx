import { useLocalSearchParams } from "expo-router";

import { HumidorDetailScreen } from "@/components/humidors/HumidorDetailScreen";
import { HumidorRoute } from "@/components/humidors/HumidorRoute";

export default function HumidorDetailRoute() {
  // `dismissTo` can reuse this screen for another humidor, whose history must load afresh.
  const { humidorId } = useLocalSearchParams<{ humidorId: string }>();
  return <HumidorRoute key={humidorId} screen={HumidorDetailScreen} />;
}
