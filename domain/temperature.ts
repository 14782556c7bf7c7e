import type { TemperatureUnit } from "./records";

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FREEZING_POINT_FAHRENHEIT = 32;

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === "C"
    ? temperature
    : (temperature - FREEZING_POINT_FAHRENHEIT) / FAHRENHEIT_PER_CELSIUS;
}

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === "C" ? tempC : tempC * FAHRENHEIT_PER_CELSIUS + FREEZING_POINT_FAHRENHEIT;
}

export function convertCelsiusDifference(differenceC: number, unit: TemperatureUnit): number {
  return unit === "C" ? differenceC : differenceC * FAHRENHEIT_PER_CELSIUS;
}
