import type { HumidifierType, ReminderTask, TaskKind } from "@/domain/records";

export const UNNEEDED_REFILL_TITLE = "No refill needed yet";

const REFILL_TITLES: Record<HumidifierType, string> = {
  soaked: "Refill the humidifier",
  packs: "Check the packs",
  beads: "Top up the beads or gel",
  electronic: "Refill the reservoir",
};
const OTHER_TITLES = {
  reading: "Take a reading",
  cleaning: "Clean the humidor",
  hygrometerCheck: "Check the hygrometer",
};

export function getBuiltInTitle(
  kind: Exclude<TaskKind, "custom">,
  humidifierType: HumidifierType,
): string {
  return kind === "humidifier" ? REFILL_TITLES[humidifierType] : OTHER_TITLES[kind];
}

/** A built-in task's stored `title` is never shown, because the equipment can change. */
export function getTaskTitle(task: ReminderTask, humidifierType: HumidifierType): string {
  return task.kind === "custom" ? task.title : getBuiltInTitle(task.kind, humidifierType);
}

export function getReadingGroupTitle(humidorCount: number): string {
  return humidorCount === 2 ? "Read both humidors" : `Read all ${humidorCount} humidors`;
}
