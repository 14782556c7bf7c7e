import { getRangeDistance, getRangeStatus } from "@/domain/readings/history";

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
