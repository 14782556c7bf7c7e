import { isRefillUnneeded } from "@/domain/guidance/refillNeed";

import type { RootState } from "../createStore";
import { selectOverview } from "../humidors/selectors";
import { selectTasks } from "../tasks/selectors";

/** True while a refill would be wrong, because a fresh reading is above the range. */
export function selectIsRefillUnneeded(state: RootState, humidorId: string, now: Date): boolean {
  const overview = selectOverview(state, humidorId);
  return !!overview && isRefillUnneeded(overview, selectTasks(state), now);
}
