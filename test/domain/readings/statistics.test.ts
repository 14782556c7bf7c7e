import { calculateStatistics } from "@/domain/readings/statistics";
import { buildDailyReadings, buildReading } from "@/test/support/builders";

const RANGE = { targetMin: 65, targetMax: 70 };

it("summarizes the corrected values", () => {
  const readings = buildDailyReadings([65, 70, 74], { offsetApplied: 5 });

  expect(calculateStatistics(readings, RANGE)).toEqual({
    readingCount: 3,
    inRangePercent: 67,
    averageRh: 70,
    lowestRh: 65,
    highestRh: 74,
  });
});

it.each([
  { inRangeCount: 300, outOfRangeCount: 0, expectedPercent: 100 },
  { inRangeCount: 299, outOfRangeCount: 1, expectedPercent: 99 },
  { inRangeCount: 1, outOfRangeCount: 299, expectedPercent: 1 },
  { inRangeCount: 0, outOfRangeCount: 300, expectedPercent: 0 },
])(
  "returns $expectedPercent% for $inRangeCount readings in range and $outOfRangeCount outside",
  ({ inRangeCount, outOfRangeCount, expectedPercent }) => {
    const readings = [
      ...Array(inRangeCount).fill(buildReading({ correctedRh: 68 })),
      ...Array(outOfRangeCount).fill(buildReading({ correctedRh: 60 })),
    ];

    expect(calculateStatistics(readings, RANGE)?.inRangePercent).toBe(expectedPercent);
  },
);

it("returns null without readings", () => {
  expect(calculateStatistics([], RANGE)).toBeNull();
});
