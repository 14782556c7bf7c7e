import type { Humidor } from "@/domain/records";
import type { Transaction } from "@/services/database/repository";

import { humidorWritten } from "./actions";
import type { AppThunk } from "./createStore";
import { requestNotificationPermission, syncNotifications } from "./notifications/thunks";
import { getRecord, loadOverview } from "./snapshot";

export interface WriteContext {
  transaction: Transaction;
  humidorId: string;
  now: Date;
  createId: () => string;
}

/**
 * Runs `operation` in one transaction and reads the resulting state back inside it, so that the
 * store changes only after the commit and always equals a fresh load. Notifications are then
 * synchronized in the background.
 */
export function writeHumidor<Result>(
  humidorId: string,
  operation: (context: WriteContext) => Promise<Result>,
  { needsNotificationPermission = false } = {},
): AppThunk<Result> {
  return async (dispatch, _getState, { repository, clock, createId }) => {
    const { result, overview, tasks } = await repository.runTransaction(async (transaction) => {
      const result = await operation({ transaction, humidorId, now: clock.getNow(), createId });
      const humidor = await transaction.findRecord("humidors", humidorId);
      return {
        result,
        overview: humidor && (await loadOverview(transaction, humidor)),
        tasks: await transaction.listRecords("reminderTasks"),
      };
    });
    dispatch(humidorWritten({ humidorId, overview, tasks }));
    void dispatch(
      needsNotificationPermission ? requestNotificationPermission() : syncNotifications(),
    );
    return result;
  };
}

export async function patchHumidor(
  { transaction, humidorId }: WriteContext,
  changes: Partial<Omit<Humidor, "id">>,
): Promise<void> {
  const humidor = await getRecord(transaction, "humidors", humidorId);
  await transaction.saveRecords("humidors", [{ ...humidor, ...changes }]);
}
