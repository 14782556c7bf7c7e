import { findLeastRecentlyRead, findNextUnread } from "@/domain/humidorOrder";
import { buildHumidor, buildOverview, buildReading } from "@/test/support/builders";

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
