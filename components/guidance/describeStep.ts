import { SEASONING_STEP_TEXTS } from "@/content/seasoningSteps";
import type { SeasoningStep } from "@/domain/records";
import type { StepProgress } from "@/domain/seasoning/progress";

import type { ActionDescription } from "./describeWarning";

export function describeStep(step: SeasoningStep, progress: StepProgress): ActionDescription {
  const { title, shortTitle, metMessage } = SEASONING_STEP_TEXTS[step];
  switch (progress) {
    case "inProgress":
      return {
        tone: "primary",
        icon: "leaf",
        headline: "Seasoning",
        summary: `${shortTitle}.`,
        title: `Seasoning, step ${step} of 5`,
        body: `${title}.`,
      };
    case "paused":
      return {
        tone: "neutral",
        icon: "pause-circle",
        headline: "Seasoning paused",
        summary: "Carry on any time.",
        title: "Seasoning is paused",
        body: "Your place is kept. Leave the lid closed, and resume whenever you are ready.",
      };
    case "met":
      return {
        tone: "success",
        icon: "checkmark-circle",
        headline: "Seasoning",
        summary: `Ready for step ${step + 1}.`,
        title: `Step ${step} is complete`,
        body: `${metMessage} Go on when you are ready.`,
      };
    case "tooHumid":
      return {
        tone: "warning",
        icon: "rainy",
        headline: "Seasoning",
        summary: "Take the dish out early.",
        title: "Staying above your range",
        body: "Take the dish out early, and keep measuring with the humidifier alone.",
      };
  }
}
