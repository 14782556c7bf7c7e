import type { Humidor } from "@/domain/records";
import type { Transaction } from "@/services/database/repository";

import { humidorWritten } from "./actions";
import type { AppThunk } from "./createStore";
import { selectOverview } from "./humidors/selectors";
import { requestNotificationPermission, syncNotifications } from "./notifications/thunks";
import { getRecord, loadOverview } from "./snapshot";
import { refreshTasks, updateDefaultRefillInterval } from "./tasks/operations";
import { resumeRefillTask } from "./tasks/resumeRefillTask";

export interface WriteContext {
  transaction: Transaction;
  humidorId: string;
  now: Date;
  createId: () => string;
}

/**
 * Runs `operation` in one transaction and reads the resulting state back inside it, so that the
 * store changes only after the commit and always equals a fresh load. Each task's `lastDoneAt` and
 * due date follow the records that `operation` wrote. Notifications are then synchronized in the
 * background.
 */
export function writeHumidor<Result>(
  humidorId: string,
  operation: (context: WriteContext) => Promise<Result>,
  { needsNotificationPermission = false } = {},
): AppThunk<Result> {
  return async (dispatch, getState, { repository, clock, createId }) => {
    const { result, overview, tasks } = await repository.runTransaction(async (transaction) => {
      const now = clock.getNow();
      const context = { transaction, humidorId, now, createId };
      const result = await operation(context);
      const humidor = await transaction.findRecord("humidors", humidorId);
      const before = selectOverview(getState(), humidorId);
      const after = humidor && (await loadOverview(transaction, humidor));
      const tasks = await refreshTasks(transaction, now);
      return {
        result,
        overview: after,
        tasks: before && after ? await resumeRefillTask(context, { before, after }, tasks) : tasks,
      };
    });
    dispatch(humidorWritten({ humidorId, overview, tasks }));
    void dispatch(
      needsNotificationPermission ? requestNotificationPermission() : syncNotifications(),
    );
    return result;
  };
}

/** A refill interval that is still the default follows a change of equipment. */
export async function patchHumidor(
  context: WriteContext,
  changes: Partial<Omit<Humidor, "id">>,
): Promise<void> {
  const { transaction, humidorId } = context;
  const humidor = await getRecord(transaction, "humidors", humidorId);
  const updated = { ...humidor, ...changes };
  await transaction.saveRecords("humidors", [updated]);
  await updateDefaultRefillInterval(context, humidor, updated);
}
