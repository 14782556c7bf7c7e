import { calculateOffset, correctHumidity } from "@/domain/calibration";
import {
  BUILT_IN_TASK_KINDS,
  getRecordKey,
  TABLE_NAMES,
  type TableName,
  type TableRecords,
  type Tables,
} from "@/domain/records";

const RECORD_LABELS: Record<TableName, string> = {
  humidors: "Humidor",
  readings: "Reading",
  calibrations: "Calibration",
  seasonings: "Seasoning",
  soakSessions: "Soak",
  reminderTasks: "Reminder",
  taskCompletions: "Care entry",
};

type RecordRule<Table extends TableName> = {
  isValid: (record: TableRecords[Table]) => boolean;
  problem: string;
};

/** The rules that relate the fields of one record. */
const RECORD_RULES: { [Table in TableName]?: RecordRule<Table> } = {
  humidors: {
    isValid: (humidor) => humidor.targetMin < humidor.targetMax,
    problem: "has a minimum humidity that is not below its maximum",
  },
  readings: {
    isValid: ({ rawRh, offsetApplied, correctedRh }) =>
      correctedRh === correctHumidity(rawRh, offsetApplied),
    problem: "has a corrected humidity that does not match its offset",
  },
  calibrations: {
    isValid: ({ referenceRh, displayedRh, offset }) =>
      offset === calculateOffset(referenceRh, displayedRh),
    problem: "has an offset that does not match its values",
  },
  seasonings: {
    isValid: ({ state, currentStep, earlierStepStarts, completedSteps }) =>
      earlierStepStarts.length === currentStep - 1 &&
      new Set(completedSteps).size === completedSteps.length &&
      completedSteps.every((step) => (state === "done" ? step <= currentStep : step < currentStep)),
    problem: "has earlier steps that do not match its current step",
  },
  soakSessions: {
    isValid: (soak) => (soak.stoppedAt === null) === (soak.durationSec === null),
    problem: "has only one of an end time and a duration",
  },
  reminderTasks: {
    isValid: (task) => !task.isGrouped || (task.kind === "reading" && task.enabled),
    problem: "is marked “Read all together”, but is not a reading reminder that is on",
  },
  taskCompletions: {
    isValid: (completion) => completion.kind === "custom" || completion.taskId === null,
    problem: "names a task of your own, but is a built-in kind of care",
  },
};

/** Names a record for the user, counting from 1: "Reading 12". */
export function describeRecord(table: TableName, index: number): string {
  return `${RECORD_LABELS[table]} ${index + 1}`;
}

function findTableProblem<Table extends TableName>(
  table: Table,
  records: TableRecords[Table][],
  humidorIds: Set<string>,
): string | null {
  const rule: RecordRule<Table> | undefined = RECORD_RULES[table];
  const seenKeys = new Set<string>();

  function findRecordProblem(record: TableRecords[Table]): string | null {
    if (seenKeys.has(getRecordKey(record))) return "is a duplicate of an earlier one";
    if ("humidorId" in record && !humidorIds.has(record.humidorId)) {
      return "belongs to a humidor that is not in the file";
    }
    return rule && !rule.isValid(record) ? rule.problem : null;
  }

  for (const [index, record] of records.entries()) {
    const problem = findRecordProblem(record);
    if (problem) return `${describeRecord(table, index)} ${problem}.`;
    seenKeys.add(getRecordKey(record));
  }
  return null;
}

function findHumidorProblem(tables: Tables, humidorId: string): string | null {
  const belongsToHumidor = (record: { humidorId: string }) => record.humidorId === humidorId;
  const taskKinds = tables.reminderTasks.filter(belongsToHumidor).map((task) => task.kind);
  const openSoaks = tables.soakSessions.filter(
    (soak) => belongsToHumidor(soak) && soak.stoppedAt === null,
  );
  const hasBuiltInTasks = BUILT_IN_TASK_KINDS.every(
    (builtInKind) => taskKinds.filter((kind) => kind === builtInKind).length === 1,
  );

  if (!tables.seasonings.some(belongsToHumidor)) return "is missing its seasoning";
  if (!hasBuiltInTasks) return "does not have each of the four built-in reminders once";
  return openSoaks.length > 1 ? "has more than one running soak timer" : null;
}

/** Describes, for the user, the first record that contradicts itself or another record. */
export function findConsistencyProblem(tables: Tables): string | null {
  const humidorIds = new Set(tables.humidors.map((humidor) => humidor.id));
  for (const table of TABLE_NAMES) {
    const problem = findTableProblem(table, tables[table], humidorIds);
    if (problem) return problem;
  }
  for (const [index, humidor] of tables.humidors.entries()) {
    const problem = findHumidorProblem(tables, humidor.id);
    if (problem) return `${describeRecord("humidors", index)} ${problem}.`;
  }
  return null;
}
