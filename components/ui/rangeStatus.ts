import type { RangeStatus } from "@/domain/readings/history";

import type { Status } from "./StatusBadge";

export const RANGE_STATUSES: Record<RangeStatus, Status> = {
  inRange: { tone: "success", icon: "checkmark-circle", label: "In range" },
  below: { tone: "warning", icon: "arrow-down-circle", label: "Below range" },
  above: { tone: "warning", icon: "arrow-up-circle", label: "Above range" },
};
