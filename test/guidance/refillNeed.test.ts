import { isRefillUnneeded } from "@/domain/guidance/refillNeed";
import { buildActiveStep, buildOldReadings, buildSituation } from "@/test/support/situations";

describe("isRefillUnneeded", () => {
  it.each([
    [true, "above the range", { readings: [74, 75, 76] }],
    [true, "while falling into the range", { readings: [78, 74, 71, 69] }],
    [true, "during a seasoning with packs", { seasoning: { state: "active", method: "packs" } }],
    [false, "in range", { readings: [68, 68] }],
    [false, "after a stale high reading", { readings: buildOldReadings([76], 20) }],
    [false, "in the humidifier step", { readings: [72], seasoning: buildActiveStep(3) }],
  ])("is %s %s", (expected, _description, situation) => {
    expect(isRefillUnneeded(...buildSituation(situation))).toBe(expected);
  });
});
