import { chooseInitialPeriod } from "@/domain/readings/chartPeriods";
import { buildReading } from "@/test/support/builders";
import { DEFAULT_NOW, getTimestamp } from "@/test/support/fakeClock";

it.each([
  { dayOffsets: [], expectedDayCount: 30 },
  { dayOffsets: [-200], expectedDayCount: 30 },
  { dayOffsets: [-1, 0], expectedDayCount: 30 },
  { dayOffsets: [-30, 0], expectedDayCount: 30 },
  { dayOffsets: [-31, 0], expectedDayCount: 90 },
  { dayOffsets: [-200, 0], expectedDayCount: 365 },
  // Days −50 and −49 are in the same week, so they form one point.
  { dayOffsets: [-200, -50, -49], expectedDayCount: 365 },
  { dayOffsets: [-50, -49], expectedDayCount: 90 },
])(
  "chooses $expectedDayCount days for readings on days $dayOffsets",
  ({ dayOffsets, expectedDayCount }) => {
    const readings = dayOffsets.map((days) => buildReading({ takenAt: getTimestamp({ days }) }));

    expect(chooseInitialPeriod(readings, DEFAULT_NOW)).toBe(expectedDayCount);
  },
);
