import { planSeasoningNotifications } from "@/domain/seasoning/notifications";
import { getPackProgress } from "@/domain/seasoning/packs";
import { applySeasoningEvent } from "@/domain/seasoning/transitions";
import { buildSeasoning } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";
import { buildActiveStep, buildSituation, listGuidance } from "@/test/support/situations";

function listLines(situation) {
  return listGuidance({ intervalDays: 1, ...situation }).map(({ line }) => line);
}

describe("the first finding with a water dish", () => {
  it.each([
    [
      "step 1 without a reading",
      { seasoning: buildActiveStep(1, { hours: 23 }) },
      "Seasoning. Wipe the interior.",
    ],
    [
      "step 1 after a day",
      { seasoning: buildActiveStep(1, { hours: 24 }) },
      "Seasoning. Ready for step 2.",
    ],
    [
      "71, two hours into step 2",
      { readings: [71], seasoning: buildActiveStep(2, { hours: 2 }) },
      "Seasoning. The air is there, the wood is not yet.",
    ],
    [
      "71 on day 3 of step 2",
      { readings: [71], seasoning: buildActiveStep(2, { days: 2 }) },
      "Seasoning. Ready for step 3.",
    ],
    [
      "69 on day 3 of step 2",
      { readings: [69], seasoning: buildActiveStep(2, { days: 2 }) },
      "Seasoning. Place a dish of water.",
    ],
    [
      "step 2 without a reading today",
      { readings: [{ correctedRh: 62, daysAgo: 1 }], seasoning: buildActiveStep(2, { days: 6 }) },
      "Seasoning. Take today’s reading.",
    ],
    [
      "step 4 without a reading today",
      { readings: [{ correctedRh: 68, daysAgo: 1 }], seasoning: buildActiveStep(4) },
      "Seasoning. Take today’s reading.",
    ],
    [
      "a soak on the day before step 3",
      { refillDaysAgo: 1, seasoning: buildActiveStep(3, { hours: 1 }) },
      "Seasoning. Ready for step 4.",
    ],
    [
      "a soak four days before step 3",
      { refillDaysAgo: 4, seasoning: buildActiveStep(3, { hours: 1 }) },
      "Seasoning. Soak the humidifier.",
    ],
    [
      "step 3 with packs",
      { humidor: { humidifierType: "packs" }, seasoning: buildActiveStep(3) },
      "Seasoning. Put the packs in.",
    ],
    [
      "70, 69, 68 over 48 hours in step 4",
      { readings: [70, 69, 68], seasoning: buildActiveStep(4) },
      "Seasoning. Ready for step 5.",
    ],
    [
      "a falling trend within the range in step 4",
      { readings: [70, 68, 66], seasoning: buildActiveStep(4) },
      "Seasoning. Ready for step 5.",
    ],
    [
      "24 hours in range in step 4",
      { readings: [71, 68, 68], seasoning: buildActiveStep(4) },
      "Seasoning. Measure daily.",
    ],
    [
      "78 for two days in step 4",
      { readings: [78, 78], seasoning: buildActiveStep(4) },
      "Seasoning. Take the dish out.",
    ],
    [
      "78 for five days in step 4",
      { readings: [78, 78, 78, 78, 78], seasoning: buildActiveStep(4) },
      "Seasoning. Take the humidifier out.",
    ],
    [
      "78 in step 5",
      { readings: [78], seasoning: buildActiveStep(5) },
      "Seasoning. Wait until it is in range before cigars go in.",
    ],
    [
      "68 in step 5",
      { readings: [68], seasoning: buildActiveStep(5) },
      "Seasoning. The cigars can go in.",
    ],
    [
      "a stall",
      { readings: [62, 62, 62, 63], seasoning: buildActiveStep(2) },
      "Stalled. Check the water dish and the lid.",
    ],
    [
      "a stall, then 60, 55, 50",
      { readings: [62, 62, 62, 62, 60, 55, 50], seasoning: buildActiveStep(2) },
      "Falling. Check the water dish and the lid.",
    ],
  ])("for %s", (_description, situation, expectedLine) => {
    expect(listLines(situation)[0]).toBe(expectedLine);
  });
});

it("takes the humidifier out when step 5 stays too humid", () => {
  const [{ steps }] = listGuidance({ readings: [84, 84, 85], seasoning: buildActiveStep(5) });

  expect(steps).toContain("Take the humidifier out.");
});

it("ignores the decline that led to a new seasoning", () => {
  const readings = [70, 62, 55].map((correctedRh, index) => ({ correctedRh, daysAgo: 3 - index }));

  expect(listLines({ readings, seasoning: { state: "active" } })).toEqual([
    "Seasoning. Wipe the interior.",
  ]);
});

describe("with seasoning packs", () => {
  const buildPacks = (days) => ({
    state: "active",
    method: "packs",
    stepStartedAt: getTimestamp({ days: -days }),
  });
  const finished = {
    ...buildPacks(15),
    state: "done",
    currentStep: 1,
    finishedAt: getTimestamp({ hours: -12 }),
  };

  it("raises no warning for 84", () => {
    expect(listLines({ readings: [60, 84], seasoning: buildPacks(5) })).toEqual([
      "Seasoning, day 6 of 14. Keep the lid closed.",
    ]);
  });

  it("recommends swapping the packs after 14 days", () => {
    expect(listLines({ seasoning: buildPacks(14) })).toEqual([
      "Seasoning, day 14 of 14. Take the seasoning packs out.",
    ]);
  });

  it("raises no warning for its last reading afterwards", () => {
    expect(listLines({ readings: [{ correctedRh: 84, daysAgo: 1 }], seasoning: finished })).toEqual(
      ["Seasoned. Let it settle for a day, then take a reading."],
    );
  });

  it("finds no fall from its readings to the next", () => {
    expect(listLines({ readings: [84, 83, 66], seasoning: finished })).toEqual([
      "In range. Nothing to adjust.",
    ]);
  });

  it("does not count the days of a pause", () => {
    const paused = buildSeasoning({
      ...buildPacks(10),
      state: "paused",
      pausedAt: getTimestamp({ days: -7 }),
    });

    expect(
      getPackProgress(applySeasoningEvent(paused, "resume", DEFAULT_NOW), DEFAULT_NOW).dayNumber,
    ).toBe(4);
  });

  it("plans one notification, at the end", () => {
    const [overview] = buildSituation({ seasoning: buildPacks(5) });

    expect(planSeasoningNotifications(overview, DEFAULT_NOW)).toMatchObject([
      { fireAt: getTimestamp({ days: 9 }) },
    ]);
  });
});

describe("the daily reminder", () => {
  function planReminders(seasoningFields, readings = []) {
    const [overview] = buildSituation({
      readings,
      seasoning: { ...buildActiveStep(2), reminderTime: "18:00", ...seasoningFields },
    });
    return planSeasoningNotifications(overview, DEFAULT_NOW);
  }

  it("begins today without a reading", () => {
    expect(planReminders({})[0].fireAt).toBe(getTimestamp({ hours: 6 }));
  });

  it("begins tomorrow after today's reading", () => {
    expect(planReminders({}, [62])[0].fireAt).toBe(getTimestamp({ days: 1, hours: 6 }));
  });

  it.each([{ state: "done" }, { state: "paused" }, { reminderTime: null }])(
    "is not planned with %j",
    (fields) => {
      expect(planReminders(fields)).toEqual([]);
    },
  );
});
