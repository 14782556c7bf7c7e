import { MAX_IMPORT_BYTES } from "@/domain/imports/fileLimits";

import type { AppThunk } from "../createStore";

import { importFilePicked } from "./slice";

/** Resolves to false when the picker is canceled. */
export function pickImportFile(): AppThunk<boolean> {
  return async (dispatch, _getState, { files, createId }) => {
    const file = await files.pickTextFile(MAX_IMPORT_BYTES);
    if (file.status === "canceled") return false;
    dispatch(importFilePicked({ ...file, id: createId() }));
    return true;
  };
}
