import { createSampleData } from "@/dev/scenarios/sample";
import { countDaysBetween, toLocalDate } from "@/domain/dates";
import { assessHumidor } from "@/domain/guidance/assessment";
import { estimateRefillDuration } from "@/domain/guidance/refillDuration";
import { getSetupChecklist } from "@/domain/guidance/setupChecklist";
import { getShiftDays } from "@/domain/reminders/staggering";
import { getBuiltInTask, isTaskDue } from "@/domain/reminders/tasks";
import { hasCautionMark } from "@/domain/soak";

describe.each([
  "2027-01-08T14:00",
  "2027-03-14T00:00",
  "2027-04-10T23:59",
  "2027-07-20T06:30",
  "2027-11-07T01:30",
  "2028-02-29T08:12",
])("the sample at %s", (localTime) => {
  const now = new Date(localTime);
  const today = toLocalDate(now);
  const data = createSampleData(now);

  function listRecords(table, humidorId) {
    return data[table].filter((record) => record.humidorId === humidorId);
  }

  function getOverview(humidorId) {
    return {
      humidor: data.humidors.find(({ id }) => id === humidorId),
      seasoning: listRecords("seasonings", humidorId)[0],
      openSoak: null,
      recentReadings: listRecords("readings", humidorId),
    };
  }

  it.each([
    ["study", { type: "falling", remedy: "refill" }],
    ["cabinet", { type: "slowlyDrying", remedy: "refill" }],
    ["travel-case", { type: "saltTestRunning" }],
  ])("recommends for %s: %j", (humidorId, expected) => {
    const { findings } = assessHumidor(getOverview(humidorId), data.reminderTasks, now);

    expect(findings[0]).toMatchObject(expected);
  });

  it("ends Study at 66% and 20.5 °C with an offset of +5", () => {
    expect(listRecords("readings", "study").at(-1)).toMatchObject({
      correctedRh: 66,
      tempC: 20.5,
      offsetApplied: 5,
    });
  });

  it("has a reading today for Study only", () => {
    const readings = data.readings.filter(
      ({ takenAt }) => toLocalDate(new Date(takenAt)) === today,
    );

    expect(readings).toMatchObject([{ humidorId: "study" }]);
  });

  it("has Study's refill 2 days overdue and Cabinet's reading due today", () => {
    const dueTasks = data.reminderTasks
      .filter((task) => isTaskDue(task, today))
      .map((task) => [task.humidorId, task.kind, countDaysBetween(task.nextDueDate, today)]);

    expect(dueTasks).toEqual([
      ["study", "humidifier", 2],
      ["cabinet", "reading", 0],
    ]);
  });

  it("estimates 11 days for a refill of Study", () => {
    const { humidor, recentReadings } = getOverview("study");
    const refillTimes = listRecords("soakSessions", "study").map(({ startedAt }) => startedAt);

    expect(estimateRefillDuration(refillTimes, recentReadings, humidor)).toEqual({
      precision: "about",
      days: 11,
    });
  });

  it("moves Study's cleaning by a day", () => {
    expect(getShiftDays(getBuiltInTask(data.reminderTasks, "study", "cleaning"), null)).toBe(1);
  });

  it("has one soak with a caution mark", () => {
    expect(data.soakSessions.filter(hasCautionMark)).toMatchObject([{ humidorId: "study" }]);
  });

  it("shows drift in Study's calibrations", () => {
    expect(listRecords("calibrations", "study").map(({ offset }) => offset)).toEqual([2, 3, 5]);
  });

  it("has every kind of care entry for Study", () => {
    const kinds = listRecords("taskCompletions", "study").map(({ kind }) => kind);

    expect(new Set(kinds)).toEqual(
      new Set(["humidifier", "cleaning", "hygrometerCheck", "custom"]),
    );
  });

  it("has a disabled custom task", () => {
    expect(data.reminderTasks.filter(({ kind }) => kind === "custom")).toMatchObject([
      { title: "Test the lid seal", enabled: false },
    ]);
  });

  it("has an incomplete setup checklist for Travel case only", () => {
    const humidors = data.humidors.filter(({ id }) =>
      getSetupChecklist(getOverview(id), data.reminderTasks).some(({ isDone }) => !isDone),
    );

    expect(humidors).toMatchObject([{ name: "Travel case" }]);
  });
});
