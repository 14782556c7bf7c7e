import { secondsInMinute } from "date-fns/constants";

import type { SoakSession } from "@/domain/records";
import {
  getSoakPhase,
  hasCautionMark,
  SOAK_ALARM_MINUTES,
  SOAK_ALARM_SECONDS,
  SOAK_WARNING_SECONDS,
} from "@/domain/soak";
import type { Tone } from "@/styles/palettes";
import { formatDuration, splitElapsedTime } from "@/utils/plainText";

export const BURST_WARNING = `Soaking longer than ${SOAK_ALARM_MINUTES} minutes risks bursting it.`;

export interface SoakDescription {
  tone: Tone;
  label: string;
  advice: string;
}

/** Returns the duration in its largest whole unit. A soak with a caution mark never shows the limit. */
export function splitSoakDuration(soak: SoakSession): { value: number; unit: string } {
  const seconds = soak.durationSec ?? 0;
  if (seconds < secondsInMinute) return { value: seconds, unit: "s" };
  return splitElapsedTime(
    hasCautionMark(soak) ? Math.max(seconds, SOAK_ALARM_SECONDS + secondsInMinute) : seconds,
  );
}

/** "12 min". */
export function formatSoakDuration(soak: SoakSession): string {
  const { value, unit } = splitSoakDuration(soak);
  return `${value} ${unit}`;
}

export function describeFinishedSoak(soak: SoakSession): SoakDescription {
  const advice = "Let the humidifier drain, dry its outside and put it in the box.";
  return hasCautionMark(soak)
    ? {
        tone: "danger",
        label: "Soaked too long",
        advice: `Check for swelling or cracks first. ${advice}`,
      }
    : { tone: "success", label: "Refill recorded", advice };
}

export function describeSoak(elapsedSeconds: number): SoakDescription {
  switch (getSoakPhase(elapsedSeconds)) {
    case "soaking":
      return {
        tone: "primary",
        label: "Leave it in the water",
        advice: `The humidifier is ready in ${formatDuration(SOAK_WARNING_SECONDS - elapsedSeconds)} min. ${BURST_WARNING}`,
      };
    case "warning":
      return {
        tone: "warning",
        label: "You can remove it",
        advice: `Take it out within ${formatDuration(SOAK_ALARM_SECONDS - elapsedSeconds)} min. ${BURST_WARNING}`,
      };
    case "alarm":
      return {
        tone: "danger",
        label: "Remove now",
        advice: "Take the humidifier out now, let it drain and check it for swelling or cracks.",
      };
  }
}
