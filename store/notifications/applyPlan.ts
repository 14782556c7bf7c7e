import { shallowEqual } from "react-redux";

import type { NotificationPlan } from "@/domain/reminders/notificationPlan";
import { getFingerprint, type PlannedNotification } from "@/domain/reminders/notifications";
import type { Clock, Services } from "@/services/types";

/** A nearer trigger may be in the past on arrival: Android drops it and iOS rejects it. */
const MIN_LEAD_TIME_MS = 2000;

type PlanServices = Pick<Services, "notifications" | "clock">;

export interface PlanResult {
  /** The identifier of each pending request, by the id of its planned notification. */
  requestIds: Map<string, string>;
  errors: unknown[];
}

function hasLeadTime({ fireAt }: PlannedNotification, clock: Clock): boolean {
  return Date.parse(fireAt) - clock.getNow().getTime() >= MIN_LEAD_TIME_MS;
}

/** Makes the pending requests equal `plan`. A failed request does not stop the others. */
export async function applyPlan(
  { notifications, clock }: PlanServices,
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

  function shouldSchedule(notification: PlannedNotification): boolean {
    return hasLeadTime(notification, clock) && (rescheduleAll || !keptIds.has(notification.id));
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

/**
 * Keeps in the tray only the notifications of `plan` that have fired or are about to. The clock is
 * read for each delivered notification, because one may have fired since `plan` was derived.
 */
export function dismissObsoleteNotifications(
  { notifications, clock }: PlanServices,
  plan: NotificationPlan,
): Promise<void> {
  return notifications.dismissDelivered((deliveredTarget) =>
    [...plan.elapsed, ...plan.upcoming]
      .filter(({ target }) => shallowEqual(target, deliveredTarget))
      .every((notification) => hasLeadTime(notification, clock)),
  );
}
