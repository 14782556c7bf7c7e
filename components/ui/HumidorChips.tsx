import { router } from "expo-router";
import { shallowEqual } from "react-redux";

import type { Humidor } from "@/domain/records";
import { useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";

import { ChoiceChips } from "./ChoiceChips";

interface HumidorChipsProps {
  humidorId: string;
  filter?: (humidor: Humidor) => boolean;
  /** By default, a choice replaces the route's `humidorId` parameter. */
  onChange?: (humidorId: string) => void;
}

function setRouteHumidor(humidorId: string): void {
  router.setParams({ humidorId });
}

/** Renders nothing when there is only one humidor to choose. */
export function HumidorChips({
  humidorId,
  filter = () => true,
  onChange = setRouteHumidor,
}: HumidorChipsProps) {
  const humidors = useAppSelector(selectHumidors, shallowEqual).filter(filter);
  if (humidors.length < 2) return null;
  const options = humidors.map(({ id, name }) => ({ value: id, label: name }));
  return <ChoiceChips label="Humidor" options={options} value={humidorId} onChange={onChange} />;
}
