import { daysInYear } from "date-fns/constants";
import { getDayOfYear } from "date-fns/getDayOfYear";
import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

import { roundToDecimals } from "@/domain/numbers";
import { SOAK_ALARM_SECONDS, SOAK_WARNING_SECONDS } from "@/domain/soak";

import type { Measurement, Soak } from "./humidorHistory";

export const MORNING_HOUR = 7;
export const EVENING_HOUR = 19;
const SOAK_HOUR = 16;

const COLDEST_DAY_OF_YEAR = 20;
const SEASONAL_AMPLITUDE_CELSIUS = 1.2;

// Park–Miller pseudorandom number generator.
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;
const RANDOM_SEED = 7_565;

export type Generators = ReturnType<typeof createGenerators>;

/** Returns seeded generators of past events. `daysAgo` counts local calendar days from `now`. */
export function createGenerators(now: Date) {
  let randomState = RANDOM_SEED;

  /** Both bounds are inclusive. */
  function generateInteger(min: number, max: number): number {
    randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return min + (randomState % (max - min + 1));
  }

  function getPastTime(daysAgo: number, hours: number, minutes: number): Date {
    return set(subDays(now, daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 });
  }

  /** Returns a time within the two hours from `earliestHour`: by default, morning or evening. */
  function generateTime(
    daysAgo: number,
    earliestHour = generateInteger(0, 1) === 0 ? MORNING_HOUR : EVENING_HOUR,
  ): Date {
    return getPastTime(daysAgo, earliestHour, generateInteger(0, 119));
  }

  function generateMeasurement(takenAt: Date, correctedRh: number, meanTempC: number): Measurement {
    const yearAngle = (2 * Math.PI * (getDayOfYear(takenAt) - COLDEST_DAY_OF_YEAR)) / daysInYear;
    const seasonalTempC = meanTempC - SEASONAL_AMPLITUDE_CELSIUS * Math.cos(yearAngle);
    const tempC = roundToDecimals(seasonalTempC + generateInteger(-4, 4) / 10, 1);
    return { takenAt, correctedRh, tempC };
  }

  function generateSoak(
    daysAgo: number,
    durationSec = generateInteger(SOAK_WARNING_SECONDS, SOAK_ALARM_SECONDS),
  ): Soak {
    return { startedAt: getPastTime(daysAgo, SOAK_HOUR, generateInteger(0, 40)), durationSec };
  }

  return { generateInteger, getPastTime, generateTime, generateMeasurement, generateSoak };
}

interface Recurrence {
  latestDaysAgo: number;
  intervalDays: number;
  maxDaysAgo: number;
}

/** Returns the `daysAgo` of each occurrence of a recurring event, oldest first. */
export function listOccurrences({ latestDaysAgo, intervalDays, maxDaysAgo }: Recurrence): number[] {
  const occurrences = [];
  for (let daysAgo = latestDaysAgo; daysAgo <= maxDaysAgo; daysAgo += intervalDays) {
    occurrences.push(daysAgo);
  }
  return occurrences.reverse();
}
