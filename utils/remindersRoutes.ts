import type { Href } from "expo-router";

import type { ReminderTask } from "@/domain/records";

export const ABSENCE_ROUTE: Href = "/away";

export function getAddCareRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/care", params: { humidorId } };
}

/** The humidor's reminders, with the sheet of `task` open. */
export function getTaskSheetRoute({ id, humidorId }: ReminderTask): Href {
  return { pathname: "/humidors/[humidorId]/reminders", params: { humidorId, taskId: id } };
}
