import { useLocalSearchParams } from "expo-router";
import { type ComponentType, useState } from "react";

import { RecordGate } from "@/components/ui/RecordGate";
import type { HumidorOverview } from "@/domain/records";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverview } from "@/store/humidors/selectors";
import { dismissToHome } from "@/utils/navigation";

interface HumidorRouteProps {
  screen: ComponentType<{ overview: HumidorOverview }>;
  /** Used when the route has no `humidorId` parameter. Only its first value counts. */
  defaultHumidorId?: string;
}

/** Renders `screen` for the humidor that the route names. */
export function HumidorRoute({ screen: HumidorScreen, defaultHumidorId }: HumidorRouteProps) {
  const [initialDefaultId] = useState(defaultHumidorId);
  const { humidorId = initialDefaultId } = useLocalSearchParams<{ humidorId?: string }>();
  const overview = useAppSelector((state) => selectOverview(state, humidorId));
  return (
    <RecordGate record={overview} subject="Humidor" onDeleted={dismissToHome}>
      {(record) => <HumidorScreen overview={record} />}
    </RecordGate>
  );
}
