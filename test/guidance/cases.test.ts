import { convertToCelsius } from "@/domain/temperature";
import { buildSoakSession } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildOldReadings, buildWarmReading, listGuidance } from "@/test/support/situations";

const UNTESTED = { offsetCalibratedAt: null };
const NEW_BOX = { setupDismissed: false };

describe("the first finding", () => {
  it.each([
    ["a falling trend", { readings: [70, 68, 66] }, "Falling. The humidifier may be dry. Soak it."],
    [
      "27, 28 and 29 °C",
      { readings: [27, 28, 29].map((tempC) => buildWarmReading(69, tempC)) },
      "Too warm. Move it somewhere cooler, and look for pinholes.",
    ],
    [
      "77 °F",
      { readings: [buildWarmReading(68, convertToCelsius(77, "F"))] },
      "Too warm. Move it somewhere cooler.",
    ],
    [
      "75.2 °F, which equals the limit",
      { readings: [68, buildWarmReading(68, convertToCelsius(75.2, "F"))] },
      "Steady. Nothing to adjust.",
    ],
    [
      "29 °C, then no temperature",
      { readings: [buildWarmReading(68, 29), 68] },
      "Too warm. Move it somewhere cooler, and look for pinholes.",
    ],
    [
      "26 °C with a limit of 28",
      { readings: [68, buildWarmReading(68, 26)], humidor: { maxTempC: 28 } },
      "Steady. Nothing to adjust.",
    ],
    ["a single reading in range", { readings: [68] }, "In range. Nothing to adjust."],
    ["one point above the range", { readings: [70, 70, 71] }, "Slightly high. Add no water yet."],
    [
      "one point above the range for a week",
      { readings: [71, 71], intervalDays: 7 },
      "Too humid. Take the humidifier out.",
    ],
    [
      "three points above the range with packs",
      { readings: [73], humidor: { humidifierType: "packs" } },
      "Too humid. Air the box. Leave the packs in.",
    ],
    [
      "three points above the range with beads",
      { readings: [73], humidor: { humidifierType: "beads" } },
      "Too humid. Take the beads or gel out to dry.",
    ],
    ["79, 80, 80", { readings: [79, 80, 80] }, "Mould risk. Take the humidifier out."],
    [
      "77 within a range of 72–78",
      { readings: [77, 77], humidor: { targetMin: 72, targetMax: 78 } },
      "Steady. Nothing to adjust.",
    ],
    [
      "72, 80, 90, untested",
      { readings: [72, 80, 90], humidor: UNTESTED },
      "Mould risk. Take the humidifier out.",
    ],
    [
      "80 with an electronic unit",
      { readings: [80, 80], humidor: { humidifierType: "electronic" } },
      "Mould risk. Lower the unit’s set point.",
    ],
    [
      "a return from too humid",
      { readings: [77, 70], intervalDays: 1 },
      "Back in range. If the humidifier is out, put it back.",
    ],
    [
      "a fall after lowering the set point",
      { readings: [76, 69, 66], humidor: { humidifierType: "electronic" } },
      "Falling. Set the unit to the middle of your range.",
    ],
    ["a fall into the range", { readings: [78, 74, 71, 69] }, "Falling. Add no water yet."],
    [
      "an unchanged reading a day after a refill",
      { readings: [...buildOldReadings([70, 68, 66], 1), 66], refillDaysAgo: 1 },
      "Slowly drying. Give it time. Measure again tomorrow.",
    ],
    [
      "a level that has held since a refill",
      { readings: [...buildOldReadings([70, 68, 66], 6), 66], refillDaysAgo: 5 },
      "Steady. Nothing to adjust.",
    ],
    [
      "a refill just now",
      { readings: [64, 63, 63], refillDaysAgo: 0 },
      "Too dry. Give it time. Measure again tomorrow.",
    ],
    [
      "a low reading on the day after a refill of five days ago",
      { readings: buildOldReadings([63], 4), refillDaysAgo: 5 },
      "Too dry. Give it time. Measure again today.",
    ],
    [
      "refills without effect",
      { readings: [60, 61, 60, 60, 60], intervalDays: 7, refillDaysAgo: 5 },
      "Too dry. Your last care did not help. Check the seal.",
    ],
    [
      "a refill whose effect has ended",
      { readings: [67, 63, 63], refillDaysAgo: 12 },
      "Too dry. The humidifier may be dry. Soak it.",
    ],
    [
      "five points lost in a day",
      { readings: [...buildOldReadings([70, 70], 1), 65] },
      "Dropped. Was the lid open, or are there new cigars?",
    ],
    [
      "a slow decline with warming",
      { readings: [70, 68, buildWarmReading(68, 18), buildWarmReading(66, 22)] },
      "Slowly drying. But it is warmer: measure again first.",
    ],
    [
      "a low reading with warming",
      { readings: [buildWarmReading(67, 18), buildWarmReading(63, 24)] },
      "Too dry. But it is warmer: measure again first.",
    ],
    [
      "a falling trend with packs",
      { readings: [70, 68, 66], humidor: { humidifierType: "packs" } },
      "Falling. Check the packs.",
    ],
    [
      "a low level with beads",
      { readings: [63, 62, 62], humidor: { humidifierType: "beads" } },
      "Too dry. Top up the beads or gel.",
    ],
    [
      "a low level with an electronic unit",
      { readings: [62], humidor: { humidifierType: "electronic" } },
      "Too dry. Check the unit’s water and power.",
    ],
    [
      "a rise without a refill",
      { readings: [65, 67, 69, 70], intervalDays: 7 },
      "Rising. Add no water yet.",
    ],
    [
      "a rise after a refill",
      { readings: [65, 67, 69], refillDaysAgo: 7 },
      "Steady. Nothing to adjust.",
    ],
    [
      "a missing digit",
      { readings: [69, 68, 7] },
      "Check that reading. It is far from the one before.",
    ],
    [
      "a return to the level before an outlier",
      { readings: [68, 7, 68] },
      "Steady. Nothing to adjust.",
    ],
    [
      "a falling trend of 180 days ago",
      { readings: buildOldReadings([70, 68, 66], 180) },
      "It has been a while. Take a reading.",
    ],
    [
      "a fall into the range of 56 days ago",
      { readings: buildOldReadings([76, 73, 70], 56) },
      "It has been a while. Take a reading.",
    ],
    [
      "66, then an offset of −5",
      { readings: [66], humidor: { offset: -5 } },
      "Offset changed. Take a reading.",
    ],
    [
      "59, then an offset of +10",
      { readings: [59], humidor: { offset: 10 } },
      "Offset changed. Take a reading.",
    ],
    [
      "a changed hygrometer",
      { readings: buildOldReadings([68], 1), humidor: { hygrometerChangedAt: getTimestamp() } },
      "Hygrometer changed. Take a reading.",
    ],
    [
      "a lower value from a new hygrometer",
      { readings: [73, 72, 65], humidor: { hygrometerChangedAt: getTimestamp({ days: -1 }) } },
      "In range. Nothing to adjust.",
    ],
    [
      "a fall across an offset change",
      { readings: [70, 68, 66, { rawRh: 64, offsetApplied: 1 }], humidor: { offset: 1 } },
      "Falling. The humidifier may be dry. Soak it.",
    ],
    [
      "an offset change without a fall",
      { readings: [71, 70, { rawRh: 70, offsetApplied: -4 }], humidor: { offset: -4 } },
      "Steady. Nothing to adjust.",
    ],
    ["45 in a new wooden box", { readings: [45], humidor: NEW_BOX }, "Too dry. Season the box."],
    [
      "45 in a new airtight box",
      { readings: [45], humidor: { ...NEW_BOX, boxType: "airtight", humidifierType: "packs" } },
      "Too dry. Check the packs.",
    ],
    [
      "82 in a paused seasoning",
      { readings: [82], seasoning: { state: "paused", currentStep: 4 } },
      "Mould risk. Take out the water dish.",
    ],
    [
      "a reading dated next year",
      { readings: [64, 60, { correctedRh: 55, daysAgo: 0 }, { correctedRh: 68, daysAgo: -365 }] },
      "Falling. The humidifier may be dry. Soak it.",
    ],
    [
      "a new, untested box",
      { humidor: { ...NEW_BOX, ...UNTESTED } },
      "Start here. Do a salt test.",
    ],
    ["a new, tested box", { humidor: NEW_BOX }, "Start here. Season the box."],
    ["a dismissed checklist without readings", {}, "Start here. Take a reading."],
    [
      "a running soak",
      { readings: [80], openSoak: buildSoakSession({ stoppedAt: null }) },
      "Soaking for 12:00. You can remove it.",
    ],
  ])("for %s", (_description, situation, expectedLine) => {
    expect(listGuidance(situation)[0].line).toBe(expectedLine);
  });

  it.each([
    [{ readings: [70, 68, 66] }, "If it goes on, the humidifier may be running dry."],
    [{ readings: [78, 74, 71, 69] }, "settling into range"],
    [{ readings: [66], humidor: { offset: -5 } }, "would be 61%"],
    [{ readings: [59], humidor: { offset: 10 } }, "would be 69%"],
    [{ readings: buildOldReadings([70, 68, 66], 180) }, "It was falling then."],
    [
      { readings: [buildWarmReading(67, 18), buildWarmReading(63, 24)] },
      "4 points lower — but also 6 °C warmer.",
    ],
    [{ readings: [72, 76, 78] }, "Above 75% since Sunday"],
  ])("for %j has the evidence %j", (situation, expectedText) => {
    expect(listGuidance(situation)[0].evidence).toContain(expectedText);
  });

  it.each([
    [[72, 80, 90], true],
    [[60], true],
    [[61], false],
  ])("for untested readings %j includes a salt test: %s", (readings, expected) => {
    const [{ steps }] = listGuidance({ readings, humidor: UNTESTED });

    expect(steps.some((step) => step.startsWith("Test the hygrometer"))).toBe(expected);
  });
});
