import type { HumidifierType, TaskKind } from "@/domain/records";
import type { IconName } from "@/styles/icons";

const TASK_ICONS: Record<TaskKind, IconName> = {
  reading: "speedometer",
  humidifier: "water",
  cleaning: "sparkles",
  hygrometerCheck: "flask",
  custom: "bookmark",
};

/** Takes a care history entry, or a task's kind with its humidor's equipment. */
export function getCareIcon(care: { kind: TaskKind; humidifierType: HumidifierType }): IconName {
  const isPackCheck = care.kind === "humidifier" && care.humidifierType === "packs";
  return isPackCheck ? "swap-vertical" : TASK_ICONS[care.kind];
}
