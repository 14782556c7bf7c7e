import { useLocalSearchParams } from "expo-router";
import { type ComponentType, useState } from "react";

import type { HumidorOverview } from "@/domain/records";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverview } from "@/store/humidors/selectors";
import { dismissToHome } from "@/utils/navigation";

import { RecordGate } from "./RecordGate";

interface HumidorGateProps {
  screen: ComponentType<{ overview: HumidorOverview }>;
  /** Used when the route has no `humidorId` parameter. Only its first value counts. */
  defaultHumidorId?: string;
}

/** Renders `screen` for the humidor that the route names. Another humidor remounts it. */
export function HumidorGate({ screen: HumidorScreen, defaultHumidorId }: HumidorGateProps) {
  const [initialDefaultId] = useState(defaultHumidorId);
  const { humidorId = initialDefaultId } = useLocalSearchParams<{ humidorId?: string }>();
  const overview = useAppSelector((state) => selectOverview(state, humidorId));
  return (
    <RecordGate record={overview} subject="Humidor" onDeleted={dismissToHome}>
      {(record) => <HumidorScreen key={humidorId} overview={record} />}
    </RecordGate>
  );
}
