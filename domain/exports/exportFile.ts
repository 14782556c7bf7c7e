import { z } from "zod/v3";

import {
  type AppData,
  calibrationSchema,
  humidorSchema,
  readingSchema,
  reminderTaskSchema,
  seasoningSchema,
  settingsSchema,
  soakSessionSchema,
  type TableName,
  taskCompletionSchema,
  timestampSchema,
} from "@/domain/records";

import { describeRecord, findConsistencyProblem } from "./dataConsistency";
import { FIELD_LABELS } from "./fieldLabels";
import { upgradeVersion1 } from "./upgradeExport";

const EXPORT_FORMAT_VERSION = 2;
export const MAX_EXPORT_MEGABYTES = 50;
export const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1024 * 1024;

const FOREIGN_FILE_MESSAGE =
  "This is not a Humidor Care export. Choose a file made with “Export all data”.";

export interface ExportFile extends AppData {
  formatVersion: number;
  exportedAt: string;
}

/** A file that cannot be restored. `userMessage` names the cause in the user's words. */
export class InvalidExportError extends Error {
  constructor(readonly userMessage: string) {
    super(`Invalid export file: userMessage=${userMessage}`);
  }
}

const versionSchema = z.object({ formatVersion: z.number().int().positive() }).passthrough();
const headerSchema = z.object({ exportedAt: timestampSchema, settings: settingsSchema });

export function serializeExport(data: AppData, now: Date): string {
  const file: ExportFile = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    ...data,
  };
  return JSON.stringify(file);
}

function createDamageError(cause: string): InvalidExportError {
  return new InvalidExportError(`This export is damaged. ${cause}`);
}

function parseJson(text: string): unknown {
  if (text.trim() === "") throw new InvalidExportError("This file is empty.");
  try {
    return JSON.parse(text);
  } catch {
    throw text.trimStart().startsWith("{")
      ? createDamageError("It is incomplete, or was changed after it was made.")
      : new InvalidExportError(FOREIGN_FILE_MESSAGE);
  }
}

function parseObject<Output>(schema: z.ZodType<Output>, value: unknown, subject: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.findLast((key) => typeof key === "string");
  throw createDamageError(
    field
      ? `${subject} has a missing or invalid ${FIELD_LABELS[field]}.`
      : `${subject} cannot be read.`,
  );
}

/** Validates the whole of `text`. Throws `InvalidExportError` at the first problem. */
export function parseExport(text: string): ExportFile {
  const versioned = versionSchema.safeParse(parseJson(text));
  if (!versioned.success) throw new InvalidExportError(FOREIGN_FILE_MESSAGE);
  const { formatVersion } = versioned.data;
  if (formatVersion > EXPORT_FORMAT_VERSION) {
    throw new InvalidExportError(
      "This export comes from a newer version of Humidor Care. Update the app, then try again.",
    );
  }

  const content = formatVersion === 1 ? upgradeVersion1(versioned.data) : versioned.data;

  function parseTable<Output>(table: TableName, schema: z.ZodType<Output>): Output[] {
    const records = content[table];
    if (!Array.isArray(records)) throw createDamageError(`Its ${FIELD_LABELS[table]} is missing.`);
    return records.map((record, index) =>
      parseObject(schema, record, describeRecord(table, index)),
    );
  }

  const file: ExportFile = {
    formatVersion,
    ...parseObject(headerSchema, content, "It"),
    humidors: parseTable("humidors", humidorSchema),
    readings: parseTable("readings", readingSchema),
    calibrations: parseTable("calibrations", calibrationSchema),
    seasonings: parseTable("seasonings", seasoningSchema),
    soakSessions: parseTable("soakSessions", soakSessionSchema),
    reminderTasks: parseTable("reminderTasks", reminderTaskSchema),
    taskCompletions: parseTable("taskCompletions", taskCompletionSchema),
  };
  const problem = findConsistencyProblem(file);
  if (problem) throw createDamageError(problem);
  return file;
}
