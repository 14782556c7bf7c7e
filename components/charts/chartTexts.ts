import { describeCompletion } from "@/content/careTexts";
import {
  buildSeries,
  getSeriesExtent,
  getWeekStart,
  type SeriesPoint,
} from "@/domain/readings/chartSeries";
import type { Reading, TaskCompletion } from "@/domain/records";
import type { Formatters } from "@/utils/localeFormatters";
import { joinDetails } from "@/utils/plainText";

/** "63–71", or "68" when `min` equals `max`. */
export function formatExtremes(min: number, max: number): string {
  return min === max ? String(min) : `${min}–${max}`;
}

/** "68% · 19.0 °C · Jan 8, 8:12". */
export function describeReadingPoint(reading: Reading, formatters: Formatters, now: Date): string {
  const { formatDate, formatTemperature, formatTime } = formatters;
  return joinDetails(
    `${reading.correctedRh}%`,
    formatTemperature(reading.tempC),
    `${formatDate(reading.takenAt, now)}, ${formatTime(reading.takenAt)}`,
  );
}

/** Returns one line each for the date of `week`, its values and, if it has any, its care. */
export function describeWeekPoint(
  week: SeriesPoint,
  completions: TaskCompletion[],
  { formatDate, formatTemperature }: Formatters,
  now: Date,
): string {
  const weekStart = getWeekStart(week.firstReading.takenAt);
  const [temperature] = buildSeries([week.readings], "tempC");
  const careTitles = completions
    .filter((completion) => getWeekStart(completion.completedAt) === weekStart)
    .map((completion) => describeCompletion(completion));
  const extremes = week.min === week.max ? "" : ` (${formatExtremes(week.min, week.max)})`;
  const lines = [
    `Week of ${formatDate(weekStart, now)}`,
    joinDetails(
      `${Math.round(week.mean)}%${extremes}`,
      formatTemperature(temperature?.mean ?? null),
    ),
    joinDetails(...new Set(careTitles)),
  ];
  return lines.filter(Boolean).join("\n");
}

/** "Temperature from 18.2 °C to 22.0 °C. Limit 24.0 °C." */
export function describeTemperatures(
  series: SeriesPoint[],
  maxTempC: number,
  { formatTemperature }: Formatters,
): string {
  const { min, max } = getSeriesExtent(series);
  return (
    `Temperature from ${formatTemperature(min)} to ${formatTemperature(max)}. ` +
    `Limit ${formatTemperature(maxTempC)}.`
  );
}
