import type { Href } from "expo-router";

import { type Equipment, usesSoakTimer } from "@/domain/equipment";
import type { ReminderTask } from "@/domain/records";
import type { IconName } from "@/styles/icons";

import {
  getCalibrationRoute,
  getNewReadingRoute,
  getSoakRoute,
  READING_SEQUENCE_ROUTE,
} from "./routes";

export interface TaskLink {
  label: string;
  icon: IconName;
  route: Href;
}

/** Returns the link to the screen on which `task` is carried out, or null when it has none. */
export function getTaskLink(task: ReminderTask, equipment: Equipment): TaskLink | null {
  const { kind, humidorId } = task;
  if (task.isGrouped) return { label: "Start", icon: "play", route: READING_SEQUENCE_ROUTE };
  if (kind === "reading") {
    return { label: "New reading", icon: "speedometer", route: getNewReadingRoute(humidorId) };
  }
  if (kind === "hygrometerCheck") {
    return { label: "Calibration", icon: "flask", route: getCalibrationRoute(humidorId) };
  }
  if (kind === "humidifier" && usesSoakTimer(equipment)) {
    return { label: "Soak timer", icon: "timer", route: getSoakRoute(humidorId) };
  }
  return null;
}
