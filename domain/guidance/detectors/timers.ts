import { getSaltTestEnd, isSaltTestReady, needsCalibration } from "@/domain/calibration";
import { getElapsedHours } from "@/domain/dates";
import type { CareContext } from "@/domain/guidance/context";
import type { Finding } from "@/domain/guidance/findings";

/** From this duration on, a running timer counts as expired. */
const MAX_SOAK_HOURS = 1;

export function detectSoak({ openSoak, now }: CareContext): Finding | null {
  if (!openSoak || getElapsedHours(openSoak.startedAt, now.toISOString()) >= MAX_SOAK_HOURS)
    return null;
  return { type: "soaking", evidence: { startedAt: openSoak.startedAt }, remedy: "watchSoak" };
}

export function detectExpiredSoak(context: CareContext): Finding | null {
  if (!context.openSoak || detectSoak(context)) return null;
  return {
    type: "timerRunning",
    evidence: { startedAt: context.openSoak.startedAt },
    remedy: "stopTimer",
  };
}

export function detectHygrometerTest({ humidor, now }: CareContext): Finding | null {
  if (isSaltTestReady(humidor.saltTestStartedAt, now)) {
    return { type: "saltTestReady", evidence: null, remedy: "enterSaltTestResult" };
  }
  if (humidor.saltTestStartedAt) {
    const endsAt = getSaltTestEnd(humidor.saltTestStartedAt);
    return { type: "saltTestRunning", evidence: { endsAt }, remedy: "waitForSaltTest" };
  }
  return needsCalibration(humidor)
    ? { type: "untestedHygrometer", evidence: null, remedy: "testHygrometer" }
    : null;
}
