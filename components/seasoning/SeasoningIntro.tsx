import { View } from "react-native";

import { EquipmentDrawing, SeasoningPacksDrawing } from "@/components/drawings/EquipmentDrawing";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IllustratedRow, ILLUSTRATION_SIZE } from "@/components/ui/IllustratedRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { CIGAR_STORAGE_ADVICE } from "@/content/guidance/seasoningRemedies";
import { getStepText, PACK_SWAP_TITLES } from "@/content/seasoningSteps";
import type { HumidifierType, HumidorOverview, SeasoningMethod } from "@/domain/records";
import { PACK_SEASONING_DAYS } from "@/domain/seasoning/packs";
import { SEASONING_STEPS } from "@/domain/seasoning/transitions";

import { DailyReminderCard } from "./DailyReminderCard";
import { StepDrawing } from "./StepDrawing";

const METHOD_OPTIONS = [
  { value: "dish", label: "With a water dish" },
  { value: "packs", label: "With seasoning packs" },
] as const;

const METHOD_TEXTS: Record<SeasoningMethod, { duration: string; supplies: string }> = {
  dish: {
    duration: "In one to two weeks, once the box holds your range.",
    supplies: "Distilled water, a clean cloth, a shallow dish and a tested hygrometer.",
  },
  packs: {
    duration: `After ${PACK_SEASONING_DAYS} days with the lid closed.`,
    supplies: "One 84% seasoning pack for each 25 cigars that the box holds.",
  },
};

function LabeledText({ title, body }: { title: string; body: string }) {
  return (
    <View accessible>
      <AppText variant="smallStrong">{title}</AppText>
      <AppText variant="small" color="textMuted">
        {body}
      </AppText>
    </View>
  );
}

function DishSteps({ humidor, seasoning }: HumidorOverview) {
  return (
    <>
      <DailyReminderCard seasoning={seasoning} />
      <SectionHeading title="The five steps" />
      <RowGroup>
        {SEASONING_STEPS.map((step) => {
          const { shortTitle, duration, instruction } = getStepText(step, humidor);
          return (
            <IllustratedRow
              key={step}
              drawing={<StepDrawing step={step} humidor={humidor} />}
              title={`${step}. ${shortTitle}`}
              caption={`${duration.value} ${duration.unit}`}
              body={instruction}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

function PackSteps({ humidifierType }: { humidifierType: HumidifierType }) {
  return (
    <>
      <SectionHeading title="How it goes" />
      <RowGroup>
        <IllustratedRow
          drawing={<SeasoningPacksDrawing size={ILLUSTRATION_SIZE} />}
          title="1. Put the seasoning packs in"
          body="Lay them in the empty box. Do not wipe the wood."
        />
        <IllustratedRow
          drawing={<EquipmentDrawing type="wood" size={ILLUSTRATION_SIZE} />}
          title={`2. Wait ${PACK_SEASONING_DAYS} days`}
          body="Keep the lid closed. We tell you when the time is up."
        />
        <IllustratedRow
          drawing={<EquipmentDrawing type={humidifierType} size={ILLUSTRATION_SIZE} />}
          title={`3. ${PACK_SWAP_TITLES[humidifierType]}`}
          body="Throw the seasoning packs away. Then the cigars can go in."
        />
      </RowGroup>
    </>
  );
}

interface SeasoningIntroProps {
  overview: HumidorOverview;
  method: SeasoningMethod;
  onMethodChange: (method: SeasoningMethod) => void;
}

export function SeasoningIntro({ overview, method, onMethodChange }: SeasoningIntroProps) {
  const isCabinet = overview.humidor.boxType === "electric";
  return (
    <>
      <Card>
        <AppText variant="title" role="heading">
          {isCabinet ? "Only for cedar shelves" : "Season the box"}
        </AppText>
        <AppText variant="small" color="textMuted">
          {isCabinet &&
            "An electric cabinet needs no seasoning, unless it has new wooden shelves. "}
          Dry wood draws moisture out of your cigars. Seasoning lets it take up water first.
        </AppText>
        <SegmentedControl
          label="Method"
          options={METHOD_OPTIONS}
          value={method}
          onChange={onMethodChange}
        />
        <LabeledText title="When can the cigars go in?" body={METHOD_TEXTS[method].duration} />
        <LabeledText title="Where do they wait?" body={CIGAR_STORAGE_ADVICE} />
        <LabeledText title="What you need" body={METHOD_TEXTS[method].supplies} />
      </Card>
      {method === "dish" ? (
        <DishSteps {...overview} />
      ) : (
        <PackSteps humidifierType={overview.humidor.humidifierType} />
      )}
    </>
  );
}
