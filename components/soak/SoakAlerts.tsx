import { useEffect, useEffectEvent } from "react";

import { describeSoak } from "@/content/soakTexts";
import { useServices } from "@/context/ServicesContext";
import { SOAK_ALARM_SECONDS, SOAK_WARNING_SECONDS } from "@/domain/soak";
import { useElapsedSeconds } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";
import { showToast } from "@/utils/toast";

const THRESHOLDS = [
  { seconds: SOAK_WARNING_SECONDS, feedback: "warning", toastType: "warning" },
  { seconds: SOAK_ALARM_SECONDS, feedback: "alarm", toastType: "error" },
] as const;
/** A threshold that passed longer ago, while the app was in the background, is not replayed. */
const MAX_ALERT_DELAY_SECONDS = 2;
/** Bounds the battery use of a timer that is never stopped. */
const MAX_KEEP_AWAKE_SECONDS = 60 * 60;

function SoakAlert({ startedAt, humidorName }: { startedAt: string; humidorName: string }) {
  const { display, haptics } = useServices();
  const elapsedSeconds = useElapsedSeconds(startedAt);
  const shouldKeepAwake = elapsedSeconds < MAX_KEEP_AWAKE_SECONDS;
  const reachedThreshold = THRESHOLDS.find(
    ({ seconds }) =>
      elapsedSeconds >= seconds && elapsedSeconds <= seconds + MAX_ALERT_DELAY_SECONDS,
  );

  const raiseAlert = useEffectEvent(
    ({ seconds, feedback, toastType }: (typeof THRESHOLDS)[number]) => {
      haptics.playFeedback(feedback);
      // The permission may be denied, and on Android the notification can be minutes late.
      showToast(toastType, `${humidorName}: ${describeSoak(seconds).label}`);
    },
  );

  useEffect(() => {
    if (reachedThreshold) raiseAlert(reachedThreshold);
  }, [reachedThreshold]);

  useEffect(() => (shouldKeepAwake ? display.keepAwake() : undefined), [display, shouldKeepAwake]);

  return null;
}

/** Signals each running soak's thresholds and keeps the display awake, on whichever screen is open. */
export function SoakAlerts() {
  return useAppSelector(selectOverviews).map(
    ({ humidor, openSoak }) =>
      openSoak && (
        <SoakAlert key={openSoak.id} startedAt={openSoak.startedAt} humidorName={humidor.name} />
      ),
  );
}
