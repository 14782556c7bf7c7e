import { isSameDay } from "date-fns/isSameDay";
import { parseISO } from "date-fns/parseISO";

import type { HumidorOverview, ReminderTask } from "./records";
import { getBuiltInTask } from "./tasks";

/** Returns the first of `overviews` with the lowest key. */
function findLowest(
  overviews: HumidorOverview[],
  getKey: (overview: HumidorOverview) => string,
): HumidorOverview | undefined {
  const [lowestKey] = overviews.map(getKey).sort();
  return overviews.find((overview) => getKey(overview) === lowestKey);
}

/** A humidor without readings comes first. */
export function findLeastRecentlyRead(overviews: HumidorOverview[]): HumidorOverview | undefined {
  return findLowest(overviews, ({ recentReadings }) => recentReadings.at(-1)?.takenAt ?? "");
}

/** Returns the first humidor after `humidorId`, wrapping around, that has no reading today. */
export function findNextUnread(
  overviews: HumidorOverview[],
  humidorId: string,
  now: Date,
): HumidorOverview | undefined {
  const index = overviews.findIndex(({ humidor }) => humidor.id === humidorId);
  return [...overviews.slice(index + 1), ...overviews.slice(0, index)].find((overview) => {
    const latest = overview.recentReadings.at(-1);
    return !latest || !isSameDay(parseISO(latest.takenAt), now);
  });
}

/** Returns the humidor with a running soak, or else the one whose refill is due first. */
export function findNextToSoak(
  overviews: HumidorOverview[],
  tasks: ReminderTask[],
): HumidorOverview | undefined {
  return (
    overviews.find(({ openSoak }) => openSoak) ??
    findLowest(
      overviews,
      ({ humidor }) => getBuiltInTask(tasks, humidor.id, "humidifier").nextDueDate,
    )
  );
}
