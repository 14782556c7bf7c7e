import { router } from "expo-router";
import { useState } from "react";

import { ExactAlarmOffer } from "@/components/soak/ExactAlarmOffer";
import { SoakRow } from "@/components/soak/SoakRow";
import { SoakTimerCard } from "@/components/soak/SoakTimerCard";
import { PermissionNotice } from "@/components/tasks/PermissionNotice";
import { ActionBar } from "@/components/ui/ActionBar";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { HumidorChips } from "@/components/ui/HumidorChips";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { ListScreen, Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { usesSoakTimer } from "@/domain/equipment";
import type { HumidorOverview, SoakSession } from "@/domain/records";
import { isFullSoak, SOAK_WARNING_MINUTES } from "@/domain/soak";
import { useAction } from "@/hooks/useAction";
import { useConfirm } from "@/hooks/useConfirm";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { usePagedHistory } from "@/hooks/usePagedHistory";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectNextHumidorIdToSoak } from "@/store/soak/selectors";
import { discardSoak, startSoak, stopSoak } from "@/store/soak/thunks";
import { goBack } from "@/utils/navigation";
import { getEditHumidorRoute } from "@/utils/routes";

function TimerScreen({ overview: { humidor, openSoak } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const requestConfirmation = useConfirm();
  const { runAction, showSuccessFeedback, isPending } = useAction();
  const { query, records, loadMore } = usePagedHistory("soakSessions", humidor.id);
  const earlierSoaks = records.filter((soak) => soak.stoppedAt !== null);
  const [lastFullSoak, setLastFullSoak] = useState<SoakSession | null>(null);
  const finishedSoak = lastFullSoak?.humidorId === humidor.id ? lastFullSoak : null;

  async function startTimer() {
    await dispatch(startSoak(humidor.id));
    setLastFullSoak(null);
    showSuccessFeedback();
  }

  async function stopTimer() {
    const soak = await dispatch(stopSoak(humidor.id));
    if (soak && isFullSoak(soak)) {
      setLastFullSoak(soak);
      showSuccessFeedback();
    } else {
      showSuccessFeedback(
        `Stopped early. A soak under ${SOAK_WARNING_MINUTES} minutes does not count as a refill.`,
      );
    }
  }

  function confirmDiscard() {
    requestConfirmation({
      title: "Discard this timer?",
      body: "No soak and no refill are recorded.",
      confirmLabel: "Discard timer",
      actionName: "discard the timer",
      successMessage: "Timer discarded",
      onConfirm: () => dispatch(discardSoak(humidor.id)),
    });
  }

  const discardButton = openSoak && (
    <Button label="Discard" variant="surface" onPress={confirmDiscard} />
  );
  const timerButton = (
    <Button
      label={openSoak ? "Stop" : "Start"}
      icon={openSoak ? "stop" : "play"}
      variant={finishedSoak ? "surface" : "filled"}
      disabled={isPending}
      onPress={() =>
        openSoak ? runAction("stop the timer", stopTimer) : runAction("start the timer", startTimer)
      }
    />
  );
  const finishedFooter = (
    <ActionBar secondary={timerButton}>
      <Button label="Close" disabled={isPending} onPress={goBack} />
    </ActionBar>
  );

  return (
    <ListScreen
      header={<BackHeader title="Soak timer" subtitle={humidor.name} />}
      footer={
        finishedSoak ? (
          finishedFooter
        ) : (
          <ActionBar secondary={discardButton}>{timerButton}</ActionBar>
        )
      }
      data={earlierSoaks}
      renderItem={({ item }) => <SoakRow soak={item} now={now} />}
      initialNumToRender={4}
      onEndReached={loadMore}
    >
      <HumidorChips humidorId={humidor.id} filter={usesSoakTimer} />
      <PermissionNotice body="The timer still runs. Keep the app open to be alerted." />
      <SoakTimerCard soak={openSoak ?? finishedSoak} />
      <ExactAlarmOffer isTimerRunning={!!openSoak} />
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

function SoakScreen({ overview }: { overview: HumidorOverview }) {
  const { humidor, openSoak } = overview;
  // A timer that was started before the equipment changed can still be stopped.
  if (usesSoakTimer(humidor) || openSoak) return <TimerScreen overview={overview} />;
  return (
    <Screen header={<BackHeader title="Soak timer" subtitle={humidor.name} />}>
      <EmptyState
        icon="timer"
        title="Nothing to soak here"
        body="This timer is only for a humidifier that is put in water. Packs, beads, gel and electronic units are never soaked."
        action={
          <Button
            label="Edit humidor"
            variant="tonal"
            shape="pill"
            onPress={() => router.navigate(getEditHumidorRoute(humidor.id))}
          />
        }
      />
    </Screen>
  );
}

export default function SoakRoute() {
  const now = useCurrentTime();
  const humidorId = useAppSelector((state) => selectNextHumidorIdToSoak(state, now));
  return <HumidorGate screen={SoakScreen} defaultHumidorId={humidorId} />;
}
