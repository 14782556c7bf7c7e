import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import type { Seasoning } from "@/domain/records";

import { useSeasoningEvents } from "./useSeasoningEvents";

/** The footer of an active or paused guide. `advanceLabel` labels the "completeStep" button. */
export function SeasoningActions({
  seasoning,
  advanceLabel,
  isEarly,
}: {
  seasoning: Seasoning;
  advanceLabel: string;
  isEarly?: boolean;
}) {
  const { sendEvent } = useSeasoningEvents(seasoning);
  if (seasoning.state === "paused")
    return <Button label="Resume" icon="play" onPress={() => sendEvent("resume")} />;
  return (
    <ActionBar
      secondary={
        <Button label="Pause" icon="pause" variant="surface" onPress={() => sendEvent("pause")} />
      }
    >
      <Button
        label={advanceLabel}
        variant={isEarly ? "surface" : "filled"}
        onPress={() => sendEvent("completeStep")}
      />
    </ActionBar>
  );
}
