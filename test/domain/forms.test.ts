import {
  calibrationFormSchema,
  createReadingFormSchema,
  humidorFormSchema,
  taskFormSchema,
} from "@/domain/forms";
import { formatNumber } from "@/domain/numbers";
import { convertFromCelsius } from "@/domain/temperature";

import { DEFAULT_NOW, getTimestamp } from "../support/fakeClock";

function createForm(schema, validFields) {
  return {
    parseFields: (fields) => schema.parse({ ...validFields, ...fields }),
    getErrors: (fields) =>
      schema.safeParse({ ...validFields, ...fields }).error?.flatten().fieldErrors ?? {},
  };
}

describe("the humidor form", () => {
  const { parseFields, getErrors } = createForm(humidorFormSchema, {
    name: "Study",
    targetMin: "65",
    targetMax: "70",
    hygrometerType: "analog",
    cardColor: "cedar",
    note: "",
  });

  it("trims the name", () => {
    expect(parseFields({ name: "  Büro " }).name).toBe("Büro");
  });

  it.each(["a", "a".repeat(40), "🌿".repeat(40)])("accepts the name %s", (name) => {
    expect(parseFields({ name }).name).toBe(name);
  });

  it.each([
    ["", "Enter a name."],
    ["   ", "Enter a name."],
    ["a".repeat(41), "Use 40 characters or fewer."],
  ])("rejects the name %j", (name, message) => {
    expect(getErrors({ name })).toEqual({ name: [message] });
  });

  it("turns a blank note into null", () => {
    expect(parseFields({ note: " \n" }).note).toBeNull();
  });

  it("accepts the widest range, 50 to 80", () => {
    const input = parseFields({ targetMin: "50%", targetMax: " 80" });

    expect(input).toMatchObject({ targetMin: 50, targetMax: 80 });
  });

  it.each(["", "49", "81", "65.5", "6 5"])("names the limits for the minimum %j", (targetMin) => {
    expect(getErrors({ targetMin })).toEqual({
      targetMin: ["Enter a whole number from 50 to 80."],
    });
  });

  it.each(["65", "64"])("rejects the maximum %s with a minimum of 65", (targetMax) => {
    expect(getErrors({ targetMin: "65", targetMax })).toEqual({
      targetMax: ["The maximum must be higher than the minimum."],
    });
  });

  it.each([
    [{ targetMin: "", targetMax: "99" }, ["name", "note", "targetMax", "targetMin"]],
    [{ targetMin: "70", targetMax: "65" }, ["name", "note", "targetMax"]],
  ])("reports the range %j together with the name and the note", (range, expectedFields) => {
    const errors = getErrors({ ...range, name: "", note: "a".repeat(1001) });

    expect(Object.keys(errors).sort()).toEqual(expectedFields);
  });
});

describe("the calibration form", () => {
  const { parseFields, getErrors } = createForm(calibrationFormSchema, { referenceRh: "75" });

  it.each([
    ["65", 65],
    ["85", 85],
    ["71,4 %", 71],
  ])("accepts the displayed value %j as %d", (displayedRh, expected) => {
    expect(parseFields({ displayedRh })).toEqual({ referenceRh: 75, displayedRh: expected });
  });

  it.each(["64", "86"])("rejects %s, which is 11 points from the reference", (displayedRh) => {
    expect(getErrors({ displayedRh })).toEqual({
      displayedRh: ["Stay within 10 points of the reference."],
    });
  });

  it("compares with an edited reference", () => {
    expect(getErrors({ referenceRh: "32", displayedRh: "35" })).toEqual({});
  });

  it("reports both empty fields at once", () => {
    expect(getErrors({ referenceRh: "", displayedRh: "" })).toEqual({
      referenceRh: ["Enter a humidity from 0 to 100."],
      displayedRh: ["Enter a humidity from 0 to 100."],
    });
  });
});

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

  it.each(["-10.1", "50,1", "20.55", "warm", "−"])("names the limits for %j °C", (tempC) => {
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

describe("the task form", () => {
  const { parseFields, getErrors } = createForm(taskFormSchema, {
    humidorId: "humidor-1",
    title: "Test the lid seal",
    intervalDays: "30",
    timeOfDay: "18:00",
  });

  it.each([1, 365])("accepts an interval of %d", (intervalDays) => {
    expect(parseFields({ intervalDays: ` ${intervalDays} ` }).intervalDays).toBe(intervalDays);
  });

  it.each(["", "0", "366", "1,5", "7 days"])("names the limits for the interval %j", (text) => {
    expect(getErrors({ intervalDays: text })).toEqual({
      intervalDays: ["Enter a whole number from 1 to 365."],
    });
  });

  it("rejects a title of 41 characters", () => {
    expect(getErrors({ title: "a".repeat(41) }).title).toEqual(["Use 40 characters or fewer."]);
  });

  it("reports every invalid field at once", () => {
    const errors = getErrors({ title: " ", intervalDays: "", timeOfDay: "24:00" });

    expect(Object.keys(errors)).toEqual(["title", "intervalDays", "timeOfDay"]);
  });
});

it("removes unstorable characters from a title, and keeps a surrogate pair", () => {
  const fields = { humidorId: "id", title: "A\0\ud83d🌿", intervalDays: "7", timeOfDay: "18:00" };

  expect(taskFormSchema.parse(fields).title).toBe("A🌿");
});
