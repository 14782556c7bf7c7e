import { getWindowStart, LONGEST_WINDOW_DAYS } from "@/domain/readings/history";
import type { Reading, TaskCompletion } from "@/domain/records";

import type { AppThunk } from "../createStore";

/** What Detail's chart, statistics and refill estimate need, for every period they offer. */
export interface YearHistory {
  readings: Reading[];
  completions: TaskCompletion[];
}

export function loadYearHistory(humidorId: string): AppThunk<YearHistory> {
  return (_dispatch, _getState, { repository, clock }) =>
    repository.runQuery(async (reader) => {
      const query = { humidorId, since: getWindowStart(clock.getNow(), LONGEST_WINDOW_DAYS) };
      return {
        readings: await reader.listHistory("readings", query),
        completions: await reader.listHistory("taskCompletions", query),
      };
    });
}
