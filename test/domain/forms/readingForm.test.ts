import { createReadingFormSchema } from "@/domain/forms/readingForm";
import { formatNumber } from "@/domain/numbers";
import { convertFromCelsius } from "@/domain/temperature";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

import { createForm } from "./createForm";

describe("the reading form", () => {
  function createReadingForm(unit) {
    const schema = createReadingFormSchema(unit, () => DEFAULT_NOW);
    return createForm(schema, { rawRh: "66", tempC: "", takenAt: null });
  }
  const { parseFields, getErrors } = createReadingForm("C");
  const fahrenheitForm = createReadingForm("F");
  const futureTime = new Date(getTimestamp({ seconds: 1 }));

  it.each([
    ["68,6", 69],
    ["68.4", 68],
    ["68.5", 69],
    [" 66 % ", 66],
    ["0", 0],
    ["100", 100],
  ])("accepts the humidity %j as %d", (rawRh, expected) => {
    expect(parseFields({ rawRh }).rawRh).toBe(expected);
  });

  it.each(["", "6 6", "66a", "1e2", "-1", "101"])(
    "names the limits for the humidity %j",
    (rawRh) => {
      expect(getErrors({ rawRh })).toEqual({ rawRh: ["Enter a humidity from 0 to 100."] });
    },
  );

  it.each([
    ["20,5", 20.5],
    ["0", 0],
    ["−10", -10],
    ["50.0", 50],
    ["", null],
    [" ", null],
  ])("accepts %j °C as %s", (tempC, expected) => {
    expect(parseFields({ tempC }).tempC).toBe(expected);
  });

  it.each(["-10.1", "50,1", "20.55", "warm"])("names the limits for %j °C", (tempC) => {
    expect(getErrors({ tempC })).toEqual({
      tempC: ["Enter −10 to 50 °C, with one decimal at most."],
    });
  });

  it.each([
    ["14", -10],
    ["32", 0],
    ["122", 50],
  ])("converts %s °F to exactly %d °C", (tempC, expected) => {
    expect(fahrenheitForm.parseFields({ tempC }).tempC).toBe(expected);
  });

  it("stores 60 °F unrounded, so that it reads back as 60.0", () => {
    const { tempC } = fahrenheitForm.parseFields({ tempC: "60" });

    expect(formatNumber(convertFromCelsius(tempC, "F"), 1)).toBe("60.0");
  });

  it.each(["13.9", "122.1"])("names the limits for %s °F", (tempC) => {
    expect(fahrenheitForm.getErrors({ tempC })).toEqual({
      tempC: ["Enter 14 to 122 °F, with one decimal at most."],
    });
  });

  it("accepts the current time", () => {
    expect(parseFields({ takenAt: DEFAULT_NOW }).takenAt).toEqual(DEFAULT_NOW);
  });

  it.each([
    [futureTime, "Choose a time that is not in the future."],
    [new Date("1999-12-31T23:59"), "Choose a date in 2000 or later."],
  ])("rejects the time %j", (takenAt, message) => {
    expect(getErrors({ takenAt })).toEqual({ takenAt: [message] });
  });

  it("reports every invalid field at once", () => {
    const errors = getErrors({ rawRh: "", tempC: "99", takenAt: futureTime });

    expect(Object.keys(errors)).toEqual(["rawRh", "tempC", "takenAt"]);
  });
});
