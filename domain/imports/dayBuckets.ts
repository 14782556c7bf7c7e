import { greatest, groups, sum } from "d3-array";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";

import type { TemperatureUnit } from "@/domain/records";
import { convertToCelsius } from "@/domain/temperature";

import type { RowValues } from "./rowParser";

/** Values are counted in hundredths, so a bucket's size does not depend on its number of rows. */
const BINS_PER_UNIT = 100;
/** Keeps 68.1 × 100, which is 6809.999…, in bin 6810. */
const BIN_TOLERANCE = 1e-6;

/** The number of values in each bin. */
type Histogram = Map<number, number>;

interface DayBucket {
  startMs: number;
  endMs: number;
  lastTimeMs: number;
  lastOffset: number | null;
  humidities: Histogram;
  temperatures: Histogram;
}

/** The medians of one local day, at the time of its last row. */
export interface ImportedDay {
  takenAt: string;
  humidity: number;
  tempC: number | null;
  /** The offset of the last row, or null when the file has no offsets. */
  offset: number | null;
}

function countValue(histogram: Histogram, value: number): void {
  // Rounding to the nearest bin would turn 67.496 into 67.5, and then into 68.
  const bin = Math.floor(value * BINS_PER_UNIT + BIN_TOLERANCE);
  histogram.set(bin, (histogram.get(bin) ?? 0) + 1);
}

function mergeHistograms(first: Histogram, second: Histogram): Histogram {
  const merged = new Map(first);
  second.forEach((count, bin) => merged.set(bin, (merged.get(bin) ?? 0) + count));
  return merged;
}

/** Returns the median of all values in `histograms`, or null when each of them is empty. */
function calculateHistogramMedian(histograms: Histogram[], decimalCount: number): number | null {
  const histogram = histograms.reduce(mergeHistograms);
  const halfCount = sum(histogram.values()) / 2;
  const factor = 10 ** decimalCount;
  let cumulativeCount = 0;
  let lowerBin: number | undefined;
  for (const bin of Int32Array.from(histogram.keys()).sort()) {
    cumulativeCount += histogram.get(bin) ?? 0;
    if (cumulativeCount < halfCount) continue;
    lowerBin ??= bin;
    if (cumulativeCount > halfCount) {
      return Math.round((((lowerBin + bin) / 2) * factor) / BINS_PER_UNIT) / factor;
    }
  }
  return null;
}

/** Collects rows, in any order, into one bucket for each local day. */
export function createDayBuckets() {
  const bucketsByStart = new Map<number, DayBucket>();
  let current: DayBucket | undefined;

  function getBucket(timeMs: number): DayBucket {
    // Consecutive rows are mostly of one day, which saves the time zone lookup.
    if (current && timeMs >= current.startMs && timeMs <= current.endMs) return current;
    const startMs = startOfDay(timeMs).getTime();
    current = bucketsByStart.get(startMs) ?? {
      startMs,
      endMs: endOfDay(timeMs).getTime(),
      lastTimeMs: timeMs,
      lastOffset: null,
      humidities: new Map(),
      temperatures: new Map(),
    };
    bucketsByStart.set(startMs, current);
    return current;
  }

  function addRow(timeMs: number, { humidity, temperature, offset }: RowValues): void {
    const bucket = getBucket(timeMs);
    countValue(bucket.humidities, humidity);
    if (temperature !== null) countValue(bucket.temperatures, temperature);
    if (timeMs >= bucket.lastTimeMs) {
      bucket.lastTimeMs = timeMs;
      bucket.lastOffset = offset;
    }
  }

  return { addRow, listBuckets: () => [...bucketsByStart.values()] };
}

/** Returns one entry a day, oldest first. Buckets of the same day are merged. */
export function summarizeDays(buckets: DayBucket[], unit: TemperatureUnit): ImportedDay[] {
  return groups(buckets, (bucket) => bucket.startMs)
    .sort(([firstStartMs], [secondStartMs]) => firstStartMs - secondStartMs)
    .flatMap(([, dayBuckets]) => {
      const last = greatest(dayBuckets, (bucket) => bucket.lastTimeMs);
      const humidities = dayBuckets.map((bucket) => bucket.humidities);
      const temperatures = dayBuckets.map((bucket) => bucket.temperatures);
      const humidity = calculateHistogramMedian(humidities, 0);
      const temperature = calculateHistogramMedian(temperatures, 1);
      if (!last || humidity === null) return [];
      return {
        takenAt: new Date(last.lastTimeMs).toISOString(),
        humidity,
        tempC: temperature === null ? null : convertToCelsius(temperature, unit),
        offset: last.lastOffset,
      };
    });
}
