import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SeasoningDrawing } from "@/components/drawings/SeasoningDrawing";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { Illustration, ILLUSTRATION_SIZE } from "@/components/ui/IllustratedRow";
import { Inset } from "@/components/ui/Inset";
import { SEASONING_STEP_TEXTS } from "@/content/seasoningSteps";
import type { HumidorOverview, SeasoningStep } from "@/domain/records";
import { getStepReadings } from "@/domain/seasoning/progress";
import { getNextStep, getStepState } from "@/domain/seasoning/transitions";
import { getElapsedSeconds } from "@/domain/soak";
import { layout } from "@/styles/layout";
import { splitElapsedTime } from "@/utils/plainText";
import { getNewReadingRoute } from "@/utils/routes";

interface StepCardProps {
  overview: HumidorOverview;
  step: SeasoningStep;
  now: Date;
  children?: ReactNode;
}

/** The step's latest reading, or the time spent on it while it has none. */
function ProgressFigure({ overview, now }: { overview: HumidorOverview; now: Date }) {
  const latest = getStepReadings(overview).at(-1);
  if (latest) return <Figure value={latest.correctedRh} unit="%" caption="latest" />;
  const elapsedSeconds = getElapsedSeconds(overview.seasoning.stepStartedAt, now);
  return <Figure {...splitElapsedTime(elapsedSeconds)} caption="so far" />;
}

export function StepCard({ overview, step, now, children }: StepCardProps) {
  const { humidor, seasoning } = overview;
  const { title, instruction, getTarget, duration } = SEASONING_STEP_TEXTS[step];
  const state = getStepState(seasoning, step);
  const dayNumber = Math.max(0, differenceInCalendarDays(now, seasoning.stepStartedAt)) + 1;
  const nextStep = getNextStep(step);

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="caption" color="textMuted" style={styles.eyebrow}>
            Step {step} of 5 · {state === "current" ? `Day ${dayNumber}` : state}
          </AppText>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </View>
        <Illustration>
          <SeasoningDrawing step={step} size={ILLUSTRATION_SIZE} />
        </Illustration>
      </View>
      <AppText variant="small" color="textMuted">
        {instruction}
      </AppText>
      <Inset>
        <FigureRow>
          <Figure {...getTarget(humidor)} caption="target" />
          <Figure {...duration} caption="expected" />
          {state === "current" && <ProgressFigure overview={overview} now={now} />}
        </FigureRow>
      </Inset>
      <View style={layout.spreadRow}>
        <AppText variant="caption" color="textMuted" style={styles.nextStep}>
          Next:{" "}
          <AppText variant="captionStrong" color="textMuted">
            {nextStep ? SEASONING_STEP_TEXTS[nextStep].shortTitle.toLowerCase() : "everyday care"}
          </AppText>
        </AppText>
        <Button
          label="New reading"
          icon="add"
          variant="tonal"
          shape="pill"
          onPress={() => router.navigate(getNewReadingRoute(humidor.id))}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  nextStep: { flexGrow: 1, flexBasis: "38%" },
  eyebrow: { textTransform: "uppercase" },
});
