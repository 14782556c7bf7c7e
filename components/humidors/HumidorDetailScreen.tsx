import { router } from "expo-router";
import { useCallback } from "react";

import { CareSummary } from "@/components/care/CareSummary";
import { RecommendedActionNotice } from "@/components/care/RecommendedAction";
import { SetupChecklist } from "@/components/care/SetupChecklist";
import { ReadingRow } from "@/components/readings/ReadingRow";
import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { HumidorOverview } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { usePagedHistory } from "@/hooks/usePagedHistory";
import { useQuery } from "@/hooks/useQuery";
import { loadYearHistory } from "@/store/history/yearHistory";

import { HistoryCard } from "./HistoryCard";
import { HumidorHero } from "./HumidorHero";
import { HumidorLinks } from "./HumidorLinks";

/** The list starts below the first screenful. */
const INITIAL_ROW_COUNT = 3;

export function HumidorDetailScreen({ overview }: { overview: HumidorOverview }) {
  const { humidor, recentReadings } = overview;
  const now = useCurrentTime();
  const history = useQuery(useCallback(() => loadYearHistory(humidor.id), [humidor.id]));
  const readingList = usePagedHistory("readings", humidor.id);

  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit humidor"
      onPress={() => router.navigate(`/humidors/${humidor.id}/edit`)}
    />
  );
  const newReadingButton = (
    <Button
      label="New reading"
      icon="add"
      onPress={() => router.navigate(`/readings/new?humidorId=${humidor.id}`)}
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
      <HumidorHero overview={overview} />
      <RecommendedActionNotice overview={overview} />
      <SetupChecklist overview={overview} />
      <QueryStatus query={history} subject="the chart" />
      {history.data && <HistoryCard humidor={humidor} history={history.data} now={now} />}
      <HumidorLinks humidorId={humidor.id} />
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
