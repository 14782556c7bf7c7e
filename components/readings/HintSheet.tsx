import { StyleSheet, View } from "react-native";

import {
  describeTemperatureHint,
  describeWarning,
  TEMPERATURE_HINT_ADVICE,
} from "@/components/guidance/describeWarning";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Figure } from "@/components/ui/Figure";
import { Icon } from "@/components/ui/Icon";
import { Inset } from "@/components/ui/Inset";
import { Notice, type NoticeContent } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { useFormatters } from "@/context/FormattersContext";
import type { ReadingHints } from "@/domain/guidance/recommendedAction";
import type { Reading } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { layout } from "@/styles/layout";
import type { Formatters } from "@/utils/localeFormatters";

interface HintSheetProps {
  hints: ReadingHints;
  onDismiss: () => void;
  onSoak: () => void;
}

/** The temperature hint comes first, and the trend after it does not repeat it. */
function listMessages({ temperatureHint, warning }: ReadingHints, formatters: Formatters) {
  const messages: NoticeContent[] = [];
  if (temperatureHint) {
    const title = describeTemperatureHint(temperatureHint, formatters);
    messages.push({ tone: "warning", icon: "thermometer", title, body: TEMPERATURE_HINT_ADVICE });
  }
  if (warning) {
    const trend = warning.type === "falling" ? { ...warning, temperatureHint: null } : warning;
    messages.push(describeWarning(trend, formatters));
  }
  return messages;
}

function ComparedReading({ reading }: { reading: Reading }) {
  const { formatAge, formatTemperature } = useFormatters();
  const age = formatAge(reading.takenAt, useCurrentTime());
  const caption = `${formatTemperature(reading.tempC)}\n${age}`;
  return (
    <View style={layout.fill}>
      <Figure value={reading.correctedRh} unit="%" caption={caption} />
    </View>
  );
}

export function HintSheet({ hints, onDismiss, onSoak }: HintSheetProps) {
  const [message, secondMessage] = listMessages(hints, useFormatters());
  const { warning } = hints;
  const isAboutDish = warning?.type === "stalled" || warning?.situation === "noHumidifier";
  if (!message) return null;

  return (
    <Sheet icon={message.icon} tone={message.tone} title={message.title} onDismiss={onDismiss}>
      {hints.temperatureHint && (
        <Inset style={styles.comparison}>
          <ComparedReading reading={hints.temperatureHint.previous} />
          <Icon name="arrow-forward" color="textMuted" />
          <ComparedReading reading={hints.temperatureHint.latest} />
        </Inset>
      )}
      <AppText color="textMuted">Your reading is saved. {message.body}</AppText>
      {secondMessage && <Notice {...secondMessage} />}
      <Button label="OK" onPress={onDismiss} />
      {!isAboutDish && <Button label="Still re-soak" variant="text" onPress={onSoak} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: "row", alignItems: "center" },
});
