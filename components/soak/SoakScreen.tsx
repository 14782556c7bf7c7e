import { useState } from "react";

import { HumidorChips } from "@/components/humidors/HumidorChips";
import { PermissionNotice } from "@/components/tasks/PermissionNotice";
import { ActionBar } from "@/components/ui/ActionBar";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { HumidorOverview, SoakSession } from "@/domain/records";
import { isFullSoak } from "@/domain/soak";
import { useAction } from "@/hooks/useAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { usePagedHistory } from "@/hooks/usePagedHistory";
import { useAppDispatch } from "@/hooks/useStore";
import { startSoak, stopSoak } from "@/store/soak/thunks";
import { goBack } from "@/utils/navigation";

import { ExactAlarmNotice } from "./ExactAlarmNotice";
import { SoakRow } from "./SoakRow";
import { SoakTimerCard } from "./SoakTimerCard";

export function SoakScreen({ overview: { humidor, openSoak } }: { overview: HumidorOverview }) {
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const { runAction, confirmSuccess, isPending } = useAction();
  const { query, records, loadMore } = usePagedHistory("soakSessions", humidor.id);
  const earlierSoaks = records.filter((soak) => soak.stoppedAt !== null);
  const [lastFullSoak, setLastFullSoak] = useState<SoakSession | null>(null);
  const finishedSoak = lastFullSoak?.humidorId === humidor.id ? lastFullSoak : null;

  async function startTimer() {
    await dispatch(startSoak(humidor.id));
    setLastFullSoak(null);
    confirmSuccess();
  }

  async function stopTimer() {
    const soak = await dispatch(stopSoak(humidor.id));
    if (soak && isFullSoak(soak)) {
      setLastFullSoak(soak);
      confirmSuccess();
    } else {
      confirmSuccess("Stopped early. A soak under 10 minutes does not count as a refill.");
    }
  }

  const timerButton = (
    <Button
      label={openSoak ? "Stop" : "Start"}
      icon={openSoak ? "stop" : "play"}
      variant={finishedSoak ? "surface" : "filled"}
      disabled={isPending}
      onPress={() => runAction(openSoak ? stopTimer : startTimer)}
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
