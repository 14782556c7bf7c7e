import { needsCalibration } from "@/domain/calibration";
import type { HumidorOverview, ReminderTask } from "@/domain/records";

export interface SetupItem {
  name: "calibration" | "seasoning" | "reading" | "reminders";
  isDone: boolean;
}

/** Returns null once the checklist is complete or dismissed. */
export function getSetupChecklist(
  { humidor, seasoning, recentReadings }: HumidorOverview,
  tasks: ReminderTask[],
): SetupItem[] | null {
  const items: SetupItem[] = [
    { name: "calibration", isDone: !needsCalibration(humidor) },
    { name: "seasoning", isDone: seasoning.state === "done" },
    { name: "reading", isDone: recentReadings.length > 0 },
    {
      name: "reminders",
      isDone: tasks.some((task) => task.humidorId === humidor.id && task.enabled),
    },
  ];
  return humidor.setupDismissed || items.every((item) => item.isDone) ? null : items;
}
