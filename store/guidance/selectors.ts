import { type LocalDate, toLocalDate } from "@/domain/dates";
import { usesSoakTimer } from "@/domain/equipment";
import { assessHumidor } from "@/domain/guidance/assessment";
import { needsRefill } from "@/domain/guidance/refillNeed";
import type { ReminderTask } from "@/domain/records";
import { listRefillsBeforeReturn } from "@/domain/reminders/absence";

import type { RootState } from "../createStore";
import { selectHumidors, selectOverview } from "../humidors/selectors";
import { selectIsTaskUnneeded, selectTasks } from "../tasks/selectors";

function selectNeedsRefill(state: RootState, humidorId: string, now: Date): boolean {
  const overview = selectOverview(state, humidorId);
  return !!overview && needsRefill(assessHumidor(overview, selectTasks(state), now));
}

/** Returns the first humidor whose assessment asks for a soak. */
export function selectHumidorIdNeedingSoak(state: RootState, now: Date): string | undefined {
  return selectHumidors(state).find(
    (humidor) => usesSoakTimer(humidor) && selectNeedsRefill(state, humidor.id, now),
  )?.id;
}

/** Returns the refills that are needed now, or would fall due before `returnDate`. */
export function selectRefillsBeforeLeaving(
  state: RootState,
  returnDate: LocalDate,
  now: Date,
): ReminderTask[] {
  const tasks = selectTasks(state).filter(({ kind }) => kind === "humidifier");
  const dueTasks = listRefillsBeforeReturn(tasks, returnDate, toLocalDate(now));
  return tasks.filter((task) =>
    dueTasks.includes(task)
      ? !selectIsTaskUnneeded(state, task, now)
      : selectNeedsRefill(state, task.humidorId, now),
  );
}
