import { isSameDay } from "date-fns/isSameDay";
import { parseISO } from "date-fns/parseISO";

import { listPastReadings } from "@/domain/readings/history";

import type { HumidorOverview } from "./records";

/** A humidor without readings comes first. */
export function findLeastRecentlyRead(
  overviews: HumidorOverview[],
  now: Date,
): HumidorOverview | undefined {
  const readingTimes = overviews.map(
    ({ recentReadings }) => listPastReadings(recentReadings, now).at(-1)?.takenAt ?? "",
  );
  const [earliestTime] = [...readingTimes].sort();
  return overviews.find((_, index) => readingTimes[index] === earliestTime);
}

/** Returns the first humidor after `humidorId`, wrapping around, that has no reading today. */
export function findNextUnread(
  overviews: HumidorOverview[],
  humidorId: string,
  now: Date,
): HumidorOverview | undefined {
  const index = overviews.findIndex(({ humidor }) => humidor.id === humidorId);
  return [...overviews.slice(index + 1), ...overviews.slice(0, index)].find((overview) => {
    const latest = listPastReadings(overview.recentReadings, now).at(-1);
    return !latest || !isSameDay(parseISO(latest.takenAt), now);
  });
}
