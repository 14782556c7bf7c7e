import { createHumidorFormSchema } from "@/domain/forms/humidorForm";

import { createForm } from "./createForm";

describe("the humidor form", () => {
  const { parseFields, getErrors } = createForm(createHumidorFormSchema("F", ["Glass top"]), {
    boxType: "wood",
    humidifierType: "soaked",
    hygrometerChange: null,
    maxTempC: "75.2",
    name: "Study",
    targetMin: "65",
    targetMax: "70",
    hygrometerType: "analog",
    cardColor: "cedar",
    note: "",
  });

  it.each(["Glass top", " glass  TOP"])("rejects %j as another humidor's name", (name) => {
    expect(getErrors({ name })).toEqual({ name: ["Another humidor has this name."] });
  });

  it.each([
    ["59", 15],
    ["95", 35],
  ])("stores a temperature limit of %s °F as %i °C", (maxTempC, expected) => {
    expect(parseFields({ maxTempC }).maxTempC).toBe(expected);
  });

  it.each(["", "58", "96"])("rejects the temperature limit %j", (maxTempC) => {
    expect(getErrors({ maxTempC })).toEqual({
      maxTempC: ["Enter 59 to 95 °F, with one decimal at most."],
    });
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
