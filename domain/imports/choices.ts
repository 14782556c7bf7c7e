import type { Humidor, TemperatureUnit } from "@/domain/records";

import {
  COLUMN_ROLES,
  type ColumnMapping,
  type ColumnRole,
  detectUnit,
  findOffsetColumn,
  isRoleRequired,
  proposeMapping,
} from "./columnMapping";
import type { DateOrder } from "./dateCells";
import type { Interpretation } from "./dateOrder";
import type { ScanOptions, ScanResult } from "./scanTable";
import type { Column, Table } from "./table";

/** What the file states or the user has chosen. An undefined field is unanswered. */
export interface ImportChoices {
  mapping: ColumnMapping;
  unit?: TemperatureUnit;
  sourceName?: string;
  dateOrder?: DateOrder;
  addsOffset?: boolean;
}

export type Question = "column" | "sourceName" | "dateOrder" | "unit" | "addsOffset";

export function proposeChoices(table: Table): ImportChoices {
  const mapping = proposeMapping(table);
  return { mapping, unit: mapping.temperature ? detectUnit(mapping.temperature) : undefined };
}

/** Removes `column` from any other role, and resets the choices that depend on a changed role. */
export function assignColumn(
  choices: ImportChoices,
  role: ColumnRole,
  column: Column | null,
): ImportChoices {
  const mapping = { ...choices.mapping };
  const previousRole = column && COLUMN_ROLES.find((other) => mapping[other] === column);
  if (previousRole) mapping[previousRole] = isRoleRequired(previousRole) ? undefined : null;
  mapping[role] = column;

  const isUnchanged = (other: ColumnRole) => mapping[other] === choices.mapping[other];
  const detectedUnit = mapping.temperature ? detectUnit(mapping.temperature) : undefined;
  return {
    mapping,
    unit: isUnchanged("temperature") ? choices.unit : detectedUnit,
    sourceName: isUnchanged("source") ? choices.sourceName : undefined,
    dateOrder: isUnchanged("date") ? choices.dateOrder : undefined,
    addsOffset: choices.addsOffset,
  };
}

export function findUnassignedRole({ mapping }: ImportChoices): ColumnRole | undefined {
  return COLUMN_ROLES.find((role) => mapping[role] === undefined);
}

/** Returns null while a required role has no column. Temperatures are ignored without `unit`. */
export function getScanOptions({ mapping, unit, sourceName }: ImportChoices): ScanOptions | null {
  const { date, humidity, time = null, temperature = null, source = null } = mapping;
  if (!date || !humidity) return null;
  const columns = { date, time, humidity, source, sourceName };
  return unit ? { ...columns, temperature, unit } : { ...columns, temperature: null, unit: "C" };
}

/** Returns undefined while `sourceName` or `dateOrder` is unanswered. */
export function getChosenInterpretation(
  { sourceNames, interpretations }: ScanResult,
  choices: ImportChoices,
): Interpretation | undefined {
  if (sourceNames.length > 1 && choices.sourceName === undefined) return undefined;
  if (interpretations.length === 1) return interpretations[0];
  return interpretations.find(({ dateOrder }) => dateOrder === choices.dateOrder);
}

/** Lists the choices that need user input, whether answered or not, in display order. */
export function listQuestions(
  table: Table,
  choices: ImportChoices,
  scan: ScanResult | undefined,
  humidor: Pick<Humidor, "offset">,
): Question[] {
  const { humidity, temperature } = choices.mapping;
  if (!humidity || findUnassignedRole(choices)) return ["column"];
  if (!scan) return [];
  const hasSeveralSources = scan.sourceNames.length > 1;
  if (hasSeveralSources && choices.sourceName === undefined) return ["sourceName"];

  const hasDays = scan.interpretations.some(({ days }) => days.length > 0);
  const questions: Question[] = [];
  if (hasSeveralSources) questions.push("sourceName");
  if (scan.interpretations.length > 1) questions.push("dateOrder");
  if (temperature && !detectUnit(temperature)) questions.push("unit");
  if (hasDays && humidor.offset !== 0 && !findOffsetColumn(table, humidity)) {
    questions.push("addsOffset");
  }
  return questions;
}

export function findUnansweredQuestion(questions: Question[], choices: ImportChoices) {
  return questions.find((question) => question === "column" || choices[question] === undefined);
}
