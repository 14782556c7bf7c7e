import {
  buildSeries,
  groupReadings,
  isWeeklySpan,
  splitAtGaps,
} from "@/domain/readings/chartSeries";
import { buildDailyReadings, buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

it.each([
  [60, false],
  [61, true],
])("classifies a span of %d days as weekly: %s", (dayCount, expected) => {
  expect(isWeeklySpan(getTimestamp({ days: -dayCount }), getTimestamp())).toBe(expected);
});

describe("groupReadings", () => {
  const [monday, sunday, nextMonday] = [
    new Date(2026, 11, 28, 0, 0),
    new Date(2027, 0, 3, 23, 59),
    new Date(2027, 0, 4, 0, 0),
  ].map((date) => buildReading({ takenAt: date.toISOString() }));

  it("groups by local week from Monday, also across a year boundary", () => {
    expect(groupReadings([monday, sunday, nextMonday], true)).toEqual([
      [monday, sunday],
      [nextMonday],
    ]);
  });

  it("returns one group a reading when the chart is not weekly", () => {
    expect(groupReadings([monday, sunday], false)).toEqual([[monday], [sunday]]);
  });
});

describe("buildSeries", () => {
  it("summarizes a group by its mean, minimum and maximum", () => {
    const series = buildSeries([buildDailyReadings([66, 70, 63, 67])], "correctedRh");

    expect(series).toMatchObject([{ mean: 66.5, min: 63, max: 70 }]);
  });

  it("ignores a missing temperature, but not 0 °C", () => {
    const group = [0, null, 10].map((tempC) => buildReading({ tempC }));

    expect(buildSeries([group], "tempC")).toMatchObject([{ mean: 5, min: 0, max: 10 }]);
  });

  it("omits a group without any temperature", () => {
    expect(buildSeries([[buildReading({ tempC: null })]], "tempC")).toEqual([]);
  });
});

it.each([
  { dayOffsets: [-28, -14, 0], expectedLengths: [3] },
  { dayOffsets: [-22, -15, 0], expectedLengths: [2, 1] },
  { dayOffsets: [-200, -100, -7, 0], expectedLengths: [1, 1, 2] },
])(
  "splits readings on days $dayOffsets into segments of $expectedLengths weeks",
  ({ dayOffsets, expectedLengths }) => {
    const readings = dayOffsets.map((days) => buildReading({ takenAt: getTimestamp({ days }) }));

    const segments = splitAtGaps(buildSeries(groupReadings(readings, true), "correctedRh"));

    expect(segments.map((segment) => segment.length)).toEqual(expectedLengths);
  },
);
