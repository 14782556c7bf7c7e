import { daysInWeek } from "date-fns/constants";

import { toLocalDate } from "@/domain/dates";
import { DEFAULT_EQUIPMENT, getDefaultRefillInterval } from "@/domain/equipment";
import type { AppData } from "@/domain/records";

import { createGenerators, type Generators, listOccurrences } from "./generators";
import { deriveAppData, type HumidorHistory } from "./humidorHistory";

const WEEK_COUNT = 16;

interface CollectionBox {
  profile: HumidorHistory["profile"];
  usualRh: number;
  /** The values of the last weekly readings. */
  latestValues: number[];
}

const BOXES: CollectionBox[] = [
  {
    profile: { id: "study", name: "Study", cardColor: "cedar", hygrometerType: "analog" },
    usualRh: 68,
    latestValues: [68, 68],
  },
  {
    profile: {
      id: "cabinet",
      name: "Cabinet",
      cardColor: "mahogany",
      hygrometerType: "digital",
      humidifierType: "beads",
    },
    usualRh: 66,
    latestValues: [67, 66],
  },
  {
    profile: {
      id: "glass-top",
      name: "Glass top",
      cardColor: "walnut",
      hygrometerType: "analog",
      humidifierType: "packs",
    },
    usualRh: 67,
    latestValues: [67, 67],
  },
  {
    profile: {
      id: "cooler",
      name: "Cooler",
      cardColor: "slate",
      hygrometerType: "digital",
      boxType: "electric",
      humidifierType: "electronic",
    },
    usualRh: 69,
    latestValues: [69, 69],
  },
  {
    profile: { id: "office", name: "Office", cardColor: "cedar", hygrometerType: "digital" },
    usualRh: 68,
    latestValues: [68, 68],
  },
  {
    profile: {
      id: "travel-case",
      name: "Travel case",
      cardColor: "slate",
      hygrometerType: "digital",
      boxType: "airtight",
      humidifierType: "packs",
    },
    usualRh: 68,
    latestValues: [68, 66, 64, 61],
  },
];

function generateHistory(
  generators: Generators,
  { profile, usualRh, latestValues }: CollectionBox,
  index: number,
): HumidorHistory {
  const { getPastTime, generateInteger, generateMeasurement, generateSoak } = generators;
  const maxDaysAgo = (WEEK_COUNT + 1) * daysInWeek;
  const intervalDays = getDefaultRefillInterval({ ...DEFAULT_EQUIPMENT, ...profile });
  const olderValues = Array.from(
    { length: WEEK_COUNT - latestValues.length },
    () => usualRh + generateInteger(-1, 1),
  );
  return {
    profile: { setupDismissed: true, ...profile },
    createdAt: getPastTime(maxDaysAgo + 1, 10, index),
    seasoningEvents: [],
    measurements: [...olderValues, ...latestValues].map((correctedRh, weekIndex) =>
      generateMeasurement(
        getPastTime((WEEK_COUNT - weekIndex) * daysInWeek, 10, index),
        correctedRh,
        20,
      ),
    ),
    saltTests: [{ testedAt: getPastTime(maxDaysAgo, 11, index), offset: generateInteger(-2, 3) }],
    soaks: listOccurrences({
      latestDaysAgo: Math.round(0.6 * intervalDays),
      intervalDays,
      maxDaysAgo,
    }).map((daysAgo) => generateSoak(daysAgo)),
    cleaningTimes: [],
    enabledIntervals: { reading: daysInWeek, humidifier: intervalDays },
  };
}

/** Returns six humidors with every kind of equipment, read together once a week. One is dry. */
export function createCollectionData(now: Date): AppData {
  const generators = createGenerators(now);
  const data = deriveAppData(
    BOXES.map((box, index) => generateHistory(generators, box, index)),
    now,
  );
  const groupedFields = { isGrouped: true, timeOfDay: "10:00", nextDueDate: toLocalDate(now) };
  return {
    ...data,
    reminderTasks: data.reminderTasks.map((task) =>
      task.kind === "reading" ? { ...task, ...groupedFields } : task,
    ),
  };
}
