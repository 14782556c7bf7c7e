import { reminderTaskSchema } from "@/domain/records";
import { calculateBaseDate } from "@/domain/reminders/tasks";

type JsonObject = Record<string, unknown>;

const VERSION_2_HUMIDOR_FIELDS = {
  boxType: "wood",
  humidifierType: "soaked",
  maxTempC: 24,
  hygrometerChangedAt: null,
};
const VERSION_2_SEASONING_FIELDS = {
  method: "dish",
  pausedAt: null,
  reminderTime: null,
  isRepeat: false,
};
const VERSION_2_SETTINGS_FIELDS = {
  lastExportedAt: null,
  exportOfferDismissedAt: null,
  exactAlarmsOffered: false,
  awayUntil: null,
};

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null;
}

/** Leaves a malformed `value` unchanged, for validation to report. */
function addFields(value: unknown, getFields: (record: JsonObject) => JsonObject): unknown {
  if (Array.isArray(value)) return value.map((record) => addFields(record, getFields));
  return isJsonObject(value) ? { ...value, ...getFields(value) } : value;
}

/** Returns a function that finds the id of the first record of `table` with the values of `fields`. */
function createIdLookup(table: unknown, fields: string[]): (...values: unknown[]) => unknown {
  const records = Array.isArray(table) ? table.filter(isJsonObject).reverse() : [];
  const ids = new Map(
    records.map((record) => [JSON.stringify(fields.map((field) => record[field])), record.id]),
  );
  return (...values) => ids.get(JSON.stringify(values)) ?? null;
}

function upgradeCompletions(content: JsonObject): unknown {
  const findTaskId = createIdLookup(content.reminderTasks, ["humidorId", "kind", "title"]);
  const findSoakId = createIdLookup(content.soakSessions, ["humidorId", "stoppedAt"]);
  const findCalibrationId = createIdLookup(content.calibrations, ["humidorId", "testedAt"]);

  function findSourceId({ kind, humidorId, completedAt }: JsonObject): unknown {
    if (kind === "humidifier") return findSoakId(humidorId, completedAt);
    return kind === "hygrometerCheck" ? findCalibrationId(humidorId, completedAt) : null;
  }

  return addFields(content.taskCompletions, (entry) => ({
    taskId: entry.kind === "custom" ? findTaskId(entry.humidorId, entry.kind, entry.title) : null,
    sourceId: findSourceId(entry),
    humidifierType: "soaked",
  }));
}

function upgradeTasks(content: JsonObject, completions: unknown): unknown {
  const findReadingId = createIdLookup(content.readings, ["humidorId", "takenAt"]);
  const findEntryId = createIdLookup(completions, ["humidorId", "kind", "taskId", "completedAt"]);
  const cycleSchema = reminderTaskSchema.pick({
    createdAt: true,
    lastDoneAt: true,
    intervalDays: true,
    nextDueDate: true,
  });

  function findRecordId({ id, humidorId, kind, lastDoneAt }: JsonObject): unknown {
    if (kind === "reading") return findReadingId(humidorId, lastDoneAt);
    return findEntryId(humidorId, kind, kind === "custom" ? id : null, lastDoneAt);
  }

  return addFields(content.reminderTasks, (task) => {
    const cycle = cycleSchema.safeParse(task).data;
    return {
      baseDate: cycle && [calculateBaseDate(cycle), cycle.nextDueDate].sort()[0],
      earliestDate: null,
      markedDoneAt: findRecordId(task) ? null : task.lastDoneAt,
      isGrouped: false,
      notificationAt: null,
    };
  });
}

/** Converts the unvalidated `content` of a version 1 export as version 2's migration does. */
export function upgradeVersion1(content: JsonObject): JsonObject {
  const taskCompletions = upgradeCompletions(content);
  return {
    ...content,
    settings: addFields(content.settings, () => VERSION_2_SETTINGS_FIELDS),
    humidors: addFields(content.humidors, () => VERSION_2_HUMIDOR_FIELDS),
    seasonings: addFields(content.seasonings, () => VERSION_2_SEASONING_FIELDS),
    reminderTasks: upgradeTasks(content, taskCompletions),
    taskCompletions,
  };
}
