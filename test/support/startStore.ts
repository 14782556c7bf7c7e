import { setImmediate } from "node:timers/promises";

import type { BuiltInTaskKind } from "@/domain/reminders/tasks";
import { createSqliteRepository } from "@/services/database/sqliteRepository";
import type { LocalePreferences } from "@/services/types";
import { type AppThunk, createStore } from "@/store/createStore";
import { loadAppData } from "@/store/data/operations";
import { selectOverview } from "@/store/humidors/selectors";
import { loadSnapshot, type Snapshot } from "@/store/snapshot";
import { startApp } from "@/store/startup/thunks";
import { selectBuiltInTask } from "@/store/tasks/selectors";

import { HUMIDOR_ID, type PartialAppData } from "./builders";
import { createTestServices, TEST_LOCALE } from "./createTestServices";
import { seedRepository } from "./seedRepository";
import { createSqlJsDatabase } from "./sqlJsConnection";

interface StoreOptions {
  fileBytes?: Uint8Array;
  isPermissionGranted?: boolean;
  locale?: Partial<LocalePreferences>;
}

export type TestStore = Awaited<ReturnType<typeof startStore>>;

/** The fakes use no timers, so all their work ends before the next event loop iteration. */
export function waitForBackgroundWork(): Promise<void> {
  return setImmediate();
}

/** Launches the store on real SQLite, with fakes for the other services. */
export async function startStore(
  data?: PartialAppData,
  { fileBytes, isPermissionGranted = true, locale }: StoreOptions = {},
) {
  const preferences = { ...TEST_LOCALE, ...locale };
  const services = createTestServices({ getLocalePreferences: () => preferences });
  const { clock, files, notifications } = services;
  const database = await createSqlJsDatabase(fileBytes);
  let repository = createSqliteRepository(database.openConnection);
  let store;

  /** Resolves once the background notification sync has finished too. */
  async function dispatchThunk<Result>(thunk: AppThunk<Result>): Promise<Result> {
    try {
      return await store.dispatch(thunk);
    } finally {
      await waitForBackgroundWork();
    }
  }

  /** Replaces the store and the connection. The file and the pending notifications remain. */
  function restartApp(): Promise<void> {
    repository = createSqliteRepository(database.openConnection);
    store = createStore({ ...services, repository });
    return dispatchThunk(startApp());
  }

  function getSnapshot(): Snapshot {
    const { settings, humidors, tasks } = store.getState();
    return { settings, overviews: humidors, tasks };
  }

  function loadData() {
    return repository.runQuery((reader) => loadAppData(reader, preferences));
  }

  notifications.setPermission({ granted: isPermissionGranted, canAskAgain: true });
  if (data) await seedRepository(repository, data);
  database.resetStatistics();
  await restartApp();

  return {
    clock,
    database,
    files,
    notifications,
    dispatchThunk,
    restartApp,
    getState: () => store.getState(),
    getOverview: (humidorId = HUMIDOR_ID) => selectOverview(store.getState(), humidorId),
    getTask: (kind: BuiltInTaskKind, humidorId = HUMIDOR_ID) =>
      selectBuiltInTask(store.getState(), humidorId, kind),
    getSnapshot,
    loadSnapshot: () => repository.runQuery((reader) => loadSnapshot(reader, preferences)),
    loadData,
    /** Resolves to everything that a write can change. */
    captureState: async () => ({
      data: await loadData(),
      snapshot: getSnapshot(),
      scheduled: notifications.getScheduled(),
    }),
  };
}
