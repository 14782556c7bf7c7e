import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import {
  BURST_WARNING,
  describeFinishedSoak,
  describeSoak,
  type SoakDescription,
} from "@/content/soakTexts";
import type { SoakSession } from "@/domain/records";
import { SOAK_ALARM_MINUTES, SOAK_WARNING_MINUTES } from "@/domain/soak";
import { useElapsedSeconds } from "@/hooks/useCurrentTime";
import { useIsNarrow } from "@/hooks/useTextWidth";
import { TONES } from "@/styles/palettes";
import { formatDuration } from "@/utils/plainText";

import { SoakRing } from "./SoakRing";

const IDLE_DESCRIPTION: SoakDescription = {
  tone: "neutral",
  label: `${SOAK_WARNING_MINUTES} to ${SOAK_ALARM_MINUTES} minutes`,
  advice: `Put the humidifier in distilled water and start the timer. ${BURST_WARNING}`,
};

function TimerCard({
  elapsedSeconds,
  tone,
  label,
  advice,
}: SoakDescription & { elapsedSeconds: number }) {
  const { color } = TONES[tone];
  const duration = formatDuration(elapsedSeconds);
  const showsHours = duration.length > "mm:ss".length;
  const isNarrow = useIsNarrow();
  const minutesVariant = isNarrow ? "numberHero" : "numberDisplay";
  const phaseLabel = (
    <AppText variant="bodyStrong" color={color} isCentered>
      {label}
    </AppText>
  );
  return (
    <Card>
      <SoakRing elapsedSeconds={elapsedSeconds}>
        <AppText
          role="timer"
          variant={showsHours ? "numberLarge" : minutesVariant}
          color={color}
          style={styles.digits}
        >
          {duration}
        </AppText>
        {!isNarrow && phaseLabel}
      </SoakRing>
      {isNarrow && phaseLabel}
      <AppText variant="small" color="textMuted" isCentered>
        {advice}
      </AppText>
    </Card>
  );
}

/** Owns the `elapsedSeconds` state, so that nothing outside the card renders each second. */
function RunningTimerCard({ startedAt }: { startedAt: string }) {
  const elapsedSeconds = useElapsedSeconds(startedAt);
  return <TimerCard elapsedSeconds={elapsedSeconds} {...describeSoak(elapsedSeconds)} />;
}

/** Shows `soak` running or finished, or the idle timer without it. */
export function SoakTimerCard({ soak }: { soak: SoakSession | null }) {
  if (!soak) return <TimerCard elapsedSeconds={0} {...IDLE_DESCRIPTION} />;
  if (soak.durationSec === null)
    return <RunningTimerCard key={soak.id} startedAt={soak.startedAt} />;
  return <TimerCard elapsedSeconds={soak.durationSec} {...describeFinishedSoak(soak)} />;
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"] },
});
