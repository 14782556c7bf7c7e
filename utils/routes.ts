import type { Href } from "expo-router";

import type { FirstAidTopic } from "@/domain/advice/links";
import type { ReminderTask } from "@/domain/records";

// Every path of the app. `Href` is generated from app/, so a missing route fails the type check.

export const HOME_ROUTE: Href = "/";
export const REMINDERS_ROUTE: Href = "/reminders";
export const ABSENCE_ROUTE: Href = "/away";
export const ABOUT_ROUTE: Href = "/about";
export const ADD_HUMIDOR_ROUTE: Href = "/humidors/new";
export const NEW_READING_PATHNAME = "/readings/new";

export function getHumidorRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]", params: { humidorId } };
}

export function getEditHumidorRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/edit", params: { humidorId } };
}

export function getCalibrationRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/calibration", params: { humidorId } };
}

export function getSeasoningRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/seasoning", params: { humidorId } };
}

export function getCareHistoryRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/history", params: { humidorId } };
}

export function getHumidorRemindersRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/reminders", params: { humidorId } };
}

/** Without `humidorId`, the screen preselects a humidor. So do the next two. */
export function getNewReadingRoute(humidorId?: string): Href {
  return { pathname: NEW_READING_PATHNAME, params: { humidorId } };
}

export function getSoakRoute(humidorId?: string): Href {
  return { pathname: "/soak", params: { humidorId } };
}

export function getAddTaskRoute(humidorId?: string): Href {
  return { pathname: "/tasks/new", params: { humidorId } };
}

/** The reading forms of all humidors, one after another. */
export const READING_SEQUENCE_ROUTE: Href = "/readings/all";

/** The reading form that returns to the seasoning guide. */
export function getSeasoningReadingRoute(humidorId: string): Href {
  return { pathname: "/readings/seasoning", params: { humidorId } };
}

export function getEditReadingRoute(readingId: string): Href {
  return { pathname: "/readings/[readingId]", params: { readingId } };
}

export function getEditTaskRoute(taskId: string): Href {
  return { pathname: "/tasks/[taskId]", params: { taskId } };
}

export function getAdviceEntryRoute(entryId: string, humidorId?: string): Href {
  return { pathname: "/advice/[entryId]", params: { entryId, humidorId } };
}

/** Links on the screen lead to the humidor `humidorId`. The same holds for the next one. */
export function getFirstAidRoute(humidorId?: string): Href {
  return { pathname: "/first-aid", params: { humidorId } };
}

export function getFirstAidTopicRoute(topic: FirstAidTopic, humidorId?: string): Href {
  return { pathname: "/first-aid/[topic]", params: { topic, humidorId } };
}

export function getAddCareRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/care", params: { humidorId } };
}

/** The humidor's reminders, with the sheet of `task` open. */
export function getTaskSheetRoute({ id, humidorId }: ReminderTask): Href {
  return { pathname: "/humidors/[humidorId]/reminders", params: { humidorId, taskId: id } };
}

export function getImportRoute(humidorId: string): Href {
  return { pathname: "/humidors/[humidorId]/import", params: { humidorId } };
}
