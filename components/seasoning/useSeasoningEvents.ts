import type { Seasoning } from "@/domain/records";
import type { SeasoningEvent } from "@/domain/seasoning/transitions";
import { useAction } from "@/hooks/useAction";
import { useConfirm } from "@/hooks/useConfirm";
import { useAppDispatch } from "@/hooks/useStore";
import { updateSeasoning } from "@/store/seasoning/thunks";

/** Returns the functions that change the `seasoning` on screen. */
export function useSeasoningEvents({ humidorId, currentStep, method }: Seasoning) {
  const dispatch = useAppDispatch();
  const { runAction, showSuccessFeedback } = useAction();
  const requestConfirmation = useConfirm();
  const applyEvent = (event: SeasoningEvent) =>
    dispatch(updateSeasoning(humidorId, event, currentStep));

  function sendEvent(event: SeasoningEvent) {
    return runAction("update the seasoning", async () => {
      const updated = await applyEvent(event);
      if (event !== "completeStep") return showSuccessFeedback();
      return showSuccessFeedback(
        method === "packs" ? "Seasoning finished" : `Step ${currentStep} done`,
        () => dispatch(updateSeasoning(humidorId, "undoStep", updated.currentStep)),
      );
    });
  }

  function confirmPreviousStep() {
    requestConfirmation({
      icon: "arrow-undo",
      title: `Go back to step ${currentStep - 1}?`,
      body: `Step ${currentStep} starts afresh when you reach it again. All your readings stay in the history.`,
      confirmLabel: "Go back",
      actionName: "go back a step",
      onConfirm: () => applyEvent("undoStep"),
    });
  }

  function confirmCancellation() {
    requestConfirmation({
      icon: "close",
      title: "Stop this seasoning?",
      body: "The guide forgets its progress, and you can start again with either method. All your readings stay in the history.",
      confirmLabel: "Stop it",
      cancelLabel: "Carry on",
      actionName: "stop the seasoning",
      onConfirm: () => applyEvent("cancel"),
    });
  }

  return { sendEvent, confirmPreviousStep, confirmCancellation };
}
