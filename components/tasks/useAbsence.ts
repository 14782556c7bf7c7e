import { parseISO } from "date-fns/parseISO";

import { useFormatters } from "@/context/FormattersContext";
import { toLocalDate } from "@/domain/dates";
import { isAway } from "@/domain/reminders/absence";
import { useAction } from "@/hooks/useAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectAwayUntil } from "@/store/settings/slice";
import { setAbsence } from "@/store/tasks/scheduleThunks";

/** `returnDay` is the formatted day of return during an absence, and null otherwise. */
export function useAbsence() {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const { formatWeekdayDate } = useFormatters();
  const { runAction, showSuccessFeedback } = useAction();
  const awayUntil = useAppSelector(selectAwayUntil);
  const today = toLocalDate(now);

  async function resumeReminders() {
    await dispatch(setAbsence(today));
    showSuccessFeedback("Welcome back. Reminders are on again.", () =>
      dispatch(setAbsence(awayUntil ?? today)),
    );
  }

  return {
    returnDay: isAway(awayUntil, today) ? formatWeekdayDate(parseISO(awayUntil), now) : null,
    endAbsence: () => runAction("resume the reminders", resumeReminders),
  };
}
