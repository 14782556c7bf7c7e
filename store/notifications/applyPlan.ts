import type { NotificationPlan } from "@/domain/notificationPlan";
import { getFingerprint, type PlannedNotification } from "@/domain/notifications";
import type { Clock, NotificationService } from "@/services/types";

/** A nearer trigger may be in the past on arrival: Android drops it and iOS rejects it. */
const MIN_LEAD_TIME_MS = 2000;

export interface PlanResult {
  /** The identifier of each pending request, by the id of its planned notification. */
  requestIds: Map<string, string>;
  errors: unknown[];
}

/** Makes the pending requests equal `plan`. A failed request does not stop the others. */
export async function applyPlan(
  { notifications, clock }: { notifications: NotificationService; clock: Clock },
  plan: NotificationPlan,
  rescheduleAll: boolean,
): Promise<PlanResult> {
  const result: PlanResult = { requestIds: new Map(), errors: [] };
  const recordError = (error: unknown) => result.errors.push(error);

  const validFingerprints = new Set([...plan.upcoming, ...plan.elapsed].map(getFingerprint));
  const keptIds = new Set<string>();
  for (const { id, fingerprint } of await notifications.listPending()) {
    if (validFingerprints.has(fingerprint)) keptIds.add(id);
    else await notifications.cancelNotification(id).catch(recordError);
  }

  function shouldSchedule({ id, fireAt }: PlannedNotification): boolean {
    const leadTimeMs = Date.parse(fireAt) - clock.getNow().getTime();
    return leadTimeMs >= MIN_LEAD_TIME_MS && (rescheduleAll || !keptIds.has(id));
  }

  for (const notification of plan.upcoming) {
    if (keptIds.has(notification.id)) result.requestIds.set(notification.id, notification.id);
    if (!shouldSchedule(notification)) continue;
    try {
      result.requestIds.set(
        notification.id,
        await notifications.scheduleNotification(notification),
      );
    } catch (error) {
      recordError(error);
    }
  }
  return result;
}
