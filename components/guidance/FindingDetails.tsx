import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconCircle } from "@/components/ui/IconCircle";
import type { CareContext } from "@/domain/guidance/context";
import type { Finding } from "@/domain/guidance/findings";
import { useHasLargeText } from "@/hooks/useTextWidth";
import { layout } from "@/styles/layout";
import { TONES } from "@/styles/palettes";

import { RemedySteps } from "./RemedySteps";
import { useGuidance } from "./useGuidance";

export interface FindingProps {
  finding: Finding;
  context: CareContext;
}

/** The headline, evidence, steps and buttons of `finding`. */
export function FindingDetails({ finding, context }: FindingProps) {
  const guidance = useGuidance(finding, context);
  const { tone, icon, headline, evidence, summary, steps } = guidance;
  const showsSummary = steps.length < 2 && summary !== `${guidance.action?.label}.`;
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={layout.row}>
        {!hasLargeText && <IconCircle name={icon} tone={tone} />}
        <View style={layout.fill}>
          <AppText variant="title" role="heading" color={TONES[tone].color}>
            {headline}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {evidence}
          </AppText>
        </View>
      </View>
      {showsSummary && <AppText variant="bodyStrong">{summary}</AppText>}
      <RemedySteps remedy={guidance} humidorId={context.humidor.id} />
    </>
  );
}
