import { detectStall } from "@/domain/guidance/detectors/seasoning";
import { getSeasoningStatus, isStepMet, shouldRemoveDishEarly } from "@/domain/seasoning/progress";
import { parseSeasoningReadings } from "@/test/domain/readingSeries";
import { buildOverview, buildSeasoning } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

/** A humidor with the range 65–70, whose `currentStep` began at hour 0. */
function buildStep(currentStep, notation, seasoningFields = {}) {
  return buildOverview({
    seasoning: buildSeasoning({ state: "active", currentStep, ...seasoningFields }),
    recentReadings: notation ? parseSeasoningReadings(notation) : [],
  });
}

describe("getSeasoningStatus", () => {
  it.each([
    ["62@0, 62@36, 63@72", "stalled"],
    ["62@0, 62@24, 62@48, 63@72.05", "stalled"],
    ["62@0, 62@24, 62@48, 63@71.95", "measuring"],
    ["62@0, 62@96", "stalled"],
    ["55@0, 66@96", "rising"],
    ["55@0, 62@24, 62@48, 62@72, 62@96", "stalled"],
    ["62@0, 62@36, 63@72, 64@96", "stalled"],
    ["62@0, 62@36, 63@72, 65@96", "rising"],
    ["62@0, 62@72, 55@80", "stalled"],
    ["62@0, 62@72, 55@80, 58@104", "measuring"],
    ["62@0, 60@36, 62@72", "measuring"],
    ["69@0, 69@72", "stalled"],
    ["69@0, 69@72, 70@96", "inRange"],
    ["66@0, 71@24", "targetReached"],
    ["", "measuring"],
    ["67@0", "measuring"],
    ["60@0, 61@24", "measuring"],
    ["60@0, 62@24", "rising"],
    ["55@0, 66@24, 64@48, 62@60", "measuring"],
  ])("in step 2, reports %j as %s", (notation, expected) => {
    expect(getSeasoningStatus(buildStep(2, notation))).toBe(expected);
  });

  it.each([
    ["64@0, 64@72", "stalled"],
    ["64@0, 64@72, 65@96", "inRange"],
    ["60@0, 67@24", "inRange"],
    ["60@0, 63@24", "rising"],
    ["73@0, 73@72", "measuring"],
  ])("in step 4, reports %j as %s", (notation, expected) => {
    expect(getSeasoningStatus(buildStep(4, notation))).toBe(expected);
  });

  it("does not count a recalibration as a rise", () => {
    const overview = buildStep(2, "60@0");
    overview.recentReadings.push(...parseSeasoningReadings("64@24", { offsetApplied: 4 }));

    expect(getSeasoningStatus(overview)).toBe("measuring");
  });
});

describe("detectStall", () => {
  it.each([1, 3, 5])("finds none in step %d, which has no target", (step) => {
    expect(detectStall(buildStep(step, "62@0, 62@96"))).toBe(false);
  });

  it("finds none while the guide is paused", () => {
    expect(detectStall(buildStep(2, "62@0, 62@96", { state: "paused" }))).toBe(false);
  });

  it("ignores readings saved before the step began", () => {
    expect(detectStall(buildStep(2, "62@-1, 62@36, 62@72"))).toBe(false);
  });

  it("counts back-dated readings saved since the step began", () => {
    const recentReadings = parseSeasoningReadings("62@-72, 62@-36, 63@0", {
      createdAt: getTimestamp(),
    });

    expect(detectStall({ ...buildStep(2), recentReadings })).toBe(true);
  });
});

describe("isStepMet", () => {
  it.each([
    [false, 23.9],
    [true, 24],
  ])("is %s in step 1 after %d hours", (expected, hours) => {
    expect(isStepMet(buildStep(1), null, new Date(getTimestamp({ hours })))).toBe(expected);
  });

  it.each([
    [false, 2, ""],
    [false, 2, "70@0, 69@24"],
    [true, 2, "62@0, 70@24"],
    [false, 4, ""],
    [true, 4, "65@0, 70@48"],
    [true, 4, "72@0, 69@24, 68@72"],
    [false, 4, "67@0, 67@47.9"],
    [false, 4, "67@0, 71@24, 67@48"],
    [false, 4, "67@0, 67@48, 64@72"],
    [false, 5, "67@0, 67@48"],
  ])("is %s in step %d with %j", (expected, step, notation) => {
    const now = new Date(getTimestamp({ days: 5 }));

    expect(isStepMet(buildStep(step, notation), null, now)).toBe(expected);
  });

  it.each([
    [true, getTimestamp({ minutes: 12 })],
    [false, getTimestamp({ days: -1 })],
    [false, null],
  ])("is %s in step 3 with refilledAt=%s", (expected, refilledAt) => {
    expect(isStepMet(buildStep(3), refilledAt, DEFAULT_NOW)).toBe(expected);
  });
});

describe("shouldRemoveDishEarly", () => {
  it.each([
    [true, 4, "72@0, 71@24"],
    [false, 4, "72@0"],
    [false, 4, "72@0, 72@24, 70@48"],
    [false, 2, "72@0, 71@24"],
  ])("is %s in step %d with %j", (expected, step, notation) => {
    expect(shouldRemoveDishEarly(buildStep(step, notation))).toBe(expected);
  });
});
