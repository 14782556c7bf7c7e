import { DEFAULT_EQUIPMENT, DEFAULT_MAX_TEMP_C } from "@/domain/equipment";
import type { HumidorInput } from "@/domain/forms/humidorForm";
import type { Humidor } from "@/domain/records";
import { createBuiltInTasks } from "@/domain/reminders/tasks";
import { createSeasoning } from "@/domain/seasoning/transitions";

import type { AppThunk } from "../createStore";
import { restaggerTasks } from "../tasks/operations";
import { patchHumidor, writeHumidor } from "../writeHumidor";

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
          ...DEFAULT_EQUIPMENT,
          maxTempC: DEFAULT_MAX_TEMP_C,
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

export function updateHumidor(humidorId: string, input: HumidorInput): AppThunk {
  return writeHumidor(humidorId, (context) => patchHumidor(context, input));
}

export function dismissSetup(humidorId: string): AppThunk {
  return writeHumidor(humidorId, (context) => patchHumidor(context, { setupDismissed: true }));
}

export function deleteHumidor(humidorId: string): AppThunk {
  return writeHumidor(humidorId, async ({ transaction, now }) => {
    await transaction.deleteRecord("humidors", humidorId);
    await restaggerTasks(transaction, now);
  });
}
