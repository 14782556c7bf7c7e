import { useAction } from "@/hooks/useAction";
import type { IconName } from "@/styles/icons";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  /** Says what goes with the action. */
  body: string;
  icon?: IconName;
  confirmLabel?: string;
  cancelLabel?: string;
  successMessage?: string;
  /** The sheet closes when this resolves, and stays open with a toast when it rejects. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  body,
  icon = "trash",
  confirmLabel = "Delete",
  cancelLabel = "Cancel",
  successMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { runAction, confirmSuccess, isPending } = useAction();

  async function confirmAction() {
    await onConfirm();
    confirmSuccess(successMessage);
    onClose();
  }

  return (
    <Sheet icon={icon} tone="danger" title={title} onDismiss={onClose}>
      <AppText color="textMuted">{body}</AppText>
      <Button
        label={confirmLabel}
        tone="danger"
        disabled={isPending}
        onPress={() => runAction(confirmAction)}
      />
      <Button label={cancelLabel} variant="text" onPress={onClose} />
    </Sheet>
  );
}
