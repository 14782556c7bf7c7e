import { addSeconds } from "date-fns/addSeconds";

import { calculateOffset, correctHumidity } from "@/domain/calibration";
import { DEFAULT_EQUIPMENT, DEFAULT_MAX_TEMP_C } from "@/domain/equipment";
import {
  type AppData,
  type Calibration,
  DEFAULT_SETTINGS,
  type Humidor,
  type HumidorOverview,
  type Reading,
  type ReminderTask,
  type Seasoning,
  type Settings,
  type SoakSession,
  type Tables,
  type TaskCompletion,
} from "@/domain/records";
import { calculateBaseDate, createBuiltInTasks } from "@/domain/reminders/tasks";
import { createSeasoning, SEASONING_STEPS } from "@/domain/seasoning/transitions";

import { getTimestamp } from "./fakeClock";
import { findLatestRecordTime } from "./latestRecordTime";

/** The default `id` of a humidor, and the default `humidorId` of every other record. */
export const HUMIDOR_ID = "humidor-1";

export type PartialAppData = Partial<Tables> & { settings?: Partial<Settings> };

let idCount = 0;

function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildHumidor(overrides: Partial<Humidor> = {}): Humidor {
  return {
    id: HUMIDOR_ID,
    name: "Desktop",
    targetMin: 65,
    targetMax: 70,
    hygrometerType: "analog",
    offset: 0,
    offsetCalibratedAt: null,
    note: null,
    createdAt: getTimestamp(),
    cardColor: "cedar",
    saltTestStartedAt: null,
    calibrationSkipped: false,
    setupDismissed: false,
    ...DEFAULT_EQUIPMENT,
    maxTempC: DEFAULT_MAX_TEMP_C,
    hygrometerChangedAt: null,
    ...overrides,
  };
}

/** `rawRh` and `correctedRh` follow each other, and `createdAt` follows `takenAt`. */
export function buildReading(overrides: Partial<Reading> = {}): Reading {
  const { offsetApplied = 0, correctedRh = 68, takenAt = getTimestamp() } = overrides;
  const rawRh = overrides.rawRh ?? correctedRh - offsetApplied;
  return {
    id: createId("reading"),
    humidorId: HUMIDOR_ID,
    rawRh,
    correctedRh: correctHumidity(rawRh, offsetApplied),
    offsetApplied,
    tempC: null,
    takenAt,
    duringSeasoning: false,
    createdAt: takenAt,
    ...overrides,
  };
}

/** One reading a day with each of `correctedValues`, the last at `DEFAULT_NOW`. */
export function buildDailyReadings(
  correctedValues: number[],
  overrides: Partial<Reading> = {},
): Reading[] {
  return correctedValues.map((correctedRh, index) => {
    const takenAt = getTimestamp({ days: index + 1 - correctedValues.length });
    return buildReading({ correctedRh, takenAt, ...overrides });
  });
}

/** The steps before `currentStep` are completed, and `startedAt` follows `stepStartedAt`. */
export function buildSeasoning(overrides: Partial<Seasoning> = {}): Seasoning {
  const isDone = overrides.state === "done";
  const { currentStep = isDone ? 5 : 1, stepStartedAt = getTimestamp() } = overrides;
  const earlierSteps = SEASONING_STEPS.filter((step) => step < currentStep);
  return {
    ...createSeasoning(HUMIDOR_ID, stepStartedAt),
    currentStep,
    completedSteps: isDone ? [...SEASONING_STEPS] : earlierSteps,
    earlierStepStarts: earlierSteps.map(() => overrides.startedAt ?? stepStartedAt),
    finishedAt: isDone ? stepStartedAt : null,
    ...overrides,
  };
}

/** A stopped 12-minute soak. A `stoppedAt` or `durationSec` of null makes it a running one. */
export function buildSoakSession(overrides: Partial<SoakSession> = {}): SoakSession {
  const { startedAt = getTimestamp({ minutes: -12 }) } = overrides;
  const { durationSec = overrides.stoppedAt === null ? null : 12 * 60 } = overrides;
  return {
    id: createId("soak"),
    humidorId: HUMIDOR_ID,
    startedAt,
    stoppedAt: durationSec === null ? null : addSeconds(startedAt, durationSec).toISOString(),
    durationSec,
    ...overrides,
  };
}

/** An enabled reading task. `title` and `intervalDays` follow `kind`; it is due on `baseDate`. */
export function buildTask(overrides: Partial<ReminderTask> = {}): ReminderTask {
  const { kind = "reading" } = overrides;
  const builtIn = createBuiltInTasks(buildHumidor(), () => "").find((task) => task.kind === kind);
  const task = {
    id: createId("task"),
    humidorId: HUMIDOR_ID,
    kind,
    title: builtIn?.title ?? "Air the box",
    intervalDays: builtIn?.intervalDays ?? 30,
    timeOfDay: "18:00",
    enabled: true,
    lastDoneAt: null,
    notificationId: null,
    createdAt: getTimestamp(),
    earliestDate: null,
    markedDoneAt: null,
    isGrouped: false,
    notificationAt: null,
    ...overrides,
  };
  const baseDate = overrides.baseDate ?? overrides.nextDueDate ?? calculateBaseDate(task);
  return { baseDate, nextDueDate: baseDate, ...task };
}

/** `offset` follows `referenceRh` and `displayedRh`. */
export function buildCalibration(overrides: Partial<Calibration> = {}): Calibration {
  const { referenceRh = 75, displayedRh = referenceRh - (overrides.offset ?? 3) } = overrides;
  return {
    id: createId("calibration"),
    humidorId: HUMIDOR_ID,
    referenceRh,
    displayedRh,
    offset: calculateOffset(referenceRh, displayedRh),
    testedAt: getTimestamp(),
    ...overrides,
  };
}

export function buildCompletion(overrides: Partial<TaskCompletion> = {}): TaskCompletion {
  const { kind = "humidifier" } = overrides;
  return {
    id: createId("completion"),
    humidorId: HUMIDOR_ID,
    kind,
    title: buildTask({ kind }).title,
    completedAt: getTimestamp(),
    taskId: null,
    sourceId: null,
    humidifierType: "soaked",
    ...overrides,
  };
}

export function buildOverview(overrides: Partial<HumidorOverview> = {}): HumidorOverview {
  const { humidor = buildHumidor() } = overrides;
  return {
    humidor,
    seasoning: buildSeasoning({ humidorId: humidor.id }),
    openSoak: null,
    recentReadings: [],
    ...overrides,
  };
}

/** Makes `lastDoneAt` agree with the records, and keeps the task's dates. */
function alignLastDone(task: ReminderTask, partial: PartialAppData): ReminderTask {
  const { readings = [], taskCompletions = [] } = partial;
  const recordedAt = findLatestRecordTime({ readings, taskCompletions }, task);
  return recordedAt && recordedAt >= (task.lastDoneAt ?? "")
    ? { ...task, lastDoneAt: recordedAt }
    : { ...task, markedDoneAt: task.lastDoneAt };
}

/** Adds the seasoning and the disabled built-in tasks that each humidor of `partial` lacks. */
export function buildAppData(partial: PartialAppData = {}): AppData {
  const { humidors = [], seasonings = [], reminderTasks = [] } = partial;
  const missingSeasonings = humidors
    .filter(({ id }) => !seasonings.some((seasoning) => seasoning.humidorId === id))
    .map(({ id, createdAt }) => createSeasoning(id, createdAt));
  const missingTasks = humidors
    .flatMap((humidor) => createBuiltInTasks(humidor, () => createId("task")))
    .filter(
      ({ humidorId, kind }) =>
        !reminderTasks.some((task) => task.humidorId === humidorId && task.kind === kind),
    );
  return {
    settings: {
      ...DEFAULT_SETTINGS,
      ...partial.settings,
    },
    humidors,
    readings: partial.readings ?? [],
    calibrations: partial.calibrations ?? [],
    seasonings: [...seasonings, ...missingSeasonings],
    soakSessions: partial.soakSessions ?? [],
    reminderTasks: [...reminderTasks, ...missingTasks].map((task) => alignLastDone(task, partial)),
    taskCompletions: partial.taskCompletions ?? [],
  };
}
