import { usesSoakTimer } from "@/domain/equipment";

import type { RootState } from "../createStore";
import { selectHumidorIdNeedingSoak } from "../guidance/selectors";
import { selectOverviews } from "../humidors/selectors";
import { selectIsTaskUnneeded, selectScheduledTasks } from "../tasks/selectors";

/** Prefers a running soak, then a humidor that needs one, then the refill that is due first. */
export function selectNextHumidorIdToSoak(state: RootState, now: Date): string | undefined {
  const overviews = selectOverviews(state);
  const humidorIds = overviews
    .filter(({ humidor }) => usesSoakTimer(humidor))
    .map(({ humidor }) => humidor.id);
  const nextRefill = selectScheduledTasks(state).find(
    (task) =>
      task.kind === "humidifier" &&
      humidorIds.includes(task.humidorId) &&
      !selectIsTaskUnneeded(state, task, now),
  );
  return (
    overviews.find(({ openSoak }) => openSoak)?.humidor.id ??
    selectHumidorIdNeedingSoak(state, now) ??
    nextRefill?.humidorId ??
    humidorIds[0] ??
    overviews[0]?.humidor.id
  );
}
