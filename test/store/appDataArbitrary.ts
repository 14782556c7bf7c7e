import * as fc from "fast-check";

import {
  BOX_TYPES,
  BUILT_IN_TASK_KINDS,
  CARD_COLORS,
  HUMIDIFIER_TYPES,
  HYGROMETER_TYPES,
  TABLE_NAMES,
} from "@/domain/records";
import {
  buildCalibration,
  buildCompletion,
  buildHumidor,
  buildReading,
  buildSeasoning,
  buildSoakSession,
  buildTask,
} from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

function createTextArbitrary(maxLength) {
  return fc
    .oneof(fc.string({ maxLength }), fc.string({ unit: "binary", maxLength }))
    .map((text) => text.replaceAll("\0", "").trim())
    .filter(Boolean);
}

function createListArbitrary(buildRecord, fields, maxLength = 4) {
  return fc.array(fc.record(fields).map(buildRecord), { maxLength });
}

/** Includes a constant, so that records with equal times occur. */
const timestamp = fc.oneof(
  fc.constant(getTimestamp({ days: -1 })),
  fc
    .date({ min: new Date(2026, 0), max: DEFAULT_NOW, noInvalidDate: true })
    .map((time) => time.toISOString()),
);
const date = fc.constantFrom("2026-12-31", "2027-03-10", "2027-04-01");
const offset = fc.integer({ min: -10, max: 10 });
const name = createTextArbitrary(40);

const humidorFields = {
  id: fc.uuid(),
  name,
  targetMin: fc.integer({ min: 50, max: 64 }),
  targetMax: fc.integer({ min: 65, max: 80 }),
  hygrometerType: fc.constantFrom(...HYGROMETER_TYPES),
  offset,
  offsetCalibratedAt: fc.option(timestamp),
  note: fc.option(createTextArbitrary(1000)),
  createdAt: timestamp,
  cardColor: fc.constantFrom(...CARD_COLORS),
  saltTestStartedAt: fc.option(timestamp),
  calibrationSkipped: fc.boolean(),
  setupDismissed: fc.boolean(),
  boxType: fc.constantFrom(...BOX_TYPES),
  humidifierType: fc.constantFrom(...HUMIDIFIER_TYPES),
  maxTempC: fc.double({ min: 15, max: 35, noNaN: true }),
  hygrometerChangedAt: fc.option(timestamp),
};
const readingFields = {
  rawRh: fc.nat(100),
  offsetApplied: offset,
  tempC: fc.option(fc.double({ min: -10, max: 50, noNaN: true })),
  takenAt: timestamp,
  duringSeasoning: fc.boolean(),
  createdAt: timestamp,
};
const seasoningFields = {
  state: fc.constantFrom("active", "paused"),
  currentStep: fc.integer({ min: 1, max: 5 }),
  stepStartedAt: timestamp,
  startedAt: timestamp,
};
const seasoning = fc
  .oneof(fc.record(seasoningFields), fc.record({ state: fc.constantFrom("notStarted", "done") }))
  .map(buildSeasoning);

function createTaskArbitrary(kind) {
  const fields = {
    kind: fc.constant(kind),
    title: name,
    intervalDays: fc.integer({ min: 1, max: 365 }),
    timeOfDay: fc.constantFrom("00:00", "09:05", "23:59"),
    enabled: fc.boolean(),
    lastDoneAt: fc.option(timestamp),
    markedDoneAt: fc.option(timestamp),
    earliestDate: fc.option(date),
    createdAt: timestamp,
  };
  return fc.record(fields).map(buildTask);
}

function concatenateLists(...lists) {
  return fc.tuple(...lists).map((values) => values.flat());
}

/** The tables of one humidor, before its id is set on the other records. */
const humidorTables = fc.record({
  humidors: fc.tuple(fc.record(humidorFields).map(buildHumidor)),
  readings: createListArbitrary(buildReading, readingFields, 20),
  calibrations: createListArbitrary(buildCalibration, { offset, testedAt: timestamp }),
  seasonings: fc.tuple(seasoning),
  soakSessions: concatenateLists(
    createListArbitrary(buildSoakSession, { startedAt: timestamp, durationSec: fc.nat(1e6) }),
    createListArbitrary(buildSoakSession, { durationSec: fc.constant(null) }, 1),
  ),
  reminderTasks: concatenateLists(
    fc.tuple(...BUILT_IN_TASK_KINDS.map(createTaskArbitrary)),
    fc.array(createTaskArbitrary("custom"), { maxLength: 3 }),
  ),
  taskCompletions: createListArbitrary(buildCompletion, {
    title: name,
    completedAt: timestamp,
    sourceId: fc.option(fc.uuid()),
    humidifierType: fc.constantFrom(...HUMIDIFIER_TYPES),
  }),
});

function mergeTable(table, tablesOfHumidors) {
  return tablesOfHumidors.flatMap((tables) => {
    const humidorId = tables.humidors[0].id;
    return table === "humidors"
      ? tables.humidors
      : tables[table].map((record) => ({ ...record, humidorId }));
  });
}

const settings = fc.record({
  tempUnit: fc.constantFrom("C", "F"),
  notificationsAsked: fc.boolean(),
  themeMode: fc.constantFrom("system", "light", "dark"),
  lastExportedAt: fc.option(timestamp),
  exportOfferDismissedAt: fc.option(timestamp),
  exactAlarmsOffered: fc.boolean(),
  awayUntil: fc.option(date),
});

export const appDataArbitrary = fc
  .tuple(
    settings,
    fc.uniqueArray(humidorTables, { maxLength: 4, selector: ({ humidors }) => humidors[0].id }),
  )
  .map(([generatedSettings, tablesOfHumidors]) => ({
    settings: generatedSettings,
    ...Object.fromEntries(TABLE_NAMES.map((table) => [table, mergeTable(table, tablesOfHumidors)])),
  }));
