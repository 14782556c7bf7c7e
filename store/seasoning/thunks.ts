import { addLocalDays, toLocalDate } from "@/domain/dates";
import type { Seasoning, SeasoningStep } from "@/domain/records";
import { applyNextDate } from "@/domain/reminders/taskChanges";
import { getPackSeasoningEnd, isSeasoningWithPacks } from "@/domain/seasoning/packs";
import { applySeasoningEvent, type SeasoningEvent } from "@/domain/seasoning/transitions";

import type { AppThunk } from "../createStore";
import { getRecord } from "../snapshot";
import { loadBuiltInTask, saveTasks } from "../tasks/operations";
import { type WriteContext, writeHumidor } from "../writeHumidor";

/** A reading would open the lid. A grouped task stays, because it serves other humidors too. */
async function postponeReadingTask(context: WriteContext, seasoning: Seasoning): Promise<void> {
  const task = await loadBuiltInTask(context, "reading");
  const date = addLocalDays(toLocalDate(getPackSeasoningEnd(seasoning)), 1);
  if (!task.isGrouped && task.nextDueDate < date)
    await saveTasks(context, [applyNextDate(task, date)]);
}

/** Resolves to the stored result. With `expectedStep`, the event applies only at that step. */
export function updateSeasoning(
  humidorId: string,
  event: SeasoningEvent,
  expectedStep?: SeasoningStep,
): AppThunk<Seasoning> {
  return writeHumidor(
    humidorId,
    async (context) => {
      const { transaction, now } = context;
      const stored = await getRecord(transaction, "seasonings", humidorId);
      if (expectedStep && expectedStep !== stored.currentStep) return stored;

      const seasoning = applySeasoningEvent(stored, event, now);
      await transaction.saveRecords("seasonings", [seasoning]);
      if (isSeasoningWithPacks(seasoning)) await postponeReadingTask(context, seasoning);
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
