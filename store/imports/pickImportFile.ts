import { MAX_IMPORT_BYTES } from "@/domain/imports/fileLimits";

import type { AppThunk } from "../createStore";

import { importFilePicked } from "./slice";

/** Resolves to false when the picker is canceled. Unlike ./thunks, this module loads no parser. */
export function pickImportFile(): AppThunk<boolean> {
  return async (dispatch, _getState, { files, createId }) => {
    const file = await files.pickFile(MAX_IMPORT_BYTES);
    if (file.status === "canceled") return false;
    if (file.status === "tooLarge") {
      dispatch(importFilePicked({ id: createId(), status: file.status }));
    } else {
      // Bytes that are invalid in UTF-8 become U+FFFD, which the parser tolerates.
      const text = new TextDecoder().decode(file.bytes);
      dispatch(importFilePicked({ id: createId(), status: file.status, name: file.name, text }));
    }
    return true;
  };
}
