import { z } from "zod/v3";

import { timestampSchema } from "@/domain/fieldSchemas";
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
} from "@/domain/records";

import { describeRecord, findConsistencyProblem } from "./dataConsistency";
import { FIELD_LABELS } from "./fieldLabels";
import { findExceededJsonLimit } from "./jsonLimits";
import { upgradeVersion1 } from "./upgradeExport";

const EXPORT_FORMAT_VERSION = 2;
const MAX_EXPORT_MEGABYTES = 50;
export const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1024 * 1024;
/** An export is 4 levels deep, and has under 3 million values at `MAX_EXPORT_BYTES`. */
const JSON_LIMITS = { maxDepth: 16, maxValueCount: 4_000_000 };

export const SIZE_LIMIT_MESSAGE = `This file is larger than ${MAX_EXPORT_MEGABYTES} MB, the most that can be restored.`;
const JSON_LIMIT_MESSAGES = {
  maxDepth: "This is not a Humidor Care export: its content is nested too deeply.",
  maxValueCount: "This is not a Humidor Care export: it has too many entries.",
};
const ENCODING_MESSAGE =
  "This file does not have an export’s text encoding (UTF-8). Another program may have saved it again. Choose the original file made with “Export all data”.";
const UNRECOGNIZED_FORMAT_MESSAGE =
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

function createCorruptExportError(cause: string): InvalidExportError {
  return new InvalidExportError(`This export is damaged. ${cause}`);
}

/** Decodes `bytes` without a byte order mark. Throws `InvalidExportError` for invalid UTF-8. */
export function decodeExport(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidExportError(ENCODING_MESSAGE);
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === "") throw new InvalidExportError("This file is empty.");
  const exceededLimit = findExceededJsonLimit(text, JSON_LIMITS);
  if (exceededLimit) throw new InvalidExportError(JSON_LIMIT_MESSAGES[exceededLimit]);
  try {
    return JSON.parse(text);
  } catch {
    throw text.trimStart().startsWith("{")
      ? createCorruptExportError("It is incomplete, or was changed after it was made.")
      : new InvalidExportError(UNRECOGNIZED_FORMAT_MESSAGE);
  }
}

function parseObject<Output>(schema: z.ZodType<Output>, value: unknown, subject: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.findLast((key) => typeof key === "string");
  throw createCorruptExportError(
    field
      ? `${subject} has a missing or invalid ${FIELD_LABELS[field]}.`
      : `${subject} cannot be read.`,
  );
}

/** Validates the whole of `text`. Throws `InvalidExportError` at the first problem. */
export function parseExport(text: string): ExportFile {
  const versioned = versionSchema.safeParse(parseJson(text));
  if (!versioned.success) throw new InvalidExportError(UNRECOGNIZED_FORMAT_MESSAGE);
  const { formatVersion } = versioned.data;
  if (formatVersion > EXPORT_FORMAT_VERSION) {
    throw new InvalidExportError(
      "This export comes from a newer version of Humidor Care. Update the app, then try again.",
    );
  }

  const content = formatVersion === 1 ? upgradeVersion1(versioned.data) : versioned.data;

  function parseTable<Output>(table: TableName, schema: z.ZodType<Output>): Output[] {
    const records = content[table];
    if (!Array.isArray(records))
      throw createCorruptExportError(`Its ${FIELD_LABELS[table]} is missing.`);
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
  if (problem) throw createCorruptExportError(problem);
  return file;
}

/** Throws the `InvalidExportError` that a restore of `text` would throw. */
export function assertRestorable(text: string): void {
  if (new TextEncoder().encode(text).length > MAX_EXPORT_BYTES) {
    throw new InvalidExportError(SIZE_LIMIT_MESSAGE);
  }
  parseExport(text);
}

/** Returns the data to store for `file`, whose latest export is `file` itself. */
export function getRestoredData(file: ExportFile): AppData {
  return { ...file, settings: { ...file.settings, lastExportedAt: file.exportedAt } };
}
