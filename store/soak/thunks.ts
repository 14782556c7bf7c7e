import type { SoakSession } from "@/domain/records";
import { getElapsedSeconds, isFullSoak } from "@/domain/soak";

import type { AppThunk } from "../createStore";
import { recordSoakRefill } from "../tasks/completions";
import { type WriteContext, writeHumidor } from "../writeHumidor";

async function openSoakSession({ transaction, humidorId, now, createId }: WriteContext) {
  if (await transaction.findOpenSoak(humidorId)) return;
  await transaction.saveRecords("soakSessions", [
    { id: createId(), humidorId, startedAt: now.toISOString(), stoppedAt: null, durationSec: null },
  ]);
}

/** Does nothing while the humidor's timer is already running. */
export function startSoak(humidorId: string): AppThunk {
  return writeHumidor(humidorId, openSoakSession, { needsNotificationPermission: true });
}

/** Resolves to the stopped session, or to null when no timer was running. */
export function stopSoak(humidorId: string): AppThunk<SoakSession | null> {
  return writeHumidor(humidorId, async (context) => {
    const { transaction, now } = context;
    const openSoak = await transaction.findOpenSoak(humidorId);
    if (!openSoak) return null;

    const stoppedAt = now.toISOString();
    const soak = {
      ...openSoak,
      stoppedAt,
      durationSec: getElapsedSeconds(openSoak.startedAt, now),
    };
    await transaction.saveRecords("soakSessions", [soak]);
    if (isFullSoak(soak)) await recordSoakRefill(context, soak);
    return soak;
  });
}

/** Ends the running timer without a record. */
export function discardSoak(humidorId: string): AppThunk {
  return writeHumidor(humidorId, async ({ transaction }) => {
    const openSoak = await transaction.findOpenSoak(humidorId);
    if (openSoak) await transaction.deleteRecord("soakSessions", openSoak.id);
  });
}
