import type { HumidorOverview, ReminderTask } from "@/domain/records";
import { getBuiltInTask } from "@/domain/reminders/tasks";

import { isReadingStale } from "./recommendedAction";

/** True while a refill would be wrong, because a fresh reading is above the range. */
export function isRefillUnneeded(
  overview: HumidorOverview,
  tasks: ReminderTask[],
  now: Date,
): boolean {
  const { humidor, recentReadings } = overview;
  const latest = recentReadings.at(-1);
  const readingTask = getBuiltInTask(tasks, humidor.id, "reading");
  return (
    !!latest && !isReadingStale(latest, readingTask, now) && latest.correctedRh > humidor.targetMax
  );
}
