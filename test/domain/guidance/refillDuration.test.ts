import { estimateRefillDuration, suggestRefillInterval } from "@/domain/guidance/refillDuration";
import { buildReading } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";

const RANGE = { targetMin: 65, targetMax: 70 };
const REFILL_INTERVAL_DAYS = 45;

/** Each period maps a day after its refill to that day's humidity. */
function estimateDuration(periods) {
  const getTime = (index, day) =>
    getTimestamp({ days: (index - periods.length) * REFILL_INTERVAL_DAYS + day });
  const readings = periods.flatMap((period, index) =>
    Object.entries(period).map(([day, correctedRh]) =>
      buildReading({ correctedRh, takenAt: getTime(index, Number(day)) }),
    ),
  );
  return estimateRefillDuration(
    periods.map((_, index) => getTime(index, 0)),
    readings,
    RANGE,
  );
}

const buildDryPeriod = (dryDay) => ({ 1: 69, [dryDay - 3]: 66, [dryDay]: 64 });
const DRY_AT_FIRST_READING = { 7: 60 };
const NEVER_DRY_PERIOD = { 1: 69, 15: 68, 30: 66 };

it.each([
  ["10, 8 and 12 days", [10, 8, 12].map(buildDryPeriod), { precision: "about", days: 10 }],
  [
    "two periods and a new refill",
    [...[11, 11].map(buildDryPeriod), {}],
    { precision: "about", days: 11 },
  ],
  [
    "two long periods, then three that are dry on day 7",
    [...[21, 21].map(buildDryPeriod), ...Array(3).fill(DRY_AT_FIRST_READING)],
    { precision: "under", days: 7 },
  ],
  [
    "three short periods, then three that stay in range",
    [...[10, 8, 12].map(buildDryPeriod), ...Array(3).fill(NEVER_DRY_PERIOD)],
    { precision: "atLeast", days: 30 },
  ],
  [
    "low readings before a refill takes effect",
    Array(2).fill({ 1: 62, 4: 68, 12: 64 }),
    { precision: "about", days: 12 },
  ],
  ["one period and one with a gap of 39 days", [buildDryPeriod(8), { 1: 69, 40: 48 }], null],
  ["a single period", [buildDryPeriod(8)], null],
  ["periods of 5 and 30 days", [5, 30].map(buildDryPeriod), null],
])("estimates from %s", (_description, periods, expected) => {
  expect(estimateDuration(periods)).toEqual(expected);
});

it.each([
  [{ precision: "about", days: 11 }, 10],
  [{ precision: "about", days: 1 }, 1],
  [{ precision: "about", days: 14 }, null],
  [{ precision: "atLeast", days: 8 }, null],
])("suggests for %j and a 14-day reminder the interval %p", (duration, expected) => {
  expect(suggestRefillInterval(duration, 14)).toBe(expected);
});
