import { z } from "zod/v3";

export const notificationTargetSchema = z.discriminatedUnion("type", [
  /** `cycleStartedAt` identifies one occurrence of the task, so a repeated "Done" is ignored. */
  z.object({ type: z.literal("task"), taskId: z.string(), cycleStartedAt: z.string() }),
  z.object({ type: z.literal("soak"), humidorId: z.string() }),
  z.object({ type: z.literal("saltTest"), humidorId: z.string() }),
  z.object({ type: z.literal("overdueSummary") }),
]);

/** The record that a notification refers to. Only a task target has a "Done" action. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface PlannedNotification {
  /** Derived from record ids. Scheduling an id again replaces its pending request. */
  id: string;
  /** A reminder follows local wall time where the platform allows; a timer is an instant. */
  channel: "reminders" | "timers";
  /** ISO timestamp. */
  fireAt: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Returns a string that differs whenever the time, text or target of `notification` does. */
export function getFingerprint(notification: PlannedNotification): string {
  return JSON.stringify(notification);
}
