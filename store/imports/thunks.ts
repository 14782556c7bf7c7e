import type { ImportedDay } from "@/domain/imports/dayBuckets";
import { createImportedReading, filterNewDays } from "@/domain/imports/importedReadings";
import { type ScanOptions, type ScanResult, scanTable } from "@/domain/imports/scanTable";
import type { Table } from "@/domain/imports/table";

import type { AppThunk } from "../createStore";
import type { ProgressListener } from "../data/operations";
import { getRecord } from "../snapshot";
import { writeHumidor } from "../writeHumidor";

/** How long a scan runs before it yields to the UI, at the end of the current chunk. */
const TIME_SLICE_MS = 50;

/** A timer, because rendering and touch events do not run between microtasks. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Scans `table` without blocking the UI. Resolves to null once `signal` is aborted. */
export function scanImportTable(
  table: Table,
  options: ScanOptions,
  { signal, onProgress }: { signal: AbortSignal; onProgress: ProgressListener },
): AppThunk<ScanResult | null> {
  return async (_dispatch, _getState, { clock }) => {
    const scan = scanTable(table, options, clock.getNow());
    let sliceEndMs = 0;
    while (!signal.aborted) {
      const step = scan.next();
      if (step.done) return step.value;
      if (performance.now() < sliceEndMs) continue;
      onProgress(step.value);
      await yieldToEventLoop();
      sliceEndMs = performance.now() + TIME_SLICE_MS;
    }
    return null;
  };
}

/** Adds a reading for each of `days` that has none. Resolves to the ids of the added readings. */
export function importDays(
  humidorId: string,
  { days, addsOffset }: { days: ImportedDay[]; addsOffset: boolean },
  onProgress?: ProgressListener,
): AppThunk<string[]> {
  return writeHumidor(humidorId, async ({ transaction, createId }) => {
    const humidor = await getRecord(transaction, "humidors", humidorId);
    const seasoning = await getRecord(transaction, "seasonings", humidorId);
    const existingReadings = await transaction.listHistory("readings", { humidorId });
    const readings = filterNewDays(days, existingReadings).map((day) =>
      createImportedReading(createId(), day, { humidor, seasoning, addsOffset }),
    );
    let savedCount = 0;
    await transaction.saveRecords("readings", readings, (recordCount) => {
      savedCount += recordCount;
      onProgress?.(savedCount / readings.length);
    });
    return readings.map((reading) => reading.id);
  });
}

export function undoImport(humidorId: string, readingIds: string[]): AppThunk {
  return writeHumidor(humidorId, ({ transaction }) =>
    transaction.deleteRecords("readings", readingIds),
  );
}
