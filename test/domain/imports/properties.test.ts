import { median } from "d3-array";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { set } from "date-fns/set";
import * as fc from "fast-check";

import { inspectFile } from "@/domain/imports/inspectFile";
import { convertToCelsius } from "@/domain/temperature";

import { decodeWindowsFile, previewText } from "./previewText";

const PARAMETERS = { seed: 20270310, numRuns: 200 };
const FIRST_DATE = new Date(2025, 0, 1);

const DATE_FORMATS = [
  { pattern: "yyyy-MM-dd" },
  { pattern: "yyyy/M/d" },
  { pattern: "d MMM yyyy" },
  { pattern: "EEE, MMMM d, yyyy" },
  { pattern: "dd-MMM-yy" },
  { pattern: "dd.MM.yyyy", order: "dayFirst" },
  { pattern: "d/M/yy", order: "dayFirst" },
  { pattern: "M/d/yyyy", order: "monthFirst" },
  { pattern: "MM-dd-yy", order: "monthFirst" },
];

/** Values are in tenths. Times start at 4:00, after any clock change. */
const rowArbitrary = fc.record({
  minutes: fc.integer({ min: 4 * 60, max: 24 * 60 - 1 }),
  humidity: fc.integer({ min: 20, max: 1000 }),
  temperature: fc.integer({ min: 140, max: 500 }),
});

const daysArbitrary = fc
  .uniqueArray(
    fc.record({
      dayIndex: fc.nat(700),
      rows: fc.array(rowArbitrary, { minLength: 1, maxLength: 4 }),
    }),
    { selector: ({ dayIndex }) => dayIndex, minLength: 1, maxLength: 5 },
  )
  .map((days) => days.sort((first, second) => first.dayIndex - second.dayIndex));

const dialectArbitrary = fc.record({
  delimiter: fc.constantFrom(",", ";", "\t", "|"),
  lineEnding: fc.constantFrom("\n", "\r\n", "\r", "\n\n"),
  decimalSeparator: fc.constantFrom(".", ","),
  percentSign: fc.constantFrom("", "%", "\u00A0%"),
  dateFormat: fc.constantFrom(...DATE_FORMATS),
  timePattern: fc.constantFrom("HH:mm:ss", "H:mm", "h:mm a"),
  unit: fc.constantFrom("C", "F"),
  title: fc.constantFrom([], ["Humidor log", ""], ['"Exported on 2027-01-05']),
  hasTimeColumn: fc.boolean(),
  hasReversedColumns: fc.boolean(),
  isNewestFirst: fc.boolean(),
  isUpperCase: fc.boolean(),
  isFullyQuoted: fc.boolean(),
  isWindowsCodePage: fc.boolean(),
});

function getRowTime(dayIndex: number, minutes: number): Date {
  return set(addDays(FIRST_DATE, dayIndex), { minutes });
}

function serializeDays(days, dialect): string {
  const formatTenths = (tenths) => String(tenths / 10).replace(".", dialect.decimalSeparator);
  const quoteCell = (cell) =>
    dialect.isFullyQuoted || cell.includes(dialect.delimiter) ? `"${cell}"` : cell;

  function formatLine([date, time, ...values]: string[]): string {
    const cells = [...(dialect.hasTimeColumn ? [date, time] : [`${date} ${time}`]), ...values];
    if (dialect.hasReversedColumns) cells.reverse();
    return cells.map(quoteCell).join(dialect.delimiter);
  }

  const rows = days.flatMap(({ dayIndex, rows }) =>
    rows.map(({ minutes, humidity, temperature }) => [
      format(getRowTime(dayIndex, minutes), dialect.dateFormat.pattern),
      format(getRowTime(dayIndex, minutes), dialect.timePattern),
      formatTenths(humidity) + dialect.percentSign,
      formatTenths(temperature),
    ]),
  );
  if (dialect.isNewestFirst) rows.reverse();
  const header = ["Date", "Time", "Humidité", `Température (°${dialect.unit})`];
  const text = [...dialect.title, ...[header, ...rows].map(formatLine)].join(dialect.lineEnding);
  const casedText = dialect.isUpperCase ? text.toUpperCase() : text;
  return dialect.isWindowsCodePage ? decodeWindowsFile(casedText) : casedText;
}

function calculateExpectedDay({ dayIndex, rows }, unit) {
  const temperature = Math.round(median(rows.map((row) => row.temperature))) / 10;
  return {
    takenAt: getRowTime(dayIndex, Math.max(...rows.map((row) => row.minutes))).toISOString(),
    humidity: Math.round(median(rows.map((row) => row.humidity)) / 10),
    tempC: convertToCelsius(temperature, unit),
    offset: null,
  };
}

it("reads generated rows as the same days in every dialect", () => {
  fc.assert(
    fc.property(daysArbitrary, dialectArbitrary, (days, dialect) => {
      const preview = previewText(serializeDays(days, dialect), {
        dateOrder: dialect.dateFormat.order,
      });

      expect(preview.days).toEqual(days.map((day) => calculateExpectedDay(day, dialect.unit)));
    }),
    PARAMETERS,
  );
});

it("returns an error for random bytes", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 2000, size: "max" }), (bytes) => {
      expect(inspectFile("log.csv", Buffer.from(bytes).toString())).toHaveProperty("error");
    }),
    PARAMETERS,
  );
});
