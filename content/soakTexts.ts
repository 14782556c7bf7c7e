import type { SoakSession } from "@/domain/records";
import {
  getSoakPhase,
  hasCautionMark,
  SOAK_ALARM_SECONDS,
  SOAK_WARNING_SECONDS,
} from "@/domain/soak";
import type { Tone } from "@/styles/palettes";
import { formatDuration } from "@/utils/plainText";

export const BURST_WARNING = "Soaking longer than 15 minutes risks bursting it.";

export interface SoakDescription {
  tone: Tone;
  label: string;
  advice: string;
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
        advice: `The humidifier is ready in ${formatDuration(SOAK_WARNING_SECONDS - elapsedSeconds)}. ${BURST_WARNING}`,
      };
    case "warning":
      return {
        tone: "warning",
        label: "You can remove it",
        advice: `Take it out within ${formatDuration(SOAK_ALARM_SECONDS - elapsedSeconds)}. ${BURST_WARNING}`,
      };
    case "alarm":
      return {
        tone: "danger",
        label: "Remove now",
        advice: "Take the humidifier out now, let it drain and check it for swelling or cracks.",
      };
  }
}
