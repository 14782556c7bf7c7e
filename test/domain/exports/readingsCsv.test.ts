import { parse } from "papaparse";

import { serializeReadingsCsv } from "@/domain/exports/readingsCsv";
import { getLocalTimestamp } from "@/test/domain/localTime";
import { buildHumidor, buildReading } from "@/test/support/builders";

const OPTIONS = { unit: "C", decimalSeparator: "." };
const HEADER = "Humidor,Local time,Displayed (%),Offset,Corrected (%),Temperature (°C)";

function buildHistory({ name = "Study", tempC = 20.5 } = {}) {
  const takenAt = getLocalTimestamp("2027-01-08", "23:12");
  return {
    humidor: buildHumidor({ name }),
    readings: [buildReading({ rawRh: 70, offsetApplied: -5, tempC, takenAt })],
  };
}

function exportRows(histories, options = OPTIONS) {
  return parse(serializeReadingsCsv(histories, options), { header: true }).data;
}

it("writes a byte order mark, a header and a row in local time", () => {
  expect(serializeReadingsCsv([buildHistory()], OPTIONS)).toBe(
    `\uFEFF${HEADER}\r\nStudy,2027-01-08 23:12:00,70,-5,65,20.5`,
  );
});

it("separates columns with semicolons where the decimal separator is a comma", () => {
  const csv = serializeReadingsCsv([buildHistory()], { ...OPTIONS, decimalSeparator: "," });

  expect(csv.split("\r\n")[1]).toBe("Study;2027-01-08 23:12:00;70;-5;65;20,5");
});

it("writes only the header without readings", () => {
  const csv = serializeReadingsCsv([{ humidor: buildHumidor(), readings: [] }], OPTIONS);

  expect(csv.trim()).toBe(HEADER);
});

it("writes the readings of every humidor", () => {
  const rows = exportRows([buildHistory({ name: "Study" }), buildHistory({ name: "Cabinet" })]);

  expect(rows.map((row) => row.Humidor)).toEqual(["Study", "Cabinet"]);
});

it.each([
  [null, "C", ""],
  [0, "C", "0.0"],
  [-2.5, "C", "-2.5"],
  [15.555555555555555, "C", "15.6"],
  [15.555555555555555, "F", "60.0"],
])("writes tempC=%s in °%s as %j", (tempC, unit, expected) => {
  const [row] = exportRows([buildHistory({ tempC })], { ...OPTIONS, unit });

  expect(row[`Temperature (°${unit})`]).toBe(expected);
});

it.each([
  "Büro",
  'a,"b"',
  "Box 2",
  "300 count",
  "May",
  "書斎",
  "Mark 2",
  "Octagon 50",
  "#2 Cabinet",
  "Хьюмидор 1",
  "書斎 2",
  "E1",
  "2A",
])("writes the name %s unchanged", (name) => {
  expect(exportRows([buildHistory({ name })])[0].Humidor).toBe(name);
});

it.each([
  "=1+1",
  "+1",
  "-2",
  "@home",
  "007",
  "1/2",
  "12:30",
  "$5",
  "(5)",
  "#N/A",
  "May 5",
  "5 May",
  "1e3",
  "true",
  "#DIV/0!",
  "5 €",
  "5pm",
  "October 50",
  "Sept. 2026",
  "2027-01-08T10:00",
])("marks the name %s as text", (name) => {
  expect(exportRows([buildHistory({ name })])[0].Humidor).toBe(`'${name}`);
});
