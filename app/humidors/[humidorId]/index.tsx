import { router } from "expo-router";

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
import { HumidorGate } from "@/components/ui/HumidorGate";
import { IconButton } from "@/components/ui/IconButton";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { HumidorOverview } from "@/domain/records";
import { useAssessment } from "@/hooks/useAssessment";
import { usePagedHistory } from "@/hooks/usePagedHistory";
import { useQuery } from "@/hooks/useQuery";
import { loadYearHistory } from "@/store/history/yearHistory";
import { getEditHumidorRoute, getNewReadingRoute } from "@/utils/routes";

/** The list starts below the first screenful. */
const INITIAL_ROW_COUNT = 3;

function HumidorDetailScreen({ overview }: { overview: HumidorOverview }) {
  const { humidor, recentReadings } = overview;
  const assessment = useAssessment(overview);
  const { now } = assessment.context;
  const history = useQuery({ humidorId: humidor.id }, () => loadYearHistory(humidor.id));
  const readingList = usePagedHistory("readings", humidor.id);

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
      initialNumToRender={INITIAL_ROW_COUNT}
      onEndReached={readingList.loadMore}
    >
      <HumidorHero context={assessment.context} />
      <NextStepCard assessment={assessment} />
      <SetupChecklist overview={overview} />
      <QueryStatus query={history} subject="the chart" />
      {history.data && <HistoryCard humidor={humidor} history={history.data} now={now} />}
      <HumidorLinks humidor={humidor} />
      {history.data && <CareSummary humidor={humidor} history={history.data} />}
      <SectionHeading title="Readings" />
      <QueryStatus query={readingList.query} subject="the readings" />
      {recentReadings.length === 0 && (
        <AppText variant="small" color="textMuted">
          Each reading you save appears here, corrected by your hygrometer’s offset.
        </AppText>
      )}
    </ListScreen>
  );
}

export default function HumidorDetailRoute() {
  return <HumidorGate screen={HumidorDetailScreen} />;
}
