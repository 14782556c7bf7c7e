import { getElapsedSeconds, getSoakPhase, hasCautionMark, isFullSoak } from "@/domain/soak";
import { buildSoakSession } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

describe("getElapsedSeconds", () => {
  it.each([
    ["rounds down", { seconds: -599.9 }, 599],
    ["is 0 when the clock was set back", { minutes: 5 }, 0],
    ["is not capped for a timer that was never stopped", { hours: -30 }, 108_000],
  ])("%s", (_description, startOffset, expected) => {
    expect(getElapsedSeconds(getTimestamp(startOffset), DEFAULT_NOW)).toBe(expected);
  });
});

describe("getSoakPhase", () => {
  it.each([
    ["soaking", 599],
    ["warning", 600],
    ["warning", 899],
    ["alarm", 900],
  ])("is %s at %d seconds", (expected, elapsedSeconds) => {
    expect(getSoakPhase(elapsedSeconds)).toBe(expected);
  });
});

describe("hasCautionMark", () => {
  it.each([
    [false, null],
    [false, 900],
    [true, 901],
    [true, 960],
  ])("is %s for durationSec=%s", (expected, durationSec) => {
    expect(hasCautionMark(buildSoakSession({ durationSec }))).toBe(expected);
  });
});

describe("isFullSoak", () => {
  it.each([
    [false, null],
    [false, 599],
    [true, 600],
    [true, 960],
  ])("is %s for durationSec=%s", (expected, durationSec) => {
    expect(isFullSoak(buildSoakSession({ durationSec }))).toBe(expected);
  });
});
