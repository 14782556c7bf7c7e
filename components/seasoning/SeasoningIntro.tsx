import { SeasoningDrawing } from "@/components/drawings/SeasoningDrawing";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IllustratedRow, ILLUSTRATION_SIZE } from "@/components/ui/IllustratedRow";
import { Inset } from "@/components/ui/Inset";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SEASONING_STEP_TEXTS } from "@/content/seasoningSteps";
import { SEASONING_STEPS } from "@/domain/seasoning/transitions";

export function SeasoningIntro() {
  return (
    <>
      <Card>
        <AppText variant="title" role="heading">
          Season a new box
        </AppText>
        <AppText variant="small" color="textMuted">
          Dry wood draws moisture out of whatever you store in it. Seasoning lets it take up water
          first. It takes one to two weeks, about a minute a day, and you can pause at any time.
        </AppText>
        <Inset>
          <AppText variant="bodyStrong">What you need</AppText>
          <AppText variant="small">
            Distilled water, a clean cloth, a shallow dish, your humidifier and a tested hygrometer.
          </AppText>
        </Inset>
      </Card>
      <SectionHeading title="The five steps" />
      <RowGroup>
        {SEASONING_STEPS.map((step) => {
          const { shortTitle, duration, instruction } = SEASONING_STEP_TEXTS[step];
          return (
            <IllustratedRow
              key={step}
              drawing={<SeasoningDrawing step={step} size={ILLUSTRATION_SIZE} />}
              title={`${step}. ${shortTitle}`}
              caption={`${duration.value} ${duration.unit}`}
              body={instruction}
            />
          );
        })}
      </RowGroup>
      <AppText variant="caption" color="textMuted" isCentered>
        Using seasoning packs instead? They take about 14 days, and readings mean little meanwhile.
      </AppText>
    </>
  );
}
