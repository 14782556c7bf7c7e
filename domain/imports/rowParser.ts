import { CELSIUS_LIMITS, HUMIDITY_LIMITS, isWithinLimits, OFFSET_LIMITS } from "@/domain/limits";
import type { TemperatureUnit } from "@/domain/records";
import { convertFromCelsius, convertToCelsius } from "@/domain/temperature";

import { isPlaceholder, parseQuantity } from "./cells";
import { findOffsetColumn, hasFractionValues } from "./columnMapping";
import type { Column, Table } from "./table";

export type RowErrorCode =
  | "invalidDate"
  | "futureDate"
  | "earlyDate"
  | "invalidHumidity"
  | "humidityOutOfLimits"
  | "invalidTemperature"
  | "temperatureOutOfLimits"
  | "invalidOffset"
  | "extraCells";

export interface RowError {
  code: RowErrorCode;
  cell: string;
}

export interface RowValues {
  humidity: number;
  /** In the unit of the file. */
  temperature: number | null;
  offset: number | null;
}

export interface ValueColumns {
  humidity: Column;
  temperature: Column | null;
  unit: TemperatureUnit;
}

export function getCell(row: string[], column: Column | null | undefined): string {
  return column ? (row[column.index] ?? "") : "";
}

function parseHumidity(cell: string, isFraction: boolean): number | RowError {
  const quantity = parseQuantity(cell);
  if (!quantity || quantity.unit) return { code: "invalidHumidity", cell };
  const humidity = isFraction && quantity.value <= 1 ? 100 * quantity.value : quantity.value;
  return isWithinLimits(humidity, HUMIDITY_LIMITS)
    ? humidity
    : { code: "humidityOutOfLimits", cell };
}

/** Returns the temperature in `unit`, also when the cell states the other unit. */
function parseTemperature(cell: string, unit: TemperatureUnit): number | null | RowError {
  const quantity = parseQuantity(cell);
  if (!quantity) return isPlaceholder(cell) ? null : { code: "invalidTemperature", cell };
  const tempC = convertToCelsius(quantity.value, quantity.unit ?? unit);
  return isWithinLimits(tempC, CELSIUS_LIMITS)
    ? convertFromCelsius(tempC, unit)
    : { code: "temperatureOutOfLimits", cell };
}

function parseOffset(cell: string): number | RowError {
  const offset = parseQuantity(cell)?.value ?? NaN;
  const isValid = Number.isInteger(offset) && isWithinLimits(offset, OFFSET_LIMITS);
  return isValid ? offset : { code: "invalidOffset", cell };
}

function isRowError(result: number | null | RowError): result is RowError {
  return typeof result === "object" && result !== null;
}

/** Returns a function that parses the numbers of a row, or returns the first error among them. */
export function createValueParser(table: Table, columns: ValueColumns) {
  const offsetColumn = findOffsetColumn(table, columns.humidity);
  const isFraction = hasFractionValues(columns.humidity);

  return (row: string[]): RowValues | RowError => {
    // An unquoted decimal comma splits its number in two, and shifts the cells after it.
    const extraCell = table.delimiter === "," ? row[table.columns.length] : undefined;
    if (extraCell && /^\d+%?$/.test(extraCell)) return { code: "extraCells", cell: extraCell };

    const humidity = parseHumidity(getCell(row, columns.humidity), isFraction);
    if (isRowError(humidity)) return humidity;
    const temperature =
      columns.temperature && parseTemperature(getCell(row, columns.temperature), columns.unit);
    if (isRowError(temperature)) return temperature;
    const offset = offsetColumn ? parseOffset(getCell(row, offsetColumn)) : null;
    return isRowError(offset) ? offset : { humidity, temperature, offset };
  };
}
