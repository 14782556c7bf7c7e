import { assessHumidor, type Assessment } from "@/domain/guidance/assessment";
import type { HumidorOverview } from "@/domain/records";
import { selectTasks } from "@/store/tasks/selectors";

import { useCurrentTime } from "./useCurrentTime";
import { useAppSelector } from "./useStore";

export function useAssessment(overview: HumidorOverview): Assessment {
  return assessHumidor(overview, useAppSelector(selectTasks), useCurrentTime());
}
