import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsPermissionDenied } from "@/store/notifications/selectors";
import { selectExactAlarmsOffered } from "@/store/settings/slice";
import { updateSettings } from "@/store/settings/thunks";
import { openSettingsPage } from "@/utils/openSettingsPage";
import { reportFailure } from "@/utils/toast";

const PAGE_NAME = "Alarms & reminders";

/**
 * Offers Android's page for exact alarms: once in a sheet when a timer runs, and always in a row,
 * because the app cannot query this permission.
 */
export function ExactAlarmOffer({ isTimerRunning }: { isTimerRunning: boolean }) {
  const dispatch = useAppDispatch();
  const { openExactAlarmSettings } = useServices().systemSettings;
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);
  const wasOffered = useAppSelector(selectExactAlarmsOffered);
  // Local state too, so that a failed write cannot keep the sheet over the timer.
  const [isDismissed, setIsDismissed] = useState(false);
  if (!openExactAlarmSettings || isPermissionDenied) return null;

  const openPage = () => openSettingsPage(openExactAlarmSettings);

  function dismissOffer() {
    setIsDismissed(true);
    dispatch(updateSettings({ exactAlarmsOffered: true })).catch((error) =>
      reportFailure("save your choice", error),
    );
  }

  function acceptOffer() {
    dismissOffer();
    openPage();
  }

  return (
    <>
      <Card isFlush>
        <ListRow
          icon="alarm"
          title={PAGE_NAME}
          subtitle="Allow them for alerts right on time"
          label={PAGE_NAME}
          onPress={openPage}
        />
      </Card>
      {isTimerRunning && !wasOffered && !isDismissed && (
        <Sheet icon="alarm" tone="primary" title="Get the alerts on time" onDismiss={dismissOffer}>
          <AppText color="textMuted">
            The timer is running. If you leave the app, Android may send its alerts minutes late,
            unless you allow Humidor Care to set alarms.
          </AppText>
          <Button label={PAGE_NAME} onPress={acceptOffer} />
          <Button label="Not now" variant="text" onPress={dismissOffer} />
        </Sheet>
      )}
    </>
  );
}
