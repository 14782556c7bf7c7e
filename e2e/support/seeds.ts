import { createBulkData } from "@/dev/scenarios/bulk";
import { createCollectionData } from "@/dev/scenarios/collection";
import { createSampleData } from "@/dev/scenarios/sample";
import {
  buildHumidor,
  buildReading,
  buildSeasoning,
  buildSoakSession,
  buildTask,
  HUMIDOR_ID,
} from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

export const DETAIL_URL = `/humidors/${HUMIDOR_ID}`;

/** One tested humidor with a reading a day for each of `humidities`, the last one today. */
export function buildHumidorSeed(humidities: number[] = [], humidorOverrides = {}) {
  const createdAt = getTimestamp({ days: -60 });
  return {
    settings: { notificationsAsked: true },
    humidors: [
      buildHumidor({
        createdAt,
        offsetCalibratedAt: createdAt,
        setupDismissed: true,
        ...humidorOverrides,
      }),
    ],
    reminderTasks: [buildTask({ kind: "reading", enabled: false })],
    readings: humidities.map((correctedRh, index) => {
      const takenAt = getTimestamp({ days: index + 1 - humidities.length, hours: -1 });
      return buildReading({ id: `reading-${index + 1}`, correctedRh, tempC: 18, takenAt });
    }),
  };
}

/** A seasoning whose current step began just before the first of `humidities`. */
export function buildSeasoningSeed(currentStep, humidities: number[] = [], overrides = {}) {
  const seed = buildHumidorSeed(humidities);
  const stepStartedAt = getTimestamp({ days: -Math.max(0, humidities.length - 1), hours: -2 });
  return {
    ...seed,
    readings: seed.readings.map((reading) => ({ ...reading, duringSeasoning: true })),
    seasonings: [buildSeasoning({ state: "active", currentStep, stepStartedAt, ...overrides })],
  };
}

export function buildRunningSoakSeed(elapsedSeconds: number) {
  const startedAt = getTimestamp({ seconds: -elapsedSeconds });
  return {
    ...buildHumidorSeed([68]),
    soakSessions: [buildSoakSession({ startedAt, stoppedAt: null })],
  };
}

/** A humidor that was added just now. */
export const NEW_HUMIDOR_SEED = { humidors: [buildHumidor()] };

export const SAMPLE_SEED = createSampleData(DEFAULT_NOW);

export const COLLECTION_SEED = createCollectionData(DEFAULT_NOW);

export const TEN_HUMIDORS_SEED = createBulkData({
  humidorCount: 10,
  readingsPerHumidor: 30,
  now: DEFAULT_NOW,
});

/** 40 characters each, the longest that the forms accept. */
export const LONG_NAMES = [
  "Grandfather’s mahogany cabinet, upstairs",
  "Wohnzimmerschrankhumidormitglasdeckel123",
  "Weekend travel case with the worn handle",
];

export const LONG_NAMES_SEED = {
  ...SAMPLE_SEED,
  humidors: SAMPLE_SEED.humidors.map((humidor, index) => ({ ...humidor, name: LONG_NAMES[index] })),
  reminderTasks: SAMPLE_SEED.reminderTasks.map((task) =>
    task.kind === "custom" ? { ...task, title: "Swap the upper and lower trays, then air" } : task,
  ),
};

export const FAHRENHEIT_SEED = {
  ...SAMPLE_SEED,
  settings: { ...SAMPLE_SEED.settings, tempUnit: "F" as const },
};
