import type { HumidifierType, Humidor, SeasoningStep } from "@/domain/records";
import { DISH_STEP_MIN_DAY, DISH_STEP_TARGET_RH, STABLE_DAYS } from "@/domain/seasoning/progress";
import { STEPS } from "@/domain/seasoning/transitions";
import { SOAK_ALARM_MINUTES, SOAK_WARNING_MINUTES } from "@/domain/soak";
import { formatRange } from "@/utils/plainText";

interface StepFigure {
  value: string;
  unit?: string;
}

interface StepText {
  title: string;
  shortTitle: string;
  instruction: string;
  target: StepFigure;
  duration: StepFigure;
  /** Shown once the step is met. */
  metMessage?: string;
}

const SOAK_MINUTES = [SOAK_WARNING_MINUTES, SOAK_ALARM_MINUTES];
const QUICK_STEP = { target: { value: "In place" }, duration: { value: "5", unit: "min" } };

const HUMIDIFIER_STEPS: Record<HumidifierType, StepText> = {
  soaked: {
    title: "Soak the humidifier",
    shortTitle: "Soak the humidifier",
    instruction: `Soak it in distilled water for ${SOAK_MINUTES.join(" to ")} minutes; longer risks bursting it. Let it drain, dry its outside and put it in the box.`,
    target: { value: "Soaked" },
    duration: { value: SOAK_MINUTES.join("–"), unit: "min" },
    metMessage: "The humidifier is soaked.",
  },
  packs: {
    ...QUICK_STEP,
    title: "Put in your storage packs",
    shortTitle: "Put the packs in",
    instruction: "Unwrap the packs and lay them in the box, dry and clear of the dish.",
    metMessage: "The packs are in.",
  },
  beads: {
    ...QUICK_STEP,
    title: "Put in the beads or gel",
    shortTitle: "Put in the beads or gel",
    instruction: "Top them up as their maker says, and put them in the box.",
    metMessage: "The beads or gel are in.",
  },
  electronic: {
    ...QUICK_STEP,
    title: "Fill and start the unit",
    shortTitle: "Start the unit",
    instruction:
      "Fill the reservoir with distilled water, and set the unit to the middle of your range.",
    metMessage: "The unit is running.",
  },
};

export const STEP_STATE_LABELS = {
  completed: "Completed",
  skipped: "Skipped",
  current: "Current",
  upcoming: "Upcoming",
};

/** The last step of seasoning with packs. */
export const PACK_SWAP_TITLES: Record<HumidifierType, string> = {
  soaked: "Swap to your soaked humidifier",
  packs: "Swap to your storage packs",
  beads: "Swap to your beads or gel",
  electronic: "Swap to your electronic unit",
};

export function getStepText(step: SeasoningStep, humidor: Humidor): StepText {
  const rangeTarget = { value: formatRange(humidor), unit: "%" };
  switch (step) {
    case STEPS.wipe:
      return {
        title: "Wipe the interior with distilled water",
        shortTitle: "Wipe the interior",
        instruction:
          "Use a barely damp cloth, until the wood is just damp to the touch, then leave the lid closed. " +
          "Some makers forbid wiping, because wood can warp. If yours does, skip this step.",
        target: { value: "Damp", unit: "wood" },
        duration: { value: "1", unit: "day" },
        metMessage: "The wood has rested for a day.",
      };
    case STEPS.dish:
      return {
        title: "Place a dish of distilled water inside",
        shortTitle: "Place a dish of water",
        instruction:
          "Stand the dish in the empty box, keep the water off the wood and close the lid. Take a reading once a day.",
        target: { value: `≥ ${DISH_STEP_TARGET_RH}`, unit: "%" },
        duration: { value: `${DISH_STEP_MIN_DAY}–7`, unit: "days" },
        metMessage: `The humidity has reached ${DISH_STEP_TARGET_RH}%.`,
      };
    case STEPS.humidifier:
      return HUMIDIFIER_STEPS[humidor.humidifierType];
    case STEPS.stabilize:
      return {
        title: "Measure daily until stable",
        shortTitle: "Measure daily",
        instruction: `Take a reading once a day, until the humidity has stayed within your range for ${STABLE_DAYS} days. The guide tells you if anything should come out.`,
        target: rangeTarget,
        duration: { value: `${STABLE_DAYS}+`, unit: "days" },
        metMessage: `The humidity has stayed in range for ${STABLE_DAYS} days.`,
      };
    case STEPS.finish:
      return {
        title: "Remove the dish",
        shortTitle: "Remove the dish",
        instruction:
          "The dish comes out once the box is humid enough. The cigars go in when it reads within your range.",
        target: rangeTarget,
        duration: { value: "1", unit: "min" },
      };
  }
}
