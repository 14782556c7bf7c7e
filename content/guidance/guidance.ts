import type { CareContext } from "@/domain/guidance/context";
import type { Finding, FindingType } from "@/domain/guidance/findings";
import { getRangeDistance } from "@/domain/readings/history";
import { detectTemperatureHint } from "@/domain/readings/trends";
import { isSeasoningInProgress } from "@/domain/seasoning/transitions";
import type { Formatters } from "@/utils/localeFormatters";

import { describeFinding, describeTemperatureHint, type FindingText } from "./findingTexts";
import { describeRemedy } from "./remedies";
import type { RemedyText } from "./remedyText";

const MAX_STEP_COUNT = 3;
/** From this distance outside the range on, an untested hygrometer is a likely cause. */
const MIN_SUSPECT_DISTANCE = 5;
const HYGROMETER_STEP = "Test the hygrometer with salt: it may be several points off.";
const RANGE_FINDING_TYPES: FindingType[] = [
  "mouldRisk",
  "tooHumid",
  "falling",
  "slowlyDrying",
  "dropped",
  "tooDry",
];

export type Guidance = Omit<FindingText, "firstCheck"> & RemedyText;

function isHygrometerSuspect({ type }: Finding, { humidor, currentReading }: CareContext): boolean {
  return (
    RANGE_FINDING_TYPES.includes(type) &&
    humidor.offsetCalibratedAt === null &&
    humidor.saltTestStartedAt === null &&
    currentReading !== null &&
    getRangeDistance(currentReading.correctedRh, humidor) >= MIN_SUSPECT_DISTANCE
  );
}

/** Returns the texts, steps and links of `finding`. */
export function getGuidance(
  finding: Finding,
  context: CareContext,
  formatters: Formatters,
): Guidance {
  const { firstCheck, ...findingText } = describeFinding(finding, context, formatters);
  const guidance: Guidance = { ...findingText, ...describeRemedy(finding.remedy, context) };
  const temperatureHint =
    finding.remedy === "measureWhenSettled" && detectTemperatureHint(context.readings);

  if (temperatureHint) {
    guidance.evidence += ` The last reading is ${describeTemperatureHint(temperatureHint, formatters)}`;
  } else if (firstCheck && !isSeasoningInProgress(context.seasoning)) {
    guidance.summary = firstCheck.summary;
    guidance.steps = [firstCheck.step, ...guidance.steps].slice(0, MAX_STEP_COUNT);
    // `action` becomes a link, so that `FindingRow` shows the steps instead of navigating.
    guidance.links = [...(guidance.action ? [guidance.action] : []), ...(guidance.links ?? [])];
    guidance.action = undefined;
  }
  if (isHygrometerSuspect(finding, context)) {
    guidance.steps = [...guidance.steps.slice(0, MAX_STEP_COUNT - 1), HYGROMETER_STEP];
  }
  return guidance;
}
