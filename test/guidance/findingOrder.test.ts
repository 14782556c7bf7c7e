import { compareUrgency } from "@/domain/guidance/assessment";
import { buildSoakSession } from "@/test/support/builders";
import { getTimestamp } from "@/test/support/fakeClock";
import {
  assessSituation,
  buildOldReadings,
  buildWarmReading,
  SALT_TEST_READY,
} from "@/test/support/situations";

describe("the list of findings", () => {
  it.each([
    [
      "lists a ready salt test after a falling trend",
      { readings: [70, 68, 66], humidor: SALT_TEST_READY },
      ["falling", "saltTestReady"],
    ],
    [
      "lists a falling trend after a high temperature",
      { readings: [70, 68, buildWarmReading(66, 26)] },
      ["tooWarm", "falling"],
    ],
    [
      "lists a high temperature after an offset change",
      { readings: [buildWarmReading(66, 26)], humidor: { offset: -5 } },
      ["offsetChanged", "tooWarm"],
    ],
    ["has one finding for a shared remedy", { readings: [67, 69, 71] }, ["slightlyHigh"]],
    ["has no rise below the range", { readings: [58, 60, 62] }, ["tooDry"]],
    [
      "lists a paused seasoning after the salt test",
      { readings: [68], humidor: SALT_TEST_READY, seasoning: { state: "paused" } },
      ["saltTestReady", "seasoningPaused"],
    ],
    [
      "lists a soak of over an hour last",
      {
        readings: [60],
        openSoak: buildSoakSession({ startedAt: getTimestamp({ hours: -1 }), stoppedAt: null }),
      },
      ["tooDry", "timerRunning"],
    ],
  ])("%s", (_description, situation, expectedTypes) => {
    expect(assessSituation(situation).findings.map(({ type }) => type)).toEqual(expectedTypes);
  });
});

it("sorts a humidor at risk before one that only needs a reading", () => {
  const stale = assessSituation({ readings: buildOldReadings([68], 20) });
  const dry = assessSituation({ readings: [60] });

  expect([stale, dry].sort(compareUrgency)).toEqual([dry, stale]);
});
