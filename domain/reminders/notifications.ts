import { z } from "zod/v3";

export const notificationTargetSchema = z.discriminatedUnion("type", [
  /** `cycleStartedAt` identifies one occurrence of the task, so a repeated "Done" is ignored. */
  z.object({ type: z.literal("task"), taskId: z.string(), cycleStartedAt: z.string() }),
  z.object({ type: z.literal("soak"), humidorId: z.string() }),
  z.object({ type: z.literal("saltTest"), humidorId: z.string() }),
  z.object({ type: z.literal("seasoning"), humidorId: z.string() }),
  z.object({ type: z.literal("overdueSummary") }),
]);

/** The record that a notification refers to. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** The action buttons of each notification category. */
export const CATEGORY_ACTIONS = { task: ["done", "later"], unneededRefill: ["later"] } as const;
export const ACTION_LABELS = { done: "Done", later: "Later" };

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
  category?: keyof typeof CATEGORY_ACTIONS;
}

/** Returns a string that differs whenever the time, text or target of `notification` does. */
export function getFingerprint(notification: PlannedNotification): string {
  return JSON.stringify(notification);
}
