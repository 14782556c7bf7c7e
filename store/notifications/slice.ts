import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface NotificationsState {
  /** Null until the first check. */
  isPermissionGranted: boolean | null;
  /** The number of failed syncs since launch. Each increment shows a toast. */
  failureCount: number;
}

const initialState: NotificationsState = { isPermissionGranted: null, failureCount: 0 };

export const notificationsSlice = createSlice({
  name: "notifications",
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<boolean>) {
      state.isPermissionGranted = action.payload;
    },
    syncFailed(state) {
      state.failureCount += 1;
    },
  },
});

export const { permissionChecked, syncFailed } = notificationsSlice.actions;
