import { NewerDatabaseError } from "@/services/database/repository";

import { snapshotLoaded } from "../actions";
import type { AppThunk } from "../createStore";
import { syncNotifications } from "../notifications/thunks";
import { loadSnapshot } from "../snapshot";

import { selectStartupStatus, startupFailed } from "./slice";

/** Resolves to whether the database could be read. */
export function startApp(): AppThunk<boolean> {
  return async (dispatch, _getState, { repository, files, getLocalePreferences }) => {
    try {
      const locale = getLocalePreferences();
      dispatch(snapshotLoaded(await repository.runQuery((reader) => loadSnapshot(reader, locale))));
    } catch (error) {
      console.warn("Startup failed", error);
      dispatch(
        startupFailed(error instanceof NewerDatabaseError ? "newerDatabase" : "databaseError"),
      );
      return false;
    }
    void dispatch(syncNotifications({ rescheduleAll: true }));
    // An Android app may read a shared export after the sheet closes, so it is kept until now.
    files.deleteCachedFiles().catch((error) => console.warn("Cache cleanup failed", error));
    return true;
  };
}

/** Does nothing unless the launch failed to read the database. */
export function quarantineUnreadableDatabase(): AppThunk {
  return async (_dispatch, getState, { repository, quarantine }) => {
    if (selectStartupStatus(getState()) !== "databaseError") return;
    await repository.runWhileClosed(quarantine.quarantineDatabase);
  };
}

export function startWithEmptyDatabase(): AppThunk {
  return async (dispatch) => {
    await dispatch(quarantineUnreadableDatabase());
    const isStarted = await dispatch(startApp());
    if (!isStarted) throw new Error("Startup failed on an empty database");
  };
}
