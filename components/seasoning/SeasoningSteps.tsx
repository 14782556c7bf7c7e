import { router } from "expo-router";

import { RefillButton } from "@/components/guidance/RefillButton";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { RANGE_STATUSES } from "@/components/ui/rangeStatus";
import type { Status } from "@/components/ui/StatusBadge";
import { HUMIDIFIER_TEXTS } from "@/content/equipment";
import { CIGAR_STORAGE_ADVICE } from "@/content/guidance/seasoningRemedies";
import { usesSoakTimer } from "@/domain/equipment";
import type { Assessment } from "@/domain/guidance/assessment";
import { needsRefill } from "@/domain/guidance/refillNeed";
import type { HumidorOverview, SeasoningStep } from "@/domain/records";
import { getSeasoningStatus, type SeasoningStatus } from "@/domain/seasoning/progress";
import { STEPS } from "@/domain/seasoning/transitions";
import { getSoakRoute } from "@/utils/routes";

import { DailyReminderCard } from "./DailyReminderCard";
import { GuideNotices } from "./GuideNotices";
import { SeasoningCurve } from "./SeasoningCurve";
import { StepCard } from "./StepCard";
import { Stepper } from "./Stepper";
import { useSeasoningEvents } from "./useSeasoningEvents";
import { useSeasoningReadings } from "./useSeasoningReadings";

const STATUSES: Record<SeasoningStatus, Status> = {
  stalled: { tone: "warning", icon: "remove-circle", label: "Stalled" },
  inRange: RANGE_STATUSES.inRange,
  above: RANGE_STATUSES.above,
  targetReached: { tone: "success", icon: "checkmark-circle", label: "Target reached" },
  rising: { tone: "primary", icon: "trending-up", label: "Rising" },
  falling: { tone: "warning", icon: "trending-down", label: "Falling" },
  measuring: { tone: "neutral", icon: "ellipsis-horizontal-circle", label: "Measuring" },
};

function HumidifierStepButton({ humidor, openSoak }: HumidorOverview) {
  if (!usesSoakTimer(humidor)) {
    return (
      <RefillButton
        humidorId={humidor.id}
        label={HUMIDIFIER_TEXTS[humidor.humidifierType].refilledLabel}
      />
    );
  }
  return (
    <Button
      label={openSoak ? "Soak timer is running" : "Open the soak timer"}
      icon="timer"
      variant="tonal"
      shape="pill"
      onPress={() => router.navigate(getSoakRoute(humidor.id))}
    />
  );
}

interface SeasoningStepsProps {
  assessment: Assessment;
  selectedStep: SeasoningStep;
  onSelectStep: (step: SeasoningStep) => void;
}

/** An active or paused seasoning with a water dish. */
export function SeasoningSteps({ assessment, selectedStep, onSelectStep }: SeasoningStepsProps) {
  const { context } = assessment;
  const { humidor, seasoning } = context;
  const query = useSeasoningReadings(seasoning);
  const { sendEvent } = useSeasoningEvents(seasoning);
  const isCurrent = selectedStep === seasoning.currentStep;
  const activeStep = isCurrent && seasoning.state === "active" ? selectedStep : null;

  return (
    <>
      <Stepper seasoning={seasoning} selectedStep={selectedStep} onSelect={onSelectStep} />
      {isCurrent && <GuideNotices assessment={assessment} />}
      <StepCard context={context} step={selectedStep}>
        {activeStep === STEPS.wipe && (
          <Button
            label="Skip this step"
            variant="tonal"
            shape="pill"
            onPress={() => sendEvent("skipStep")}
          />
        )}
        {activeStep === STEPS.humidifier && needsRefill(assessment) && (
          <HumidifierStepButton {...context} />
        )}
      </StepCard>
      <SeasoningCurve
        query={query}
        range={humidor}
        status={STATUSES[getSeasoningStatus(context)]}
        emptyMessage="Take a reading a day to see it rise"
      />
      {seasoning.currentStep < STEPS.finish && (
        <Notice tone="neutral" icon="bag" title="No cigars yet" body={CIGAR_STORAGE_ADVICE} />
      )}
      <DailyReminderCard seasoning={seasoning} />
    </>
  );
}
