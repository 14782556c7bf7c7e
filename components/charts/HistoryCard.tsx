import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { Icon } from "@/components/ui/Icon";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Toggle } from "@/components/ui/Toggle";
import { TASK_ICONS } from "@/content/taskIcons";
import { useFormatters } from "@/context/FormattersContext";
import {
  calculateStatistics,
  getWindowStart,
  LONGEST_WINDOW_DAYS,
  type ReadingStatistics,
} from "@/domain/readings/history";
import type { Humidor } from "@/domain/records";
import type { YearHistory } from "@/store/history/yearHistory";
import { layout } from "@/styles/layout";
import { spacing } from "@/styles/metrics";

import { HumidityChart } from "./HumidityChart";

const SHORTEST_WINDOW_DAYS = 7;
const DEFAULT_WINDOW_DAYS = 30;
const WINDOW_OPTIONS = [
  { value: SHORTEST_WINDOW_DAYS, label: "7 d" },
  { value: DEFAULT_WINDOW_DAYS, label: "30 d" },
  { value: 90, label: "90 d" },
  { value: LONGEST_WINDOW_DAYS, label: "1 y" },
];

/** A history of a few days would be squeezed against the right edge of a longer window. */
function chooseInitialWindow({ readings: [oldest] }: YearHistory, now: Date): number {
  const fitsShortest = oldest && oldest.takenAt >= getWindowStart(now, SHORTEST_WINDOW_DAYS);
  return fitsShortest ? SHORTEST_WINDOW_DAYS : DEFAULT_WINDOW_DAYS;
}

function formatExtremes({ lowestRh, highestRh }: ReadingStatistics): string {
  return lowestRh === highestRh ? String(lowestRh) : `${lowestRh}–${highestRh}`;
}

function StatisticsRow({ statistics }: { statistics: ReadingStatistics | null }) {
  const readingCount = statistics?.readingCount ?? 0;
  const unit = statistics ? "%" : undefined;
  return (
    <FigureRow>
      <Figure value={statistics?.inRangePercent ?? "—"} unit={unit} caption="in range" />
      <Figure value={readingCount} caption={readingCount === 1 ? "reading" : "readings"} />
      <Figure value={statistics?.averageRh ?? "—"} unit={unit} caption="average" />
      <Figure value={statistics ? formatExtremes(statistics) : "—"} caption="low–high" />
    </FigureRow>
  );
}

interface HistoryCardProps {
  humidor: Humidor;
  history: YearHistory;
  now: Date;
}

export function HistoryCard({ humidor, history, now }: HistoryCardProps) {
  const { temperatureUnit } = useFormatters();
  const [windowDays, setWindowDays] = useState(() => chooseInitialWindow(history, now));
  const [isTemperatureOn, setIsTemperatureOn] = useState(false);

  const start = getWindowStart(now, windowDays);
  const readings = history.readings.filter((reading) => reading.takenAt >= start);
  const hasTemperatureLine = readings.filter((reading) => reading.tempC !== null).length >= 2;
  const markers = history.completions
    .filter((completion) => completion.completedAt >= start)
    .map(({ id, kind, completedAt }) => ({ id, timestamp: completedAt, icon: TASK_ICONS[kind] }));

  return (
    <Card>
      <SegmentedControl
        label="Period"
        options={WINDOW_OPTIONS}
        value={windowDays}
        onChange={setWindowDays}
      />
      <HumidityChart
        readings={readings}
        range={humidor}
        height={176}
        start={start}
        end={now.toISOString()}
        markers={markers}
        showsTemperature={hasTemperatureLine && isTemperatureOn}
        emptyMessage="No readings in this period"
      />
      <StatisticsRow statistics={calculateStatistics(readings, humidor)} />
      {hasTemperatureLine && (
        <View style={[layout.row, styles.temperatureRow]}>
          <Icon name="thermometer-outline" color="accent" />
          <AppText aria-hidden variant="small" color="textMuted" style={layout.fill}>
            Show temperature (°{temperatureUnit})
          </AppText>
          <Toggle label="Show temperature" isOn={isTemperatureOn} onChange={setIsTemperatureOn} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  temperatureRow: { gap: spacing.sm, marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
