import { useState } from "react";

import { Card } from "@/components/ui/Card";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useFormatters } from "@/context/FormattersContext";
import {
  chooseInitialPeriod,
  filterReadingsSince,
  PERIOD_DAYS,
} from "@/domain/readings/chartPeriods";
import { getWindowStart } from "@/domain/readings/history";
import { calculateStatistics, type ReadingStatistics } from "@/domain/readings/statistics";
import type { Humidor } from "@/domain/records";
import type { YearHistory } from "@/store/history/yearHistory";

import { formatExtremes } from "./chartTexts";
import { HumidityChart } from "./HumidityChart";

const PERIOD_OPTIONS = [
  { value: PERIOD_DAYS.week, label: `${PERIOD_DAYS.week} d` },
  { value: PERIOD_DAYS.month, label: `${PERIOD_DAYS.month} d` },
  { value: PERIOD_DAYS.quarter, label: `${PERIOD_DAYS.quarter} d` },
  { value: PERIOD_DAYS.year, label: "1 y" },
];

function StatisticsRow({ statistics }: { statistics: ReadingStatistics | null }) {
  const { formatInteger } = useFormatters();
  const readingCount = statistics?.readingCount ?? 0;
  const unit = statistics ? "%" : undefined;
  return (
    <FigureRow>
      <Figure value={statistics?.inRangePercent ?? "—"} unit={unit} caption="in range" />
      <Figure
        value={formatInteger(readingCount)}
        caption={readingCount === 1 ? "reading" : "readings"}
      />
      <Figure value={statistics?.averageRh ?? "—"} unit={unit} caption="average" />
      <Figure
        value={statistics ? formatExtremes(statistics.lowestRh, statistics.highestRh) : "—"}
        caption="low–high"
      />
    </FigureRow>
  );
}

interface HistoryCardProps {
  humidor: Humidor;
  history: YearHistory;
  now: Date;
}

export function HistoryCard({ humidor, history, now }: HistoryCardProps) {
  const [selectedDayCount, setSelectedDayCount] = useState<number>();
  const dayCount = selectedDayCount ?? chooseInitialPeriod(history.readings, now);
  const start = getWindowStart(now, dayCount);
  const readings = filterReadingsSince(history.readings, start);

  return (
    <Card>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setSelectedDayCount}
      />
      <HumidityChart
        // A change of period resets the cursor.
        key={dayCount}
        readings={readings}
        range={humidor}
        height={176}
        start={start}
        end={now.toISOString()}
        completions={history.completions.filter((completion) => completion.completedAt >= start)}
        maxTempC={humidor.maxTempC}
        emptyMessage="No readings in this period"
      />
      <StatisticsRow statistics={calculateStatistics(readings, humidor)} />
    </Card>
  );
}
