import { describeWarning } from "@/components/care/describeWarning";
import { Notice } from "@/components/ui/Notice";
import { useFormatters } from "@/context/FormattersContext";
import { getTrendWarning } from "@/domain/recommendedAction";
import type { HumidorOverview } from "@/domain/records";
import { isStepMet, shouldRemoveDishEarly } from "@/domain/seasoningProgress";
import { useHistory } from "@/hooks/useQuery";

import { SEASONING_STEP_TEXTS } from "./stepTexts";

/** Says how the current step is going, when there is something to say. */
export function StepNotice({ overview, now }: { overview: HumidorOverview; now: Date }) {
  const { humidorId, state, currentStep, stepStartedAt } = overview.seasoning;
  const formatters = useFormatters();
  const soaks = useHistory("soakSessions", { humidorId, since: stepStartedAt }).data ?? [];

  if (state === "paused") {
    return (
      <Notice
        tone="neutral"
        icon="pause-circle"
        title="Seasoning is paused"
        body="Your place is kept. Leave the lid closed, and resume whenever you are ready."
      />
    );
  }
  if (isStepMet(overview, soaks, now)) {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        title="This step is complete"
        body={`${SEASONING_STEP_TEXTS[currentStep].metMessage} Go on when you are ready.`}
      />
    );
  }
  if (shouldRemoveDishEarly(overview)) {
    return (
      <Notice
        tone="warning"
        icon="rainy"
        title="Staying above your range"
        body="Take the dish out early, and keep measuring with the humidifier alone."
      />
    );
  }
  const warning = getTrendWarning(overview);
  return warning && <Notice {...describeWarning(warning, formatters)} />;
}
