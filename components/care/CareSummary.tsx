import { router } from "expo-router";
import { useMemo } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useFormatters } from "@/context/FormattersContext";
import type { Humidor } from "@/domain/records";
import { estimateRefillDays } from "@/domain/refillDuration";
import type { YearHistory } from "@/store/history/yearHistory";
import { joinDetails } from "@/utils/format";

import { describeCompletion } from "./describeCompletion";
import { RefillEstimate } from "./RefillEstimate";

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
        onPress={() => router.navigate(`/humidors/${humidor.id}/history`)}
      />
      {humidor.note !== null && (
        <ListRow icon="document-text" title="Your note" subtitle={humidor.note} />
      )}
    </RowGroup>
  );
}
