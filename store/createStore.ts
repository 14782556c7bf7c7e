import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import pLimit, { type LimitFunction } from "p-limit";

import type { Services } from "@/services/types";

import { humidorsSlice } from "./humidors/slice";
import { importsSlice } from "./imports/slice";
import { notificationsSlice } from "./notifications/slice";
import { settingsSlice } from "./settings/slice";
import { startupSlice } from "./startup/slice";
import { tasksSlice } from "./tasks/slice";

const rootReducer = combineSlices(
  startupSlice,
  settingsSlice,
  humidorsSlice,
  tasksSlice,
  notificationsSlice,
  importsSlice,
);

interface ThunkExtra extends Services {
  /** Runs one notification sync at a time. */
  enqueueSync: LimitFunction;
}

export function createStore(services: Services) {
  const extraArgument: ThunkExtra = { ...services, enqueueSync: pLimit(1) };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks traverse every loaded reading on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkExtra,
  UnknownAction
>;
