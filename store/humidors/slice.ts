import { createSlice } from "@reduxjs/toolkit";

import type { HumidorOverview } from "@/domain/records";

import { humidorWritten, snapshotLoaded } from "../actions";

/** Oldest humidor first. */
const initialState: HumidorOverview[] = [];

export const humidorsSlice = createSlice({
  name: "humidors",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(snapshotLoaded, (_state, action) => action.payload.overviews);
    builder.addCase(humidorWritten, (overviews, { payload: { humidorId, overview } }) => {
      if (!overview) return overviews.filter(({ humidor }) => humidor.id !== humidorId);
      const index = overviews.findIndex(({ humidor }) => humidor.id === humidorId);
      overviews[index === -1 ? overviews.length : index] = overview;
      return overviews;
    });
  },
});
