import { createLinearScale } from "@/utils/linearScale";

it.each([
  [65, 75],
  [50, 100],
  [90, 0],
])("maps %i from [60, 80] onto [100, 0] as %i", (value, expected) => {
  expect(createLinearScale([60, 80], [100, 0])(value)).toBe(expected);
});

it("maps a zero-length domain to the middle of the range", () => {
  expect(createLinearScale([5, 5], [0, 100])(5)).toBe(50);
});
