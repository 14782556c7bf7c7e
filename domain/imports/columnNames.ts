import type { TemperatureUnit } from "@/domain/records";

import { parseUtcOffset } from "./timeCells";

/**
 * Maps a column's name to its `ColumnSubject`. The first match counts. The Latin stems end before
 * any accent, which is U+FFFD in a file that was saved in a Windows code page.
 */
const SUBJECT_PATTERNS = [
  [
    "unrelated",
    /\b(abs|assol|dew|taup|dauw|dagg|press(?!.*humid)|batt|alarm|target|setp|humidex|kelvin)|\b(g m3|g kg|k|dp|vpd|set|index|bulb|feels)\b|rugiada|orvalho|de ro[sc]/,
  ],
  ["source", /^(humidor|box|name|sensor|probe|channel|device|entity|location|room)( ?(id|name))?$/],
  ["offset", /\boffset$/],
  ["displayed", /^displayed$/],
  [
    "humidity",
    /umid(?!or|if)|humed|feucht|vocht|fu[kg]t|kosteus|wilgot|vlhk|влаж|[湿濕]度|\b(hum|humi|r ?h|relh|r ?f|hr|ur|rv|hygro(meter)?$)\b/,
  ],
  ["temperature", /\btemp(?!s\b|o)|teplot|темп|[温溫]度|celsius|fahrenheit|\b(deg|o)?[cf]$/],
  ["date", /\b(dat[aeu]|time|day|when|fecha|tag|h?ora|heure|tijd|epoch|unix)|zeit/],
] as const;

export type ColumnSubject = (typeof SUBJECT_PATTERNS)[number][0];

/** Returns the lowercase words of `name`: "Température_moyenne (°C)" is "temperature moyenne c". */
function normalizeName(name: string): string {
  return name
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z\d\u0400-\u04FF\u4E00-\u9FFF]+/g, " ")
    .trim();
}

export function detectSubject(name: string): ColumnSubject | undefined {
  const words = normalizeName(name);
  return SUBJECT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Returns undefined when `name` has neither unit, or both. */
export function detectNamedUnit(name: string): TemperatureUnit | undefined {
  const words = normalizeName(name);
  const isCelsius = /celsius|centigrad|\b(deg|temp)?c\b/.test(words);
  const isFahrenheit = /fahrenheit|\b(deg|temp)?f\b/.test(words);
  if (isCelsius === isFahrenheit) return undefined;
  return isCelsius ? "C" : "F";
}

/** Returns the offset in a name such as "Time (UTC)" or "Date, GMT-05:00", in milliseconds. */
export function detectUtcOffset(name: string): number | null {
  const [, zone] = /(?:\b|_)((?:utc|gmt)(?: ?[+-][\d:]+)?)\b/i.exec(name) ?? [];
  return zone ? parseUtcOffset(zone) : null;
}
