import { AppText } from "@/components/ui/AppText";
import { BackHeader } from "@/components/ui/BackHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { HistoryRow } from "@/components/ui/HistoryRow";
import { HumidorGate } from "@/components/ui/HumidorGate";
import { IconCircle } from "@/components/ui/IconCircle";
import { QueryStatus } from "@/components/ui/QueryStatus";
import { ListScreen } from "@/components/ui/Screen";
import { describeCompletion } from "@/content/careTexts";
import { TASK_ICONS } from "@/content/taskIcons";
import { useFormatters } from "@/context/FormattersContext";
import type { HumidorOverview, TaskCompletion } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { usePagedHistory } from "@/hooks/usePagedHistory";
import { useAppDispatch } from "@/hooks/useStore";
import { deleteHistoryRecord } from "@/store/history/thunks";

function CompletionRow({ completion, now }: { completion: TaskCompletion; now: Date }) {
  const dispatch = useAppDispatch();
  const { formatDateTime } = useFormatters();
  return (
    <HistoryRow
      stripeColor="accent"
      leading={<IconCircle name={TASK_ICONS[completion.kind]} tone="accent" />}
      title={describeCompletion(completion)}
      subtitle={formatDateTime(completion.completedAt, now)}
      deletion={{
        subject: "entry",
        consequence: "It leaves the care history and the chart. Your reminders keep their dates.",
        onConfirm: () => dispatch(deleteHistoryRecord("taskCompletions", completion)),
      }}
    />
  );
}

function CareHistoryScreen({ overview: { humidor } }: { overview: HumidorOverview }) {
  const now = useCurrentTime();
  const { query, records, loadMore } = usePagedHistory("taskCompletions", humidor.id);
  return (
    <ListScreen
      header={<BackHeader title="Care history" subtitle={humidor.name} />}
      data={records}
      renderItem={({ item }) => <CompletionRow completion={item} now={now} />}
      onEndReached={loadMore}
    >
      <QueryStatus query={query} subject="the care history" />
      {records.length > 0 && (
        <AppText variant="small" color="textMuted">
          The same icons mark your care on the chart.
        </AppText>
      )}
      {query.data?.length === 0 && (
        <EmptyState
          icon="time"
          title="No care recorded yet"
          body="A full soak, a salt test and every task you mark as done appear here and on the chart."
        />
      )}
    </ListScreen>
  );
}

export default function CareHistoryRoute() {
  return <HumidorGate screen={CareHistoryScreen} />;
}
