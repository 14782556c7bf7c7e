import { usesSoakTimer } from "@/domain/equipment";
import { assessHumidor } from "@/domain/guidance/assessment";
import { needsRefill } from "@/domain/guidance/refillNeed";

import type { RootState } from "../createStore";
import { selectOverviews } from "../humidors/selectors";
import { selectTasks } from "../tasks/selectors";

/** Returns the first humidor whose assessment asks for a soak. */
export function selectHumidorIdNeedingSoak(state: RootState, now: Date): string | undefined {
  return selectOverviews(state).find(
    (overview) =>
      usesSoakTimer(overview.humidor) &&
      needsRefill(assessHumidor(overview, selectTasks(state), now)),
  )?.humidor.id;
}
