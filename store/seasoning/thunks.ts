import type { Seasoning, SeasoningStep } from "@/domain/records";
import { applySeasoningEvent, type SeasoningEvent } from "@/domain/seasoning/transitions";

import type { AppThunk } from "../createStore";
import { getRecord } from "../snapshot";
import { writeHumidor } from "../writeHumidor";

/** Resolves to the stored result. With `expectedStep`, the event applies only at that step. */
export function updateSeasoning(
  humidorId: string,
  event: SeasoningEvent,
  expectedStep?: SeasoningStep,
): AppThunk<Seasoning> {
  return writeHumidor(
    humidorId,
    async ({ transaction, now }) => {
      const stored = await getRecord(transaction, "seasonings", humidorId);
      if (expectedStep && expectedStep !== stored.currentStep) return stored;

      const seasoning = applySeasoningEvent(stored, event, now);
      await transaction.saveRecords("seasonings", [seasoning]);
      return seasoning;
    },
    { needsNotificationPermission: event === "startWithPacks" },
  );
}

/** A `reminderTime` of null switches the daily reminder off. */
export function setSeasoningReminder(humidorId: string, reminderTime: string | null): AppThunk {
  return writeHumidor(
    humidorId,
    async ({ transaction }) => {
      const stored = await getRecord(transaction, "seasonings", humidorId);
      await transaction.saveRecords("seasonings", [{ ...stored, reminderTime }]);
    },
    { needsNotificationPermission: reminderTime !== null },
  );
}
