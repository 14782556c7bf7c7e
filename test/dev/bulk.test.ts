import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { createBulkData } from "@/dev/scenarios/bulk";
import { parseExport, serializeExport } from "@/domain/exports/exportFile";
import { isTaskDue } from "@/domain/reminders/tasks";

const now = new Date("2027-01-08T14:00");

describe("10 humidors with 5,000 readings each", () => {
  const data = createBulkData({ humidorCount: 10, readingsPerHumidor: 5000, now });

  it("is a valid export of 50,000 readings", () => {
    expect(parseExport(serializeExport(data, now)).readings).toHaveLength(50_000);
  });

  it("spans ten years", () => {
    expect(differenceInCalendarDays(now, data.readings[0].takenAt)).toBe(3650);
  });

  it("gives each humidor its own name", () => {
    expect(new Set(data.humidors.map(({ name }) => name)).size).toBe(10);
  });
});

describe("1 humidor with 30 readings", () => {
  const data = createBulkData({ humidorCount: 1, readingsPerHumidor: 30, now });

  it("has a due task", () => {
    expect(data.reminderTasks.filter((task) => isTaskDue(task, "2027-01-08"))).toHaveLength(1);
  });

  it.each(["soakSessions", "calibrations", "taskCompletions"])("has %s", (table) => {
    expect(data[table]).not.toHaveLength(0);
  });
});
