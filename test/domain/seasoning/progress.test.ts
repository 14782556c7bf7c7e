import { getSeasoningStatus, isStalled } from "@/domain/seasoning/progress";
import { getTimestamp } from "@/test/support/fakeClock";
import { assessSituation, buildActiveStep } from "@/test/support/situations";

/** `series` maps the hours since the step began to each reading's humidity. */
function buildContext(currentStep, series, { state = "active", ...readingFields } = {}) {
  const readings = Object.entries(series)
    .map(([hours, correctedRh]) => ({
      correctedRh,
      takenAt: getTimestamp({ hours: Number(hours) }),
      ...readingFields,
    }))
    .sort((first, second) => first.takenAt.localeCompare(second.takenAt));
  const seasoning = { ...buildActiveStep(currentStep, {}), state };
  return assessSituation({ readings, seasoning, now: new Date(getTimestamp({ days: 5 })) }).context;
}

describe("getSeasoningStatus", () => {
  it.each([
    [{ 0: 62, 36: 62, 72: 63 }, "stalled"],
    [{ 0: 62, 24: 62, 48: 62, 72.05: 63 }, "stalled"],
    [{ 0: 62, 24: 62, 48: 62, 71.95: 63 }, "measuring"],
    [{ 0: 62, 96: 62 }, "stalled"],
    [{ 0: 55, 96: 66 }, "rising"],
    [{ 0: 55, 24: 62, 48: 62, 72: 62, 96: 62 }, "stalled"],
    [{ 0: 62, 36: 62, 72: 63, 96: 64 }, "stalled"],
    [{ 0: 62, 36: 62, 72: 63, 96: 65 }, "rising"],
    [{ 0: 62, 72: 62, 80: 55 }, "stalled"],
    [{ 0: 62, 72: 62, 80: 55, 104: 58 }, "measuring"],
    [{ 0: 62, 36: 60, 72: 62 }, "measuring"],
    [{ 0: 69, 72: 69 }, "stalled"],
    [{ 0: 69, 72: 69, 96: 70 }, "inRange"],
    [{ 0: 66, 24: 71 }, "targetReached"],
    [{}, "measuring"],
    [{ 0: 67 }, "measuring"],
    [{ 0: 60, 24: 61 }, "measuring"],
    [{ 0: 60, 24: 62 }, "rising"],
    [{ 0: 55, 24: 66, 48: 64, 60: 62 }, "falling"],
  ])("in step 2, reports %j as %s", (series, expected) => {
    expect(getSeasoningStatus(buildContext(2, series))).toBe(expected);
  });

  it.each([
    [{ 0: 64, 72: 64 }, "stalled"],
    [{ 0: 64, 72: 64, 96: 65 }, "inRange"],
    [{ 0: 60, 24: 67 }, "inRange"],
    [{ 0: 60, 24: 63 }, "rising"],
    [{ 0: 73, 72: 73 }, "above"],
  ])("in step 4, reports %j as %s", (series, expected) => {
    expect(getSeasoningStatus(buildContext(4, series))).toBe(expected);
  });

  it.each([3, 5])("in step %d, reports the previous step's in-range reading", (step) => {
    expect(getSeasoningStatus(buildContext(step, { [-1]: 68 }))).toBe("inRange");
  });
});

describe("isStalled", () => {
  it.each([1, 3, 5])("is false in step %d, which has no target", (step) => {
    expect(isStalled(buildContext(step, { 0: 62, 96: 62 }))).toBe(false);
  });

  it("is false while the guide is paused", () => {
    expect(isStalled(buildContext(2, { 0: 62, 96: 62 }, { state: "paused" }))).toBe(false);
  });

  it("ignores readings saved before the step began", () => {
    expect(isStalled(buildContext(2, { [-1]: 62, 36: 62, 72: 62 }))).toBe(false);
  });

  it("counts back-dated readings saved since the step began", () => {
    expect(
      isStalled(buildContext(2, { [-72]: 62, [-36]: 62, 0: 63 }, { createdAt: getTimestamp() })),
    ).toBe(true);
  });
});
