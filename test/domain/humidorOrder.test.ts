import { findLeastRecentlyRead, findNextToSoak, findNextUnread } from "@/domain/humidorOrder";
import {
  buildHumidor,
  buildOverview,
  buildReading,
  buildSoakSession,
  buildTask,
} from "@/test/support/builders";

import { getLocalTimestamp } from "./localTime";

const NOW = new Date("2027-03-10T12:00");
const TODAY = getLocalTimestamp("2027-03-10", "00:00");
const YESTERDAY = getLocalTimestamp("2027-03-09", "23:59");

/** `readingTimesById` maps each humidor's id to the time of its latest reading, or to null. */
function buildOverviews(readingTimesById) {
  return Object.entries(readingTimesById).map(([id, takenAt]) =>
    buildOverview({
      humidor: buildHumidor({ id }),
      recentReadings: takenAt ? [buildReading({ humidorId: id, takenAt })] : [],
    }),
  );
}

describe("findNextUnread after the cabinet", () => {
  it.each([
    ["prefers the following humidor", { study: null, cabinet: TODAY, office: YESTERDAY }, "office"],
    ["skips one read today", { cabinet: TODAY, office: TODAY, cellar: null }, "cellar"],
    ["wraps around", { study: YESTERDAY, cabinet: TODAY }, "study"],
    ["never returns the cabinet itself", { study: TODAY, cabinet: YESTERDAY }, undefined],
  ])("%s", (_description, readingTimesById, expectedId) => {
    const next = findNextUnread(buildOverviews(readingTimesById), "cabinet", NOW);

    expect(next?.humidor.id).toBe(expectedId);
  });
});

describe("findLeastRecentlyRead", () => {
  it.each([
    ["the humidor with the oldest latest reading", { study: TODAY, cabinet: YESTERDAY }],
    ["a humidor without readings first", { study: YESTERDAY, cabinet: null }],
    ["the older humidor on a tie", { cabinet: null, study: null }],
  ])("returns %s", (_description, readingTimesById) => {
    expect(findLeastRecentlyRead(buildOverviews(readingTimesById), NOW).humidor.id).toBe("cabinet");
  });
});

describe("findNextToSoak", () => {
  const [study, cabinet] = buildOverviews({ study: null, cabinet: null });
  const tasks = [
    buildTask({ humidorId: "study", kind: "humidifier", nextDueDate: "2027-03-20" }),
    buildTask({ humidorId: "cabinet", kind: "humidifier", nextDueDate: "2027-03-12" }),
  ];

  it("returns the humidor whose refill is due first", () => {
    expect(findNextToSoak([study, cabinet], tasks)).toBe(cabinet);
  });

  it("ignores the date of a disabled refill reminder", () => {
    const disabledTask = { ...tasks[1], enabled: false };

    expect(findNextToSoak([cabinet, study], [tasks[0], disabledTask])).toBe(study);
  });

  it("prefers a humidor with a running soak", () => {
    const soakingStudy = { ...study, openSoak: buildSoakSession({ stoppedAt: null }) };

    expect(findNextToSoak([cabinet, soakingStudy], tasks)).toBe(soakingStudy);
  });
});
