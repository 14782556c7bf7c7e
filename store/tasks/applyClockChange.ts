import type { AppThunk } from "../createStore";

import { deriveLastDone, refreshTasks } from "./operations";
import { tasksWritten } from "./slice";

/**
 * A record dated after now completes no task, so `lastDoneAt` can change without a write: when the
 * clock is corrected, or passes such a record. Writes only in that case.
 */
export function applyClockChange(): AppThunk {
  return async (dispatch, getState, { repository, clock }) => {
    const { tasks } = getState();
    const derivedTasks = await repository.runQuery((reader) =>
      deriveLastDone(reader, tasks, clock.getNow()),
    );
    if (derivedTasks.every((task, index) => task === tasks[index])) return;

    const refreshedTasks = await repository.runTransaction((transaction) =>
      refreshTasks(transaction, clock.getNow()),
    );
    dispatch(tasksWritten({ tasks: refreshedTasks }));
  };
}
