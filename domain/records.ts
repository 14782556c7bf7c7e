import { z } from "zod/v3";

import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  timeOfDaySchema,
  timestampSchema,
} from "./fieldSchemas";
import {
  CELSIUS_LIMITS,
  HUMIDITY_LIMITS,
  INTERVAL_LIMITS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TEMP_LIMITS,
  OFFSET_LIMITS,
  TARGET_LIMITS,
} from "./limits";

export const CARD_COLORS = ["cedar", "mahogany", "walnut", "slate"] as const;
export const HYGROMETER_TYPES = ["analog", "digital"] as const;
export const BOX_TYPES = ["wood", "airtight", "electric"] as const;
export const HUMIDIFIER_TYPES = ["soaked", "packs", "beads", "electronic"] as const;
export const BUILT_IN_TASK_KINDS = [
  "reading",
  "humidifier",
  "cleaning",
  "hygrometerCheck",
] as const;
/** In staggering priority order. */
export const TASK_KINDS = [...BUILT_IN_TASK_KINDS, "custom"] as const;

/** Ids appear in route paths, so they are restricted to URL-safe characters. */
const id = z.string().regex(/^[\w-]{1,64}$/);
const humidity = createIntegerSchema(HUMIDITY_LIMITS);
const offset = createIntegerSchema(OFFSET_LIMITS);
const name = createTextSchema(MAX_NAME_LENGTH);
const step = z.union([z.literal(1), z.literal(2), z.literal(3), z.literal(4), z.literal(5)]);

export const humidorSchema = z.object({
  id,
  name,
  targetMin: createIntegerSchema(TARGET_LIMITS),
  targetMax: createIntegerSchema(TARGET_LIMITS),
  hygrometerType: z.enum(HYGROMETER_TYPES),
  offset,
  offsetCalibratedAt: timestampSchema.nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  createdAt: timestampSchema,
  cardColor: z.enum(CARD_COLORS),
  saltTestStartedAt: timestampSchema.nullable(),
  /** True after "No test / reset": the app stops recommending a salt test. */
  calibrationSkipped: z.boolean(),
  setupDismissed: z.boolean(),
  boxType: z.enum(BOX_TYPES),
  humidifierType: z.enum(HUMIDIFIER_TYPES),
  maxTempC: z.number().min(MAX_TEMP_LIMITS.min).max(MAX_TEMP_LIMITS.max),
  /** When the hygrometer was last replaced or adjusted. */
  hygrometerChangedAt: timestampSchema.nullable(),
});

export const readingSchema = z.object({
  id,
  humidorId: id,
  rawRh: humidity,
  correctedRh: humidity,
  offsetApplied: offset,
  tempC: z.number().min(CELSIUS_LIMITS.min).max(CELSIUS_LIMITS.max).nullable(),
  takenAt: timestampSchema,
  duringSeasoning: z.boolean(),
  createdAt: timestampSchema,
});

export const calibrationSchema = z.object({
  id,
  humidorId: id,
  referenceRh: humidity,
  displayedRh: humidity,
  offset,
  testedAt: timestampSchema,
});

export const seasoningSchema = z.object({
  humidorId: id,
  state: z.enum(["notStarted", "active", "paused", "done"]),
  currentStep: step,
  stepStartedAt: timestampSchema,
  /** A skipped step is absent. */
  completedSteps: z.array(step).max(5),
  startedAt: timestampSchema,
  /** `stepStartedAt` of each step before `currentStep`, restored by "undoStep". */
  earlierStepStarts: z.array(timestampSchema),
  finishedAt: timestampSchema.nullable(),
  /** "dish" has the five steps. "packs" stays at step 1, whose start a pause postpones. */
  method: z.enum(["dish", "packs"]),
  pausedAt: timestampSchema.nullable(),
  /** The time of the guide's daily reminder, or null without one. */
  reminderTime: timeOfDaySchema.nullable(),
  /** True when an earlier seasoning of this humidor was finished. */
  isRepeat: z.boolean(),
});

export const soakSessionSchema = z.object({
  id,
  humidorId: id,
  startedAt: timestampSchema,
  stoppedAt: timestampSchema.nullable(),
  durationSec: z.number().int().min(0).safe().nullable(),
});

export const reminderTaskSchema = z.object({
  id,
  humidorId: id,
  kind: z.enum(TASK_KINDS),
  /** Shown for a custom task only: see `getTaskTitle`. */
  title: name,
  intervalDays: createIntegerSchema(INTERVAL_LIMITS),
  timeOfDay: timeOfDaySchema,
  enabled: z.boolean(),
  lastDoneAt: timestampSchema.nullable(),
  nextDueDate: dateSchema,
  notificationId: createTextSchema(100).nullable(),
  createdAt: timestampSchema,
  /** The end of the current interval. It is stored so that a time-zone change cannot move it. */
  baseDate: dateSchema,
  /** The lower bound of `nextDueDate`, set by postponing or enabling the task. */
  earliestDate: dateSchema.nullable(),
  /** A completion without a record: "Done" on a reading task, or one stored by version 1. */
  markedDoneAt: timestampSchema.nullable(),
  /** True for every reading task while they count as one, with "Read all together". */
  isGrouped: z.boolean(),
  /** The instant for which the reminder of `nextDueDate` and `timeOfDay` was scheduled. */
  notificationAt: timestampSchema.nullable(),
});

export const taskCompletionSchema = z.object({
  id,
  humidorId: id,
  kind: z.enum(TASK_KINDS).exclude(["reading"]),
  title: name,
  completedAt: timestampSchema,
  /** The custom task that was completed; it may since have been deleted. Null for other kinds. */
  taskId: id.nullable(),
  /** The soak or calibration that completed the task. */
  sourceId: id.nullable(),
  /** The humidor's equipment at that time. */
  humidifierType: z.enum(HUMIDIFIER_TYPES),
});

export const settingsSchema = z.object({
  tempUnit: z.enum(["C", "F"]),
  notificationsAsked: z.boolean(),
  themeMode: z.enum(["system", "light", "dark"]),
  lastExportedAt: timestampSchema.nullable(),
  exportOfferDismissedAt: timestampSchema.nullable(),
  /** True once the soak timer has offered Android's "Alarms & reminders" page. */
  exactAlarmsOffered: z.boolean(),
  /** The day of return from the latest absence. No task is due before it. */
  awayUntil: dateSchema.nullable(),
});

export type Humidor = z.infer<typeof humidorSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
export type Seasoning = z.infer<typeof seasoningSchema>;
export type SoakSession = z.infer<typeof soakSessionSchema>;
export type ReminderTask = z.infer<typeof reminderTaskSchema>;
export type TaskCompletion = z.infer<typeof taskCompletionSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  tempUnit: "C",
  notificationsAsked: false,
  themeMode: "system",
  lastExportedAt: null,
  exportOfferDismissedAt: null,
  exactAlarmsOffered: false,
  awayUntil: null,
};

export type CardColor = Humidor["cardColor"];
export type BoxType = Humidor["boxType"];
export type HumidifierType = Humidor["humidifierType"];
export type SeasoningMethod = Seasoning["method"];
export type TargetRange = Pick<Humidor, "targetMin" | "targetMax">;
export type SeasoningStep = Seasoning["currentStep"];
export type TaskKind = ReminderTask["kind"];
export type TemperatureUnit = Settings["tempUnit"];
export type ThemeMode = Settings["themeMode"];

/** The record schema of each table. The export file uses the same names for its arrays. */
export const RECORD_SCHEMAS = {
  humidors: humidorSchema,
  readings: readingSchema,
  calibrations: calibrationSchema,
  seasonings: seasoningSchema,
  soakSessions: soakSessionSchema,
  reminderTasks: reminderTaskSchema,
  taskCompletions: taskCompletionSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;
export type TableRecords = { [Table in TableName]: z.infer<(typeof RECORD_SCHEMAS)[Table]> };
export type Tables = { [Table in TableName]: TableRecords[Table][] };

/** The tables whose records belong to a humidor. */
export const CHILD_TABLE_NAMES = [
  "readings",
  "calibrations",
  "seasonings",
  "soakSessions",
  "reminderTasks",
  "taskCompletions",
] as const;
export const TABLE_NAMES = ["humidors", ...CHILD_TABLE_NAMES] as const;

export type ChildTableName = (typeof CHILD_TABLE_NAMES)[number];

/** Everything that the app stores. */
export interface AppData extends Tables {
  settings: Settings;
}

/** What Home and the care rules need of one humidor. Its size is independent of the history's. */
export interface HumidorOverview {
  humidor: Humidor;
  seasoning: Seasoning;
  openSoak: SoakSession | null;
  /** Oldest first, like every reading list that the domain functions take. */
  recentReadings: Reading[];
}

/** Returns the primary key of `record`. A seasoning is identified by its humidor. */
export function getRecordKey(record: TableRecords[TableName]): string {
  return "id" in record ? record.id : record.humidorId;
}
