import type { ReminderTask, Tables } from "@/domain/records";

/** Returns the time of the latest record up to `until` that completes `task`, without the app's code. */
export function findLatestRecordTime(
  { readings, taskCompletions }: Pick<Tables, "readings" | "taskCompletions">,
  { id, humidorId, kind }: ReminderTask,
  until = "9999",
): string | undefined {
  const records =
    kind === "reading"
      ? readings
      : taskCompletions.filter((entry) =>
          kind === "custom" ? entry.taskId === id : entry.kind === kind,
        );
  return records
    .filter((record) => record.humidorId === humidorId)
    .map((record) => ("takenAt" in record ? record.takenAt : record.completedAt))
    .filter((time) => time <= until)
    .sort()
    .at(-1);
}
