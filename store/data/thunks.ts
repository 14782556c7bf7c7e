import { toLocalDate } from "@/domain/dates";
import {
  assertRestorable,
  decodeExport,
  type ExportFile,
  InvalidExportError,
  MAX_EXPORT_BYTES,
  parseExport,
  serializeExport,
  SIZE_LIMIT_MESSAGE,
} from "@/domain/exports/exportFile";
import { getExportOfferPeriod } from "@/domain/exports/exportOffer";
import { serializeReadingsCsv } from "@/domain/exports/readingsCsv";
import type { AppData } from "@/domain/records";
import { planNotifications } from "@/domain/reminders/notificationPlan";
import type { FileService, TextFile } from "@/services/types";

import { snapshotLoaded } from "../actions";
import type { AppThunk } from "../createStore";
import { selectHumidors } from "../humidors/selectors";
import { requestNotificationPermission, syncNotifications } from "../notifications/thunks";
import { loadSnapshot } from "../snapshot";
import { quarantineUnreadableDatabase } from "../startup/thunks";
import { refreshTasks } from "../tasks/operations";

import {
  hasRecordsInPeriod,
  loadAppData,
  loadReadingHistories,
  type ProgressListener,
  replaceAppData,
} from "./operations";

/** Runs no query without a loaded humidor, which includes an unreadable database. */
export function countReadings(): AppThunk<number> {
  return async (_dispatch, getState, { repository }) => {
    if (selectHumidors(getState()).length === 0) return 0;
    return repository.runQuery((reader) => reader.countRecords("readings"));
  };
}

export interface ExportOptions {
  /** Uses `saveTextFile` instead of the share sheet. */
  savesToDirectory?: boolean;
  /** Writes the file even if a restore would reject it. */
  skipsValidation?: boolean;
}

/** The share sheet does not report a cancellation, so "shared" includes one. */
export type ExportOutcome = "saved" | "shared" | "canceled";

async function writeExport(
  files: FileService,
  file: TextFile,
  { savesToDirectory }: ExportOptions,
): Promise<ExportOutcome> {
  if (savesToDirectory && files.saveTextFile) return files.saveTextFile(file);
  await files.shareTextFile(file);
  return "shared";
}

/** Rejects with `InvalidExportError`, before writing, if a restore would reject the file. */
export function exportAllData(
  onProgress?: ProgressListener,
  options: ExportOptions = {},
): AppThunk<ExportOutcome> {
  return async (_dispatch, _getState, { repository, files, clock, getLocalePreferences }) => {
    const locale = getLocalePreferences();
    const data = await repository.runQuery((reader) => loadAppData(reader, locale, onProgress));
    const now = clock.getNow();
    const name = `humidor-care-${toLocalDate(now)}.json`;
    const content = serializeExport(data, now);
    if (!options.skipsValidation) assertRestorable(content);
    return writeExport(files, { name, format: "json", content }, options);
  };
}

export function exportReadingsCsv(
  onProgress?: ProgressListener,
  options: ExportOptions = {},
): AppThunk<ExportOutcome> {
  return async (_dispatch, getState, { repository, files, clock, getLocalePreferences }) => {
    const histories = await repository.runQuery((reader) =>
      loadReadingHistories(reader, onProgress),
    );
    const name = `humidor-care-readings-${toLocalDate(clock.getNow())}.csv`;
    const content = serializeReadingsCsv(histories, {
      unit: getState().settings.tempUnit,
      decimalSeparator: getLocalePreferences().decimalSeparator,
    });
    return writeExport(files, { name, format: "csv", content }, options);
  };
}

/** Resolves to whether Home offers an export. Reads at most one row, through an index. */
export function checkExportOffer(): AppThunk<boolean> {
  return async (_dispatch, getState, { repository, clock }) => {
    const period = getExportOfferPeriod(getState().settings, clock.getNow());
    if (!period) return false;
    const humidors = selectHumidors(getState());
    return repository.runQuery((reader) => hasRecordsInPeriod(reader, humidors, period));
  };
}

/** Resolves to null on cancel. Rejects with `InvalidExportError` for an invalid file. */
export function pickExportFile(): AppThunk<ExportFile | null> {
  return async (_dispatch, _getState, { files }) => {
    const pickedFile = await files.pickFile(MAX_EXPORT_BYTES);
    if (pickedFile.status === "canceled") return null;
    if (pickedFile.status === "tooLarge") throw new InvalidExportError(SIZE_LIMIT_MESSAGE);
    return parseExport(decodeExport(pickedFile.bytes));
  };
}

export function restoreData(data: AppData, onProgress?: ProgressListener): AppThunk {
  return async (dispatch, _getState, { repository, clock, getLocalePreferences }) => {
    await dispatch(quarantineUnreadableDatabase());
    const snapshot = await repository.runTransaction(async (transaction) => {
      await replaceAppData(transaction, data, onProgress);
      await refreshTasks(transaction, clock.getNow());
      return loadSnapshot(transaction, getLocalePreferences());
    });
    dispatch(snapshotLoaded(snapshot));

    // On a device that has not prompted yet, a restored `notificationsAsked` would mean a denial.
    const { upcoming } = planNotifications(snapshot, clock.getNow());
    const needsPermission = upcoming.length > 0 || snapshot.settings.notificationsAsked;
    void dispatch(needsPermission ? requestNotificationPermission() : syncNotifications());
  };
}

/** `isPurged` is false when the records are deleted, but the purge or the cache cleanup failed. */
export function deleteAllData(): AppThunk<{ isPurged: boolean }> {
  return async (dispatch, _getState, { repository, quarantine, files, getLocalePreferences }) => {
    // Runs first, so that an interruption cannot leave quarantined files beside an empty database.
    await quarantine.deleteQuarantinedDatabases();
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
