import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import { getElapsedSeconds } from "@/domain/soak";

import { useAppForeground } from "./useAppForeground";

/** Updates at each multiple of `intervalMs` after `originMs`, and on a return to the foreground. */
export function useCurrentTime(intervalMs = millisecondsInMinute, originMs = 0): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useAppForeground(() => setNow(clock.getNow()));

  // After a change to a shorter interval, `now` would be stale until the first tick.
  const [previousIntervalMs, setPreviousIntervalMs] = useState(intervalMs);
  if (intervalMs !== previousIntervalMs) {
    setPreviousIntervalMs(intervalMs);
    setNow(clock.getNow());
  }

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      const delayMs = intervalMs - ((clock.getNow().getTime() - originMs) % intervalMs);
      timeout = setTimeout(() => {
        setNow(clock.getNow());
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timeout);
  }, [clock, intervalMs, originMs]);

  return now;
}

export function useToday(): LocalDate {
  return toLocalDate(useCurrentTime());
}

/** Renders the calling component once a second. */
export function useElapsedSeconds(startedAt: string): number {
  return getElapsedSeconds(startedAt, useCurrentTime(1000, Date.parse(startedAt)));
}
