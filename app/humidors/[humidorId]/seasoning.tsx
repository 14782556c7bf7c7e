import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { EquipmentDrawing } from "@/components/drawings/EquipmentDrawing";
import { PackSeasoning } from "@/components/seasoning/PackSeasoning";
import { SeasoningActions } from "@/components/seasoning/SeasoningActions";
import { SeasoningIntro } from "@/components/seasoning/SeasoningIntro";
import { SeasoningSteps } from "@/components/seasoning/SeasoningSteps";
import { SeasoningSummary } from "@/components/seasoning/SeasoningSummary";
import { useSeasoningEvents } from "@/components/seasoning/useSeasoningEvents";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { Screen } from "@/components/ui/Screen";
import { HUMIDIFIER_TEXTS } from "@/content/equipment";
import { canBeSeasoned } from "@/domain/equipment";
import type { HumidorOverview, SeasoningMethod } from "@/domain/records";
import { getPackProgress } from "@/domain/seasoning/packs";
import { canReopen, isSeasoningInProgress, STEPS } from "@/domain/seasoning/transitions";
import { useAssessment } from "@/hooks/useAssessment";
import { spacing } from "@/styles/metrics";
import { joinDetails } from "@/utils/plainText";
import { getAdviceEntryRoute } from "@/utils/routes";

interface GuideProps {
  overview: HumidorOverview;
}

function SeasoningHeader({ overview: { humidor, seasoning } }: GuideProps) {
  const usesPacks = isSeasoningInProgress(seasoning) && seasoning.method === "packs";
  return (
    <BackHeader
      title="Seasoning"
      subtitle={joinDetails(humidor.name, usesPacks && "with seasoning packs")}
    />
  );
}

function IntroScreen({ overview }: GuideProps) {
  const { sendEvent } = useSeasoningEvents(overview.seasoning);
  const [method, setMethod] = useState<SeasoningMethod>(
    overview.humidor.humidifierType === "packs" ? "packs" : "dish",
  );
  return (
    <Screen
      header={<SeasoningHeader overview={overview} />}
      footer={
        <Button
          label="Start seasoning"
          onPress={() => sendEvent(method === "packs" ? "startWithPacks" : "start")}
        />
      }
    >
      <SeasoningIntro overview={overview} method={method} onMethodChange={setMethod} />
    </Screen>
  );
}

function DishGuideScreen({ overview }: GuideProps) {
  const { seasoning } = overview;
  const { currentStep } = seasoning;
  const assessment = useAssessment(overview);
  const { confirmPreviousStep, confirmCancellation } = useSeasoningEvents(seasoning);
  const [selectedStep, setSelectedStep] = useState(currentStep);

  // The guide advances only while its current step is the one on screen.
  const footer =
    selectedStep === currentStep ? (
      <SeasoningActions
        seasoning={seasoning}
        advanceLabel={currentStep === STEPS.finish ? "Finish" : "Next step"}
      />
    ) : (
      <Button
        label={`Return to step ${currentStep}`}
        variant="surface"
        onPress={() => setSelectedStep(currentStep)}
      />
    );

  return (
    <Screen header={<SeasoningHeader overview={overview} />} footer={footer}>
      <SeasoningSteps
        assessment={assessment}
        selectedStep={selectedStep}
        onSelectStep={setSelectedStep}
      />
      {currentStep > STEPS.wipe && (
        <Button
          label="Previous step"
          icon="arrow-undo"
          variant="text"
          shape="pill"
          onPress={confirmPreviousStep}
        />
      )}
      <Button label="Stop seasoning" variant="text" shape="pill" onPress={confirmCancellation} />
    </Screen>
  );
}

function PackGuideScreen({ overview }: GuideProps) {
  const { seasoning } = overview;
  const assessment = useAssessment(overview);
  const { confirmCancellation } = useSeasoningEvents(seasoning);
  const { isComplete } = getPackProgress(seasoning, assessment.context.now);
  return (
    <Screen
      header={<SeasoningHeader overview={overview} />}
      footer={
        <SeasoningActions
          seasoning={seasoning}
          advanceLabel={isComplete ? "Finish" : "Finish early"}
          isEarly={!isComplete}
        />
      }
    >
      <PackSeasoning assessment={assessment} />
      <Button label="Stop seasoning" variant="text" shape="pill" onPress={confirmCancellation} />
    </Screen>
  );
}

function SummaryScreen({ overview }: GuideProps) {
  const assessment = useAssessment(overview);
  const { sendEvent } = useSeasoningEvents(overview.seasoning);
  const [isRestarting, setIsRestarting] = useState(false);
  if (isRestarting) return <IntroScreen overview={overview} />;

  return (
    <Screen
      header={<SeasoningHeader overview={overview} />}
      footer={
        <Button
          label="Season again"
          icon="refresh"
          variant="surface"
          onPress={() => setIsRestarting(true)}
        />
      }
    >
      <SeasoningSummary context={assessment.context} />
      {canReopen(overview.seasoning, assessment.context.now) && (
        <Button
          label="Previous step"
          icon="arrow-undo"
          variant="text"
          shape="pill"
          onPress={() => sendEvent("undoStep")}
        />
      )}
    </Screen>
  );
}

function AirtightScreen({ overview }: GuideProps) {
  const { id, humidifierType } = overview.humidor;
  return (
    <Screen
      header={<SeasoningHeader overview={overview} />}
      footer={
        <Button
          label="About airtight boxes"
          variant="surface"
          onPress={() => router.navigate(getAdviceEntryRoute("airtight-boxes", id))}
        />
      }
    >
      <Card contentStyle={styles.centered}>
        <EquipmentDrawing type="airtight" size={112} />
        <AppText variant="headline" role="heading" isCentered>
          No seasoning needed
        </AppText>
        <AppText color="textMuted" isCentered>
          An airtight box has no wood to take up water. Put {HUMIDIFIER_TEXTS[humidifierType].noun}{" "}
          in, give it a day or two to settle, and the cigars can go in.
        </AppText>
      </Card>
    </Screen>
  );
}

function SeasoningScreen({ overview }: GuideProps) {
  const { humidor, seasoning } = overview;
  if (isSeasoningInProgress(seasoning)) {
    return seasoning.method === "packs" ? (
      <PackGuideScreen overview={overview} />
    ) : (
      <DishGuideScreen key={seasoning.currentStep} overview={overview} />
    );
  }
  if (!canBeSeasoned(humidor)) return <AirtightScreen overview={overview} />;
  return seasoning.state === "done" ? (
    <SummaryScreen overview={overview} />
  ) : (
    <IntroScreen overview={overview} />
  );
}

export default function SeasoningRoute() {
  return <HumidorGate screen={SeasoningScreen} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", padding: spacing.xl },
});
