import { type ReactNode, useState } from "react";

import {
  type Confirmation,
  type ConfirmationRequest,
  ConfirmContext,
} from "@/context/ConfirmContext";
import { useAction } from "@/hooks/useAction";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { HoldButton } from "./HoldButton";
import { OverlayHost } from "./OverlayHost";
import { PendingIndicator } from "./PendingIndicator";
import { Sheet } from "./Sheet";

function ConfirmSheet({ request, onClose }: { request: Confirmation; onClose: () => void }) {
  const { title, body, icon = "trash", confirmLabel = "Delete", cancelLabel = "Cancel" } = request;
  const { runAction, showSuccessFeedback, isPending } = useAction();
  const ConfirmButton = request.requiresHold ? HoldButton : Button;

  async function confirmRequest() {
    await request.onConfirm();
    showSuccessFeedback(request.successMessage);
    onClose();
  }

  return (
    <Sheet icon={icon} tone="danger" title={title} onDismiss={isPending ? undefined : onClose}>
      <AppText color="textMuted">{body}</AppText>
      {isPending && request.progressLabel ? (
        <PendingIndicator label={request.progressLabel} />
      ) : (
        <>
          <ConfirmButton
            label={confirmLabel}
            tone="danger"
            onPress={() => runAction(request.actionName, confirmRequest)}
          />
          <Button label={cancelLabel} variant="text" disabled={isPending} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}

/** Renders the sheet of `useConfirm`. Wraps `OverlayHost`, so that overlays can call that hook. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  return (
    <ConfirmContext value={setRequest}>
      <OverlayHost>
        {children}
        {request && <ConfirmSheet request={request} onClose={() => setRequest(null)} />}
      </OverlayHost>
    </ConfirmContext>
  );
}
