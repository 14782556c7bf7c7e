import { addSeconds } from "date-fns/addSeconds";

import { SALT_TEST_REFERENCE_RH } from "@/domain/calibration";
import { toLocalDate } from "@/domain/dates";
import { DEFAULT_EQUIPMENT, DEFAULT_MAX_TEMP_C, usesSoakTimer } from "@/domain/equipment";
import {
  type AppData,
  type Calibration,
  DEFAULT_SETTINGS,
  type Humidor,
  type Reading,
  type ReminderTask,
  type Seasoning,
  type SoakSession,
  type TaskCompletion,
  type TaskKind,
} from "@/domain/records";
import { staggerDueDates } from "@/domain/reminders/staggering";
import {
  calculateBaseDate,
  createBuiltInTasks,
  createTask,
  DEFAULT_TIME_OF_DAY,
} from "@/domain/reminders/tasks";
import {
  applySeasoningEvent,
  createSeasoning,
  isSeasoningInProgress,
  type SeasoningEvent,
} from "@/domain/seasoning/transitions";

export interface Measurement {
  takenAt: Date;
  correctedRh: number;
  tempC: number;
}

export interface Soak {
  startedAt: Date;
  durationSec: number;
}

/** The events of one humidor, from which its records are derived. Each list is oldest first. */
export interface HumidorHistory {
  profile: Pick<Humidor, "id" | "name" | "cardColor" | "hygrometerType"> & Partial<Humidor>;
  createdAt: Date;
  seasoningEvents: { event: SeasoningEvent; occurredAt: Date }[];
  measurements: Measurement[];
  saltTests: { testedAt: Date; offset: number }[];
  /** For equipment without the soak timer, each is a refill only. */
  soaks: Soak[];
  cleaningTimes: Date[];
  customTask?: { title: string; intervalDays: number; completionTimes: Date[] };
  /** The `intervalDays` of each enabled task. The other tasks are disabled. */
  enabledIntervals: Partial<Record<TaskKind, number>>;
}

function getStopTime({ startedAt, durationSec }: Soak): Date {
  return addSeconds(startedAt, durationSec);
}

function deriveHumidor({ profile, createdAt, saltTests }: HumidorHistory): Humidor {
  const latestTest = saltTests.at(-1);
  return {
    targetMin: 65,
    targetMax: 70,
    offset: latestTest?.offset ?? 0,
    offsetCalibratedAt: latestTest?.testedAt.toISOString() ?? null,
    note: null,
    createdAt: createdAt.toISOString(),
    saltTestStartedAt: null,
    calibrationSkipped: false,
    setupDismissed: false,
    ...DEFAULT_EQUIPMENT,
    maxTempC: DEFAULT_MAX_TEMP_C,
    hygrometerChangedAt: null,
    ...profile,
  };
}

/** Returns the seasoning as it was at `time`. */
function deriveSeasoning(history: HumidorHistory, time: Date): Seasoning {
  let seasoning = createSeasoning(history.profile.id, history.createdAt.toISOString());
  for (const { event, occurredAt } of history.seasoningEvents) {
    if (occurredAt <= time) seasoning = applySeasoningEvent(seasoning, event, occurredAt);
  }
  return seasoning;
}

function deriveReadings(history: HumidorHistory): Reading[] {
  const { profile, measurements, saltTests } = history;
  return measurements.map(({ takenAt, correctedRh, tempC }, index) => {
    const offsetApplied = saltTests.findLast(({ testedAt }) => testedAt <= takenAt)?.offset ?? 0;
    return {
      id: `${profile.id}-reading-${index + 1}`,
      humidorId: profile.id,
      rawRh: correctedRh - offsetApplied,
      correctedRh,
      offsetApplied,
      tempC,
      takenAt: takenAt.toISOString(),
      duringSeasoning: isSeasoningInProgress(deriveSeasoning(history, takenAt)),
      createdAt: takenAt.toISOString(),
    };
  });
}

function deriveCalibrations({ profile, saltTests }: HumidorHistory): Calibration[] {
  return saltTests.map(({ testedAt, offset }, index) => ({
    id: `${profile.id}-calibration-${index + 1}`,
    humidorId: profile.id,
    referenceRh: SALT_TEST_REFERENCE_RH,
    displayedRh: SALT_TEST_REFERENCE_RH - offset,
    offset,
    testedAt: testedAt.toISOString(),
  }));
}

function deriveSoakSessions(history: HumidorHistory): SoakSession[] {
  const { profile, soaks } = history;
  if (!usesSoakTimer(deriveHumidor(history))) return [];
  return soaks.map((soak, index) => ({
    id: `${profile.id}-soak-${index + 1}`,
    humidorId: profile.id,
    startedAt: soak.startedAt.toISOString(),
    stoppedAt: getStopTime(soak).toISOString(),
    durationSec: soak.durationSec,
  }));
}

function listCompletionTimes(history: HumidorHistory, kind: TaskKind): Date[] {
  switch (kind) {
    case "reading":
      return history.measurements.map(({ takenAt }) => takenAt);
    case "humidifier":
      return history.soaks.map(({ startedAt }) => startedAt);
    case "cleaning":
      return history.cleaningTimes;
    case "hygrometerCheck":
      return history.saltTests.map(({ testedAt }) => testedAt);
    case "custom":
      return history.customTask?.completionTimes ?? [];
  }
}

/** The caller staggers the result, which sets each `nextDueDate`. */
function deriveTasks(history: HumidorHistory): ReminderTask[] {
  const humidor = deriveHumidor(history);
  let taskCount = 0;
  const createId = () => `${humidor.id}-task-${++taskCount}`;

  const tasks = createBuiltInTasks(humidor, createId);
  if (history.customTask) {
    tasks.push(
      createTask({
        id: createId(),
        humidorId: humidor.id,
        kind: "custom",
        title: history.customTask.title,
        intervalDays: history.customTask.intervalDays,
        timeOfDay: DEFAULT_TIME_OF_DAY,
        enabled: false,
        createdAt: humidor.createdAt,
      }),
    );
  }
  return tasks
    .map((task) => ({
      ...task,
      enabled: task.kind in history.enabledIntervals,
      intervalDays: history.enabledIntervals[task.kind] ?? task.intervalDays,
      lastDoneAt: listCompletionTimes(history, task.kind).at(-1)?.toISOString() ?? null,
    }))
    .map((task) => ({ ...task, baseDate: calculateBaseDate(task) }));
}

function deriveCompletions(history: HumidorHistory): TaskCompletion[] {
  const { humidifierType } = deriveHumidor(history);
  const sources: Partial<Record<TaskKind, { id: string }[]>> = {
    humidifier: deriveSoakSessions(history),
    hygrometerCheck: deriveCalibrations(history),
  };
  return deriveTasks(history).flatMap(({ id, humidorId, kind, title }) => {
    if (kind === "reading") return [];
    return listCompletionTimes(history, kind).map((time, index) => ({
      id: `${id}-completion-${index + 1}`,
      humidorId,
      kind,
      title,
      completedAt: time.toISOString(),
      taskId: kind === "custom" ? id : null,
      sourceId: sources[kind]?.[index]?.id ?? null,
      humidifierType,
    }));
  });
}

/** Returns the records that the app would hold at `now` after `histories`, oldest humidor first. */
export function deriveAppData(histories: HumidorHistory[], now: Date): AppData {
  const tasks = histories.flatMap(deriveTasks);
  return {
    settings: { ...DEFAULT_SETTINGS, notificationsAsked: true },
    humidors: histories.map(deriveHumidor),
    readings: histories.flatMap(deriveReadings),
    calibrations: histories.flatMap(deriveCalibrations),
    seasonings: histories.map((history) => deriveSeasoning(history, now)),
    soakSessions: histories.flatMap(deriveSoakSessions),
    reminderTasks: staggerDueDates(tasks, {
      humidorIds: histories.map(({ profile }) => profile.id),
      today: toLocalDate(now),
      awayUntil: null,
      rescheduledIds: tasks.map((task) => task.id),
    }),
    taskCompletions: histories.flatMap(deriveCompletions),
  };
}
