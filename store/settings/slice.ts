import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/records";

import { snapshotLoaded } from "../actions";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsWritten: (_state, action: PayloadAction<Settings>) => action.payload },
  extraReducers: (builder) => {
    builder.addCase(snapshotLoaded, (_state, action) => action.payload.settings);
  },
  selectors: {
    selectTemperatureUnit: (settings) => settings.tempUnit,
    selectThemeMode: (settings) => settings.themeMode,
    selectAwayUntil: (settings) => settings.awayUntil,
    selectExactAlarmsOffered: (settings) => settings.exactAlarmsOffered,
  },
});

export const { settingsWritten } = settingsSlice.actions;
export const { selectAwayUntil, selectExactAlarmsOffered, selectTemperatureUnit, selectThemeMode } =
  settingsSlice.selectors;
