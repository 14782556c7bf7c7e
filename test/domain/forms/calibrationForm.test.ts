import { calibrationFormSchema } from "@/domain/forms/calibrationForm";

import { createForm } from "./createForm";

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
      displayedRh: ["Too far off to save. Adjust or replace the hygrometer."],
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
