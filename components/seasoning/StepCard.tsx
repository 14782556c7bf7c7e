import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { Illustration } from "@/components/ui/IllustratedRow";
import { Inset } from "@/components/ui/Inset";
import { getStepText, STEP_STATE_LABELS } from "@/content/seasoningSteps";
import type { CareContext } from "@/domain/guidance/context";
import type { SeasoningStep } from "@/domain/records";
import {
  getNextStep,
  getStepDayNumber,
  getStepState,
  SEASONING_STEPS,
  STEPS,
} from "@/domain/seasoning/transitions";
import { getElapsedSeconds } from "@/domain/soak";
import { layout } from "@/styles/layout";
import { splitElapsedTime } from "@/utils/plainText";
import { getSeasoningReadingRoute } from "@/utils/routes";

import { StepDrawing } from "./StepDrawing";

interface StepCardProps {
  context: CareContext;
  step: SeasoningStep;
  children?: ReactNode;
}

/** The latest reading, or the time spent on the step while there is none. */
function ProgressFigure({
  context: { currentReading: latest, seasoning, now },
}: {
  context: CareContext;
}) {
  if (latest) return <Figure value={latest.correctedRh} unit="%" caption="latest" />;
  const elapsedSeconds = getElapsedSeconds(seasoning.stepStartedAt, now);
  return <Figure {...splitElapsedTime(elapsedSeconds)} caption="so far" />;
}

export function StepCard({ context, step, children }: StepCardProps) {
  const { humidor, seasoning, now } = context;
  const { title, instruction, target, duration } = getStepText(step, humidor);
  const state = getStepState(seasoning, step);
  const dayNumber = getStepDayNumber(seasoning, now);
  const nextStep = getNextStep(step);

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="caption" color="textMuted" style={styles.stepLabel}>
            Step {step} of {SEASONING_STEPS.length} ·{" "}
            {state === "current" ? `Day ${dayNumber}` : STEP_STATE_LABELS[state]}
          </AppText>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </View>
        <Illustration>
          <StepDrawing step={step} humidor={humidor} />
        </Illustration>
      </View>
      <AppText variant="small" color="textMuted">
        {instruction}
      </AppText>
      <Inset>
        <FigureRow>
          <Figure {...target} caption="target" />
          <Figure {...duration} caption="expected" />
          {state === "current" && step !== STEPS.humidifier && <ProgressFigure context={context} />}
        </FigureRow>
      </Inset>
      {children}
      <View style={layout.spaceBetweenRow}>
        <AppText variant="caption" color="textMuted" style={styles.nextStep}>
          Next:{" "}
          <AppText variant="captionStrong" color="textMuted">
            {nextStep ? getStepText(nextStep, humidor).shortTitle.toLowerCase() : "everyday care"}
          </AppText>
        </AppText>
        <Button
          label="New reading"
          icon="add"
          variant="tonal"
          shape="pill"
          onPress={() => router.navigate(getSeasoningReadingRoute(humidor.id))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  nextStep: { flexGrow: 1, flexBasis: "38%" },
  stepLabel: { textTransform: "uppercase" },
});
