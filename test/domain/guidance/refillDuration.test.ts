import { estimateRefillDays, suggestRefillInterval } from "@/domain/guidance/refillDuration";
import { buildCompletion, buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

/** Completions are 30 days apart. Each period maps the days since its completion to a humidity. */
function estimateFromPeriods(periods, kind = "humidifier") {
  const completions = periods.map((_, index) =>
    buildCompletion({ kind, completedAt: getTimestamp({ days: 30 * index }) }),
  );
  const readings = periods.flatMap((period, index) =>
    Object.entries(period).map(([day, correctedRh]) =>
      buildReading({ correctedRh, takenAt: getTimestamp({ days: 30 * index + Number(day) }) }),
    ),
  );
  return estimateRefillDays(completions, readings, { targetMin: 65, targetMax: 70 });
}

function buildPeriod(durationDays) {
  return { 1: 68, [durationDays]: 64 };
}

describe("estimateRefillDays", () => {
  it.each([
    [[], null],
    [[11], null],
    [[10, 12], 11],
    [[25, 9, 11], 11],
    [[3, 4, 10, 20, 12], 12],
  ])("estimates periods of %j days as %s", (durations, expected) => {
    expect(estimateFromPeriods(durations.map(buildPeriod))).toBe(expected);
  });

  it.each([
    ["the first of several low readings", { 1: 68, 9: 64, 12: 62 }],
    ["a reading below the minimum, not at it", { 1: 68, 5: 65, 9: 64 }],
    ["a low reading only after an in-range one", { 1: 62, 3: 68, 9: 64 }],
  ])("ends a period at %s", (_description, period) => {
    expect(estimateFromPeriods([period, period])).toBe(9);
  });

  it.each([
    ["stays in range until the next refill", { 1: 68, 29: 66 }],
    ["never reaches the range", { 1: 62, 20: 63 }],
    ["has no readings", {}],
  ])("does not count a period that %s", (_description, period) => {
    expect(estimateFromPeriods([period, buildPeriod(11)])).toBeNull();
  });

  it("ignores other completed tasks", () => {
    expect(estimateFromPeriods([buildPeriod(10), buildPeriod(12)], "cleaning")).toBeNull();
  });
});

describe("suggestRefillInterval", () => {
  it.each([
    [11, 14, 10],
    [13, 14, 12],
    [14, 14, null],
    [20, 14, null],
    [1, 14, 1],
  ])("for refillDays=%d and intervalDays=%d, returns %s", (refillDays, intervalDays, expected) => {
    expect(suggestRefillInterval(refillDays, intervalDays)).toBe(expected);
  });
});
