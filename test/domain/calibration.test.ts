import {
  calculateOffset,
  classifyOffset,
  correctHumidity,
  getDisplayedRange,
  needsCalibration,
} from "@/domain/calibration";
import { buildHumidor } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

it.each([
  [75, 71, 4],
  [75, 68, 7],
  [75, 75, 0],
  [75, 80, -5],
  [69, 66, 3],
])("gives reference %d and displayed %d the offset %d", (referenceRh, displayedRh, expected) => {
  expect(calculateOffset(referenceRh, displayedRh)).toBe(expected);
});

it.each([
  [70, "typical"],
  [69, "large"],
  [65, "large"],
  [64, "rejected"],
  [80, "typical"],
  [81, "large"],
  [85, "large"],
  [86, "rejected"],
])("classifies displayed %d against reference 75 as %s", (displayedRh, expected) => {
  expect(classifyOffset(calculateOffset(75, displayedRh))).toBe(expected);
});

it.each([
  [66, 5, 71],
  [70, -5, 65],
  [98, 5, 100],
  [3, -5, 0],
])("corrects %d with offset %d to %d", (rawRh, offset, expected) => {
  expect(correctHumidity(rawRh, offset)).toBe(expected);
});

it("expects a dial with offset +5 to show 60–65 for the range 65–70", () => {
  const humidor = buildHumidor({ targetMin: 65, targetMax: 70, offset: 5 });

  expect(getDisplayedRange(humidor)).toEqual({ targetMin: 60, targetMax: 65 });
});

describe("needsCalibration", () => {
  it.each([
    [true, "that was never tested", {}],
    [false, "tested with the result 0", { offset: 0, offsetCalibratedAt: getTimestamp() }],
    [false, "whose test was skipped", { calibrationSkipped: true }],
  ])("is %s for a hygrometer %s", (expected, _description, fields) => {
    expect(needsCalibration(buildHumidor(fields))).toBe(expected);
  });
});
