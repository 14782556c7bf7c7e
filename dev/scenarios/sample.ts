import { min } from "date-fns/min";
import { sub } from "date-fns/sub";

import type { AppData } from "@/domain/records";

import { createGenerators, type Generators, listOccurrences, MORNING_HOUR } from "./generators";
import { deriveAppData, type HumidorHistory, type Measurement } from "./humidorHistory";

const STUDY_TEMP_C = 20.5;
const CABINET_TEMP_C = 18.8;
const TRAVEL_CASE_TEMP_C = 21;

interface Series {
  firstDaysAgo: number;
  intervalDays: number;
  meanTempC: number;
  earliestHour?: number;
}

/** Returns a measurement every `intervalDays` for each corrected humidity in `values`. */
function generateSeries(generators: Generators, values: number[], series: Series): Measurement[] {
  const { firstDaysAgo, intervalDays, meanTempC, earliestHour } = series;
  return values.map((correctedRh, index) => {
    const takenAt = generators.generateTime(firstDaysAgo - index * intervalDays, earliestHour);
    return generators.generateMeasurement(takenAt, correctedRh, meanTempC);
  });
}

/** Returns a complete seasoning that takes ten days from `startDaysAgo`. */
function generateSeasoning(
  generators: Generators,
  startDaysAgo: number,
  meanTempC: number,
): Pick<HumidorHistory, "seasoningEvents" | "measurements" | "soaks"> {
  const { getPastTime, generateSoak } = generators;
  return {
    seasoningEvents: [
      { event: "start", occurredAt: getPastTime(startDaysAgo, 11, 20) },
      { event: "completeStep", occurredAt: getPastTime(startDaysAgo - 1, 12, 5) },
      { event: "completeStep", occurredAt: getPastTime(startDaysAgo - 7, 15, 50) },
      { event: "completeStep", occurredAt: getPastTime(startDaysAgo - 7, 17, 0) },
      { event: "completeStep", occurredAt: getPastTime(startDaysAgo - 10, 18, 30) },
      { event: "completeStep", occurredAt: getPastTime(startDaysAgo - 10, 18, 35) },
    ],
    measurements: generateSeries(generators, [56, 60, 63, 66, 68, 70, 70, 69, 69], {
      firstDaysAgo: startDaysAgo - 2,
      intervalDays: 1,
      meanTempC,
      earliestHour: MORNING_HOUR,
    }),
    soaks: [generateSoak(startDaysAgo - 7)],
  };
}

/** Returns the humidity on days 1, 3, …, 13 after a refill. Recent refills run dry on day 11. */
function generateStudyCycle({ generateInteger }: Generators, refillDaysAgo: number): number[] {
  if (refillDaysAgo < 70) return [68, 70, generateInteger(68, 70), 67, 66, 64, 63];
  const isHumidSeason = refillDaysAgo > 110 && refillDaysAgo < 270;
  const values = isHumidSeason ? [69, 70, 70, 69, 69, 68, 67] : [68, 69, 69, 68, 67, 66, 65];
  return values.map((value) => value + generateInteger(-1, 1));
}

/** A falling trend, an overdue refill, a drifting hygrometer and a staggered cleaning task. */
function generateStudy(generators: Generators, now: Date): HumidorHistory {
  const { getPastTime, generateTime, generateSoak } = generators;
  const seasoning = generateSeasoning(generators, 364, STUDY_TEMP_C);
  const olderRefills = listOccurrences({ latestDaysAgo: 45, intervalDays: 14, maxDaysAgo: 353 });
  const series = { intervalDays: 2, meanTempC: STUDY_TEMP_C };
  return {
    profile: {
      id: "study",
      name: "Study",
      cardColor: "cedar",
      hygrometerType: "analog",
      note: "On the bookshelf, away from the radiator.",
    },
    createdAt: getPastTime(364, 10, 40),
    seasoningEvents: seasoning.seasoningEvents,
    measurements: [
      ...seasoning.measurements,
      ...[...olderRefills, 31].flatMap((daysAgo) =>
        generateSeries(generators, generateStudyCycle(generators, daysAgo), {
          ...series,
          firstDaysAgo: daysAgo - 1,
        }),
      ),
      ...generateSeries(generators, [67, 69, 68, 69, 70, 70, 68], { ...series, firstDaysAgo: 14 }),
      { takenAt: min([getPastTime(0, 8, 12), now]), correctedRh: 66, tempC: STUDY_TEMP_C },
    ],
    saltTests: [
      { testedAt: getPastTime(364, 10, 55), offset: 2 },
      { testedAt: getPastTime(218, 18, 25), offset: 3 },
      { testedAt: getPastTime(41, 18, 10), offset: 5 },
    ],
    soaks: [
      ...seasoning.soaks,
      ...olderRefills.map((daysAgo) => generateSoak(daysAgo)),
      generateSoak(31, 16 * 60),
      generateSoak(16, 12 * 60 + 5),
    ],
    // The next cleaning is due in 7 days, like the next reading, so staggering postpones it.
    cleaningTimes: [266, 175, 83].map((daysAgo) => generateTime(daysAgo)),
    customTask: {
      title: "Test the lid seal",
      intervalDays: 30,
      completionTimes: [116, 85, 54, 23].map((daysAgo) => generateTime(daysAgo)),
    },
    enabledIntervals: { reading: 7, humidifier: 14, cleaning: 90, hygrometerCheck: 180 },
  };
}

/** A slow decline, and a reading task that is due today. */
function generateCabinet(generators: Generators): HumidorHistory {
  const { getPastTime, generateInteger, generateTime, generateSoak } = generators;
  const seasoning = generateSeasoning(generators, 338, CABINET_TEMP_C);
  const olderRefills = listOccurrences({ latestDaysAgo: 56, intervalDays: 30, maxDaysAgo: 326 });
  const series = { intervalDays: 3, meanTempC: CABINET_TEMP_C };
  const generateCycle = () =>
    [68, 69, 69, 68, 68, 68, 67, 67, 66, 66].map((value) => value + generateInteger(0, 1));
  return {
    profile: { id: "cabinet", name: "Cabinet", cardColor: "mahogany", hygrometerType: "digital" },
    createdAt: getPastTime(338, 9, 50),
    seasoningEvents: seasoning.seasoningEvents,
    measurements: [
      ...seasoning.measurements,
      ...olderRefills.flatMap((daysAgo) =>
        generateSeries(generators, generateCycle(), { ...series, firstDaysAgo: daysAgo - 2 }),
      ),
      ...generateSeries(generators, [70, 69, 69, 68, 68, 67, 66, 66], {
        ...series,
        firstDaysAgo: 24,
      }),
    ],
    saltTests: [
      { testedAt: getPastTime(338, 10, 5), offset: 0 },
      { testedAt: getPastTime(155, 18, 40), offset: -1 },
    ],
    soaks: [...seasoning.soaks, ...[...olderRefills, 26].map((daysAgo) => generateSoak(daysAgo))],
    cleaningTimes: [250, 172, 89].map((daysAgo) => generateTime(daysAgo)),
    enabledIntervals: { reading: 3, humidifier: 30, cleaning: 90, hygrometerCheck: 180 },
  };
}

/** A running salt test, and an incomplete setup checklist. */
function generateTravelCase(generators: Generators, now: Date): HumidorHistory {
  const values = [66, 67, 69, 68, 68, 69, 71, 70, 69, 69, 68, 66, 67, 69, 70, 69];
  return {
    profile: {
      id: "travel-case",
      name: "Travel case",
      cardColor: "slate",
      hygrometerType: "digital",
      boxType: "airtight",
      humidifierType: "packs",
      saltTestStartedAt: sub(now, { hours: 5, minutes: 20 }).toISOString(),
    },
    createdAt: generators.getPastTime(114, 20, 15),
    seasoningEvents: [],
    measurements: [
      ...generateSeries(generators, values, {
        firstDaysAgo: 113,
        intervalDays: 7,
        meanTempC: TRAVEL_CASE_TEMP_C,
      }),
      { takenAt: generators.getPastTime(1, 7, 48), correctedRh: 69, tempC: TRAVEL_CASE_TEMP_C },
    ],
    saltTests: [],
    soaks: [],
    cleaningTimes: [],
    enabledIntervals: { reading: 7 },
  };
}

/** Returns a year of records for three humidors, ending at `now`. */
export function createSampleData(now: Date): AppData {
  const generators = createGenerators(now);
  const histories = [
    generateStudy(generators, now),
    generateCabinet(generators),
    generateTravelCase(generators, now),
  ];
  const data = deriveAppData(histories, now);
  const lastExportedAt = generators.getPastTime(20, 20, 30).toISOString();
  return { ...data, settings: { ...data.settings, lastExportedAt } };
}
