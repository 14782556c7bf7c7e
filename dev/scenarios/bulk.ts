import { type AppData, CARD_COLORS } from "@/domain/records";

import {
  createGenerators,
  EVENING_HOUR,
  type Generators,
  listOccurrences,
  MORNING_HOUR,
} from "./generators";
import { deriveAppData, type HumidorHistory, type Measurement } from "./humidorHistory";

const NAMES = [
  "Study",
  "Cabinet",
  "Travel case",
  "Office",
  "Living room",
  "Cellar",
  "Grandfather’s box",
  "Glass top",
  "Lake house",
  "Library",
];
const DAYS_PER_READING = 365 / 500;
const REFILL_INTERVAL_DAYS = 14;
const REFILLED_RH = 70;
const DAILY_LOSS_POINTS = 0.4;

interface BulkOptions {
  humidorCount: number;
  readingsPerHumidor: number;
  now: Date;
}

/** Returns a sawtooth that rises at each of `refills` (in days ago) and ends yesterday. */
function generateMeasurements(
  { generateInteger, generateTime, generateMeasurement }: Generators,
  readingCount: number,
  refills: number[],
): Measurement[] {
  const meanTempC = generateInteger(18, 21);
  return Array.from({ length: readingCount }, (_, index) => {
    const fractionalDaysAgo = 1 + (readingCount - 1 - index) * DAYS_PER_READING;
    const daysAgo = Math.floor(fractionalDaysAgo);
    const hour = fractionalDaysAgo - daysAgo < 0.5 ? EVENING_HOUR : MORNING_HOUR;
    const refillDaysAgo = refills.findLast((refill) => refill > daysAgo) ?? daysAgo;
    const lostPoints = Math.round((refillDaysAgo - daysAgo) * DAILY_LOSS_POINTS);
    const correctedRh = REFILLED_RH - lostPoints + generateInteger(-1, 1);
    return generateMeasurement(generateTime(daysAgo, hour), correctedRh, meanTempC);
  });
}

function generateHistory(
  generators: Generators,
  humidorIndex: number,
  readingCount: number,
): HumidorHistory {
  const { getPastTime, generateInteger, generateTime, generateSoak } = generators;
  const overdueDaysAgo = REFILL_INTERVAL_DAYS + 1;
  const maxDaysAgo = Math.max(Math.ceil(readingCount * DAYS_PER_READING), overdueDaysAgo);
  const generateOccurrences = (
    intervalDays: number,
    latestDaysAgo = generateInteger(1, Math.min(intervalDays - 1, maxDaysAgo)),
  ) => listOccurrences({ latestDaysAgo, intervalDays, maxDaysAgo });

  // The first humidor's refill is overdue, so that every data set has a due task.
  const refills =
    humidorIndex === 0
      ? generateOccurrences(REFILL_INTERVAL_DAYS, overdueDaysAgo)
      : generateOccurrences(REFILL_INTERVAL_DAYS);
  const baseOffset = generateInteger(-3, 4);
  return {
    profile: {
      id: `humidor-${humidorIndex + 1}`,
      name: NAMES[humidorIndex] ?? `Locker ${humidorIndex + 1}`,
      cardColor: CARD_COLORS[humidorIndex % CARD_COLORS.length] ?? "cedar",
      hygrometerType: humidorIndex % 2 === 0 ? "analog" : "digital",
      setupDismissed: true,
    },
    createdAt: getPastTime(maxDaysAgo + 1, 10, humidorIndex),
    seasoningEvents: [],
    measurements: generateMeasurements(generators, readingCount, refills),
    saltTests: generateOccurrences(180).map((daysAgo) => ({
      testedAt: generateTime(daysAgo),
      offset: baseOffset + generateInteger(-1, 1),
    })),
    soaks: refills.map((daysAgo) => generateSoak(daysAgo)),
    cleaningTimes: generateOccurrences(90).map((daysAgo) => generateTime(daysAgo)),
    enabledIntervals: {
      reading: 7,
      humidifier: REFILL_INTERVAL_DAYS,
      cleaning: 90,
      hygrometerCheck: 180,
    },
  };
}

/** Returns a data set of any size, with 500 readings a year for each humidor. */
export function createBulkData({ humidorCount, readingsPerHumidor, now }: BulkOptions): AppData {
  const generators = createGenerators(now);
  const histories = Array.from({ length: humidorCount }, (_, index) =>
    generateHistory(generators, index, readingsPerHumidor),
  );
  return deriveAppData(histories, now);
}
