import {
  calculateHumidityChange,
  detectFallingTrend,
  detectSlowDecline,
  detectTemperatureHint,
} from "@/domain/readings/trends";
import { convertCelsiusDifference, convertToCelsius } from "@/domain/temperature";
import { buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import { buildReadingSeries } from "@/test/support/situations";

const RANGE = { targetMin: 65, targetMax: 70 };

describe("calculateHumidityChange", () => {
  it.each([
    ["both fell", [66, 0], [64, 1], -1],
    ["both rose", [60, 0], [62, 4], 2],
    ["only the corrected value fell", [70, 0], [70, -4], 0],
    ["they moved in opposite directions", [66, 0], [64, 5], 0],
  ])("when %s, from %j to %j, is %i", (_description, previous, next, expected) => {
    const readings = [previous, next].map(([rawRh, offsetApplied]) =>
      buildReading({ rawRh, offsetApplied }),
    );

    expect(calculateHumidityChange(...readings)).toBe(expected);
  });
});

describe("detectTemperatureHint", () => {
  function detectHint(previousRh, previousTempC, latestRh, latestTempC) {
    return detectTemperatureHint(
      buildReadingSeries([
        { correctedRh: previousRh, tempC: previousTempC },
        { correctedRh: latestRh, tempC: latestTempC },
      ]),
    );
  }

  it.each([
    [70, 18, 66, 22, { dropPoints: 4, riseC: 4 }],
    [70, 15.4, 68, 17.4, { dropPoints: 2, riseC: 2 }],
    [70, 0, 68, 2, { dropPoints: 2, riseC: 2 }],
  ])(
    "fires for %d at %d °C, then %d at %d °C",
    (previousRh, previousC, latestRh, latestC, expected) => {
      expect(detectHint(previousRh, previousC, latestRh, latestC)).toMatchObject(expected);
    },
  );

  it.each([
    [70, 18, 69, 22],
    [70, 18, 66, 19.9],
    [70, 22, 66, 18],
    [66, 18, 70, 22],
    [70, null, 66, 22],
    [70, -5, 66, null],
  ])("does not fire for %d at %s °C, then %d at %s °C", (...values) => {
    expect(detectHint(...values)).toBeNull();
  });

  it("reports 68.0 °F to 71.6 °F as 3.6 °F warmer", () => {
    const hint = detectHint(70, convertToCelsius(68, "F"), 66, convertToCelsius(71.6, "F"));

    expect(convertCelsiusDifference(hint.riseC, "F")).toBe(3.6);
  });

  it("does not fire for 68.0 °F to 71.5 °F", () => {
    expect(detectHint(70, convertToCelsius(68, "F"), 66, convertToCelsius(71.5, "F"))).toBeNull();
  });

  it.each([
    ["for a first reading", []],
    ["across a recalibration", [{ correctedRh: 70, tempC: 18, offsetApplied: 4 }]],
    ["across a reading without a temperature", [{ correctedRh: 70, tempC: 18 }, 70]],
  ])("does not fire %s", (_description, earlierEntries) => {
    const readings = buildReadingSeries([...earlierEntries, { correctedRh: 66, tempC: 22 }]);

    expect(detectTemperatureHint(readings)).toBeNull();
  });
});

describe("detectFallingTrend", () => {
  it.each([
    [[70, 68, 66], 4, 3],
    [[70, 69, 67], 3, 3],
    [[70, 69, 68, 67], 3, 4],
    [[72, 70, 70, 68, 66], 4, 3],
  ])("reports %j as %d points over %d readings", (values, points, readingCount) => {
    expect(detectFallingTrend(buildReadingSeries(values))).toMatchObject({ points, readingCount });
  });

  it.each([
    { values: [] },
    { values: [70, 60] },
    { values: [70, 69, 68] },
    { values: [70, 68, 66, 67] },
    { values: [70, 68, 68, 66, 66] },
    { values: [60, 61, 60, 61] },
  ])("finds none in $values", ({ values }) => {
    expect(detectFallingTrend(buildReadingSeries(values))).toBeNull();
  });

  it("does not count a recalibration as a drop", () => {
    const readings = buildReadingSeries([70, 69, { rawRh: 69, offsetApplied: -5 }]);

    expect(detectFallingTrend(readings)).toBeNull();
  });
});

describe("detectSlowDecline with the range 65–70", () => {
  it.each([
    [[70, 68, 68, 66, 66], 4],
    [[69, 68, 68, 66], 3],
    [[66, 70, 69, 69, 64, 64], 6],
  ])("reports %j as %d points", (values, points) => {
    expect(detectSlowDecline(buildReadingSeries(values), RANGE)).toMatchObject({ points });
  });

  it.each([
    ["there are no readings", []],
    ["the latest is 2 above the minimum", [70, 69, 69, 67, 67]],
    ["the drop is 2 points", [68, 67, 67, 66]],
    ["merging leaves two values", [70, 70, 66, 66]],
    ["the values alternate", [60, 61, 60, 61]],
    ["the falling trend applies", [70, 68, 66]],
    ["the drop spans a recalibration", [{ correctedRh: 70, offsetApplied: 2 }, 68, 68, 66, 66]],
  ])("finds none when %s", (_description, entries) => {
    expect(detectSlowDecline(buildReadingSeries(entries), RANGE)).toBeNull();
  });

  it.each([
    [30, 5],
    [31, 3],
  ])("with a 71 taken %d days before the latest 66, reports %d points", (dayCount, points) => {
    const oldest = { correctedRh: 71, takenAt: getTimestamp({ days: -dayCount }) };
    const readings = buildReadingSeries([oldest, 69, 68, 66, 66]);

    expect(detectSlowDecline(readings, RANGE)).toMatchObject({ points });
  });

  it("first flags a month's decline from 70 to 55 at 66, inside the range", () => {
    const values = Array.from({ length: 31 }, (_, dayIndex) => 70 - Math.floor(dayIndex / 2));
    const readings = buildReadingSeries(values);

    const firstFlagged = readings.find((_, index) =>
      detectSlowDecline(readings.slice(0, index + 1), RANGE),
    );

    expect(firstFlagged.correctedRh).toBe(66);
  });
});
