import type { SeasoningStep, TargetRange } from "@/domain/records";
import { DISH_STEP_TARGET_RH } from "@/domain/seasoning/progress";
import { formatRange } from "@/utils/plainText";

interface StepFigure {
  value: string;
  unit?: string;
}

interface StepText {
  title: string;
  shortTitle: string;
  instruction: string;
  getTarget: (range: TargetRange) => StepFigure;
  duration: StepFigure;
  /** Shown once the step is met. */
  metMessage?: string;
}

function getRangeTarget(range: TargetRange): StepFigure {
  return { value: formatRange(range), unit: "%" };
}

export const SEASONING_STEP_TEXTS: Record<SeasoningStep, StepText> = {
  1: {
    title: "Wipe the interior with distilled water",
    shortTitle: "Wipe the interior",
    instruction:
      "Use a barely damp cloth, until the wood is just damp to the touch, then leave the lid closed. " +
      "Some makers forbid wiping, because wood can warp. If yours does, skip this step.",
    getTarget: () => ({ value: "Damp", unit: "wood" }),
    duration: { value: "1", unit: "day" },
    metMessage: "The wood has rested for a day.",
  },
  2: {
    title: "Place a dish of distilled water inside",
    shortTitle: "Place a dish of water",
    instruction: "Keep the water off the wood and close the lid. Take a reading once a day.",
    getTarget: () => ({ value: `≥ ${DISH_STEP_TARGET_RH}`, unit: "%" }),
    duration: { value: "3–7", unit: "days" },
    metMessage: `The humidity has reached ${DISH_STEP_TARGET_RH}%.`,
  },
  3: {
    title: "Soak the humidifier",
    shortTitle: "Soak the humidifier",
    instruction:
      "Soak it in distilled water for 10 to 15 minutes; longer risks bursting it. " +
      "Let it drain, dry its outside and put it in the box. Never soak a two-way pack.",
    getTarget: () => ({ value: "Soaked" }),
    duration: { value: "10–15", unit: "min" },
    metMessage: "The humidifier is soaked.",
  },
  4: {
    title: "Measure daily until stable",
    shortTitle: "Measure daily",
    instruction:
      "Leave the dish and the humidifier inside. Take a reading once a day, " +
      "until the humidity has stayed within your range for two days.",
    getTarget: getRangeTarget,
    duration: { value: "2+", unit: "days" },
    metMessage: "The humidity has stayed in range for two days.",
  },
  5: {
    title: "Remove the dish",
    shortTitle: "Remove the dish",
    instruction:
      "Take the dish out and leave the humidifier in place. Your humidor is then ready to use.",
    getTarget: getRangeTarget,
    duration: { value: "1", unit: "min" },
  },
};
