import type { Settings } from "@/domain/records";

import type { AppThunk } from "../createStore";
import { loadSettings } from "../snapshot";

import { settingsWritten } from "./slice";

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, { repository, getLocalePreferences }) => {
    const savedSettings = await repository.runTransaction(async (transaction) => {
      const settings = { ...(await loadSettings(transaction, getLocalePreferences())), ...changes };
      await transaction.saveSettings(settings);
      return settings;
    });
    dispatch(settingsWritten(savedSettings));
  };
}
