import type { Duration } from "date-fns";

import { syncNotifications } from "@/store/notifications/thunks";
import { startSoak, stopSoak } from "@/store/soak/thunks";
import { HUMIDOR_ID } from "@/test/support/builders";
import type { TestStore } from "@/test/support/startStore";

export function listPending(app: TestStore, targetType: string) {
  return app.notifications.getScheduled().filter(({ target }) => target.type === targetType);
}

export function enterForeground(app: TestStore) {
  return app.dispatchThunk(syncNotifications({ rescheduleAll: true }));
}

/** Advances the clock by `duration`, and returns the notifications that fire meanwhile. */
export function collectDeliveries(app: TestStore, duration: Duration) {
  const pending = app.notifications.getScheduled();
  app.clock.advanceTime(duration);
  return pending.filter(({ fireAt }) => fireAt <= app.clock.getNow().toISOString());
}

export async function runSoak(app: TestStore, duration: Duration) {
  await app.dispatchThunk(startSoak(HUMIDOR_ID));
  app.clock.advanceTime(duration);
  return app.dispatchThunk(stopSoak(HUMIDOR_ID));
}
