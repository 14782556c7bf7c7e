import { listRefillsBeforeReturn } from "@/domain/reminders/absence";
import { getLocalTimestamp } from "@/test/domain/localTime";
import { buildTask } from "@/test/support/builders";

describe("listRefillsBeforeReturn on 10 March, for a return on 28 March", () => {
  it.each([
    [1, { baseDate: "2027-03-01" }],
    [1, { baseDate: "2027-03-27" }],
    [1, { baseDate: "2027-03-27", enabled: false }],
    [0, { baseDate: "2027-03-28" }],
    [0, { baseDate: "2027-03-27", kind: "cleaning" }],
    [0, { baseDate: "2027-03-24", lastDoneAt: getLocalTimestamp("2027-03-10") }],
  ])("lists %i for %j", (expectedCount, fields) => {
    const tasks = [buildTask({ kind: "humidifier", ...fields })];

    expect(listRefillsBeforeReturn(tasks, "2027-03-28", "2027-03-10")).toHaveLength(expectedCount);
  });
});
