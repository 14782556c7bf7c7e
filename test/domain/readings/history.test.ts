import { calculateStatistics, getRangeDistance, getRangeStatus } from "@/domain/readings/history";
import { buildReadingSeries } from "@/test/support/situations";

const RANGE = { targetMin: 65, targetMax: 70 };

it.each([
  [64, "below"],
  [65, "inRange"],
  [70, "inRange"],
  [71, "above"],
])("classifies %d against 65–70 as %s", (correctedRh, expected) => {
  expect(getRangeStatus(correctedRh, RANGE)).toBe(expected);
});

it.each([
  [62, 3],
  [67, 0],
  [71, 1],
])("gives %d a distance of %d from 65–70", (correctedRh, expected) => {
  expect(getRangeDistance(correctedRh, RANGE)).toBe(expected);
});

describe("calculateStatistics", () => {
  it("summarizes the corrected values", () => {
    const readings = buildReadingSeries([{ rawRh: 60, offsetApplied: 5 }, 70, 74]);

    expect(calculateStatistics(readings, RANGE)).toEqual({
      readingCount: 3,
      inRangePercent: 67,
      averageRh: 70,
      lowestRh: 65,
      highestRh: 74,
    });
  });

  it("returns null without readings", () => {
    expect(calculateStatistics([], RANGE)).toBeNull();
  });
});
