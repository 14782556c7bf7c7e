import { createSlice, original } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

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
    builder.addCase(humidorWritten, (state, { payload: { humidorId, overview } }) => {
      const overviews = original(state);
      const previous = overviews.find(({ humidor }) => humidor.id === humidorId);
      if (!overview) return overviews.filter((other) => other !== previous);
      if (!previous) return [...overviews, overview];

      // An unchanged humidor keeps its identity, so that lists of names do not render again.
      const { humidor } = shallowEqual(previous.humidor, overview.humidor) ? previous : overview;
      return overviews.map((other) => (other === previous ? { ...overview, humidor } : other));
    });
  },
});
