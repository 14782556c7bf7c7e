import { useEffect, useState } from "react";

import { getScanOptions, type ImportChoices } from "@/domain/imports/choices";
import type { ScanResult } from "@/domain/imports/scanTable";
import type { Table } from "@/domain/imports/table";
import { useAppDispatch } from "@/hooks/useStore";
import { scanImportTable } from "@/store/imports/thunks";

/** `result` is undefined while a scan runs. `fraction` is then its progress, from 0 to 1. */
interface ScanState {
  result?: ScanResult;
  fraction: number;
}

/**
 * Scans `table`, and again after each choice that changes how its rows are read. Unmounting aborts
 * the scan. Returns null while a required role has no column.
 */
export function useTableScan(table: Table, choices: ImportChoices): ScanState | null {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ScanState>({ fraction: 0 });
  const { mapping, unit, sourceName } = choices;

  useEffect(() => {
    const options = getScanOptions({ mapping, unit, sourceName });
    if (!options) return undefined;
    const controller = new AbortController();
    const onProgress = (fraction: number) => setState({ fraction });
    void dispatch(scanImportTable(table, options, { signal: controller.signal, onProgress })).then(
      (result) => result && setState({ result, fraction: 1 }),
    );
    return () => controller.abort();
  }, [dispatch, table, mapping, unit, sourceName]);

  return getScanOptions(choices) && state;
}
