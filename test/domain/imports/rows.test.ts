import { getLocalTimestamp } from "../localTime";

import { decodeWindowsFile, previewText } from "./previewText";

const HEADER = "Time,Humidity (%),Temperature (°C),Note";
const FIRST_ROW = "2026-11-13 08:00,68,20.5,";
const SECOND_ROW = "2026-11-14 09:00,66,19,";
const EXPECTED_DAYS = [
  { takenAt: getLocalTimestamp("2026-11-13", "08:00"), humidity: 68, tempC: 20.5, offset: null },
  { takenAt: getLocalTimestamp("2026-11-14", "09:00"), humidity: 66, tempC: 19, offset: null },
];

function previewRows(...rows: string[]) {
  return previewText([HEADER, ...rows].join("\n"));
}

describe("file layouts", () => {
  it.each([
    ["a title", ["Humidity log,,,", ",,,", HEADER, FIRST_ROW, SECOND_ROW]],
    ["a separator hint", ["sep=,", HEADER, FIRST_ROW, SECOND_ROW]],
    ["a dated summary", ["Start,2026-11-13,Points,2", HEADER, FIRST_ROW, SECOND_ROW]],
    ["a summary table", ["Summary,Temp,Humi", "Highest,21,68", HEADER, FIRST_ROW, SECOND_ROW]],
    ["an unclosed quote in the title", ['"My log', HEADER, FIRST_ROW, SECOND_ROW]],
    ["an unclosed quote in a note", [HEADER, `${FIRST_ROW}"refilled`, `${SECOND_ROW}"ok"`]],
    ["a line break in a note", [HEADER, `${FIRST_ROW}"refilled,\nagain"`, SECOND_ROW]],
    ["line breaks in the header", ['Time,"RH\n(%)","Temp\n(°C)",Note', FIRST_ROW, SECOND_ROW]],
    ["a row of units", ["Time,Humidity,Temperature,Note", ",%,°C,", FIRST_ROW, SECOND_ROW]],
    ["blank rows", [HEADER, "", FIRST_ROW, ",,,", "  ", SECOND_ROW, ""]],
    ["mixed line endings", [`${HEADER}\r`, `${FIRST_ROW}\r${SECOND_ROW}`]],
    [
      "a byte order mark on each line",
      [HEADER, FIRST_ROW, SECOND_ROW].map((row) => `\uFEFF${row}`),
    ],
    ["the newest row first", [HEADER, SECOND_ROW, FIRST_ROW]],
  ])("reads a file with %s", (_description, lines) => {
    expect(previewText(lines.join("\n"))).toMatchObject({
      days: EXPECTED_DAYS,
      skippedRowCount: 0,
    });
  });

  it.each([
    ["plain rows", FIRST_ROW],
    ["multi-line notes", `${FIRST_ROW}"one\r\ntwo\r\nthree"`],
    ["unclosed quotes", `${FIRST_ROW}"open`],
  ])("numbers %s correctly across chunks", (_description, row) => {
    const text = [HEADER, ...Array(3000).fill(row), "Total,68"].join("\r\n");

    expect(previewText(text)).toMatchObject({
      rowCount: 3001,
      firstSkippedRow: { rowNumber: 3002 },
    });
  });
});

describe("values", () => {
  it.each([
    "68",
    " 67.5 ",
    "68,4",
    "68%",
    "68 % RH",
    "6.8E+01",
    "６８",
    "0.68",
    decodeWindowsFile("68\u00A0%"),
  ])("reads the humidity %p as 68", (cell) => {
    expect(previewText(`Date;RH\n2026-11-13;${cell}`).days[0].humidity).toBe(68);
  });

  it.each([
    ["−1,5", -1.5],
    ["20 °C", 20],
    ["68°F", 20],
    [decodeWindowsFile("20°C"), 20],
    ["", null],
    ["n/a", null],
  ])("reads the temperature %p as tempC %p", (cell, tempC) => {
    expect(previewText(`Date;RH;°C\n2026-11-13;68;${cell}`).days[0].tempC).toBe(tempC);
  });
});

describe("days", () => {
  it.each([
    [[68, 40, 69], 68],
    [[66, 69], 68],
    [[66, 66, 66, 99], 66],
    [[67.496], 67],
  ])("reduces the humidities %j to %i", (values, expected) => {
    const { days } = previewRows(...values.map((value) => `2026-11-13 08:00,${value}`));

    expect(days).toMatchObject([{ humidity: expected }]);
  });

  it("takes the median of the rows that have a temperature", () => {
    const { days } = previewRows(...["21.9", "", "22"].map((cell) => `2026-11-13,68,${cell}`));

    expect(days[0].tempC).toBe(22);
  });

  it("takes the latest time of a day whose rows are not adjacent", () => {
    const { days } = previewRows("2026-11-13 21:00,68", SECOND_ROW, FIRST_ROW);

    expect(days[0].takenAt).toBe(getLocalTimestamp("2026-11-13", "21:00"));
  });

  it("merges one day's rows in different date spellings", () => {
    const { days } = previewRows("2026-11-13,60", "13/11/2026,70");

    expect(days).toMatchObject([{ humidity: 65 }]);
  });
});

describe("skipped rows", () => {
  it.each([
    ["2026-02-30 08:00,68,20,", "invalidDate"],
    ["2026-11-12 25:00,68,20,", "invalidDate"],
    ["Average,67,20,", "invalidDate"],
    ["2027-03-10 12:01,68,20,", "futureDate"],
    ["1970-01-01 00:00,68,20,", "earlyDate"],
    ["2026-11-12 08:00,,20,", "invalidHumidity"],
    ["2026-11-12 08:00,65-70,20,", "invalidHumidity"],
    ["2026-11-12 08:00,100.1,20,", "humidityOutOfLimits"],
    ["2026-11-12 08:00,68,about 20,", "invalidTemperature"],
    ["2026-11-12 08:00,68,68,", "temperatureOutOfLimits"],
    ["2026-11-12 08:00,68,5,20,5,", "extraCells"],
  ])("skips %p with the code %s", (row, code) => {
    expect(previewRows(row, FIRST_ROW, SECOND_ROW)).toMatchObject({
      days: EXPECTED_DAYS,
      skippedRowCount: 1,
      firstSkippedRow: { code, rowNumber: 2 },
    });
  });
});

describe("several sources", () => {
  const text = "Sensor ID,Date,RH\nattic,2026-11-13,40\nbox,2026-11-13,68\nTotal,,54";

  it("asks which source to import", () => {
    expect(previewText(text)).toMatchObject({
      questions: ["sourceName"],
      sourceNames: ["attic", "box"],
    });
  });

  it("reads only the rows of the chosen source", () => {
    expect(previewText(text, { sourceName: "box" }).days).toMatchObject([{ humidity: 68 }]);
  });
});
