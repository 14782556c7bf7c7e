import { needsCalibration } from "@/domain/calibration";
import type { HumidorOverview, ReminderTask } from "@/domain/records";

export interface SetupItem {
  name: "calibration" | "seasoning" | "reading" | "reminders";
  isDone: boolean;
}

/** Returns no items once the checklist is dismissed. Only a wooden box needs seasoning. */
export function getSetupChecklist(
  { humidor, seasoning, recentReadings }: HumidorOverview,
  tasks: ReminderTask[],
): SetupItem[] {
  if (humidor.setupDismissed) return [];

  const items: SetupItem[] = [
    { name: "calibration", isDone: !needsCalibration(humidor) },
    { name: "seasoning", isDone: seasoning.state === "done" || seasoning.isRepeat },
    { name: "reading", isDone: recentReadings.length > 0 },
    {
      name: "reminders",
      isDone: tasks.some((task) => task.humidorId === humidor.id && task.enabled),
    },
  ];
  return items.filter(({ name }) => name !== "seasoning" || humidor.boxType === "wood");
}
