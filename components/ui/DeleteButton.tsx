import { type ReactNode, useState } from "react";

import { Button } from "./Button";

interface DeleteButtonProps {
  label: string;
  renderConfirmation: (onClose: () => void) => ReactNode;
}

export function DeleteButton({ label, renderConfirmation }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="surface"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && renderConfirmation(() => setIsConfirming(false))}
    </>
  );
}
