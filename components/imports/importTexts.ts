import { trimCell } from "@/domain/imports/cells";
import type { ImportChoices } from "@/domain/imports/choices";
import { COLUMN_ROLES, type ColumnRole } from "@/domain/imports/columnMapping";
import { detectNamedUnit } from "@/domain/imports/columnNames";
import type { SkippedRow } from "@/domain/imports/dateOrder";
import type { ImportedDay } from "@/domain/imports/dayBuckets";
import { MAX_IMPORT_MEGABYTES } from "@/domain/imports/fileLimits";
import type { FileError } from "@/domain/imports/inspectFile";
import type { Column } from "@/domain/imports/table";
import { CELSIUS_LIMITS, EARLIEST_READING_YEAR, HUMIDITY_LIMITS } from "@/domain/limits";
import { formatNumber } from "@/domain/numbers";
import type { TemperatureUnit } from "@/domain/records";
import { convertFromCelsius } from "@/domain/temperature";
import type { Formatters } from "@/utils/localeFormatters";
import { joinDetails } from "@/utils/plainText";

const SAVE_AS_CSV = "choose Save As or Export, and pick CSV (UTF-8). Then import that file.";

export const FILE_ERROR_TEXTS: Record<FileError, { title: string; body: string }> = {
  tooLarge: {
    title: "This file is too large",
    body: `It is larger than ${MAX_IMPORT_MEGABYTES} MB. Export a shorter period, and import one period after another.`,
  },
  empty: {
    title: "This file is empty",
    body: "Export it again, with a period that has readings.",
  },
  workbook: {
    title: "Save this workbook as CSV first",
    body: `Open it in Excel, Numbers or Google Sheets, ${SAVE_AS_CSV}`,
  },
  binary: {
    title: "This is not a plain CSV file",
    body: `It may be a workbook, or saved as Unicode text (UTF-16). Open it in a spreadsheet app, ${SAVE_AS_CSV}`,
  },
  noDates: {
    title: "This file has no rows with a date",
    body: "Each row needs a date with its year, such as 2026-12-24, and a humidity in another column.",
  },
  noHumidity: {
    title: "This file has no humidity column",
    body: "Export it again with relative humidity included. Temperature, dew point or absolute humidity alone cannot be imported.",
  },
};

export const ROLE_TEXTS: Record<ColumnRole, { label: string; question: string }> = {
  date: { label: "Date", question: "Which column holds the date?" },
  time: { label: "Time", question: "Which column holds the time?" },
  humidity: { label: "Humidity", question: "Which column holds the humidity?" },
  temperature: { label: "Temperature", question: "Which column holds the temperature?" },
  source: { label: "Humidor or sensor", question: "Which column names the humidor or sensor?" },
};

export function formatColumnName({ name, index }: Column): string {
  // A Windows code page's degree sign is decoded as U+FFFD.
  return name.replace(/\uFFFD(?=[CF]\b)/, "°") || `Column ${index + 1}`;
}

/** "Timestamp · Humidity · Temperature (°F)". */
export function describeColumns({ mapping, unit }: ImportChoices): string {
  const names = COLUMN_ROLES.map((role) => {
    const column = mapping[role];
    if (!column) return null;
    const needsUnit = role === "temperature" && unit && unit !== detectNamedUnit(column.name);
    return formatColumnName(column) + (needsUnit ? ` in °${unit}` : "");
  });
  return joinDetails(...names);
}

/** "Nov 9 to Dec 7, 2026", or null without days. */
export function describeDateRange(days: ImportedDay[], formatters: Formatters, now: Date) {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;
  const end = formatters.formatDate(last.takenAt, now);
  return first === last
    ? end
    : `${formatters.formatDate(first.takenAt, new Date(last.takenAt))} to ${end}`;
}

/** "In row 12, the humidity “168” is outside 0 to 100%." */
export function describeSkippedRow(row: SkippedRow, unit: TemperatureUnit = "C"): string {
  const cell = trimCell(row.cell);
  const describeInvalid = (noun: string) =>
    cell ? `the ${noun} “${cell}” cannot be read` : `there is no ${noun}`;
  const formatLimit = (tempC: number) => formatNumber(convertFromCelsius(tempC, unit), 0);
  const reason = {
    invalidDate: describeInvalid("date"),
    invalidHumidity: describeInvalid("humidity"),
    invalidTemperature: describeInvalid("temperature"),
    invalidOffset: describeInvalid("offset"),
    futureDate: `“${cell}” is in the future`,
    earlyDate: `“${cell}” is before ${EARLIEST_READING_YEAR}`,
    humidityOutOfLimits: `the humidity “${cell}” is outside ${HUMIDITY_LIMITS.min} to ${HUMIDITY_LIMITS.max}%`,
    temperatureOutOfLimits: `the temperature “${cell}” is outside ${formatLimit(CELSIUS_LIMITS.min)} to ${formatLimit(CELSIUS_LIMITS.max)} °${unit}`,
    extraCells: "there are more numbers than columns, perhaps because of a decimal comma",
  }[row.code];
  return `In row ${row.rowNumber}, ${reason}.`;
}
