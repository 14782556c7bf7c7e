import { SeasoningIntro } from "@/components/seasoning/SeasoningIntro";
import { SeasoningSteps } from "@/components/seasoning/SeasoningSteps";
import { SeasoningSummary } from "@/components/seasoning/SeasoningSummary";
import { ActionBar } from "@/components/ui/ActionBar";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { Screen } from "@/components/ui/Screen";
import type { HumidorOverview } from "@/domain/records";
import {
  canUndoStep,
  isSeasoningInProgress,
  type SeasoningEvent,
} from "@/domain/seasoning/transitions";
import { useAction } from "@/hooks/useAction";
import { useConfirm } from "@/hooks/useConfirm";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppDispatch } from "@/hooks/useStore";
import { updateSeasoning } from "@/store/seasoning/thunks";

function SeasoningScreen({ overview }: { overview: HumidorOverview }) {
  const { humidor, seasoning } = overview;
  const { state, currentStep } = seasoning;
  const dispatch = useAppDispatch();
  const { runAction, showSuccessFeedback, isPending } = useAction();
  const requestConfirmation = useConfirm();
  const now = useCurrentTime();

  function sendEvent(event: SeasoningEvent) {
    return runAction("update the seasoning", async () => {
      await dispatch(updateSeasoning(humidor.id, event));
      if (event === "completeStep") {
        showSuccessFeedback(`Step ${currentStep} done`, () =>
          dispatch(updateSeasoning(humidor.id, "undoStep")),
        );
      } else {
        showSuccessFeedback();
      }
    });
  }

  function getEventProps(event: SeasoningEvent) {
    return { disabled: isPending, onPress: () => sendEvent(event) };
  }

  function confirmUndo() {
    requestConfirmation({
      icon: "arrow-undo",
      title: `Go back to step ${currentStep - 1}?`,
      body: `Step ${currentStep} starts afresh when you reach it again. All your readings stay in the history.`,
      confirmLabel: "Go back",
      actionName: "go back a step",
      onConfirm: () => dispatch(updateSeasoning(humidor.id, "undoStep")),
    });
  }

  function confirmRestart() {
    requestConfirmation({
      icon: "refresh",
      title: "Start over at step 1?",
      body: "A new curve replaces this summary. All your readings stay in the history.",
      confirmLabel: "Start seasoning",
      actionName: "start the seasoning",
      onConfirm: () => dispatch(updateSeasoning(humidor.id, "start")),
    });
  }

  const footers = {
    notStarted: <Button label="Start seasoning" {...getEventProps("start")} />,
    active: (
      <ActionBar
        secondary={
          <Button label="Pause" icon="pause" variant="surface" {...getEventProps("pause")} />
        }
      >
        <Button
          label={currentStep === 5 ? "Finish" : "Next step"}
          {...getEventProps("completeStep")}
        />
      </ActionBar>
    ),
    paused: <Button label="Resume" icon="play" {...getEventProps("resume")} />,
    done: (
      <Button
        label="Season again"
        icon="refresh"
        variant="surface"
        disabled={isPending}
        onPress={confirmRestart}
      />
    ),
  };

  return (
    <Screen
      contentKey={`${currentStep}-${isSeasoningInProgress(seasoning)}`}
      header={<BackHeader title="Seasoning" subtitle={humidor.name} />}
      footer={footers[state]}
    >
      {state === "notStarted" && <SeasoningIntro />}
      {isSeasoningInProgress(seasoning) && (
        <SeasoningSteps overview={overview} isPending={isPending} onEvent={sendEvent} />
      )}
      {state === "done" && <SeasoningSummary overview={overview} />}
      {canUndoStep(seasoning, now) && (
        <Button
          label="Previous step"
          icon="arrow-undo"
          variant="text"
          shape="pill"
          disabled={isPending}
          onPress={() => (state === "done" ? sendEvent("undoStep") : confirmUndo())}
        />
      )}
    </Screen>
  );
}

export default function SeasoningRoute() {
  return <HumidorGate screen={SeasoningScreen} />;
}
