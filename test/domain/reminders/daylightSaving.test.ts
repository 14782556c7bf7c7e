import { format } from "date-fns/format";

import { getSaltTestEnd } from "@/domain/calibration";
import { addLocalDays, combineDateAndTime, countDaysBetween, toLocalDate } from "@/domain/dates";
import { getWindowStart } from "@/domain/readings/history";
import { DEFAULT_SETTINGS } from "@/domain/records";
import { planNotifications } from "@/domain/reminders/notificationPlan";
import { calculateBaseDate } from "@/domain/reminders/tasks";
import { DST_TRANSITIONS, getLocalTimestamp } from "@/test/domain/localTime";
import { buildOverview, buildTask } from "@/test/support/builders";

describe.each(DST_TRANSITIONS)(
  "across $day, a DST change in $zone",
  ({ dayBefore, day, dayAfter }) => {
    const startedAt = getLocalTimestamp(dayBefore, "08:00");

    it("reminds of a task every 2 days at 08:00 local time", () => {
      const task = buildTask({ intervalDays: 2, timeOfDay: "08:00", lastDoneAt: startedAt });

      const reminder = planNotifications(
        { overviews: [buildOverview()], tasks: [task], settings: DEFAULT_SETTINGS },
        new Date(startedAt),
      ).upcoming.find(({ target }) => target.type === "task");

      expect(format(reminder.fireAt, "yyyy-MM-dd HH:mm")).toBe(`${dayAfter} 08:00`);
    });

    it.each(["00:10", "23:50"])("counts calendar days from a completion at %s", (timeOfDay) => {
      const lastDoneAt = getLocalTimestamp(dayBefore, timeOfDay);

      expect(calculateBaseDate(buildTask({ intervalDays: 2, lastDoneAt }))).toBe(dayAfter);
    });

    it("keeps a skipped or repeated time of day on its date", () => {
      const times = ["01:45", "02:15"].map((timeOfDay) => combineDateAndTime(day, timeOfDay));

      expect(times.map(toLocalDate)).toEqual([day, day]);
    });

    it("adds a calendar day", () => {
      expect(addLocalDays(day, 1)).toBe(dayAfter);
    });

    it("counts whole days between dates", () => {
      expect(countDaysBetween(dayBefore, dayAfter)).toBe(2);
    });

    it("starts a history window at the same local time", () => {
      expect(getWindowStart(new Date(`${dayAfter}T08:00`), 2)).toBe(startedAt);
    });

    it("ends a salt test after 24 elapsed hours", () => {
      expect(getSaltTestEnd(startedAt).getTime() - Date.parse(startedAt)).toBe(24 * 60 * 60 * 1000);
    });
  },
);
