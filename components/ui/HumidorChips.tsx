import { router } from "expo-router";
import { memo } from "react";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";

import { ChoiceChips } from "./ChoiceChips";

interface HumidorChipsProps {
  humidorId: string;
  /** By default, a choice replaces the route's `humidorId` parameter. */
  onChange?: (humidorId: string) => void;
}

function setRouteHumidor(humidorId: string): void {
  router.setParams({ humidorId });
}

/** Renders nothing when there is only one humidor to choose. */
export const HumidorChips = memo(function HumidorChips({
  humidorId,
  onChange = setRouteHumidor,
}: HumidorChipsProps) {
  const humidors = useAppSelector(selectHumidors, shallowEqual);
  if (humidors.length < 2) return null;
  const options = humidors.map(({ id, name }) => ({ value: id, label: name }));
  return <ChoiceChips label="Humidor" options={options} value={humidorId} onChange={onChange} />;
});
