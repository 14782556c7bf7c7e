import {
  getReadingHints,
  getRecommendedAction,
  isReadingStale,
} from "@/domain/guidance/recommendedAction";
import { buildDailyReadings } from "@/test/domain/readingSeries";
import {
  buildHumidor,
  buildOverview,
  buildReading,
  buildSeasoning,
  buildSoakSession,
  buildTask,
} from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

const WARMER_AND_DRIER = [
  { correctedRh: 70, tempC: 18 },
  { correctedRh: 66, tempC: 22 },
];

/** A humidor with the range 65–70 and an untested hygrometer. A `step` began ten days ago. */
function buildScenario({ readings = [], step, state = "active", isSoaking, ...humidorFields }) {
  const stepStartedAt = getTimestamp({ days: -10 });
  return buildOverview({
    humidor: buildHumidor(humidorFields),
    seasoning: buildSeasoning(step ? { state, currentStep: step, stepStartedAt } : {}),
    openSoak: isSoaking ? buildSoakSession({ stoppedAt: null }) : null,
    recentReadings: buildDailyReadings(readings).map((reading) => ({
      ...reading,
      duringSeasoning: step !== undefined,
    })),
  });
}

function getAction(
  { refilledAt = null, ...scenario },
  readingTask = buildTask({ intervalDays: 7 }),
) {
  return getRecommendedAction(buildScenario(scenario), { readingTask, refilledAt }, DEFAULT_NOW);
}

describe("getRecommendedAction", () => {
  const saltTestStartedAt = getTimestamp({ hours: -1 });
  const staleReading = { correctedRh: 60, takenAt: getTimestamp({ days: -15 }) };

  it.each([
    ["soakRunning", "a stall", { isSoaking: true, step: 2, readings: [62, 62, 62, 62] }],
    ["stalled", "a falling trend", { step: 2, readings: [62, 62, 62, 62, 60, 58] }],
    ["falling", "a slow decline", { readings: [72, 70, 70, 68, 66] }],
    ["slowDecline", "a salt test", { readings: [70, 68, 68, 66, 66], saltTestStartedAt }],
    ["saltTestRunning", "a seasoning step", { saltTestStartedAt, step: 1 }],
    ["seasoning", "a first reading", { step: 1, readings: [] }],
    ["noReading", "an untested hygrometer", { readings: [] }],
    ["staleReading", "a value out of range", { readings: [staleReading] }],
    ["outOfRange", "an untested hygrometer", { readings: [60] }],
    ["untestedHygrometer", "steady", { readings: [68] }],
  ])("ranks %s above %s", (expectedType, _description, scenario) => {
    expect(getAction(scenario).type).toBe(expectedType);
  });

  it.each([
    ["dryHumidifier", { readings: [73, 71, 69] }],
    ["stillHumid", { readings: [74, 72, 70] }],
    ["noHumidifier", { readings: [70, 68, 66], step: 1 }],
    ["noHumidifier", { readings: [70, 68, 66], step: 2, state: "paused" }],
    ["settling", { readings: [70, 68, 66], step: 4 }],
    ["dryHumidifier", { readings: [68, 66, 64], step: 4 }],
    ["refilled", { readings: [70, 68, 66], refilledAt: getTimestamp({ minutes: 1 }) }],
    ["dryHumidifier", { readings: [70, 68, 66], refilledAt: getTimestamp({ days: -1 }) }],
  ])("describes a falling trend as %s for %j", (situation, scenario) => {
    expect(getAction(scenario)).toMatchObject({ type: "falling", situation });
  });

  it("adds the temperature hint to a falling trend", () => {
    expect(getAction({ readings: [71, ...WARMER_AND_DRIER] })).toMatchObject({
      type: "falling",
      temperatureHint: { dropPoints: 4, riseC: 4 },
    });
  });

  it("notes that a slow decline in seasoning step 2 has no humidifier", () => {
    const action = getAction({ readings: [70, 68, 68, 66, 66], step: 2 });

    expect(action).toEqual({ type: "slowDecline", dropPoints: 4, situation: "noHumidifier" });
  });

  it.each([
    [23, { type: "saltTestRunning", endsAt: new Date(getTimestamp({ hours: 1 })) }],
    [24, { type: "saltTestReady" }],
  ])("reports the state of a salt test after %d hours", (hours, expected) => {
    expect(getAction({ saltTestStartedAt: getTimestamp({ hours: -hours }) })).toEqual(expected);
  });

  it("names the step of a paused seasoning", () => {
    const action = getAction({ step: 2, state: "paused", readings: [62, 62, 62, 62] });

    expect(action).toEqual({ type: "seasoning", step: 2, progress: "paused" });
  });

  it.each([
    ["inProgress", 2, [62]],
    ["met", 2, [72]],
    ["tooHumid", 4, [80, 80]],
  ])("reports %s for step %i with readings %j", (progress, step, readings) => {
    expect(getAction({ step, readings })).toEqual({ type: "seasoning", step, progress });
  });

  it.each([
    [[60, 61, 60, 61], 4, "below"],
    [[71], 1, "above"],
  ])("reports %j as %d %s the range", (readings, distance, status) => {
    expect(getAction({ readings })).toEqual({ type: "outOfRange", status, distance });
  });

  it.each([{ offsetCalibratedAt: getTimestamp() }, { calibrationSkipped: true }])(
    "is steady in range with %j",
    (calibration) => {
      const action = getAction({ readings: [68], ...calibration });

      expect(action).toEqual({ type: "steady", isReadingDue: false });
    },
  );

  it("tells a steady humidor that its reading is due today", () => {
    const readingTask = buildTask({ nextDueDate: "2027-03-10" });

    const action = getAction({ readings: [68], calibrationSkipped: true }, readingTask);

    expect(action).toEqual({ type: "steady", isReadingDue: true });
  });
});

describe("isReadingStale with a 3-day interval", () => {
  it.each([
    [false, { days: -6 }],
    [true, { days: -6, minutes: -1 }],
  ])("is %s for a reading taken at %j", (expected, offset) => {
    const reading = buildReading({ takenAt: getTimestamp(offset) });

    expect(isReadingStale(reading, buildTask({ intervalDays: 3 }), DEFAULT_NOW)).toBe(expected);
  });
});

describe("getReadingHints", () => {
  function getHints(scenario, savedIndex = -1) {
    const overview = buildScenario(scenario);
    return getReadingHints(overview, overview.recentReadings.at(savedIndex).id, null);
  }

  it("returns the temperature hint alone after two readings", () => {
    expect(getHints({ readings: WARMER_AND_DRIER })).toMatchObject({
      temperatureHint: { dropPoints: 4, riseC: 4 },
      warning: null,
    });
  });

  it("returns both hints when both fire", () => {
    expect(getHints({ readings: [71, ...WARMER_AND_DRIER] })).toMatchObject({
      temperatureHint: { dropPoints: 4 },
      warning: { type: "falling", dropPoints: 5 },
    });
  });

  it("returns a stall", () => {
    expect(getHints({ step: 2, readings: [62, 62, 62, 63] }).warning).toEqual({ type: "stalled" });
  });

  it("returns null when no hint fires", () => {
    expect(getHints({ readings: [70, 69, 68] })).toBeNull();
  });

  it("returns null when the saved reading is not the latest", () => {
    expect(getHints({ readings: [70, 68, 66] }, 1)).toBeNull();
  });
});
