import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { snapshotLoaded } from "../actions";

export type StartupFailure = "databaseError" | "newerDatabase";

const initialState: { status: "loading" | "ready" | StartupFailure } = { status: "loading" };

export const startupSlice = createSlice({
  name: "startup",
  initialState,
  reducers: {
    startupFailed: (_state, action: PayloadAction<StartupFailure>) => ({ status: action.payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(snapshotLoaded, (state) => {
      state.status = "ready";
    });
  },
  selectors: { selectStartupStatus: (state) => state.status },
});

export const { startupFailed } = startupSlice.actions;
export const { selectStartupStatus } = startupSlice.selectors;
