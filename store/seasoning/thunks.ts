import { applySeasoningEvent, type SeasoningEvent } from "@/domain/seasoningTransitions";

import type { AppThunk } from "../createStore";
import { getRecord } from "../snapshot";
import { writeHumidor } from "../writeHumidor";

export function updateSeasoning(humidorId: string, event: SeasoningEvent): AppThunk {
  return writeHumidor(humidorId, async ({ transaction, now }) => {
    const seasoning = await getRecord(transaction, "seasonings", humidorId);
    await transaction.saveRecords("seasonings", [applySeasoningEvent(seasoning, event, now)]);
  });
}
