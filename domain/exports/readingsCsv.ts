import { format } from "date-fns/format";
import { unparse } from "papaparse";

import { roundToDecimals } from "@/domain/numbers";
import type { Humidor, Reading, TemperatureUnit } from "@/domain/records";
import { convertFromCelsius } from "@/domain/temperature";

/** Without it, Excel decodes the file in a legacy code page. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Digits, and the symbols that occur in a number, an amount, a date or a time. */
const NUMERIC = String.raw`[\d\s.,:/%()+'$£¥\u20A0-\u20C0-]`;
const MONTH =
  "jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?";

/** What a spreadsheet would convert a cell's text to. */
const NON_TEXT_PATTERNS = Object.values({
  formula: /^[\s=+\-@'＝＋－＠]/,
  numberOrTime: new RegExp(`^(?=.*\\d)${NUMERIC}+([et]${NUMERIC}+)?([ap]m| [ap])?$`, "i"),
  date: new RegExp(`^(?=.*\\d)${NUMERIC}*(${MONTH})${NUMERIC}*$`, "i"),
  boolean: /^(true|false)$/i,
  errorValue: /^#(n\/a|[\w/]+[!?])$/i,
});

interface CsvOptions {
  unit: TemperatureUnit;
  decimalSeparator: "." | ",";
}

/** Prefixes ambiguous `text` with an apostrophe, the spreadsheet marker for a text cell. */
function formatTextCell(text: string): string {
  const isAmbiguous = NON_TEXT_PATTERNS.some((pattern) => pattern.test(text));
  return isAmbiguous ? `'${text}` : text;
}

function formatTemperatureCell(tempC: number | null, options: CsvOptions): string {
  if (tempC === null) return "";
  const temperature = roundToDecimals(convertFromCelsius(tempC, options.unit), 1);
  return temperature.toFixed(1).replace(".", options.decimalSeparator);
}

export function serializeReadingsCsv(
  histories: { humidor: Humidor; readings: Reading[] }[],
  options: CsvOptions,
): string {
  const fields = [
    "Humidor",
    "Local time",
    "Displayed (%)",
    "Offset",
    "Corrected (%)",
    `Temperature (°${options.unit})`,
  ];
  const data = histories.flatMap(({ humidor, readings }) => {
    const nameCell = formatTextCell(humidor.name);
    return readings.map((reading) => [
      nameCell,
      format(Date.parse(reading.takenAt), "yyyy-MM-dd HH:mm:ss"),
      reading.rawRh,
      reading.offsetApplied,
      reading.correctedRh,
      formatTemperatureCell(reading.tempC, options),
    ]);
  });
  // Spreadsheets in regions with a decimal comma split columns at semicolons.
  const delimiter = options.decimalSeparator === "," ? ";" : ",";
  return BYTE_ORDER_MARK + unparse({ fields, data }, { delimiter });
}
