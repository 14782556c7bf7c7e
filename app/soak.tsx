import { useState } from "react";

import { ExactAlarmNotice } from "@/components/soak/ExactAlarmNotice";
import { SoakRow } from "@/components/soak/SoakRow";
import { SoakTimerCard } from "@/components/soak/SoakTimerCard";
import { PermissionNotice } from "@/components/tasks/PermissionNotice";
import { ActionBar } from "@/components/ui/ActionBar";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { HumidorChips } from "@/components/ui/HumidorChips";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { findNextToSoak } from "@/domain/humidorOrder";
import type { HumidorOverview, SoakSession } from "@/domain/records";
import { isFullSoak } from "@/domain/soak";
import { useAction } from "@/hooks/useAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { usePagedHistory } from "@/hooks/usePagedHistory";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";
import { startSoak, stopSoak } from "@/store/soak/thunks";
import { selectTasks } from "@/store/tasks/selectors";
import { goBack } from "@/utils/navigation";

function SoakScreen({ overview: { humidor, openSoak } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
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
      showSuccessFeedback("Stopped early. A soak under 10 minutes does not count as a refill.");
    }
  }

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
      footer={finishedSoak ? finishedFooter : timerButton}
      data={earlierSoaks}
      renderItem={({ item }) => <SoakRow soak={item} now={now} />}
      initialNumToRender={4}
      onEndReached={loadMore}
    >
      <HumidorChips humidorId={humidor.id} />
      <PermissionNotice body="The timer still runs. Keep the app open to be alerted." />
      <SoakTimerCard soak={openSoak ?? finishedSoak} />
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

export default function SoakRoute() {
  const overview = findNextToSoak(useAppSelector(selectOverviews), useAppSelector(selectTasks));
  return <HumidorGate screen={SoakScreen} defaultHumidorId={overview?.humidor.id} />;
}
