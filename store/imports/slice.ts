import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `id` distinguishes two picks of the same file. */
export type ImportFile =
  { id: string; status: "tooLarge" } | { id: string; status: "picked"; name: string; text: string };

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
