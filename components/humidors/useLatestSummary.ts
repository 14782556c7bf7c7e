import { RANGE_STATUSES } from "@/components/ui/rangeStatus";
import type { Status } from "@/components/ui/StatusBadge";
import { useFormatters } from "@/context/FormattersContext";
import { isReadingStale } from "@/domain/guidance/recommendedAction";
import { getRangeStatus } from "@/domain/readings/history";
import type { HumidorOverview } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectBuiltInTask } from "@/store/tasks/selectors";

export interface LatestSummary {
  correctedRh: number;
  temperature: string | null;
  age: string;
  status: Status;
}

/** Describes a humidor's latest reading. Returns null when it has none. */
export function useLatestSummary({
  humidor,
  recentReadings,
}: HumidorOverview): LatestSummary | null {
  const { formatAge, formatTemperature } = useFormatters();
  const now = useCurrentTime();
  const readingTask = useAppSelector((state) => selectBuiltInTask(state, humidor.id, "reading"));
  const latest = recentReadings.at(-1);
  if (!latest) return null;

  const { correctedRh, tempC, takenAt } = latest;
  const isStale = isReadingStale(latest, readingTask, now);
  return {
    correctedRh,
    temperature: formatTemperature(tempC),
    age: formatAge(takenAt, now),
    status: RANGE_STATUSES[isStale ? "stale" : getRangeStatus(correctedRh, humidor)],
  };
}
