import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Settings } from "@/domain/records";

import { snapshotLoaded } from "../actions";

/** In effect only until the snapshot is loaded. */
const initialState: Settings = { tempUnit: "C", notificationsAsked: false, themeMode: "system" };

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: { settingsWritten: (_state, action: PayloadAction<Settings>) => action.payload },
  extraReducers: (builder) => {
    builder.addCase(snapshotLoaded, (_state, action) => action.payload.settings);
  },
  selectors: {
    selectTemperatureUnit: (settings) => settings.tempUnit,
    selectThemeMode: (settings) => settings.themeMode,
  },
});

export const { settingsWritten } = settingsSlice.actions;
export const { selectTemperatureUnit, selectThemeMode } = settingsSlice.selectors;
