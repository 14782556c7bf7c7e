import { applySeasoningEvent, type SeasoningEvent } from "@/domain/seasoning/transitions";

import type { AppThunk } from "../createStore";
import { selectOverview } from "../humidors/selectors";
import { getRecord } from "../snapshot";
import { writeHumidor } from "../writeHumidor";

/** Ignores `event` when a write queued before it changes the step or state, as in a double tap. */
export function updateSeasoning(humidorId: string, event: SeasoningEvent): AppThunk {
  return (dispatch, getState) => {
    const expected = selectOverview(getState(), humidorId)?.seasoning;
    return dispatch(
      writeHumidor(humidorId, async ({ transaction, now }) => {
        const stored = await getRecord(transaction, "seasonings", humidorId);
        if (stored.state !== expected?.state || stored.currentStep !== expected.currentStep) return;
        await transaction.saveRecords("seasonings", [applySeasoningEvent(stored, event, now)]);
      }),
    );
  };
}
