import { router } from "expo-router";

import { RefillEstimate } from "@/components/guidance/RefillEstimate";
import { ImportReadingsRow } from "@/components/imports/ImportReadingsRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { describeCompletion } from "@/content/careTexts";
import { useFormatters } from "@/context/FormattersContext";
import { estimateRefillDuration } from "@/domain/guidance/refillDuration";
import type { Humidor } from "@/domain/records";
import type { YearHistory } from "@/store/history/yearHistory";
import { joinDetails } from "@/utils/plainText";
import { getCareHistoryRoute, getFirstAidRoute } from "@/utils/routes";

export function CareSummary({ humidor, history }: { humidor: Humidor; history: YearHistory }) {
  const { formatDay } = useFormatters();
  const latest = history.completions.at(-1);

  const refillTimes = history.completions
    .filter(
      ({ kind, humidifierType }) =>
        kind === "humidifier" && humidifierType === humidor.humidifierType,
    )
    .map(({ completedAt }) => completedAt);
  const duration = estimateRefillDuration(refillTimes, history.readings, humidor);

  return (
    <RowGroup>
      {duration && <RefillEstimate humidorId={humidor.id} duration={duration} />}
      <ListRow
        icon="time"
        title="Care history"
        subtitle={
          latest
            ? joinDetails(describeCompletion(latest), formatDay(latest.completedAt))
            : "Refills, cleanings and checks"
        }
        onPress={() => router.navigate(getCareHistoryRoute(humidor.id))}
      />
      <ImportReadingsRow humidorId={humidor.id} />
      <ListRow
        icon="medkit"
        tone="danger"
        title="Something wrong?"
        subtitle="Mould, pinholes or a dried-out box"
        onPress={() => router.navigate(getFirstAidRoute(humidor.id))}
      />
      {humidor.note !== null && (
        <ListRow icon="document-text" title="Your note" subtitle={humidor.note} />
      )}
    </RowGroup>
  );
}
