import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { Figure } from "@/components/ui/Figure";
import { HistoryRow } from "@/components/ui/HistoryRow";
import type { Status } from "@/components/ui/StatusBadge";
import { splitSoakDuration } from "@/content/soakTexts";
import { useFormatters } from "@/context/FormattersContext";
import type { SoakSession } from "@/domain/records";
import { hasCautionMark, isFullSoak, SOAK_ALARM_MINUTES } from "@/domain/soak";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHistoryRecord } from "@/store/history/thunks";
import { TONES } from "@/styles/palettes";
import { formatDaysAgo } from "@/utils/plainText";

function getBadge(soak: SoakSession): Status | undefined {
  if (hasCautionMark(soak))
    return { tone: "warning", icon: "warning", label: `Over ${SOAK_ALARM_MINUTES} min` };
  return isFullSoak(soak) ? undefined : { tone: "neutral", icon: "timer", label: "Short" };
}

export function SoakRow({ soak, now }: { soak: SoakSession; now: Date }) {
  const dispatch = useAppDispatch();
  const { formatWeekdayDate } = useFormatters();
  const badge = getBadge(soak);
  return (
    <HistoryRow
      stripeColor={badge ? TONES[badge.tone].color : "success"}
      leading={<Figure {...splitSoakDuration(soak)} />}
      title={formatWeekdayDate(soak.startedAt, now)}
      subtitle={formatDaysAgo(differenceInCalendarDays(now, soak.startedAt))}
      badge={badge}
      deletion={{
        subject: "soak",
        consequence: isFullSoak(soak)
          ? "Its refill is deleted too. The reminder counts from the latest remaining refill."
          : "It leaves this list.",
        onConfirm: () => dispatch(deleteHistoryRecord("soakSessions", soak)),
      }}
    />
  );
}
