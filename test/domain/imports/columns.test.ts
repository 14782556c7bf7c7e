import { assignColumn } from "@/domain/imports/choices";
import { inspectFile } from "@/domain/imports/inspectFile";

import { decodeWindowsFile, previewText } from "./previewText";

/** Previews a file with a date and the given numeric columns. */
function previewColumns(...names: string[]) {
  return previewText(`Date;${names.join(";")}\n2026-11-13;${names.map(() => 40).join(";")}`);
}

describe("proposed columns", () => {
  it.each([
    "HUMIDITY",
    "Relative_Humidity",
    "relativeHumidity",
    "%RH",
    "R.H.",
    "Humidor RH",
    "Luftfeuchtigkeit",
    "Humidité",
    decodeWindowsFile("Umidità (%)"),
    "湿度",
  ])("proposes %p as the humidity", (name) => {
    expect(previewColumns("Battery", name).choices.mapping.humidity.name).toBe(name);
  });

  it.each(["Abs. humidity (g/m³)", "Humidity (g/m³)", "Dew point (°C)", "Taupunkt °C"])(
    "proposes %p for no role",
    (name) => {
      const { mapping } = previewColumns(name, "RH").choices;

      expect(mapping).toMatchObject({ humidity: { name: "RH" }, temperature: null });
    },
  );

  it.each([
    ["Temperature (°F)", "F"],
    ["Temperature_Celsius", "C"],
    ["tempF", "F"],
    ["TEMPC", "C"],
    ["℃", "C"],
    ["Temperatura (ºC)", "C"],
    [decodeWindowsFile("Température (°C)"), "C"],
  ])("takes the unit of %p as %s", (name, unit) => {
    expect(previewColumns("RH", name).choices.unit).toBe(unit);
  });

  it("proposes the first of one temperature's several units", () => {
    const { choices } = previewColumns("RH", "Temperature (K)", "Temp (°F)", "Temp (°C)");

    expect(choices.mapping.temperature.name).toBe("Temp (°F)");
  });

  it.each([
    [["state"], "column"],
    [["Indoor humidity", "Outdoor humidity"], "column"],
    [["RH", "Indoor °C", "Outdoor °C"], "column"],
    [["RH", "Temperature"], "unit"],
  ])("asks about the columns %j for a %s", (names, question) => {
    expect(previewColumns(...names).questions).toEqual([question]);
  });

  it("does not propose a note column that contains a time", () => {
    const { choices } = previewText("Date,RH,Note\n2026-11-13,68,8:15\n2026-11-14,67,2 new packs");

    expect(choices.mapping.time).toBeNull();
  });

  it("keeps the first row of a file without a header", () => {
    const text = "2026-11-13,68\n2026-11-14,67";
    const { table, choices } = previewText(text);

    const { days } = previewText(text, assignColumn(choices, "humidity", table.columns[1]));

    expect(days.map(({ humidity }) => humidity)).toEqual([68, 67]);
  });
});

describe("assignColumn", () => {
  const { table, choices } = previewColumns("RH", "Temp (°C)", "Temp (°F)");

  it("takes the unit from the new temperature column", () => {
    expect(assignColumn(choices, "temperature", table.columns[3]).unit).toBe("F");
  });

  it("unassigns a required role whose column is reassigned", () => {
    expect(assignColumn(choices, "temperature", table.columns[1]).mapping.humidity).toBeUndefined();
  });
});

describe("inspectFile", () => {
  const utf16Text = Buffer.from("\uFEFFDate,RH\n2026-11-13,68", "utf16le").toString();

  it.each([
    ["empty", "log.csv", " \r\n"],
    ["workbook", "log.XLSX", "PK\u0003\u0004\0\0"],
    ["workbook", "log.numbers", "PK\u0003\u0004\0\0"],
    ["binary", "log.csv", utf16Text],
    ["noDates", "log.csv", "Date,RH\n"],
    ["noDates", "log.csv", "Date,RH\nNov 13,68"],
    ["noHumidity", "log.csv", "Date,Temperature (°F),Dew point\n2026-11-13,68,50"],
  ])("returns the error %s for %s", (error, name, text) => {
    expect(inspectFile(name, text)).toEqual({ error });
  });
});
