import { millisecondsInSecond } from "date-fns/constants";
import { use, useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { TimeContext, TodayContext } from "@/context/TimeContext";
import type { LocalDate } from "@/domain/dates";
import { getElapsedSeconds } from "@/domain/soak";

import { useAppForeground } from "./useAppForeground";

/**
 * Returns the time, updated at each multiple of `intervalMs` after `originMs`, on a return to the
 * foreground, and when `intervalMs` or `revision` changes. An `intervalMs` of null sets no timer.
 */
export function useClockTick(intervalMs: number | null, originMs = 0, revision?: unknown): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useAppForeground(() => setNow(clock.getNow()));

  const [previous, setPrevious] = useState({ intervalMs, revision });
  if (intervalMs !== previous.intervalMs || revision !== previous.revision) {
    setPrevious({ intervalMs, revision });
    setNow(clock.getNow());
  }

  useEffect(() => {
    if (intervalMs === null) return undefined;
    let timeout: ReturnType<typeof setTimeout>;
    const scheduleTick = () => {
      const delayMs = intervalMs - ((clock.getNow().getTime() - originMs) % intervalMs);
      timeout = setTimeout(() => {
        setNow(clock.getNow());
        scheduleTick();
      }, delayMs);
    };
    scheduleTick();
    return () => clearTimeout(timeout);
  }, [clock, intervalMs, originMs]);

  return now;
}

/** Returns the time to the minute. */
export function useCurrentTime(): Date {
  const now = use(TimeContext);
  if (!now) throw new Error("useCurrentTime requires a TimeContext provider");
  return now;
}

export function useToday(): LocalDate {
  const today = use(TodayContext);
  if (!today) throw new Error("useToday requires a TodayContext provider");
  return today;
}

/** Renders the calling component once a second. */
export function useElapsedSeconds(startedAt: string): number {
  return getElapsedSeconds(startedAt, useClockTick(millisecondsInSecond, Date.parse(startedAt)));
}
