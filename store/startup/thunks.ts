import { NewerDatabaseError } from "@/services/database/repository";

import { snapshotLoaded } from "../actions";
import type { AppThunk } from "../createStore";
import { syncNotifications } from "../notifications/thunks";
import { loadSnapshot } from "../snapshot";
import { startupBegan, startupFailed } from "./slice";

export function startApp(): AppThunk {
  return async (dispatch, _getState, { repository, files, getLocalePreferences }) => {
    dispatch(startupBegan());
    try {
      const locale = getLocalePreferences();
      dispatch(snapshotLoaded(await repository.runQuery((reader) => loadSnapshot(reader, locale))));
    } catch (error) {
      console.warn("Startup failed", error);
      dispatch(
        startupFailed(error instanceof NewerDatabaseError ? "newerDatabase" : "databaseError"),
      );
      return;
    }
    void dispatch(syncNotifications({ rescheduleAll: true }));
    // An Android app may read a shared export after the sheet closes, so it is kept until now.
    files.deleteCachedFiles().catch((error) => console.warn("Cache cleanup failed", error));
  };
}
