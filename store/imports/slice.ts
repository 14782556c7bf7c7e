import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PickedFile } from "@/services/types";

/** `id` distinguishes two picks of the same file. */
type ImportFile = Exclude<PickedFile, { status: "canceled" }> & { id: string };

const initialState: { file: ImportFile | null } = { file: null };

/** Passes the picked file to the import screen, since it is too large for a route parameter. */
export const importsSlice = createSlice({
  name: "imports",
  initialState,
  reducers: {
    importFilePicked: (_state, action: PayloadAction<ImportFile>) => ({ file: action.payload }),
    importFileReleased: () => initialState,
  },
  selectors: { selectImportFile: (state) => state.file },
});

export const { importFilePicked, importFileReleased } = importsSlice.actions;
export const { selectImportFile } = importsSlice.selectors;
