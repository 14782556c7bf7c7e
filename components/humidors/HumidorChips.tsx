import { ChoiceChips } from "@/components/ui/ChoiceChips";
import { useAppSelector } from "@/hooks/useStore";
import { selectHumidors } from "@/store/humidors/selectors";

interface HumidorChipsProps {
  humidorId: string;
  onChange: (humidorId: string) => void;
}

/** Renders nothing when there is only one humidor to choose. */
export function HumidorChips({ humidorId, onChange }: HumidorChipsProps) {
  const humidors = useAppSelector(selectHumidors);
  if (humidors.length < 2) return null;
  const options = humidors.map(({ id, name }) => ({ value: id, label: name }));
  return <ChoiceChips label="Humidor" options={options} value={humidorId} onChange={onChange} />;
}
