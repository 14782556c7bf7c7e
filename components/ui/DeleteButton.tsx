import { Button } from "./Button";

export function DeleteButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Button label={label} icon="trash-outline" variant="surface" tone="danger" onPress={onPress} />
  );
}
