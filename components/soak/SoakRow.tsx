import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { Figure } from "@/components/ui/Figure";
import { HistoryRow } from "@/components/ui/HistoryRow";
import type { Status } from "@/components/ui/StatusBadge";
import { useFormatters } from "@/context/FormattersContext";
import type { SoakSession } from "@/domain/records";
import { hasCautionMark, isFullSoak } from "@/domain/soak";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHistoryRecord } from "@/store/history/thunks";
import { TONES } from "@/styles/palettes";
import { formatDaysAgo, formatDuration } from "@/utils/plainText";

function getBadge(soak: SoakSession): Status | undefined {
  if (hasCautionMark(soak)) return { tone: "danger", icon: "warning", label: "Over 15 min" };
  return isFullSoak(soak) ? undefined : { tone: "neutral", icon: "timer", label: "Short" };
}

export function SoakRow({ soak, now }: { soak: SoakSession; now: Date }) {
  const dispatch = useAppDispatch();
  const { formatDay } = useFormatters();
  const badge = getBadge(soak);
  return (
    <HistoryRow
      stripeColor={badge ? TONES[badge.tone].color : "success"}
      leading={<Figure value={formatDuration(soak.durationSec ?? 0)} />}
      title={formatDay(soak.startedAt)}
      subtitle={formatDaysAgo(differenceInCalendarDays(now, soak.startedAt))}
      badge={badge}
      deletion={{
        subject: "soak",
        consequence: "It leaves this list. The care history and your reminders stay as they are.",
        onConfirm: () => dispatch(deleteHistoryRecord("soakSessions", soak)),
      }}
    />
  );
}
