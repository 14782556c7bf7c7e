import { StyleSheet, View } from "react-native";

import { StepList } from "@/components/guidance/StepList";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Figure } from "@/components/ui/Figure";
import { Icon } from "@/components/ui/Icon";
import { Inset } from "@/components/ui/Inset";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { describeFinding, describeTemperatureHint } from "@/content/guidance/findingTexts";
import { getGuidance, type Guidance } from "@/content/guidance/guidance";
import { describeRemedy } from "@/content/guidance/remedies";
import { useFormatters } from "@/context/FormattersContext";
import { usesSoakTimer } from "@/domain/equipment";
import { type ReadingHints, TREND_TYPES } from "@/domain/guidance/readingHints";
import { isAboveRange } from "@/domain/guidance/refillNeed";
import type { Reading } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { layout } from "@/styles/layout";
import type { Formatters } from "@/utils/localeFormatters";

interface HintSheetProps {
  hints: ReadingHints;
  onDismiss: () => void;
  onSoak: () => void;
}

function ComparedReading({ reading }: { reading: Reading }) {
  const { formatAge, formatTemperature } = useFormatters();
  const age = formatAge(reading.takenAt, useCurrentTime());
  return (
    <View style={layout.fill}>
      <Figure
        value={reading.correctedRh}
        unit="%"
        caption={`${formatTemperature(reading.tempC)}\n${age}`}
      />
    </View>
  );
}

/** Returns the messages in order of urgency: `temperatureHint` precedes only the trend findings. */
function listMessages(
  { temperatureHint, findings, context }: ReadingHints,
  formatters: Formatters,
): Guidance[] {
  const messages = findings.map((finding) => ({
    ...getGuidance(finding, context, formatters),
    // Without the temperature hint, which has a message of its own.
    evidence: describeFinding(finding, context, formatters).evidence,
  }));
  if (!temperatureHint) return messages;

  const headline = describeTemperatureHint(temperatureHint, formatters);
  const remedy = describeRemedy("measureWhenSettled", context);
  const urgentCount = findings.filter(({ type }) => !TREND_TYPES.includes(type)).length;
  const hint: Guidance = {
    ...remedy,
    tone: "warning",
    icon: "thermometer",
    headline,
    evidence: "",
  };
  return [...messages.slice(0, urgentCount), hint, ...messages.slice(urgentCount)];
}

export function HintSheet({ hints, onDismiss, onSoak }: HintSheetProps) {
  const { context, temperatureHint, findings } = hints;
  const [first, ...others] = listMessages(hints, useFormatters());
  const hasDishRemedy = findings.some(({ remedy }) => remedy === "checkDishAndLid");
  if (!first) return null;

  return (
    <Sheet icon={first.icon} tone={first.tone} title={first.headline} onDismiss={onDismiss}>
      {temperatureHint && (
        <Inset style={styles.comparison}>
          <ComparedReading reading={temperatureHint.previous} />
          <Icon name="arrow-forward" color="textMuted" />
          <ComparedReading reading={temperatureHint.latest} />
        </Inset>
      )}
      <AppText color="textMuted">Your reading is saved. {first.evidence}</AppText>
      {!temperatureHint && first.steps.length < 2 && (
        <AppText variant="bodyStrong">{first.summary}</AppText>
      )}
      <StepList steps={first.steps} />
      {others.map(({ tone, icon, headline, evidence, summary }) => (
        <Notice
          key={headline}
          tone={tone}
          icon={icon}
          title={headline}
          body={`${evidence} ${summary}`}
        />
      ))}
      <Button label="OK" onPress={onDismiss} />
      {usesSoakTimer(context.humidor) && !hasDishRemedy && !isAboveRange(context) && (
        <Button label="Still re-soak" variant="text" onPress={onSoak} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: "row", alignItems: "center" },
});
