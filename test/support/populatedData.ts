import type { AppData } from "@/domain/records";

import {
  buildAppData,
  buildCalibration,
  buildCompletion,
  buildHumidor,
  buildReading,
  buildSeasoning,
  buildSoakSession,
  buildTask,
} from "./builders";
import { getTimestamp } from "./fakeClock";

/** One humidor with records in every table, two enabled tasks and both timers running. */
export function buildPopulatedData(): AppData {
  const createdAt = getTimestamp({ days: -3 });
  const completedAt = getTimestamp({ days: -1 });
  return buildAppData({
    settings: { tempUnit: "F", notificationsAsked: true, themeMode: "dark" },
    humidors: [
      buildHumidor({
        note: "On the study shelf",
        offset: 3,
        offsetCalibratedAt: createdAt,
        saltTestStartedAt: getTimestamp({ hours: -1 }),
        createdAt,
      }),
    ],
    readings: [
      buildReading({ rawRh: 62, offsetApplied: 3, takenAt: getTimestamp({ days: -2 }) }),
      buildReading({ tempC: 20.5, duringSeasoning: true, takenAt: getTimestamp({ days: -1 }) }),
    ],
    calibrations: [buildCalibration({ displayedRh: 72, testedAt: createdAt })],
    seasonings: [buildSeasoning({ state: "active", currentStep: 3, stepStartedAt: createdAt })],
    soakSessions: [
      buildSoakSession({ startedAt: createdAt }),
      buildSoakSession({ startedAt: getTimestamp({ minutes: -11 }), stoppedAt: null }),
    ],
    reminderTasks: [
      buildTask({ kind: "reading", createdAt }),
      buildTask({
        id: "custom-task",
        kind: "custom",
        intervalDays: 10,
        lastDoneAt: completedAt,
        createdAt,
      }),
    ],
    taskCompletions: [buildCompletion({ kind: "custom", taskId: "custom-task", completedAt })],
  });
}
