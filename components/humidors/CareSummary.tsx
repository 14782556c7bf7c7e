import { router } from "expo-router";
import { useMemo } from "react";

import { RefillEstimate } from "@/components/guidance/RefillEstimate";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { describeCompletion } from "@/content/careTexts";
import { useFormatters } from "@/context/FormattersContext";
import { estimateRefillDays } from "@/domain/guidance/refillDuration";
import type { Humidor } from "@/domain/records";
import type { YearHistory } from "@/store/history/yearHistory";
import { joinDetails } from "@/utils/plainText";
import { getCareHistoryRoute } from "@/utils/routes";

export function CareSummary({ humidor, history }: { humidor: Humidor; history: YearHistory }) {
  const { formatDay } = useFormatters();
  const latest = history.completions.at(-1);
  const refillDays = useMemo(
    () => estimateRefillDays(history.completions, history.readings, humidor),
    [history, humidor],
  );

  return (
    <RowGroup>
      {refillDays !== null && <RefillEstimate humidorId={humidor.id} refillDays={refillDays} />}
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
      {humidor.note !== null && (
        <ListRow icon="document-text" title="Your note" subtitle={humidor.note} />
      )}
    </RowGroup>
  );
}
