import { canBeSeasoned } from "@/domain/equipment";
import type { HumidorInput } from "@/domain/forms/humidorForm";
import type { HygrometerChange } from "@/domain/hygrometerChange";
import type { Humidor } from "@/domain/records";
import { createBuiltInTasks } from "@/domain/reminders/tasks";
import { applySeasoningEvent, createSeasoning } from "@/domain/seasoning/transitions";

import { applyHygrometerChange } from "../calibration/operations";
import type { AppThunk } from "../createStore";
import { getRecord } from "../snapshot";
import { patchHumidor, type WriteContext, writeHumidor } from "../writeHumidor";

/** Resolves to the new humidor's id. */
export function addHumidor(input: HumidorInput): AppThunk<string> {
  return (dispatch, _getState, { createId }) =>
    dispatch(
      writeHumidor(createId(), async ({ transaction, humidorId, now }) => {
        const humidor: Humidor = {
          ...input,
          id: humidorId,
          offset: 0,
          offsetCalibratedAt: null,
          createdAt: now.toISOString(),
          saltTestStartedAt: null,
          calibrationSkipped: false,
          setupDismissed: false,
          hygrometerChangedAt: null,
        };
        await transaction.saveRecords("humidors", [humidor]);
        await transaction.saveRecords("seasonings", [
          createSeasoning(humidorId, humidor.createdAt),
        ]);
        await transaction.saveRecords("reminderTasks", createBuiltInTasks(humidor, createId));
        return humidorId;
      }),
    );
}

async function cancelSeasoning({ transaction, humidorId, now }: WriteContext): Promise<void> {
  const seasoning = await getRecord(transaction, "seasonings", humidorId);
  await transaction.saveRecords("seasonings", [applySeasoningEvent(seasoning, "cancel", now)]);
}

export function updateHumidor(
  humidorId: string,
  input: HumidorInput,
  hygrometerChange: HygrometerChange | null = null,
): AppThunk {
  return writeHumidor(humidorId, async (context) => {
    await patchHumidor(context, input);
    if (!canBeSeasoned(input)) await cancelSeasoning(context);
    if (hygrometerChange) await applyHygrometerChange(context, hygrometerChange);
  });
}

export function dismissSetup(humidorId: string): AppThunk {
  return writeHumidor(humidorId, (context) => patchHumidor(context, { setupDismissed: true }));
}

export function deleteHumidor(humidorId: string): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    await dispatch(
      writeHumidor(humidorId, ({ transaction }) => transaction.deleteRecord("humidors", humidorId)),
    );
    // `secure_delete` can leave a copy of deleted text in a rebalanced page.
    repository.purgeDeletedContent().catch((error) => console.warn("Purge failed", error));
  };
}
