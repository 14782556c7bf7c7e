import { useDeferredValue } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { toLocalDate } from "@/domain/dates";
import { MIN_CHART_POINT_COUNT, PERIOD_DAYS } from "@/domain/readings/chartPeriods";
import { getWindowStart } from "@/domain/readings/history";
import type { Humidor } from "@/domain/records";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useQuery } from "@/hooks/useQuery";
import { loadYearHistory } from "@/store/history/yearHistory";

import { HumidityChart } from "./HumidityChart";

/** The last month of `humidor`. Renders nothing until there are enough readings for a chart. */
export function MonthChartCard({ humidor }: { humidor: Humidor }) {
  const now = useDeferredValue(useCurrentTime());
  const { data: history } = useQuery({ humidorId: humidor.id, today: toLocalDate(now) }, () =>
    loadYearHistory(humidor.id, PERIOD_DAYS.month),
  );
  if (!history || history.readings.length < MIN_CHART_POINT_COUNT) return null;

  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        Last {PERIOD_DAYS.month} days
      </AppText>
      <HumidityChart
        readings={history.readings}
        range={humidor}
        height={150}
        start={getWindowStart(now, PERIOD_DAYS.month)}
        end={now.toISOString()}
        completions={history.completions}
        emptyMessage="No readings in this period"
      />
    </Card>
  );
}
