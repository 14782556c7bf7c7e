import { router } from "expo-router";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { Humidor } from "@/domain/records";
import { ADD_HUMIDOR_ROUTE } from "@/utils/routes";

interface HumidorChoiceSheetProps {
  humidors: Humidor[];
  onSelect: (humidorId: string) => void;
  onDismiss: () => void;
}

/** Offers `humidors`, or adding one if the list is empty. */
export function HumidorChoiceSheet({ humidors, onSelect, onDismiss }: HumidorChoiceSheetProps) {
  const cancelButton = <Button label="Not now" variant="text" onPress={onDismiss} />;

  function openHumidorForm() {
    onDismiss();
    router.navigate(ADD_HUMIDOR_ROUTE);
  }

  if (humidors.length === 0) {
    return (
      <Sheet icon="add" tone="primary" title="Add a humidor first" onDismiss={onDismiss}>
        <AppText color="textMuted">
          This step needs a humidor. Adding one only takes a name.
        </AppText>
        <Button label="Add humidor" onPress={openHumidorForm} />
        {cancelButton}
      </Sheet>
    );
  }
  return (
    <Sheet icon="file-tray" tone="primary" title="Which humidor?" onDismiss={onDismiss}>
      {humidors.map(({ id, name }) => (
        <Button key={id} label={name} variant="tonal" onPress={() => onSelect(id)} />
      ))}
      {cancelButton}
    </Sheet>
  );
}
