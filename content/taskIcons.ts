import type { TaskKind } from "@/domain/records";
import type { IconName } from "@/styles/icons";

export const TASK_ICONS: Record<TaskKind, IconName> = {
  reading: "speedometer",
  humidifier: "water",
  cleaning: "sparkles",
  hygrometerCheck: "flask",
  custom: "bookmark",
};
