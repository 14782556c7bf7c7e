import { detectTemperatureHint, type TemperatureHint } from "@/domain/readings/trends";

import type { Assessment } from "./assessment";
import type { CareContext } from "./context";
import type { Finding, FindingType } from "./findings";

/** What the sheet shows after a reading is saved. */
export interface ReadingHints {
  context: CareContext;
  temperatureHint: TemperatureHint | null;
  /** The stall or the falling trend, after any higher-priority finding about the reading. */
  findings: Finding[];
}

export const TREND_TYPES: FindingType[] = ["stalled", "falling"];
const SHOWN_TYPES: FindingType[] = ["suspectReading", "mouldRisk", "tooWarm", ...TREND_TYPES];

/** Returns null when no hint fires, or when the saved reading is not the current one. */
export function getReadingHints(
  { context, findings }: Assessment,
  savedReadingId: string,
): ReadingHints | null {
  if (context.currentReading?.id !== savedReadingId) return null;

  const temperatureHint = detectTemperatureHint(context.readings);
  if (!temperatureHint && !findings.some(({ type }) => TREND_TYPES.includes(type))) return null;
  return {
    context,
    temperatureHint,
    findings: findings.filter(({ type }) => SHOWN_TYPES.includes(type)),
  };
}
