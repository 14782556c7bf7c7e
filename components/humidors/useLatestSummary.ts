import { RANGE_STATUSES } from "@/components/ui/rangeStatus";
import type { Status } from "@/components/ui/StatusBadge";
import { useFormatters } from "@/context/FormattersContext";
import type { CareContext, ReadingValidity } from "@/domain/guidance/context";
import { getRangeStatus, listPastReadings } from "@/domain/readings/history";

export interface LatestSummary {
  correctedRh: number;
  temperature: string | null;
  age: string;
  status: Status;
}

const INVALID_STATUSES: Record<Exclude<ReadingValidity, "current">, Status> = {
  missing: { tone: "neutral", icon: "leaf", label: "Not rated" },
  stale: { tone: "neutral", icon: "time", label: "Old reading" },
  offsetChanged: { tone: "neutral", icon: "flask", label: "Old offset" },
  hygrometerChanged: { tone: "neutral", icon: "time", label: "Old reading" },
};

/** Describes a humidor's latest reading. Returns null when it has none. */
export function useLatestSummary({
  humidor,
  recentReadings,
  validity,
  now,
}: CareContext): LatestSummary | null {
  const { formatAge, formatTemperature } = useFormatters();
  const latest = listPastReadings(recentReadings, now).at(-1);
  if (!latest) return null;

  const { correctedRh, tempC, takenAt } = latest;
  return {
    correctedRh,
    temperature: formatTemperature(tempC),
    age: formatAge(takenAt, now),
    status:
      validity === "current"
        ? RANGE_STATUSES[getRangeStatus(correctedRh, humidor)]
        : INVALID_STATUSES[validity],
  };
}
