import { createSelector } from "@reduxjs/toolkit";

import type { HumidorOverview } from "@/domain/records";

import type { RootState } from "../createStore";

export function selectOverviews(state: RootState): HumidorOverview[] {
  return state.humidors;
}

export function selectOverview(state: RootState, humidorId?: string): HumidorOverview | undefined {
  return state.humidors.find(({ humidor }) => humidor.id === humidorId);
}

export const selectHumidors = createSelector([selectOverviews], (overviews) =>
  overviews.map(({ humidor }) => humidor),
);
