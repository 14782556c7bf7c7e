import { PERIOD_DAYS } from "@/domain/readings/chartPeriods";
import { getWindowStart } from "@/domain/readings/history";
import type { Reading, TaskCompletion } from "@/domain/records";

import type { AppThunk } from "../createStore";

/** The input of the charts, the statistics and the refill estimate: at most a year, oldest first. */
export interface YearHistory {
  readings: Reading[];
  completions: TaskCompletion[];
}

/** Loads the last `dayCount` days. Records dated after the current time are excluded. */
export function loadYearHistory(
  humidorId: string,
  dayCount = PERIOD_DAYS.year,
): AppThunk<YearHistory> {
  return (_dispatch, _getState, { repository, clock }) =>
    repository.runQuery(async (reader) => {
      const now = clock.getNow();
      const query = { humidorId, since: getWindowStart(now, dayCount), until: now.toISOString() };
      return {
        readings: await reader.listHistory("readings", query),
        completions: await reader.listHistory("taskCompletions", query),
      };
    });
}
