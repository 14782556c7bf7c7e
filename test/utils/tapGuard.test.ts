import { createTapGuard } from "@/utils/tapGuard";

const FIRST_TAP = { controlId: "delete", position: { x: 200, y: 700 } };
const OTHER_CONTROL_TAP = { controlId: "confirm", position: { x: 215, y: 690 } };

let tapGuard;

beforeEach(() => {
  jest.useFakeTimers();
  tapGuard = createTapGuard();
  tapGuard.recordTap(FIRST_TAP);
});

it.each([0, 100, 250, 450, 800, 999])(
  "ignores a tap at the same position after %i ms",
  (intervalMs) => {
    jest.advanceTimersByTime(intervalMs);

    expect(tapGuard.isTapIgnored(OTHER_CONTROL_TAP)).toBe(true);
  },
);

it("ignores a second activation of the same control without a position", () => {
  expect(tapGuard.isTapIgnored({ controlId: "delete", position: null })).toBe(true);
});

it("accepts a tap at the same position after a second", () => {
  jest.advanceTimersByTime(1000);

  expect(tapGuard.isTapIgnored(OTHER_CONTROL_TAP)).toBe(false);
});

it("accepts an immediate tap on the next row", () => {
  expect(tapGuard.isTapIgnored({ controlId: "cancel", position: { x: 200, y: 748 } })).toBe(false);
});

it("accepts a tap after text input", () => {
  tapGuard.clearLastTap();

  expect(tapGuard.isTapIgnored(FIRST_TAP)).toBe(false);
});

it("counts the interval from the end of a slow action", () => {
  jest.advanceTimersByTime(3000);
  tapGuard.restartInterval();

  expect(tapGuard.isTapIgnored(OTHER_CONTROL_TAP)).toBe(true);
});
