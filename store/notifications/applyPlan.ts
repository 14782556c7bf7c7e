import { shallowEqual } from "react-redux";

import type { NotificationPlan } from "@/domain/reminders/notificationPlan";
import { getFingerprint, type PlannedNotification } from "@/domain/reminders/notifications";
import type { Clock, Services } from "@/services/types";

/** A nearer trigger may be in the past on arrival: Android drops it and iOS rejects it. */
const MIN_LEAD_TIME_MS = 2000;

type PlanServices = Pick<Services, "notifications" | "clock">;

export interface PlanResult {
  /** Each pending request, by the id of its planned notification. */
  requests: Map<string, { id: string; fireAt: string }>;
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
  const result: PlanResult = { requests: new Map(), errors: [] };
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
    const { id, fireAt } = notification;
    if (keptIds.has(id)) result.requests.set(id, { id, fireAt });
    if (!shouldSchedule(notification)) continue;
    try {
      result.requests.set(id, {
        id: await notifications.scheduleNotification(notification),
        fireAt,
      });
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
