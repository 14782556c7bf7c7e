import { router } from "expo-router";
import { useDeferredValue } from "react";

import { HistoryCard } from "@/components/charts/HistoryCard";
import { NextStepCard } from "@/components/guidance/NextStepCard";
import { SetupChecklist } from "@/components/guidance/SetupChecklist";
import { CareSummary } from "@/components/humidors/CareSummary";
import { HumidorHero } from "@/components/humidors/HumidorHero";
import { HumidorLinks } from "@/components/humidors/HumidorLinks";
import { ReadingRow } from "@/components/readings/ReadingRow";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { Deferred } from "@/components/ui/Deferred";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { IconButton } from "@/components/ui/IconButton";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { listPastReadings } from "@/domain/readings/history";
import type { HumidorOverview } from "@/domain/records";
import { useAssessment } from "@/hooks/useAssessment";
import { usePagedHistory } from "@/hooks/usePagedHistory";
import { useQuery } from "@/hooks/useQuery";
import { loadYearHistory } from "@/store/history/yearHistory";
import { getEditHumidorRoute, getNewReadingRoute } from "@/utils/routes";

function HumidorDetailScreen({ overview }: { overview: HumidorOverview }) {
  // Deferred, because most writes happen while a form covers this screen.
  const assessment = useDeferredValue(useAssessment(overview));
  const { humidor, recentReadings, now } = assessment.context;
  const readingList = usePagedHistory("readings", humidor.id);
  const history = useQuery({ humidorId: humidor.id }, () => loadYearHistory(humidor.id));
  // The recent readings cover the default period, so the chart need not wait for the query.
  const shownHistory = history.data ?? {
    readings: listPastReadings(recentReadings, now),
    completions: [],
  };

  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit humidor"
      onPress={() => router.navigate(getEditHumidorRoute(humidor.id))}
    />
  );
  const newReadingButton = (
    <Button
      label="New reading"
      icon="add"
      onPress={() => router.navigate(getNewReadingRoute(humidor.id))}
    />
  );

  return (
    <ListScreen
      header={<BackHeader title={humidor.name} action={editButton} />}
      footer={newReadingButton}
      data={readingList.records}
      renderItem={({ item }) => <ReadingRow reading={item} range={humidor} now={now} />}
      onEndReached={readingList.loadMore}
    >
      <HumidorHero context={assessment.context} />
      <NextStepCard assessment={assessment} />
      <SetupChecklist overview={assessment.context} />
      {history.hasFailed ? (
        <QueryStatus query={history} subject="the chart" />
      ) : (
        <HistoryCard humidor={humidor} history={shownHistory} now={now} />
      )}
      <Deferred>
        <HumidorLinks humidor={humidor} />
        <CareSummary humidor={humidor} history={shownHistory} />
        <SectionHeading title="Readings" />
        <QueryStatus query={readingList.query} subject="the readings" />
        {recentReadings.length === 0 && (
          <AppText variant="small" color="textMuted">
            Each reading you save appears here, corrected by your hygrometer’s offset.
          </AppText>
        )}
      </Deferred>
    </ListScreen>
  );
}

export default function HumidorDetailRoute() {
  return <HumidorGate screen={HumidorDetailScreen} />;
}
