import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import { View } from "react-native";

import { CareEntryRow } from "@/components/care/CareEntryRow";
import { BackHeader } from "@/components/ui/BackHeader";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { RowGroup } from "@/components/ui/RowGroup";
import { ListScreen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { HumidorOverview } from "@/domain/records";
import { type CareMonth, groupByMonth } from "@/domain/reminders/careHistory";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useQuery } from "@/hooks/useQuery";
import { loadCareEntries } from "@/store/history/thunks";
import { layout } from "@/styles/layout";
import { getAddCareRoute } from "@/utils/routes";

function MonthSection({ month, entries, now }: CareMonth & { now: Date }) {
  const firstDay = parseISO(month);
  return (
    <View style={layout.stack}>
      <SectionHeading
        variant="title"
        title={format(firstDay, isSameYear(firstDay, now) ? "MMMM" : "MMMM yyyy")}
      />
      <RowGroup>
        {entries.map((entry) => (
          <CareEntryRow key={entry.completion.id} entry={entry} />
        ))}
      </RowGroup>
    </View>
  );
}

function CareHistoryScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  const now = useCurrentTime();
  const query = useQuery({ humidorId: humidor.id }, () => loadCareEntries(humidor.id));
  return (
    <ListScreen
      header={<BackHeader title="Care history" subtitle={humidor.name} />}
      footer={
        <Button
          label="Add care"
          icon="add"
          onPress={() => router.navigate(getAddCareRoute(humidor.id))}
        />
      }
      data={groupByMonth(query.data ?? [])}
      keyExtractor={({ month }) => month}
      renderItem={({ item }) => <MonthSection {...item} now={now} />}
      initialNumToRender={6}
    >
      <QueryStatus query={query} subject="the care history" />
      {query.data?.length === 0 && (
        <EmptyState
          icon="time"
          title="No care recorded yet"
          body="A full soak, a salt test and every task you mark as done appear here and on the chart. You can add earlier care too."
        />
      )}
    </ListScreen>
  );
}

export default function CareHistoryRoute() {
  return <HumidorGate screen={CareHistoryScreen} />;
}
