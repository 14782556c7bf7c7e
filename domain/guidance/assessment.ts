import { detectDryness } from "@/domain/guidance/detectors/dryness";
import {
  detectHighHumidity,
  detectHighTemperature,
  detectMouldRisk,
  detectRise,
} from "@/domain/guidance/detectors/excess";
import {
  detectInvalidReading,
  detectSuspectReading,
} from "@/domain/guidance/detectors/readingValidity";
import { detectRecovery } from "@/domain/guidance/detectors/recovery";
import {
  detectPackSeasoning,
  detectPausedSeasoning,
  detectSeasoningStep,
  detectStall,
  detectStepOnTarget,
} from "@/domain/guidance/detectors/seasoning";
import {
  detectExpiredSoak,
  detectHygrometerTest,
  detectSoak,
} from "@/domain/guidance/detectors/timers";
import type { HumidorOverview, ReminderTask } from "@/domain/records";

import { type CareContext, createCareContext } from "./context";
import type { Finding, FindingType, Remedy } from "./findings";

/** Most urgent first. */
const DETECTORS: ((context: CareContext) => Finding | null)[] = [
  detectSoak,
  detectPackSeasoning,
  detectInvalidReading,
  detectSuspectReading,
  detectMouldRisk,
  detectHighTemperature,
  detectStall,
  detectStepOnTarget,
  detectDryness,
  detectSeasoningStep,
  detectHighHumidity,
  detectRise,
  detectRecovery,
  detectHygrometerTest,
  detectPausedSeasoning,
  detectExpiredSoak,
];

/** The remedies that require no user action today. */
const PASSIVE_REMEDIES: Remedy[] = ["none", "keepLidClosed", "waitForSaltTest", "resumeSeasoning"];

/** In ascending order of risk. */
const RISK_TYPES: FindingType[] = [
  "slowlyDrying",
  "dropped",
  "falling",
  "tooHumid",
  "tooDry",
  "tooWarm",
  "mouldRisk",
  "soaking",
];

export interface Assessment {
  context: CareContext;
  /** Most urgent first, each with a different remedy. */
  findings: [Finding, ...Finding[]];
}

/** The one source of the app's advice: every screen and notification reads this result. */
export function assessHumidor(
  overview: HumidorOverview,
  tasks: ReminderTask[],
  now: Date,
): Assessment {
  const context = createCareContext(overview, tasks, now);
  const [first, ...others] = DETECTORS.flatMap(
    (detectFinding) => detectFinding(context) ?? [],
  ).filter(
    (finding, index, findings) =>
      findings.findIndex(({ remedy }) => remedy === finding.remedy) === index,
  );
  if (first) return { context, findings: [first, ...others] };

  const type = context.readings.length > 1 ? "steady" : "inRange";
  return { context, findings: [{ type, evidence: null, remedy: "none" }] };
}

export function hasFinding({ findings }: Assessment, type: FindingType): boolean {
  return findings.some((finding) => finding.type === type);
}

/** While the owner `isAway`, a stale reading is expected. */
export function needsAttention({ findings }: Assessment, isAway: boolean): boolean {
  return findings
    .filter(({ type }) => type !== "untestedHygrometer" && !(isAway && type === "staleReading"))
    .some(({ remedy }) => !PASSIVE_REMEDIES.includes(remedy));
}

/** Sorts the humidors whose contents are at risk before those that only need a reading or a step. */
export function compareUrgency(first: Assessment, second: Assessment): number {
  const getRank = (assessment: Assessment) =>
    RISK_TYPES.findLastIndex((type) => hasFinding(assessment, type));
  return getRank(second) - getRank(first);
}
