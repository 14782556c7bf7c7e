import { millisecondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";

import { TimeContext, TodayContext } from "@/context/TimeContext";
import { toLocalDate } from "@/domain/dates";
import { useClockTick } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";

/** Also updates with each write, so that a new record is never dated after the provided time. */
export function TimeProvider({ children }: { children: ReactNode }) {
  const now = useClockTick(millisecondsInMinute, 0, useAppSelector(selectOverviews));
  return (
    <TimeContext value={now}>
      <TodayContext value={toLocalDate(now)}>{children}</TodayContext>
    </TimeContext>
  );
}
