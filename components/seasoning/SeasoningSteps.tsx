import { router } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import type { Status } from "@/components/ui/StatusBadge";
import type { HumidorOverview } from "@/domain/records";
import { getSeasoningStatus, type SeasoningStatus } from "@/domain/seasoning/progress";
import type { SeasoningEvent } from "@/domain/seasoning/transitions";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { getSoakRoute } from "@/utils/routes";

import { SeasoningCurve } from "./SeasoningCurve";
import { StepCard } from "./StepCard";
import { StepNotice } from "./StepNotice";
import { Stepper } from "./Stepper";
import { useSeasoningReadings } from "./useSeasoningReadings";

const STATUSES: Record<SeasoningStatus, Status> = {
  stalled: { tone: "warning", icon: "remove-circle", label: "Stalled" },
  inRange: { tone: "success", icon: "checkmark-circle", label: "In range" },
  targetReached: { tone: "success", icon: "checkmark-circle", label: "Target reached" },
  rising: { tone: "primary", icon: "trending-up", label: "Rising" },
  measuring: { tone: "neutral", icon: "ellipsis-horizontal-circle", label: "Measuring" },
};

interface SeasoningStepsProps {
  overview: HumidorOverview;
  isPending: boolean;
  onEvent: (event: SeasoningEvent) => void;
}

/** An active or paused seasoning. Its parent remounts it when the current step changes. */
export function SeasoningSteps({ overview, isPending, onEvent }: SeasoningStepsProps) {
  const { humidor, seasoning, openSoak } = overview;
  const { currentStep } = seasoning;
  const now = useCurrentTime();
  const query = useSeasoningReadings(seasoning);
  const [selectedStep, setSelectedStep] = useState(currentStep);
  const activeStep =
    seasoning.state === "active" && selectedStep === currentStep ? currentStep : null;

  return (
    <>
      <Stepper seasoning={seasoning} selectedStep={selectedStep} onSelect={setSelectedStep} />
      <StepCard overview={overview} step={selectedStep} now={now}>
        {activeStep === 1 && (
          <Button
            label="Skip this step"
            variant="tonal"
            shape="pill"
            disabled={isPending}
            onPress={() => onEvent("skipStep")}
          />
        )}
        {activeStep === 3 && (
          <Button
            label={openSoak ? "Soak timer is running" : "Open the soak timer"}
            icon="timer"
            variant="tonal"
            shape="pill"
            onPress={() => router.navigate(getSoakRoute(humidor.id))}
          />
        )}
        {selectedStep !== currentStep && (
          <Button
            label={`You are at step ${currentStep}. Show it`}
            variant="tonal"
            shape="pill"
            onPress={() => setSelectedStep(currentStep)}
          />
        )}
      </StepCard>
      {selectedStep === currentStep && <StepNotice overview={overview} now={now} />}
      <SeasoningCurve
        query={query}
        range={humidor}
        status={STATUSES[getSeasoningStatus(overview)]}
        emptyMessage="Take a reading a day to see it rise"
      />
    </>
  );
}
