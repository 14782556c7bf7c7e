import { toLocalDate } from "@/domain/dates";
import {
  type ExportFile,
  InvalidExportError,
  MAX_EXPORT_BYTES,
  MAX_EXPORT_MEGABYTES,
  parseExport,
  serializeExport,
} from "@/domain/exports/exportFile";
import { serializeReadingsCsv } from "@/domain/exports/readingsCsv";
import type { AppData } from "@/domain/records";
import { planNotifications } from "@/domain/reminders/notificationPlan";

import { snapshotLoaded } from "../actions";
import type { AppThunk } from "../createStore";
import { requestNotificationPermission, syncNotifications } from "../notifications/thunks";
import { loadSnapshot } from "../snapshot";
import { restaggerTasks } from "../tasks/operations";

import {
  loadAppData,
  loadReadingHistories,
  type ProgressListener,
  replaceAppData,
} from "./operations";

export function countReadings(): AppThunk<number> {
  return (_dispatch, _getState, { repository }) =>
    repository.runQuery((reader) => reader.countRecords("readings"));
}

export function exportAllData(onProgress?: ProgressListener): AppThunk {
  return async (_dispatch, _getState, { repository, files, clock, getLocalePreferences }) => {
    const locale = getLocalePreferences();
    const data = await repository.runQuery((reader) => loadAppData(reader, locale, onProgress));
    const now = clock.getNow();
    await files.shareTextFile({
      name: `humidor-care-${toLocalDate(now)}.json`,
      format: "json",
      content: serializeExport(data, now),
    });
  };
}

export function exportReadingsCsv(onProgress?: ProgressListener): AppThunk {
  return async (_dispatch, getState, { repository, files, clock, getLocalePreferences }) => {
    const histories = await repository.runQuery((reader) =>
      loadReadingHistories(reader, onProgress),
    );
    await files.shareTextFile({
      name: `humidor-care-readings-${toLocalDate(clock.getNow())}.csv`,
      format: "csv",
      content: serializeReadingsCsv(histories, {
        unit: getState().settings.tempUnit,
        decimalSeparator: getLocalePreferences().decimalSeparator,
      }),
    });
  };
}

/** Resolves to null when the picker is canceled. Rejects with `InvalidExportError` for a bad file. */
export function pickExportFile(): AppThunk<ExportFile | null> {
  return async (_dispatch, _getState, { files }) => {
    const pickedFile = await files.pickTextFile(MAX_EXPORT_BYTES);
    if (pickedFile.status === "canceled") return null;
    if (pickedFile.status === "tooLarge") {
      throw new InvalidExportError(
        `This file is larger than ${MAX_EXPORT_MEGABYTES} MB, the most that can be restored.`,
      );
    }
    return parseExport(pickedFile.text);
  };
}

export function restoreData(data: AppData, onProgress?: ProgressListener): AppThunk {
  return async (dispatch, _getState, { repository, clock, getLocalePreferences }) => {
    const snapshot = await repository.runTransaction(async (transaction) => {
      await replaceAppData(transaction, data, onProgress);
      await restaggerTasks(transaction, clock.getNow());
      return loadSnapshot(transaction, getLocalePreferences());
    });
    dispatch(snapshotLoaded(snapshot));

    // A new phone has not prompted yet. There, a restored `notificationsAsked` would mean a refusal.
    const { upcoming } = planNotifications(snapshot.overviews, snapshot.tasks, clock.getNow());
    const needsPermission = upcoming.length > 0 || snapshot.settings.notificationsAsked;
    void dispatch(needsPermission ? requestNotificationPermission() : syncNotifications());
  };
}

/** `isPurged` is false when the records are deleted, but traces of them remain in files. */
export function deleteAllData(): AppThunk<{ isPurged: boolean }> {
  return async (dispatch, _getState, { repository, files, getLocalePreferences }) => {
    const snapshot = await repository.runTransaction(async (transaction) => {
      await transaction.deleteAllRecords();
      return loadSnapshot(transaction, getLocalePreferences());
    });
    dispatch(snapshotLoaded(snapshot));
    void dispatch(syncNotifications());

    const results = await Promise.allSettled([
      repository.purgeDeletedContent(),
      files.deleteCachedFiles(),
    ]);
    return { isPurged: results.every((result) => result.status === "fulfilled") };
  };
}
