import type { IconName } from "@/components/ui/Icon";
import type { TaskKind } from "@/domain/records";

export const TASK_ICONS: Record<TaskKind, IconName> = {
  reading: "speedometer",
  humidifier: "water",
  cleaning: "sparkles",
  hygrometerCheck: "flask",
  custom: "bookmark",
};
