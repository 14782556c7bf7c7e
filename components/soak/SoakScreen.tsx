import { router } from "expo-router";

import { HumidorChips } from "@/components/humidors/HumidorChips";
import { openSettingsPage, PermissionNotice } from "@/components/tasks/PermissionNotice";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useServices } from "@/context/ServicesContext";
import type { HumidorOverview } from "@/domain/records";
import { isFullSoak } from "@/domain/soak";
import { useAction } from "@/hooks/useAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { usePagedHistory } from "@/hooks/usePagedHistory";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectIsPermissionRefused } from "@/store/notifications/selectors";
import { startSoak, stopSoak } from "@/store/soak/thunks";

import { SoakRow } from "./SoakRow";
import { SoakTimerCard } from "./SoakTimerCard";

/** The app cannot query this permission, so the offer stays wherever it can be missing. */
function ExactAlarmNotice() {
  const { openExactAlarmSettings } = useServices().systemSettings;
  const isPermissionRefused = useAppSelector(selectIsPermissionRefused);
  if (!openExactAlarmSettings || isPermissionRefused) return null;
  return (
    <Notice
      tone="neutral"
      icon="alarm"
      title="For alerts right on time"
      body="Android may delay them unless you have allowed Humidor Care under"
      linkLabel="Alarms & reminders"
      onPress={() => openSettingsPage(openExactAlarmSettings)}
    />
  );
}

export function SoakScreen({ overview: { humidor, openSoak } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const { runAction, confirmSuccess, isPending } = useAction();
  const { query, records, loadMore } = usePagedHistory("soakSessions", humidor.id);
  const earlierSoaks = records.filter((soak) => soak.stoppedAt !== null);

  async function startTimer() {
    await dispatch(startSoak(humidor.id));
    confirmSuccess();
  }

  async function stopTimer() {
    const soak = await dispatch(stopSoak(humidor.id));
    confirmSuccess(
      soak && isFullSoak(soak)
        ? "Refill recorded. Let the humidifier drain, then put it in the box."
        : "Stopped early. A soak under 10 minutes does not count as a refill.",
    );
  }

  return (
    <ListScreen
      header={<BackHeader title="Soak timer" subtitle={humidor.name} />}
      footer={
        <Button
          label={openSoak ? "Stop" : "Start"}
          icon={openSoak ? "stop" : "play"}
          disabled={isPending}
          onPress={() => runAction(openSoak ? stopTimer : startTimer)}
        />
      }
      data={earlierSoaks}
      renderItem={({ item }) => <SoakRow soak={item} now={now} />}
      initialNumToRender={4}
      onEndReached={loadMore}
    >
      <HumidorChips humidorId={humidor.id} />
      <PermissionNotice body="The timer still runs. Keep the app open to be alerted." />
      <SoakTimerCard openSoak={openSoak} />
      <ExactAlarmNotice />
      <SectionHeading title="Earlier soaks" />
      <QueryStatus query={query} subject="earlier soaks" />
      {query.data && earlierSoaks.length === 0 && (
        <AppText variant="small" color="textMuted">
          Each soak appears here once you stop the timer.
        </AppText>
      )}
    </ListScreen>
  );
}
