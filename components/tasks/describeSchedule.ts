import type { ReminderTask } from "@/domain/records";
import { type Formatters, parseTimeOfDay } from "@/utils/localeFormatters";
import { formatInterval } from "@/utils/plainText";

/** "Every 7 days at 18:00". */
export function describeSchedule(task: ReminderTask, { formatTime }: Formatters): string {
  return `Every ${formatInterval(task.intervalDays)} at ${formatTime(parseTimeOfDay(task.timeOfDay))}`;
}
