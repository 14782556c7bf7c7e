import { useServices } from "@/context/ServicesContext";
import { InvalidExportError } from "@/domain/exports/exportFile";
import { useAction } from "@/hooks/useAction";
import { useConfirm } from "@/hooks/useConfirm";
import { useProgress } from "@/hooks/useProgress";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import type { TextFile } from "@/services/types";
import {
  exportAllData,
  type ExportOptions,
  type ExportOutcome,
  exportReadingsCsv,
} from "@/store/data/thunks";
import { updateSettings } from "@/store/settings/thunks";
import { reportFailure } from "@/utils/toast";

const EXPORT_THUNKS = { json: exportAllData, csv: exportReadingsCsv };

/** Runs an export and reports its outcome. Only a restorable file sets `lastExportedAt`. */
export function useExport(format: TextFile["format"]) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { runAction, showSuccessFeedback } = useAction();
  const { progress, trackProgress } = useProgress();
  const requestConfirmation = useConfirm();
  const previousExportedAt = useAppSelector(({ settings }) => settings.lastExportedAt);

  function setLastExportedAt(lastExportedAt: string | null) {
    return dispatch(updateSettings({ lastExportedAt }));
  }

  async function writeFile(options: ExportOptions): Promise<ExportOutcome> {
    const outcome = await trackProgress("Exporting your data…", (onProgress) =>
      dispatch(EXPORT_THUNKS[format](onProgress, options)),
    );
    if (outcome === "saved") showSuccessFeedback("Saved to this phone");
    return outcome;
  }

  async function recordExport(outcome: ExportOutcome) {
    await setLastExportedAt(clock.getNow().toISOString());
    // Only the user knows whether the share sheet was canceled.
    if (outcome === "shared") {
      showSuccessFeedback("Marked as exported", () => setLastExportedAt(previousExportedAt));
    }
  }

  function confirmUnrestorableExport({ userMessage }: InvalidExportError, options: ExportOptions) {
    requestConfirmation({
      icon: "alert-circle",
      title: "This export will not restore",
      body: `${userMessage} You can still export it to keep your records.`,
      confirmLabel: "Export anyway",
      actionName: "export your data",
      onConfirm: () => writeFile({ ...options, skipsValidation: true }),
    });
  }

  async function exportData(options: ExportOptions) {
    const outcome = await writeFile(options).catch((error): ExportOutcome => {
      if (!(error instanceof InvalidExportError)) throw error;
      confirmUnrestorableExport(error, options);
      return "canceled";
    });
    if (format === "csv" || outcome === "canceled") return;
    await recordExport(outcome).catch((error) =>
      reportFailure("note the date of this export", error),
    );
  }

  return {
    progress,
    runExport: (options: ExportOptions) => runAction("export your data", () => exportData(options)),
  };
}
