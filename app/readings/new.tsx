import { router } from "expo-router";

import { NewReadingForm, type ReadingFormActions } from "@/components/readings/NewReadingForm";
import { ActionBar } from "@/components/ui/ActionBar";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { HumidorChips } from "@/components/ui/HumidorChips";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { findLeastRecentlyRead, findNextUnread } from "@/domain/humidorOrder";
import type { HumidorOverview } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useAppSelector } from "@/hooks/useStore";
import { selectOverviews } from "@/store/humidors/selectors";
import { dismissToHome } from "@/utils/navigation";

function NewReadingScreen({ overview }: { overview: HumidorOverview }) {
  const { id, name } = overview.humidor;
  const nextUnread = findNextUnread(useAppSelector(selectOverviews), id, useCurrentTime());

  function renderFooter({ saveReading }: ReadingFormActions) {
    const saveAndNextButton = nextUnread && (
      <Button
        label="Save and next"
        variant="surface"
        onPress={() => saveReading(() => router.setParams({ humidorId: nextUnread.humidor.id }))}
      />
    );
    return (
      <ActionBar secondary={saveAndNextButton}>
        <Button label="Save" onPress={() => saveReading(dismissToHome)} />
      </ActionBar>
    );
  }

  return (
    <NewReadingForm
      overview={overview}
      header={<BackHeader title="New reading" subtitle={name} />}
      renderFooter={renderFooter}
    >
      <HumidorChips humidorId={id} />
    </NewReadingForm>
  );
}

export default function NewReadingRoute() {
  const overview = findLeastRecentlyRead(useAppSelector(selectOverviews), useCurrentTime());
  return <HumidorGate screen={NewReadingScreen} defaultHumidorId={overview?.humidor.id} />;
}
