import { millisecondsInSecond } from "date-fns/constants";

import { getGuidance, type Guidance } from "@/content/guidance/guidance";
import { useFormatters } from "@/context/FormattersContext";
import type { CareContext } from "@/domain/guidance/context";
import type { Finding } from "@/domain/guidance/findings";
import { useClockTick } from "@/hooks/useCurrentTime";

/** Describes `finding`. A running soak's time advances each second. */
export function useGuidance(finding: Finding, context: CareContext): Guidance {
  const isTicking = finding.type === "soaking";
  const tickTime = useClockTick(isTicking ? millisecondsInSecond : null);
  return getGuidance(finding, isTicking ? { ...context, now: tickTime } : context, useFormatters());
}
